import { randomUUID } from 'expo-crypto'

import type { LocationReading } from '../../device/location'
import type { NotificationsAdapter } from '../../device/notifications'
import { i18n } from '../../i18n/i18n'
import { selectClockState, type ClockState } from '../../store/clockState'
import { selectCurrentUser, selectIsSignedIn } from '../../store/session'
import { sampleTaken, selectTracking } from '../../store/tracking'
import type { AppThunk, RootState } from '../../store/types'
import { classifyPresence } from '../../utils/geofence'
import { enqueueItem } from '../syncQueue/enqueueItem'

export const SAMPLE_INTERVAL_MS = 5 * 60_000

// Without it, a reading that arrives a second early would double the interval.
const JITTER_TOLERANCE_MS = 30_000
const LEFT_SITE_SAMPLE_COUNT = 2

/** False on a second phone of the user, which may be far from the site. */
export function selectIsOpenEntryTracked(state: RootState): boolean {
    const clockState = selectIsSignedIn(state) ? selectClockState(state) : null
    if (!clockState) return false
    const { trackedEntriesByUserId } = selectTracking(state)
    return (
        trackedEntriesByUserId[selectCurrentUser(state).id] ===
        clockState.in_event_id
    )
}

/** The clock state while this phone may take samples, and otherwise null. */
export function selectWorkingState(state: RootState): ClockState | null {
    const isSamplingEnabled =
        selectTracking(state).hasAcceptedDisclosure &&
        selectIsOpenEntryTracked(state)
    const clockState = isSamplingEnabled ? selectClockState(state) : null
    return clockState?.isOnBreak ? null : clockState
}

function isSampleDue(
    timestamp: number,
    workStart: number,
    lastSampleTimestamp: number,
): boolean {
    if (timestamp < workStart) return false

    const isFirstSample = lastSampleTimestamp < workStart
    const hasClockMovedBack =
        Math.max(timestamp, Date.now()) <
        lastSampleTimestamp - SAMPLE_INTERVAL_MS
    return (
        isFirstSample ||
        hasClockMovedBack ||
        timestamp - lastSampleTimestamp >=
            SAMPLE_INTERVAL_MS - JITTER_TOLERANCE_MS
    )
}

function showLeftSiteNotification(
    notifications: NotificationsAdapter,
    siteName: string,
): Promise<void> {
    return notifications.show({
        id: 'left-site',
        channel: 'alerts',
        title: i18n.t('tracking.leftSite.title', { site: siteName }),
        body: i18n.t('tracking.leftSite.body'),
        deep_link: '/my-clock',
    })
}

function recordReading({
    timestamp,
    lat,
    lng,
    accuracy_m,
    is_mocked,
}: LocationReading): AppThunk {
    return async (dispatch, getState, { device }) => {
        const workingState = selectWorkingState(getState())
        if (!workingState || accuracy_m === null) return

        const { in_event_id, activityStart, site, site_name } = workingState
        const { lastSampleTimestamp } = selectTracking(getState())
        if (
            !isSampleDue(
                timestamp,
                Date.parse(activityStart),
                lastSampleTimestamp,
            )
        )
            return

        // This precedes the first await, so concurrent task invocations cannot both pass the check.
        const presence = site
            ? classifyPresence({ lat, lng, accuracy_m }, site)
            : null
        dispatch(sampleTaken({ in_event_id, timestamp, presence }))
        const { consecutiveOutsideCount } = selectTracking(getState())

        const at = new Date(timestamp).toISOString()
        await dispatch(
            enqueueItem({
                kind: 'locationSample',
                label: site_name,
                payload: {
                    id: randomUUID(),
                    in_event_id,
                    at,
                    lat,
                    lng,
                    accuracy_m,
                    is_mocked,
                },
            }),
        )
        if (
            presence === 'outside' &&
            consecutiveOutsideCount === LEFT_SITE_SAMPLE_COUNT
        ) {
            await showLeftSiteNotification(device.notifications, site_name)
        }
    }
}

/** Enqueues one reading for every 5 minutes of work as a sample, and drops the rest. */
export function recordReadings(readings: readonly LocationReading[]): AppThunk {
    return async (dispatch) => {
        const sortedReadings = [...readings].sort(
            (first, second) => first.timestamp - second.timestamp,
        )
        await Promise.all(
            sortedReadings.map((reading) => dispatch(recordReading(reading))),
        )
    }
}
