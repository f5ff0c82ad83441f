import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '../context/DeviceProvider'
import type { StoredFile } from '../device/types'
import { useAsyncAction } from '../hooks/useAsyncAction'
import { EmptyState } from './EmptyState'
import { FullScreenModal } from './FullScreenModal'
import { IconButton } from './IconButton'
import { Fill } from './layout'

interface DocumentViewerProps {
    readonly title: string
    readonly file: StoredFile
    readonly onClose: () => void
}

export function DocumentViewer({ title, file, onClose }: DocumentViewerProps) {
    const { t } = useTranslation()
    const { documents, sharing } = useDevice()
    const [hasFailed, setHasFailed] = useState(false)
    const shareFile = useAsyncAction(() => sharing.shareFile(file))

    return (
        <FullScreenModal
            title={title}
            actions={
                <IconButton
                    icon="share-variant-outline"
                    label={t('common.share')}
                    onPress={shareFile.run}
                />
            }
            onClose={onClose}
        >
            {hasFailed ? (
                <EmptyState
                    icon="file-alert-outline"
                    tone="warning"
                    title={t('documents.viewer.failedTitle')}
                    description={t('documents.viewer.failedDescription')}
                    action={{
                        label: t('documents.viewer.openElsewhere'),
                        onPress: shareFile.run,
                    }}
                />
            ) : (
                <Fill>
                    <documents.DocumentView
                        file={file}
                        title={title}
                        onError={() => setHasFailed(true)}
                    />
                </Fill>
            )}
        </FullScreenModal>
    )
}
