import type { DailyReport, Profile } from '../api/generated'
import type { UploadFile } from '../api/media'
import { sitesQuery } from '../store/offline/clocking'
import { selectCurrentUser } from '../store/session'
import type { QueueItem } from '../store/syncQueue/queueItem'
import type { AppThunk } from '../store/types'
import { defineDailyReportPdf } from './pdf/pdfDefinitions'
import { buildPdf } from './pdf/pdfFiles'
import { enqueueItem } from './syncQueue/enqueueItem'

export interface SignedReport extends Pick<
    DailyReport,
    'id' | 'site_id' | 'date' | 'notes' | 'headcount'
> {
    readonly photos: readonly UploadFile[]
    readonly signature: UploadFile
}

interface ReportPdf {
    readonly sharedFile: UploadFile
    readonly queuedFile: UploadFile
}

/** Returns a queued report as the server will return it. */
export function toDailyReport(
    { payload, label }: Pick<QueueItem<'dailyReport'>, 'payload' | 'label'>,
    author: Profile,
): DailyReport {
    return {
        ...payload,
        site_name: label,
        author_id: author.id,
        author_name: author.name,
        is_subcontractor: author.is_subcontractor,
        subcontractor_company: author.is_subcontractor
            ? author.subcontractor_company
            : '',
        combined_into_id: null,
        created_at: payload.signed_at,
    }
}

/** Resolves with null on failure, which must not stop the report: a PDF can be built later. */
function buildReportPdf(
    report: DailyReport,
    localFiles: readonly UploadFile[],
): AppThunk<Promise<ReportPdf | null>> {
    return async (dispatch, _getState, { device }) => {
        try {
            const sharedFile = await dispatch(
                buildPdf(defineDailyReportPdf(report, localFiles)),
            )
            // The queue deletes its files once they are sent, which can precede sharing.
            const queuedFile = {
                ...sharedFile,
                path: `reports/${sharedFile.id}.pdf`,
            }
            await device.files.copy(sharedFile.path, queuedFile.path)
            return { sharedFile, queuedFile }
        } catch (error) {
            console.warn(
                `PDF build failed for daily report ${report.id}`,
                error,
            )
            return null
        }
    }
}

/** Queues the report, and resolves with its PDF, or null if the PDF could not be built. */
export function submitDailyReport({
    photos,
    signature,
    ...fields
}: SignedReport): AppThunk<Promise<UploadFile | null>> {
    return async (dispatch, getState) => {
        const site = sitesQuery
            .selectData(getState())
            ?.find(({ id }) => id === fields.site_id)
        const label = site?.name ?? ''
        const images = [...photos, signature]
        const payload = {
            ...fields,
            photo_ids: photos.map(({ id }) => id),
            signature_id: signature.id,
            signed_at: new Date().toISOString(),
            pdf_id: null,
        }
        const report = toDailyReport(
            { payload, label },
            selectCurrentUser(getState()),
        )
        const pdf = await dispatch(buildReportPdf(report, images))

        await dispatch(
            enqueueItem({
                kind: 'dailyReport',
                payload: { ...payload, pdf_id: pdf?.queuedFile.id ?? null },
                label,
                files: pdf ? [...images, pdf.queuedFile] : images,
            }),
        )
        return pdf?.sharedFile ?? null
    }
}
