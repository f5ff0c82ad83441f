import { useTranslation } from 'react-i18next'

import { StatusChip, type StatusAppearance } from '../../components/StatusChip'
import { useSitePresence } from '../../hooks/useSitePresence'
import type { ClockState } from '../../store/clockState'
import { useAppSelector } from '../../store/hooks'
import { selectQueuedItems } from '../../store/syncQueue/selectors'
import type { RootState } from '../../store/types'
import { isInsideGeofence, type SitePresence } from '../../utils/geofence'

const STATUS_APPEARANCES = {
    onBreak: { tone: 'warning', icon: 'coffee-outline' },
    inside: { tone: 'success', icon: 'map-marker-check' },
    outside: { tone: 'warning', icon: 'map-marker-alert' },
    clockedIn: { tone: 'primary', icon: 'clock-check-outline' },
} satisfies Record<string, StatusAppearance>

interface ClockStatusChipProps {
    readonly clockState: ClockState
}

/** Returns where the clock-in was made, or null when it had no location. */
function selectClockInPresence(
    state: RootState,
    { entry, in_event_id, site }: ClockState,
): SitePresence | null {
    if (entry.serverEntry && !entry.serverEntry.flags.includes('no_location')) {
        return entry.serverEntry.flags.includes('outside_fence')
            ? 'outside'
            : 'inside'
    }
    const clockIn = selectQueuedItems(state, 'clockEvent').find(
        ({ id }) => id === in_event_id,
    )
    const { lat = null, lng = null, accuracy_m = null } = clockIn?.payload ?? {}
    if (!site || lat === null || lng === null || accuracy_m === null) {
        return null
    }
    return isInsideGeofence({ lat, lng, accuracy_m }, site)
        ? 'inside'
        : 'outside'
}

export function ClockStatusChip({ clockState }: ClockStatusChipProps) {
    const { t } = useTranslation()
    const samplePresence = useSitePresence()
    const clockInPresence = useAppSelector((state) =>
        selectClockInPresence(state, clockState),
    )
    const status = clockState.isOnBreak
        ? 'onBreak'
        : (samplePresence ?? clockInPresence ?? 'clockedIn')

    return (
        <StatusChip
            {...STATUS_APPEARANCES[status]}
            label={t(`home.status.${status}`)}
        />
    )
}
