import type { StoredFile } from './types'

export interface DownloadRequest {
    readonly url: string
    readonly token: string
    readonly path: string
}

/**
 * Every `path` is relative to the document directory. A write creates missing
 * parent directories and replaces an existing file.
 */
export interface FilesAdapter {
    /** Returns a URI for an image source. It must not be persisted. */
    readonly getUri: (path: string) => string
    readonly exists: (path: string) => boolean
    /** Returns the paths of all files under `directory`, recursively. */
    readonly listFiles: (directory: string) => string[]
    readonly moveIntoDocuments: (
        sourceUri: string,
        path: string,
    ) => Promise<void>
    readonly copy: (
        sourcePath: string,
        destinationPath: string,
    ) => Promise<void>
    /** Deletes a file or a directory; a missing `path` is not an error. */
    readonly remove: (path: string) => Promise<void>
    /** Rejects on an HTTP error or interruption, and then leaves `path` unchanged. */
    readonly download: (request: DownloadRequest) => Promise<void>
    readonly readBase64: (path: string) => Promise<string>
    readonly writeBase64: (path: string, base64: string) => Promise<void>
    readonly writeText: (path: string, text: string) => Promise<void>
    /** Appends the file as a multipart part whose filename is the last segment of `file.path`. */
    readonly appendToForm: (
        form: FormData,
        fieldName: string,
        file: StoredFile,
    ) => void
}
