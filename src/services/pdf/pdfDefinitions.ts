import type { CombinedReport, Post, SignOff } from '../../api/generated'
import type { UploadFile } from '../../api/media'
import { i18n } from '../../i18n/i18n'
import {
    getCombinedReportTitle,
    renderCombinedReport,
} from './combinedReportTemplate'
import {
    renderDailyReport,
    type DailyReportContent,
} from './dailyReportTemplate'
import type { PdfImages } from './embeddedImages'
import type { PdfContext } from './layout'
import { renderSignOffSheet } from './signOffSheetTemplate'

/** Everything needed to build one PDF. */
export interface PdfDefinition extends PdfImages {
    readonly fileNameParts: readonly string[]
    readonly renderHtml: (context: PdfContext) => string
}

export function defineDailyReportPdf(
    report: DailyReportContent,
    localFiles: readonly UploadFile[] = [],
): PdfDefinition {
    return {
        fileNameParts: [
            i18n.t('reports.reportTitle'),
            report.site_name,
            report.date,
        ],
        photoIds: report.photo_ids,
        signatureIds: [report.signature_id],
        localFiles,
        renderHtml: (context) => renderDailyReport(report, context),
    }
}

export function defineCombinedReportPdf(
    combinedReport: CombinedReport,
): PdfDefinition {
    const { site_name, date, reports } = combinedReport
    return {
        fileNameParts: [
            getCombinedReportTitle(combinedReport),
            site_name,
            date,
        ],
        photoIds: reports.flatMap((report) => report.photo_ids),
        signatureIds: reports.map((report) => report.signature_id),
        localFiles: [],
        renderHtml: (context) => renderCombinedReport(combinedReport, context),
    }
}

export function defineSignOffSheetPdf(
    post: Post,
    signOffs: readonly SignOff[],
    localFiles: readonly UploadFile[] = [],
): PdfDefinition {
    return {
        fileNameParts: [i18n.t('feed.signOffs.title'), post.title],
        photoIds: [],
        signatureIds: signOffs.flatMap((signOff) => signOff.signature_id ?? []),
        localFiles,
        renderHtml: (context) => renderSignOffSheet(post, signOffs, context),
    }
}
