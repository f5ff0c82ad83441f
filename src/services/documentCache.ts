import type { MediaFile, SiteDocument } from '../api/generated'
import { UNREACHABLE_ERROR } from '../api/errors'
import type { StoredFile } from '../device/types'
import { addStoreListener } from '../store/listeners'
import { siteDocumentsQuery } from '../store/offline/documents'
import { selectCurrentUser, selectToken } from '../store/session'
import type { AppThunk } from '../store/types'
import { createEmitter } from '../utils/emitter'
import { toSafeFileName } from '../utils/fileNames'
import type { SessionService } from './session/sessionService'

const CACHE_DIRECTORY = 'documents'

/** An uploaded file, as a site document or an attachment describes it. */
export type RemoteFile = Pick<
    SiteDocument,
    'file_id' | 'file_name' | 'content_type' | 'size_bytes'
>

export function toRemoteFile({
    id,
    file_name,
    content_type,
    size_bytes,
}: MediaFile): RemoteFile {
    return { file_id: id, file_name, content_type, size_bytes }
}

/** Emits the path of each file that finishes downloading. */
export const downloadEmitter = createEmitter<string>()

export function getCacheDirectory(userId: string): string {
    return `${CACHE_DIRECTORY}/${userId}`
}

export function getCachedFile(
    userId: string,
    { file_id, file_name, content_type }: RemoteFile,
): StoredFile {
    return {
        path: `${getCacheDirectory(userId)}/${file_id}/${toSafeFileName(file_name)}`,
        mimeType: content_type,
    }
}

export function downloadMedia(fileId: string, path: string): AppThunk {
    return async (_dispatch, getState, { device }) => {
        try {
            await device.files.download({
                url: `${device.network.apiBaseUrl}/media/${fileId}`,
                token: selectToken(getState()) ?? '',
                path,
            })
        } catch (error) {
            const downloadError = new Error(
                `Download of fileId ${fileId} failed`,
                { cause: error },
            )
            throw Object.assign(downloadError, UNREACHABLE_ERROR)
        }
    }
}

/** Downloads the file unless it is cached. Uploaded files never change, so a copy cannot be stale. */
export function cacheFile(
    remoteFile: RemoteFile,
): AppThunk<Promise<StoredFile>> {
    return async (dispatch, getState, { device }) => {
        const file = getCachedFile(selectCurrentUser(getState()).id, remoteFile)
        if (!device.files.exists(file.path)) {
            await dispatch(downloadMedia(remoteFile.file_id, file.path))
            downloadEmitter.emit(file.path)
        }
        return file
    }
}

/** Deletes other users' cached files, and the file of each site document that an admin removes. */
export const startDocumentCacheCleanup: SessionService = ({
    store,
    device: { files },
}) => {
    const userId = selectCurrentUser(store.getState()).id
    let knownDocuments = siteDocumentsQuery.selectData(store.getState()) ?? []

    function removeFiles(paths: readonly string[]) {
        Promise.all(paths.map(files.remove)).catch((error: unknown) =>
            console.warn('Document cache cleanup failed', error),
        )
    }

    function removeDeletedDocuments() {
        const documents =
            siteDocumentsQuery.selectData(store.getState()) ?? knownDocuments
        const fileIds = new Set(documents.map(({ file_id }) => file_id))
        const deletedDocuments = knownDocuments.filter(
            ({ file_id }) => !fileIds.has(file_id),
        )
        removeFiles(
            deletedDocuments.map(
                (siteDocument) => getCachedFile(userId, siteDocument).path,
            ),
        )
        knownDocuments = documents
    }

    removeFiles(
        files
            .listFiles(CACHE_DIRECTORY)
            .filter(
                (path) => !path.startsWith(`${getCacheDirectory(userId)}/`),
            ),
    )
    return store.dispatch(
        addStoreListener(
            (_action, state, previousState) =>
                siteDocumentsQuery.selectData(state) !==
                siteDocumentsQuery.selectData(previousState),
            removeDeletedDocuments,
        ),
    )
}
