export type { Coordinates } from '../utils/geofence'

export type Unsubscribe = () => void

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied'

/** An image in the cache directory, which the operating system can purge. */
export interface TemporaryImage {
    readonly uri: string
    readonly width: number
    readonly height: number
}

export interface StoredFile {
    /** Relative to the document directory, whose absolute path changes on an iOS app update. */
    readonly path: string
    readonly mimeType: string
}
