import { useTranslation } from 'react-i18next'

import { useDevice } from '../context/DeviceProvider'
import { useAsyncAction } from '../hooks/useAsyncAction'
import type { PdfDefinition } from '../services/pdf/pdfDefinitions'
import { loadPdf } from '../services/pdf/pdfFiles'
import { useAppDispatch } from '../store/hooks'
import { Button } from './Button'

interface SharePdfButtonProps {
    readonly definition: PdfDefinition
    /** The media id of a PDF that was built earlier. */
    readonly pdfId?: string | null
}

export function SharePdfButton({
    definition,
    pdfId = null,
}: SharePdfButtonProps) {
    const { t } = useTranslation()
    const { sharing } = useDevice()
    const dispatch = useAppDispatch()
    const sharePdf = useAsyncAction(async () =>
        sharing.shareFile(await dispatch(loadPdf(definition, pdfId))),
    )

    return (
        <Button
            mode="contained"
            icon="share-variant-outline"
            loading={sharePdf.isRunning}
            onPress={() => sharePdf.run()}
        >
            {t('reports.pdf.share')}
        </Button>
    )
}
