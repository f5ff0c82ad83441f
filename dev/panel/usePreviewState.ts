import { useSyncExternalStore } from 'react'

interface ReadableState<State> {
    readonly get: () => State
    readonly subscribe: (listener: () => void) => () => void
}

export function usePreviewState<State>({
    subscribe,
    get,
}: ReadableState<State>): State {
    return useSyncExternalStore(subscribe, get)
}
