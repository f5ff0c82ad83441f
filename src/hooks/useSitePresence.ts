import { selectClockState } from '../store/clockState'
import { useAppSelector } from '../store/hooks'
import { selectTracking } from '../store/tracking'
import type { SitePresence } from '../utils/geofence'

/** Returns the result of the open entry's latest conclusive sample, or null before the first. */
export function useSitePresence(): SitePresence | null {
    return useAppSelector((state) => {
        const { in_event_id, presence } = selectTracking(state)
        const clockState = selectClockState(state)
        if (!clockState) return null
        return clockState.in_event_id === in_event_id ? presence : null
    })
}
