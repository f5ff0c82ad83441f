import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useSyncStatus } from '../../hooks/useSyncStatus'
import { retryFailedItems } from '../../services/syncQueue/failedItems'
import { useAppSelector, useAppStore } from '../../store/hooks'
import {
    selectIsFlushing,
    selectUnreadableCount,
    selectUnsentGroups,
} from '../../store/syncQueue/selectors'
import { FailedGroupActions } from './FailedGroupActions'
import { QueueGroupRow } from './QueueGroupRow'
import { useShareUnsentItems } from './useShareUnsentItems'

const SECTION_STATES = ['failed', 'pending'] as const

function SendButton() {
    const { t } = useTranslation()
    const store = useAppStore()
    const showSnackbar = useSnackbar()
    const isFlushing = useAppSelector(selectIsFlushing)
    const { failedCount } = useSyncStatus()

    const sendItems = useAsyncAction(async () => {
        await store.dispatch(retryFailedItems())
        const count = selectUnsentGroups(store.getState()).length
        showSnackbar(
            count === 0 ? t('sync.sent') : t('sync.stillUnsent', { count }),
        )
    })

    return (
        <Button
            mode="contained"
            icon="refresh"
            loading={isFlushing}
            onPress={sendItems.run}
        >
            {failedCount > 0 ? t('common.retry') : t('sync.sendNow')}
        </Button>
    )
}

function QueueNotices() {
    const { t } = useTranslation()
    const unreadableCount = useAppSelector(selectUnreadableCount)
    const { pendingCount } = useSyncStatus()

    return (
        <>
            {unreadableCount > 0 && (
                <Notice
                    tone="error"
                    icon="file-alert-outline"
                    message={t('sync.unreadable', { count: unreadableCount })}
                />
            )}
            {pendingCount > 0 && (
                <Notice
                    tone="secondary"
                    icon="cellphone-check"
                    message={t('sync.pendingHint')}
                />
            )}
        </>
    )
}

export default function SyncScreen() {
    const { t } = useTranslation()
    const groups = useAppSelector(selectUnsentGroups)
    const shareUnsentItems = useShareUnsentItems()
    const hasItems = groups.length > 0

    return (
        <Screen
            banner={null}
            title={t('sync.title')}
            actions={
                hasItems && (
                    <IconButton
                        icon="share-variant-outline"
                        label={t('sync.share')}
                        onPress={shareUnsentItems}
                    />
                )
            }
            footer={hasItems && <SendButton />}
        >
            <CardSectionList
                header={<QueueNotices />}
                sections={SECTION_STATES.map((syncState) => ({
                    key: syncState,
                    title: t(`sync.sections.${syncState}`),
                    items: groups.filter(
                        ({ firstItem }) => firstItem.syncState === syncState,
                    ),
                }))}
                getKey={(group) => group.firstItem.id}
                renderItem={(group) => (
                    <QueueGroupRow
                        group={group}
                        actions={<FailedGroupActions group={group} />}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="cloud-check-outline"
                        tone="success"
                        title={t('sync.status.synced')}
                        description={t('sync.emptyHint')}
                    />
                }
            />
        </Screen>
    )
}
