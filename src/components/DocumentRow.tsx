import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'

import { useDevice } from '../context/DeviceProvider'
import type { StoredFile } from '../device/types'
import { useAsyncAction } from '../hooks/useAsyncAction'
import { useCachedFileCount } from '../hooks/useCachedFileCount'
import { useFormatters } from '../hooks/useFormatters'
import { cacheFile, type RemoteFile } from '../services/documentCache'
import { useAppDispatch } from '../store/hooks'
import { DocumentViewer } from './DocumentViewer'
import { Icon } from './Icon'
import { IconAvatar } from './IconAvatar'
import { ListRow } from './ListRow'

const FILE_ICONS: [RegExp, string][] = [
    [/pdf/, 'file-pdf-box'],
    [/^image/, 'image-outline'],
    [/csv|excel|spreadsheet/, 'file-table-outline'],
    [/powerpoint|presentation/, 'presentation'],
]

interface DocumentRowProps {
    readonly file: RemoteFile
    /** Defaults to the file's name. */
    readonly title?: string
    readonly action?: ReactNode
}

function getFileIcon(contentType: string): string {
    return (
        FILE_ICONS.find(([pattern]) => pattern.test(contentType))?.[1] ??
        'file-document-outline'
    )
}

/** A file that downloads once and then opens offline: in the app where the phone can render it. */
export function DocumentRow({
    file,
    title = file.file_name,
    action,
}: DocumentRowProps) {
    const { t } = useTranslation()
    const { documents, sharing } = useDevice()
    const { formatFileSize } = useFormatters()
    const dispatch = useAppDispatch()
    const isCached = useCachedFileCount([file]) === 1
    const [viewedFile, setViewedFile] = useState<StoredFile | null>(null)

    const openFile = useAsyncAction(async () => {
        const storedFile = await dispatch(cacheFile(file))
        if (documents.canRender(storedFile.mimeType)) {
            setViewedFile(storedFile)
        } else if (!(await documents.openPreview(storedFile))) {
            await sharing.shareFile(storedFile)
        }
    })

    const cacheIcon = isCached ? (
        <Icon source="cellphone-check" tone="success" />
    ) : (
        <Icon source="cloud-download-outline" />
    )

    return (
        <>
            <ListRow
                title={title}
                description={`${formatFileSize(file.size_bytes)} · ${t(isCached ? 'documents.cached' : 'documents.notCached')}`}
                leading={<IconAvatar icon={getFileIcon(file.content_type)} />}
                trailing={
                    openFile.isRunning ? (
                        <ActivityIndicator aria-label={t('common.loading')} />
                    ) : (
                        !action && cacheIcon
                    )
                }
                action={action}
                onPress={openFile.run}
            />
            {viewedFile && (
                <DocumentViewer
                    title={title}
                    file={viewedFile}
                    onClose={() => setViewedFile(null)}
                />
            )}
        </>
    )
}
