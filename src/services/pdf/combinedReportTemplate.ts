import type { CombinedReport } from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import {
    renderDailyReportArticle,
    type DailyReportContent,
} from './dailyReportTemplate'
import { html, type Html } from './html'
import {
    renderDocument,
    renderFacts,
    renderHeader,
    type PdfContext,
} from './layout'

export function getCombinedReportTitle({
    supplement_number,
}: Pick<CombinedReport, 'supplement_number'>): string {
    return supplement_number === 0
        ? i18n.t('reports.combine.reportTitle')
        : i18n.t('reports.combine.supplementTitle', {
              number: supplement_number,
          })
}

export function sumHeadcount(reports: readonly DailyReportContent[]): number {
    return reports.reduce((sum, report) => sum + report.headcount, 0)
}

function renderSummaryTable(
    reports: readonly DailyReportContent[],
    context: PdfContext,
): Html {
    const rows = reports.map(
        (report) =>
            html`<tr>
                <td>${report.subcontractor_company}</td>
                <td>${report.author_name}</td>
                <td>${context.formatInstant(report.signed_at)}</td>
                <td class="number">${report.headcount}</td>
            </tr>`,
    )
    return html`<table class="list">
        <thead>
            <tr>
                <th>${i18n.t('reports.company')}</th>
                <th>${i18n.t('reports.author')}</th>
                <th>${i18n.t('reports.pdf.signed')}</th>
                <th class="number">${i18n.t('reports.headcount')}</th>
            </tr>
        </thead>
        <tbody>
            ${rows}
            <tr class="total">
                <td colspan="3">${i18n.t('reports.pdf.totalHeadcount')}</td>
                <td class="number">${sumHeadcount(reports)}</td>
            </tr>
        </tbody>
    </table>`
}

export function renderCombinedReport(
    combinedReport: CombinedReport,
    context: PdfContext,
): string {
    const { reports } = combinedReport
    const title = getCombinedReportTitle(combinedReport)
    const summary = html`<article>
        ${renderHeader({ companyName: context.companyName, title, subtitle: i18n.t('reports.pdf.reportCount', { count: reports.length }) })}
        ${renderFacts([
            { label: i18n.t('common.site'), value: combinedReport.site_name },
            {
                label: i18n.t('reports.date'),
                value: context.formatDate(combinedReport.date),
            },
            {
                label: i18n.t('reports.pdf.combinedBy'),
                value: combinedReport.created_by_name,
            },
            {
                label: i18n.t('reports.pdf.combinedAt'),
                value: context.formatInstant(combinedReport.created_at),
            },
        ])}
        <h2>${i18n.t('reports.pdf.summary')}</h2>
        ${renderSummaryTable(reports, context)}
    </article>`
    return renderDocument(title, [
        summary,
        ...reports.map((report) => renderDailyReportArticle(report, context)),
    ])
}
