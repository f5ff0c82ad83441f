import { useEffect, useRef, useState } from 'react'

import { useDevice } from '../../context/DeviceProvider'
import type { LifecycleAdapter } from '../../device/lifecycle'
import type { LocationAdapter } from '../../device/location'
import {
    acquireLocationFix,
    type LocationFix,
} from '../../services/locationFix'

/** The camera can stay open for any time, and the fix must show where the photo was taken. */
const MAX_ATTEMPT_AGE_MS = 60_000

interface FixAttempt {
    readonly startedAt: number
    readonly result: Promise<LocationFix | null>
}

function startAttempt(
    location: LocationAdapter,
    signal?: AbortSignal,
): FixAttempt {
    return {
        startedAt: Date.now(),
        result: acquireLocationFix(location, signal),
    }
}

function isRecent(attempt: FixAttempt): boolean {
    return Date.now() - attempt.startedAt <= MAX_ATTEMPT_AGE_MS
}

/** The watcher and its timeout pause in the background, so waiting there would leave the event unsaved. */
function waitWhileInForeground(
    attempt: FixAttempt,
    lifecycle: LifecycleAdapter,
): Promise<LocationFix | null> {
    return new Promise((resolve) => {
        const removeListener = lifecycle.addForegroundListener(
            (isForeground) => {
                if (!isForeground) {
                    resolve(null)
                }
            },
        )
        void attempt.result.then(resolve).finally(removeListener)
    })
}

/** Starts a location fix on mount. `fix` is undefined while it runs, and null when none arrived. */
export function useLocationFix() {
    const { lifecycle, location } = useDevice()
    const [fix, setFix] = useState<LocationFix | null>()
    const attemptRef = useRef<FixAttempt>(null)

    useEffect(() => {
        const abortController = new AbortController()
        attemptRef.current = startAttempt(location, abortController.signal)
        void attemptRef.current.result.then(setFix)
        return () => abortController.abort()
    }, [location])

    const waitForFix = () => {
        if (!attemptRef.current || !isRecent(attemptRef.current)) {
            setFix(undefined)
            attemptRef.current = startAttempt(location)
            void attemptRef.current.result.then(setFix)
        }
        return waitWhileInForeground(attemptRef.current, lifecycle)
    }

    return { fix, waitForFix }
}
