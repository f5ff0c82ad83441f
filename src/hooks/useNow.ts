import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** Returns the current time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
    const [now, setNow] = useState(() => Date.now())

    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), intervalMs)
        // Timers are suspended in the background, so the value is stale on return.
        const subscription = AppState.addEventListener('change', () =>
            setNow(Date.now()),
        )
        return () => {
            clearInterval(timer)
            subscription.remove()
        }
    }, [intervalMs])

    return now
}
