import type { UnknownAction } from '@reduxjs/toolkit'

import type { LocationAdapter } from '../../device/location'
import { i18n } from '../../i18n/i18n'
import { selectClockState } from '../../store/clockState'
import { addStoreListener } from '../../store/listeners'
import { selectCurrentUser } from '../../store/session'
import { itemAdded } from '../../store/syncQueue/slice'
import {
    entryTracked,
    trackingProblemChanged,
    type TrackingProblem,
} from '../../store/tracking'
import type { AppThunk, RootState } from '../../store/types'
import { createMutex } from '../../utils/mutex'
import { acquireLocationFix } from '../locationFix'
import type { SessionService } from '../session/sessionService'
import {
    recordReadings,
    SAMPLE_INTERVAL_MS,
    selectWorkingState,
} from './recordReadings'

// The phone has one location task. A slow start must not complete after the stop that followed it.
const trackingMutex = createMutex()

function selectIsWorking(state: RootState): boolean {
    return selectWorkingState(state) !== null
}

function isClockInAction(action: UnknownAction): boolean {
    if (!itemAdded.match(action)) return false
    const item = action.payload
    return item.kind === 'clockEvent' && item.payload.type === 'in'
}

async function startTracking(
    location: LocationAdapter,
): Promise<TrackingProblem | null> {
    const access = await location.getAccess()
    if (access !== 'granted') return access

    await location.startTracking({
        intervalMs: SAMPLE_INTERVAL_MS,
        notificationTitle: i18n.t('tracking.serviceTitle'),
        notificationBody: i18n.t('tracking.active'),
    })
    return null
}

/** Starts or stops background sampling to match the clock state. Never rejects. */
export function reconcileTracking(): AppThunk {
    return (dispatch, getState, { device }) =>
        trackingMutex.runExclusive(async () => {
            try {
                if (!selectIsWorking(getState())) {
                    await device.location.stopTracking()
                    dispatch(trackingProblemChanged(null))
                } else if (device.lifecycle.isForeground()) {
                    // A registered task may have lost its service, so this starts it again.
                    dispatch(
                        trackingProblemChanged(
                            await startTracking(device.location),
                        ),
                    )
                }
            } catch (error) {
                console.warn('Cannot start or stop location tracking', error)
                dispatch(trackingProblemChanged('startFailed'))
            }
        })
}

/** Makes this phone the one that samples the open entry. */
export function trackOpenEntry(): AppThunk<void> {
    return (dispatch, getState) => {
        const in_event_id = selectClockState(getState())?.in_event_id
        const userId = selectCurrentUser(getState()).id
        if (in_event_id) dispatch(entryTracked({ userId, in_event_id }))
    }
}

function takeImmediateSample(): AppThunk {
    return async (dispatch, _getState, { device }) => {
        const fix = await acquireLocationFix(device.location)
        // A recent fix can predate the end of the break, and would then be discarded.
        if (fix)
            await dispatch(recordReadings([{ ...fix, timestamp: Date.now() }]))
    }
}

export const startLocationTracking: SessionService = ({ store, device }) => {
    function updateTracking() {
        void store.dispatch(reconcileTracking())
    }

    function handleBreakEnd() {
        store
            .dispatch(takeImmediateSample())
            .catch((error: unknown) =>
                console.warn('Cannot store a location sample', error),
            )
    }

    const unsubscribeFunctions = [
        device.lifecycle.addForegroundListener(updateTracking),
        store.dispatch(
            addStoreListener(isClockInAction, () =>
                store.dispatch(trackOpenEntry()),
            ),
        ),
        store.dispatch(
            addStoreListener(
                (_action, state, previousState) =>
                    selectIsWorking(state) !== selectIsWorking(previousState),
                updateTracking,
            ),
        ),
        store.dispatch(
            addStoreListener(
                (_action, state, previousState) =>
                    selectIsWorking(state) &&
                    selectClockState(previousState)?.isOnBreak === true,
                handleBreakEnd,
            ),
        ),
    ]
    updateTracking()

    return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
        updateTracking()
    }
}
