import { router } from 'expo-router'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'

import { useIsAdmin } from '../hooks/useIsAdmin'
import { useSyncStatus } from '../hooks/useSyncStatus'
import type { Tone } from '../theme/tones'
import { IconButton } from './IconButton'

function getAppearance(
    { isOffline, pendingCount, failedCount }: ReturnType<typeof useSyncStatus>,
    t: TFunction,
): { icon: string; label: string; tone?: Tone } {
    if (failedCount > 0) {
        return {
            icon: 'cloud-alert-outline',
            tone: 'error',
            label: t('sync.status.failed', { count: failedCount }),
        }
    }
    if (isOffline) {
        return {
            icon: 'cloud-off-outline',
            tone: 'warning',
            label: t('sync.status.offline'),
        }
    }
    if (pendingCount > 0) {
        return {
            icon: 'cloud-upload-outline',
            tone: 'primary',
            label: t('sync.status.pending', { count: pendingCount }),
        }
    }
    return { icon: 'cloud-check-outline', label: t('sync.status.synced') }
}

/** The header's sync state. Admins see it only while they are offline or something is unsent. */
export function SyncStatusButton() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const status = useSyncStatus()

    if (
        isAdmin &&
        !status.isOffline &&
        status.pendingCount + status.failedCount === 0
    ) {
        return null
    }
    return (
        <IconButton
            {...getAppearance(status, t)}
            onPress={() => router.navigate('/sync')}
        />
    )
}
