import type { UploadFile } from '../../api/media'
import type { Device } from '../../device/device'
import type { AppThunk } from '../../store/types'
import { downloadMedia } from '../documentCache'
import { compressImage } from '../photos'

const MAX_PHOTO_EDGE_PX = 1000
const MAX_PHOTO_BYTES = 160_000
/** Keeps a PDF under the 10 MB that most mail servers accept. */
const MAX_TOTAL_PHOTO_BYTES = 8_000_000

export interface PdfImages {
    readonly photoIds: readonly string[]
    readonly signatureIds: readonly string[]
    /** Files that may not have been uploaded yet. */
    readonly localFiles: readonly UploadFile[]
}

export function getPhotoLimits(photoCount: number) {
    return {
        maxEdgePx: MAX_PHOTO_EDGE_PX,
        maxBytes: Math.min(MAX_PHOTO_BYTES, MAX_TOTAL_PHOTO_BYTES / photoCount),
    }
}

/** Writes a media file to `path`, from the sync queue's copy if there is one. */
export function copyMedia(
    mediaId: string,
    localFiles: readonly UploadFile[],
    path: string,
): AppThunk {
    return async (dispatch, _getState, { device: { files } }) => {
        const localFile = localFiles.find(({ id }) => id === mediaId)
        if (localFile && files.exists(localFile.path)) {
            await files.copy(localFile.path, path)
        } else {
            await dispatch(downloadMedia(mediaId, path))
        }
    }
}

async function readCompressedPhoto(
    { files, images }: Device,
    path: string,
    photoCount: number,
): Promise<string> {
    const { uri } = await compressImage(
        images,
        files.getUri(path),
        getPhotoLimits(photoCount),
    )
    await files.moveIntoDocuments(uri, path)
    return files.readBase64(path)
}

/** Returns data URIs by media id, and leaves its working files in `directory`. */
export function loadImageDataUris(
    { photoIds, signatureIds, localFiles }: PdfImages,
    directory: string,
): AppThunk<Promise<Map<string, string>>> {
    return async (dispatch, _getState, { device }) => {
        const dataUris = new Map<string, string>()
        // Sequential, because each photo is decoded into memory.
        for (const photoId of photoIds) {
            const path = `${directory}/${photoId}.jpg`
            await dispatch(copyMedia(photoId, localFiles, path))
            const base64 = await readCompressedPhoto(
                device,
                path,
                photoIds.length,
            )
            dataUris.set(photoId, `data:image/jpeg;base64,${base64}`)
        }
        for (const signatureId of signatureIds) {
            const path = `${directory}/${signatureId}.png`
            await dispatch(copyMedia(signatureId, localFiles, path))
            const base64 = await device.files.readBase64(path)
            dataUris.set(signatureId, `data:image/png;base64,${base64}`)
        }
        return dataUris
    }
}
