import type { Coordinates, PermissionStatus, Unsubscribe } from './types'

/** Only `granted` allows a location fix. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff'

export interface LocationReading extends Coordinates {
    readonly accuracy_m: number | null
    readonly is_mocked: boolean
    /** Milliseconds since the Unix epoch. */
    readonly timestamp: number
}

export interface TrackingOptions {
    readonly intervalMs: number
    /** Text of the Android foreground service's notification. */
    readonly notificationTitle: string
    readonly notificationBody: string
}

export type BackgroundReadingsHandler = (
    readings: readonly LocationReading[],
) => Promise<void>

export interface LocationAdapter {
    readonly getAccess: () => Promise<LocationAccess>
    readonly requestAccess: () => Promise<LocationAccess>
    readonly getBackgroundPermission: () => Promise<PermissionStatus>
    readonly requestBackgroundPermission: () => Promise<PermissionStatus>
    readonly watchPosition: (
        onReading: (reading: LocationReading) => void,
        onError: (error: Error) => void,
    ) => Promise<Unsubscribe>
    /** Rejects on Android while the app is in the background. */
    readonly startTracking: (options: TrackingOptions) => Promise<void>
    readonly stopTracking: () => Promise<void>
    /** Must be called at module scope, because a headless start mounts no component. */
    readonly setBackgroundHandler: (handler: BackgroundReadingsHandler) => void
}
