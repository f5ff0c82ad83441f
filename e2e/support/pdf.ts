import { test, type Page } from '@playwright/test'
import { extractText } from 'unpdf'

import { printToPdf, waitForPrintedHtml } from './preview'

interface PrintedPdf {
    readonly sizeBytes: number
    readonly pageTexts: string[]
}

/** Prints the app's latest HTML to `printed.pdf` in the test's output directory, and reads it. */
export async function waitForPrintedPdf(page: Page): Promise<PrintedPdf> {
    const pdf = await printToPdf(
        page,
        await waitForPrintedHtml(page),
        test.info().outputPath('printed.pdf'),
    )
    const { text } = await extractText(new Uint8Array(pdf))
    return {
        sizeBytes: pdf.length,
        pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
    }
}
