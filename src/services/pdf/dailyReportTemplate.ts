import type { DailyReport } from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import { joinDetails } from '../../utils/details'
import { html, type Html } from './html'
import {
    getImageDataUri,
    renderCaption,
    renderDocument,
    renderFacts,
    renderHeader,
    renderTextSection,
    type PdfContext,
} from './layout'

const PHOTOS_PER_ROW = 3

/** The fields that exist before a report reaches the server. */
export type DailyReportContent = Pick<
    DailyReport,
    | 'site_name'
    | 'date'
    | 'author_name'
    | 'subcontractor_company'
    | 'headcount'
    | 'notes'
    | 'photo_ids'
    | 'signature_id'
    | 'signed_at'
>

function renderPhoto(dataUri: string, index: number): Html {
    const caption = i18n.t('reports.pdf.photoCaption', { number: index + 1 })
    return html`<figure>
        <img src="${dataUri}" alt="" />${renderCaption(caption)}
    </figure>`
}

function renderPhotoGrid(
    photoIds: readonly string[],
    context: PdfContext,
): Html[] {
    const photos = photoIds.map((photoId, index) =>
        renderPhoto(getImageDataUri(context, photoId), index),
    )
    const heading = html`<h2>${i18n.t('common.photos.title')}</h2>`
    const rows: Html[] = []
    for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
        // The heading shares the first row's block because WebKit ignores `break-after: avoid`.
        rows.push(
            html`<div class="unbroken">
                ${index === 0 && heading}
                <div class="photo-row">
                    ${photos.slice(index, index + PHOTOS_PER_ROW)}
                </div>
            </div>`,
        )
    }
    return rows
}

function renderSignature(
    report: DailyReportContent,
    context: PdfContext,
): Html {
    // The block can fall on a page of its own, so it also identifies the report.
    const signer = joinDetails(report.author_name, report.subcontractor_company)
    const subject = joinDetails(
        i18n.t('reports.reportTitle'),
        report.site_name,
        context.formatDate(report.date),
    )
    const signedAt = i18n.t('reports.signedAt', {
        time: context.formatInstant(report.signed_at),
    })
    return html`<div class="unbroken">
        <h2>${i18n.t('reports.signature.label')}</h2>
        <img
            class="signature"
            src="${getImageDataUri(context, report.signature_id)}"
            alt=""
        />
        <strong>${signer}</strong>
        ${renderCaption(signedAt)} ${renderCaption(subject)}
    </div>`
}

export function renderDailyReportArticle(
    report: DailyReportContent,
    context: PdfContext,
): Html {
    return html`<article>
        ${renderHeader({ companyName: context.companyName, title: i18n.t('reports.reportTitle'), subtitle: report.subcontractor_company })}
        ${renderFacts([
            { label: i18n.t('common.site'), value: report.site_name },
            {
                label: i18n.t('reports.date'),
                value: context.formatDate(report.date),
            },
            { label: i18n.t('reports.author'), value: report.author_name },
            { label: i18n.t('reports.headcount'), value: report.headcount },
        ])}
        ${renderTextSection(i18n.t('reports.notes'), report.notes)}
        ${renderPhotoGrid(report.photo_ids, context)}
        ${renderSignature(report, context)}
    </article>`
}

export function renderDailyReport(
    report: DailyReportContent,
    context: PdfContext,
): string {
    return renderDocument(i18n.t('reports.reportTitle'), [
        renderDailyReportArticle(report, context),
    ])
}
