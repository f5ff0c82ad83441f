import type { PageLayout, PrintingAdapter } from '../../src/device/printing'
import { appendOutput } from '../state'
import { decodeBase64, encodeBase64 } from './blobs'

const SOURCE_COMMENT_PREFIX = '%SourceHtml '
// A screen ignores the document's @page margin.
const SCREEN_STYLE = '<style>@media screen { body { margin: 5% } }</style>'
const PAGE_TEXT =
    'A browser cannot print to a file. On a phone, this PDF holds the document.'

/** Builds a valid one-page PDF that carries its source HTML in a comment. */
function buildPdf(
    htmlBase64: string,
    { width, height, margin }: PageLayout,
): string {
    const content = `BT /F1 12 Tf ${margin} ${height / 2} Td (${PAGE_TEXT}) Tj ET`
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
        '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ]
    const entryCount = objects.length + 1

    let body = `%PDF-1.4\n${SOURCE_COMMENT_PREFIX}${htmlBase64}\n`
    let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`
    for (const [index, object] of objects.entries()) {
        crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`
        body += `${index + 1} 0 obj\n${object}\nendobj\n`
    }
    return `${body}${crossReferences}trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`
}

/** Returns a URL that shows the file: the source HTML for a PDF from `fakePrinting`. */
export async function createViewableUrl(
    blob: Blob,
    mimeType: string,
): Promise<string> {
    const [, secondLine] = (await blob.text()).split('\n', 2)
    if (secondLine?.startsWith(SOURCE_COMMENT_PREFIX)) {
        const html = decodeBase64(
            secondLine.slice(SOURCE_COMMENT_PREFIX.length),
        )
        return URL.createObjectURL(
            new Blob([html, SCREEN_STYLE], { type: 'text/html' }),
        )
    }
    // A browser downloads text/csv instead of showing it.
    const type = mimeType.startsWith('text/')
        ? 'text/plain;charset=utf-8'
        : mimeType
    return URL.createObjectURL(new Blob([blob], { type }))
}

export const fakePrinting: PrintingAdapter = {
    printToPdf: async (html, layout) => {
        appendOutput('printedHtml', html)
        const pdf = buildPdf(await encodeBase64(new Blob([html])), layout)
        return URL.createObjectURL(new Blob([pdf], { type: 'application/pdf' }))
    },
}
