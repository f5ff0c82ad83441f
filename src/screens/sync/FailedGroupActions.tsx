import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { WrappingRow } from '../../components/layout'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { discardFailedItems } from '../../services/syncQueue/failedItems'
import { useAppStore } from '../../store/hooks'
import type { ClockEventPayload } from '../../store/syncQueue/kinds/clocking'
import {
    selectQueueItems,
    type QueueItemGroup,
} from '../../store/syncQueue/selectors'
import { describeQueueGroup } from './describeQueueGroup'
import { buildManualEntryParams } from './manualEntryParams'

interface FailedGroupActionsProps {
    readonly group: QueueItemGroup
}

export function FailedGroupActions({ group }: FailedGroupActionsProps) {
    const { t } = useTranslation()
    const store = useAppStore()
    const requestConfirmation = useConfirmation()
    const { title } = describeQueueGroup(group, useFormatters())
    const { firstItem, ids } = group

    const discardGroup = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('sync.discardDialog.title'),
            message: t('sync.discardDialog.message', { title }),
            confirmLabel: t('common.discard'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await store.dispatch(discardFailedItems(ids))
        }
    })

    const openManualEntry = (event: ClockEventPayload) => {
        const params = buildManualEntryParams(
            event,
            selectQueueItems(store.getState()),
        )
        router.navigate({
            pathname: '/time-entries/new',
            params: { ...params, user_id: firstItem.ownerId },
        })
    }

    return (
        <WrappingRow>
            {firstItem.kind === 'clockEvent' && (
                <Button
                    mode="contained-tonal"
                    onPress={() => openManualEntry(firstItem.payload)}
                >
                    {t('sync.addByHand')}
                </Button>
            )}
            <Button isDestructive onPress={discardGroup.run}>
                {t('common.discard')}
            </Button>
        </WrappingRow>
    )
}
