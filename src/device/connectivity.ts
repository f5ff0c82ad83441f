import type { Unsubscribe } from './types'

export interface ConnectivityAdapter {
    /**
     * Reports the current state, then each change. It can be wrong, so it may
     * trigger a request but must never prevent one.
     */
    readonly addListener: (listener: (isOnline: boolean) => void) => Unsubscribe
}
