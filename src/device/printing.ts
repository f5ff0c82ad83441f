/** Dimensions in points (1/72 inch). */
export interface PageLayout {
    readonly width: number
    readonly height: number
    /** Applied on iOS only; Android reads the HTML's `@page` margin. */
    readonly margin: number
}

export interface PrintingAdapter {
    /** Resolves with the cache URI of the PDF; `files.moveIntoDocuments` keeps and names it. */
    readonly printToPdf: (html: string, layout: PageLayout) => Promise<string>
}
