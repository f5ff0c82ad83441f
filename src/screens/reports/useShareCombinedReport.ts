import { useTranslation } from 'react-i18next'

import {
    useUpdateCombinedReportMutation,
    type CombinedReport,
} from '../../api/generated'
import { useUploadFileMutation, type UploadFile } from '../../api/media'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { defineCombinedReportPdf } from '../../services/pdf/pdfDefinitions'
import { loadPdf } from '../../services/pdf/pdfFiles'
import { useAppDispatch } from '../../store/hooks'

/** Returns a function that shares the PDF. While the server has none, each call builds and uploads it. */
export function useShareCombinedReport() {
    const { t } = useTranslation()
    const { sharing } = useDevice()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const [uploadFile] = useUploadFileMutation()
    const [updateCombinedReport] = useUpdateCombinedReportMutation()

    const uploadPdf = async (id: string, pdf: UploadFile) => {
        await uploadFile(pdf).unwrap()
        await updateCombinedReport({
            id,
            patchedCombinedReportPdfRequest: { pdf_id: pdf.id },
        }).unwrap()
    }

    const sharePdf = async (combinedReport: CombinedReport) => {
        const { id, pdf_id } = combinedReport
        const pdf = await dispatch(
            loadPdf(defineCombinedReportPdf(combinedReport), pdf_id),
        )
        if (pdf_id === null) {
            uploadPdf(id, pdf).catch(() =>
                showSnackbar(t('reports.combine.uploadFailed')),
            )
        }
        await sharing.shareFile(pdf)
    }

    return (combinedReport: CombinedReport) =>
        sharePdf(combinedReport).catch(() =>
            showSnackbar(t('reports.combine.buildFailed')),
        )
}
