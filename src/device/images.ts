import type { TemporaryImage } from './types'

export interface ResizeOptions {
    /** Limits the longer edge. The aspect ratio is kept, and a smaller image is not enlarged. */
    readonly maxEdgePx: number
    /** JPEG quality from 0 to 1. */
    readonly quality: number
}

export interface ResizedImage extends TemporaryImage {
    readonly sizeBytes: number
}

export interface ImagesAdapter {
    /** Resolves with an empty array on cancellation. */
    readonly pickFromLibrary: (
        selectionLimit: number,
    ) => Promise<TemporaryImage[]>
    /** Opens the system camera, which needs camera permission. Resolves with an empty array on cancellation. */
    readonly pickFromCamera: () => Promise<TemporaryImage[]>
    /** Returns the result of a picker that was open when Android destroyed the activity. */
    readonly getPendingImages: () => Promise<TemporaryImage[]>
    readonly resizeToJpeg: (
        uri: string,
        options: ResizeOptions,
    ) => Promise<ResizedImage>
}
