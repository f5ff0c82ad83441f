import type { Unsubscribe } from './types'

export interface LifecycleAdapter {
    readonly isForeground: () => boolean
    readonly addForegroundListener: (
        listener: (isForeground: boolean) => void,
    ) => Unsubscribe
    readonly hideSplash: () => void
    /**
     * Runs `handler` when the operating system wakes the app, at most every 15
     * minutes. Must be called at module scope, because a headless start mounts
     * no component.
     */
    readonly setWakeUpHandler: (handler: () => Promise<void>) => void
}
