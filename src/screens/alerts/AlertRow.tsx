import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useMarkAlertReadMutation, type Alert } from '../../api/generated'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { SecondaryText } from '../../components/typography'
import { UserAvatar } from '../../components/UserAvatar'
import { useEventTimeFormatter } from '../../hooks/useEventTimeFormatter'
import { useFormatters } from '../../hooks/useFormatters'
import type { Tone } from '../../theme/tones'
import { joinDetails } from '../../utils/details'

const TONE_BY_KIND: Record<Alert['kind'], Tone> = {
    left_site: 'error',
    missed_clock: 'error',
    outside_fence: 'warning',
}

interface AlertRowProps {
    readonly alert: Alert
    /** The date that the screen already shows; an alert from another date shows its own. */
    readonly displayedDate: string
}

function getMessageKey({ kind, clock_event_type, time_entry_id }: Alert) {
    if (kind === 'outside_fence') {
        return clock_event_type === 'out'
            ? 'clockedOutOffSite'
            : 'clockedInOffSite'
    }
    if (kind === 'missed_clock') {
        return time_entry_id ? 'missedClockOut' : 'missedClockIn'
    }
    return 'leftSite'
}

function getAlertPath({ time_entry_id, shift_id }: Alert): string {
    return time_entry_id
        ? `/time-entries/${time_entry_id}`
        : `/shifts/${shift_id ?? ''}`
}

export function AlertRow({ alert, displayedDate }: AlertRowProps) {
    const { t } = useTranslation()
    const { formatDistance } = useFormatters()
    const formatEventTime = useEventTimeFormatter(displayedDate)
    const [markAlertRead] = useMarkAlertReadMutation()

    const location =
        alert.kind === 'outside_fence' && alert.distance_m !== null
            ? t('alerts.distanceFromSite', {
                  distance: formatDistance(alert.distance_m),
                  site: alert.site_name,
              })
            : alert.site_name

    const openAlert = () => {
        if (!alert.read) {
            // If this fails, the alert visibly stays unread.
            void markAlertRead({ id: alert.id })
        }
        router.navigate(getAlertPath(alert))
    }

    return (
        <ListRow
            title={t(`alerts.messages.${getMessageKey(alert)}`, {
                name: alert.user_name,
            })}
            description={joinDetails(location, formatEventTime(alert.at))}
            leading={
                <UserAvatar
                    name={alert.user_name}
                    tone={
                        alert.resolved ? 'secondary' : TONE_BY_KIND[alert.kind]
                    }
                />
            }
            trailing={
                alert.read ? undefined : (
                    <SecondaryText variant="labelMedium" $tone="primary">
                        {t('alerts.new')}
                    </SecondaryText>
                )
            }
            onPress={openAlert}
        >
            {alert.resolved && (
                <IconText
                    icon="check-circle-outline"
                    tone="success"
                    text={t('alerts.resolved')}
                />
            )}
        </ListRow>
    )
}
