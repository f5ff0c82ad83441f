import type { ConnectivityAdapter } from '../../device/connectivity'
import { createEmitter } from '../../utils/emitter'

export interface FakeConnectivityAdapter extends ConnectivityAdapter {
    /** Notifies listeners only; it does not block HTTP. */
    readonly setOnline: (isOnline: boolean) => void
}

export function createFakeConnectivity(): FakeConnectivityAdapter {
    const changes = createEmitter<boolean>()
    let isOnline = true
    return {
        addListener: (listener) => {
            listener(isOnline)
            return changes.addListener(listener)
        },
        setOnline: (value) => {
            isOnline = value
            changes.emit(value)
        },
    }
}
