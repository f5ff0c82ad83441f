import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import { useUploadFileMutation } from '../api/media'
import { useDevice } from '../context/DeviceProvider'
import { useSnackbar } from '../context/SnackbarProvider'
import { toRemoteFile, type RemoteFile } from '../services/documentCache'
import { toSafeFileName } from '../utils/fileNames'

const MAX_SIZE_MB = 25
const ACCEPTED_MIME_TYPES = [
    'application/pdf',
    'image/jpeg',
    'image/png',
    'image/webp',
    'text/plain',
    'text/csv',
    'application/msword',
    'application/vnd.ms-excel',
    'application/vnd.ms-powerpoint',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
]

/** Returns a function that picks a file and uploads it. It resolves with null if nothing was uploaded. */
export function useDocumentUpload(): () => Promise<RemoteFile | null> {
    const { t } = useTranslation()
    const { documents, files } = useDevice()
    const showSnackbar = useSnackbar()
    const [uploadFile] = useUploadFileMutation()

    return async () => {
        const pickedDocument = await documents.pickDocument(ACCEPTED_MIME_TYPES)
        if (!pickedDocument) {
            return null
        }
        if (pickedDocument.sizeBytes > MAX_SIZE_MB * 1024 * 1024) {
            showSnackbar(t('documents.tooLarge', { limit: MAX_SIZE_MB }))
            return null
        }

        const id = randomUUID()
        const directory = `uploads/${id}`
        const path = `${directory}/${toSafeFileName(pickedDocument.name)}`
        await files.moveIntoDocuments(pickedDocument.uri, path)
        const mediaFile = await uploadFile({
            id,
            path,
            mimeType: pickedDocument.mimeType,
        })
            .unwrap()
            .finally(() => files.remove(directory))
        return toRemoteFile(mediaFile)
    }
}
