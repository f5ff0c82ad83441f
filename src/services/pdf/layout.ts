import { i18n } from '../../i18n/i18n'
import { html, type Html } from './html'
import { STYLESHEET } from './stylesheet'

/** What every template needs besides its records. */
export interface PdfContext {
    readonly companyName: string
    readonly formatDate: (date: string) => string
    readonly formatInstant: (instant: string) => string
    /** Data URIs by media id; expo-print cannot load local files on iOS. */
    readonly imageDataUris: ReadonlyMap<string, string>
}

interface Heading {
    readonly companyName: string
    readonly title: string
    readonly subtitle: string
}

interface Fact {
    readonly label: string
    readonly value: string | number
}

export function renderDocument(
    title: string,
    articles: readonly Html[],
): string {
    return html`<!doctype html>
        <html lang="${i18n.language}">
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
                />
                <title>${title}</title>
                ${STYLESHEET}
            </head>
            <body>
                ${articles}
            </body>
        </html>`.toString()
}

export function renderHeader({ companyName, title, subtitle }: Heading): Html {
    return html`<header>
        <p class="company">${companyName}</p>
        <h1>${title}</h1>
        ${subtitle && html`<p class="subtitle">${subtitle}</p>`}
    </header>`
}

export function renderCaption(text: string): Html {
    return html`<span class="caption">${text}</span>`
}

export function renderFacts(facts: readonly Fact[]): Html {
    const cells = facts.map(
        ({ label, value }) => html`<td>${renderCaption(label)}${value}</td>`,
    )
    return html`<table class="facts">
        <tr>
            ${cells}
        </tr>
    </table>`
}

export function renderTextSection(title: string, text: string): Html {
    return html`<h2>${title}</h2>
        <p class="text" dir="auto">${text}</p>`
}

/** Throws for a missing image, since a PDF without it would misstate the record. */
export function getImageDataUri(context: PdfContext, mediaId: string): string {
    const dataUri = context.imageDataUris.get(mediaId)
    if (dataUri === undefined) {
        throw new Error(`imageDataUris has no entry for mediaId ${mediaId}`)
    }
    return dataUri
}
