import type {
    ImagesAdapter,
    ResizedImage,
    ResizeOptions,
} from '../../src/device/images'
import { settings } from '../state'
import { chooseFiles, fetchBlob } from './blobs'
import { LIBRARY_URIS, SITE_URI } from './drawings'

async function resizeToJpeg(
    uri: string,
    { maxEdgePx, quality }: ResizeOptions,
): Promise<ResizedImage> {
    const image = Object.assign(new Image(), { src: uri })
    await image.decode()

    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height))
    const width = Math.ceil(image.width * scale)
    const height = Math.ceil(image.height * scale)
    const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
    })
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height)
    // toBlob encodes only while the browser is idle, which can take seconds.
    const blob = await fetchBlob(canvas.toDataURL('image/jpeg', quality))
    return {
        uri: URL.createObjectURL(blob),
        width,
        height,
        sizeBytes: blob.size,
    }
}

export function convertToJpeg(uri: string): Promise<ResizedImage> {
    return resizeToJpeg(uri, { maxEdgePx: Infinity, quality: 0.9 })
}

let libraryPickCount = 0

async function chooseLibraryUris(selectionLimit: number): Promise<string[]> {
    if (settings.get().photoLibrary === 'drawings') {
        const index = libraryPickCount++ % LIBRARY_URIS.length
        return LIBRARY_URIS.slice(index, index + 1)
    }
    const files = await chooseFiles('image/*', selectionLimit > 1)
    return files
        .slice(0, selectionLimit)
        .map((file) => URL.createObjectURL(file))
}

export const fakeImages: ImagesAdapter = {
    pickFromLibrary: async (selectionLimit) => {
        const uris = await chooseLibraryUris(selectionLimit)
        return Promise.all(uris.map(convertToJpeg))
    },
    pickFromCamera: async () => [await convertToJpeg(SITE_URI)],
    getPendingImages: () => Promise.resolve([]),
    resizeToJpeg,
}
