import { randomUUID } from 'expo-crypto'

import type { Device } from '../device/device'
import type { ImagesAdapter, ResizedImage } from '../device/images'
import type { StoredFile, TemporaryImage } from '../device/types'

interface PhotoLimits {
    readonly maxEdgePx: number
    readonly maxBytes: number
}

const PHOTO_LIMITS = {
    clock: { maxEdgePx: 960, maxBytes: 150_000 },
    attachment: { maxEdgePx: 1600, maxBytes: 500_000 },
} satisfies Record<string, PhotoLimits>

const JPEG_QUALITY = 0.7
const EDGE_REDUCTION_FACTOR = 0.75
const MIN_EDGE_PX = 320

export type PhotoKind = keyof typeof PHOTO_LIMITS

export interface StoredPhoto extends StoredFile {
    /** The id under which the photo is uploaded. */
    readonly id: string
}

/** Encodes the image at `uri` as JPEG, reducing its dimensions until it is within `maxBytes`. */
export async function compressImage(
    images: ImagesAdapter,
    uri: string,
    { maxEdgePx, maxBytes }: PhotoLimits,
): Promise<ResizedImage> {
    const image = await images.resizeToJpeg(uri, {
        maxEdgePx,
        quality: JPEG_QUALITY,
    })
    if (image.sizeBytes <= maxBytes || maxEdgePx <= MIN_EDGE_PX) return image

    return compressImage(images, uri, {
        maxEdgePx: Math.round(maxEdgePx * EDGE_REDUCTION_FACTOR),
        maxBytes,
    })
}

/** Compresses `image` and moves it out of the purgeable cache directory. */
export async function preparePhoto(
    { images, files }: Pick<Device, 'images' | 'files'>,
    image: TemporaryImage,
    kind: PhotoKind,
): Promise<StoredPhoto> {
    const { uri } = await compressImage(images, image.uri, PHOTO_LIMITS[kind])
    const id = randomUUID()
    const path = `photos/${id}.jpg`
    await files.moveIntoDocuments(uri, path)
    return { id, path, mimeType: 'image/jpeg' }
}
