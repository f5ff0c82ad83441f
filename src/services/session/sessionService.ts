import type { Device } from '../../device/device'
import type { AppStore } from '../../store/store'

export interface SessionContext {
    readonly store: AppStore
    readonly device: Device
}

/**
 * Starts when a user signs in, or opens the app while signed in; a headless start runs none.
 * The returned function runs when the session ends, by which time the token is gone.
 */
export type SessionService = (context: SessionContext) => () => void
