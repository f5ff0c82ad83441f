import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { WrappingRow } from '../../components/layout'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { discardFailedItems } from '../../services/syncQueue/failedItems'
import { useAppStore } from '../../store/hooks'
import type { QueueItemGroup } from '../../store/syncQueue/selectors'
import { describeQueueGroup } from './describeQueueGroup'
import { RecoverHoursAction } from './RecoverHoursAction'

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

    return (
        <WrappingRow>
            {firstItem.kind === 'clockEvent' && (
                <RecoverHoursAction item={firstItem} />
            )}
            <Button isDestructive onPress={discardGroup.run}>
                {t('common.discard')}
            </Button>
        </WrappingRow>
    )
}
