import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { SecondaryText } from '../../components/typography'
import { useAppSelector } from '../../store/hooks'
import { myTimeEntriesQuery } from '../../store/offline/clocking'
import type { QueueItem } from '../../store/syncQueue/queueItem'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import { buildManualEntryParams } from './manualEntryParams'

interface RecoverHoursActionProps {
    readonly item: QueueItem<'clockEvent'>
}

/** Offers a manual entry for a failed clock event, unless it would overlap the entry that the clock-in opened. */
export function RecoverHoursAction({
    item: { payload, ownerId },
}: RecoverHoursActionProps) {
    const { t } = useTranslation()
    const items = useAppSelector(selectQueueItems)
    const inEventId = payload.in_event_id ?? payload.id
    const entry = useAppSelector(myTimeEntriesQuery.selectData)?.find(
        ({ in_event_id }) => in_event_id === inEventId,
    )

    const openManualEntry = () =>
        router.navigate({
            pathname: '/time-entries/new',
            params: {
                ...buildManualEntryParams(payload, items),
                user_id: ownerId,
            },
        })

    if (!entry) {
        return (
            <Button mode="contained-tonal" onPress={openManualEntry}>
                {t('sync.addByHand')}
            </Button>
        )
    }
    if (entry.end === null) {
        return (
            <SecondaryText variant="bodyMedium">
                {t('sync.stillClockedIn')}
            </SecondaryText>
        )
    }
    return (
        <Button
            mode="contained-tonal"
            onPress={() => router.navigate(`/time-entries/${entry.id}`)}
        >
            {t('sync.checkHours')}
        </Button>
    )
}
