import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useListRefusedClockEventsQuery } from '../../api/generated'
import { Notice } from '../../components/Notice'

/** Tells an admin about clock-ins that are on no timesheet. Renders nothing when there are none. */
export function RefusedEventsNotice() {
    const { t } = useTranslation()
    const count = useListRefusedClockEventsQuery({}).data?.results.length

    return count ? (
        <Notice
            tone="warning"
            icon="clock-remove-outline"
            message={t('timeEntries.refused.notice', { count })}
            action={{
                label: t('timeEntries.refused.view'),
                onPress: () => router.push('/refused-clock-events'),
            }}
        />
    ) : null
}
