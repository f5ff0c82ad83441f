import type { ComponentType } from 'react'

import type { StoredFile } from './types'

/** A copy in the cache directory; `files.moveIntoDocuments` keeps it. */
export interface PickedDocument {
    readonly uri: string
    readonly name: string
    readonly mimeType: string
    readonly sizeBytes: number
}

export interface DocumentViewProps {
    readonly file: StoredFile
    readonly title: string
    readonly onError: () => void
}

export interface DocumentsAdapter {
    /** Resolves with null on cancellation. */
    readonly pickDocument: (
        mimeTypes: readonly string[],
    ) => Promise<PickedDocument | null>
    /** Whether `DocumentView` can render the type. Android cannot render a PDF. */
    readonly canRender: (mimeType: string) => boolean
    /** Fills its parent. `file.path` must keep its extension. */
    readonly DocumentView: ComponentType<DocumentViewProps>
    /** Opens the system's viewer. Resolves with false if none is installed. */
    readonly openPreview: (file: StoredFile) => Promise<boolean>
}
