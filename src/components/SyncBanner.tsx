import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useSyncStatus } from '../hooks/useSyncStatus'
import { Toolbar } from './layout'
import { Notice } from './Notice'

/** Shown below a header while the phone is offline or an item has failed. */
export function SyncBanner() {
    const { t } = useTranslation()
    const { isOffline, pendingCount, failedCount } = useSyncStatus()
    const viewAction = {
        label: t('sync.view'),
        onPress: () => router.navigate('/sync'),
    }

    if (failedCount > 0) {
        return (
            <Toolbar>
                <Notice
                    tone="error"
                    icon="cloud-alert-outline"
                    message={t('sync.status.failed', { count: failedCount })}
                    action={viewAction}
                />
            </Toolbar>
        )
    }
    if (!isOffline) {
        return null
    }
    const hasItems = pendingCount > 0
    return (
        <Toolbar>
            <Notice
                tone="warning"
                icon="cloud-off-outline"
                message={
                    hasItems
                        ? t('sync.banner.offlineItems', { count: pendingCount })
                        : t('sync.banner.offline')
                }
                action={hasItems ? viewAction : undefined}
            />
        </Toolbar>
    )
}
