import type { LocationAdapter, LocationReading } from '../device/location'
import { MAX_ACCURACY_M } from '../utils/geofence'

const LOCATION_FIX_TIMEOUT_MS = 20_000

// A watcher's first reading can be the system's cached one, from another location.
const MAX_READING_AGE_MS = 30_000

export interface LocationFix extends LocationReading {
    readonly accuracy_m: number
}

function isLocationFix(reading: LocationReading): reading is LocationFix {
    return (
        reading.accuracy_m !== null &&
        reading.accuracy_m >= 0 &&
        reading.accuracy_m <= MAX_ACCURACY_M &&
        Date.now() - reading.timestamp <= MAX_READING_AGE_MS
    )
}

/**
 * Resolves with the first recent reading of at most 100 m accuracy, or with null
 * after 20 s, on a location error or when `signal` aborts. It never rejects.
 */
export function acquireLocationFix(
    location: LocationAdapter,
    signal?: AbortSignal,
): Promise<LocationFix | null> {
    if (signal?.aborted) return Promise.resolve(null)

    return new Promise((resolve) => {
        let isSettled = false
        let stopWatching: (() => void) | undefined
        const timeout = setTimeout(settleWithoutFix, LOCATION_FIX_TIMEOUT_MS)

        function settleAttempt(fix: LocationFix | null) {
            if (isSettled) return
            isSettled = true
            clearTimeout(timeout)
            signal?.removeEventListener('abort', settleWithoutFix)
            stopWatching?.()
            resolve(fix)
        }

        function settleWithoutFix() {
            settleAttempt(null)
        }

        function handleReading(reading: LocationReading) {
            if (isLocationFix(reading)) settleAttempt(reading)
        }

        signal?.addEventListener('abort', settleWithoutFix)
        location
            .watchPosition(handleReading, settleWithoutFix)
            .then((unsubscribe) => {
                stopWatching = unsubscribe
                if (isSettled) unsubscribe()
            }, settleWithoutFix)
    })
}
