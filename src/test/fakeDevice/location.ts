import type {
    BackgroundReadingsHandler,
    LocationAccess,
    LocationAdapter,
    LocationReading,
} from '../../device/location'
import type { PermissionStatus } from '../../device/types'
import { createEmitter } from '../../utils/emitter'

export interface FakeLocationAdapter extends LocationAdapter {
    access: LocationAccess
    backgroundPermission: PermissionStatus
    /** Reported at once to each new watcher; null reports nothing. */
    position: Partial<LocationReading> | null
    isTracking: boolean
    readonly getWatcherCount: () => number
    readonly emitReading: (reading: Partial<LocationReading>) => void
    readonly emitBackgroundReadings: (
        readings: Partial<LocationReading>[],
    ) => Promise<void>
}

function buildReading(overrides: Partial<LocationReading>): LocationReading {
    return {
        lat: 60,
        lng: 10,
        accuracy_m: 10,
        is_mocked: false,
        timestamp: Date.now(),
        ...overrides,
    }
}

export function createFakeLocation(): FakeLocationAdapter {
    const readings = createEmitter<LocationReading>()
    let backgroundHandler: BackgroundReadingsHandler | undefined

    const location: FakeLocationAdapter = {
        access: 'granted',
        backgroundPermission: 'granted',
        position: {},
        isTracking: false,
        getWatcherCount: readings.getListenerCount,
        emitReading: (reading) => readings.emit(buildReading(reading)),
        emitBackgroundReadings: async (backgroundReadings) => {
            await backgroundHandler?.(backgroundReadings.map(buildReading))
        },
        getAccess: () => Promise.resolve(location.access),
        requestAccess: () => {
            if (location.access === 'undetermined') location.access = 'granted'
            return location.getAccess()
        },
        getBackgroundPermission: () =>
            Promise.resolve(location.backgroundPermission),
        requestBackgroundPermission: () => {
            if (location.backgroundPermission === 'undetermined') {
                location.backgroundPermission = 'granted'
            }
            return location.getBackgroundPermission()
        },
        watchPosition: (onReading) => {
            if (location.position) onReading(buildReading(location.position))
            return Promise.resolve(readings.addListener(onReading))
        },
        startTracking: () => {
            location.isTracking = true
            return Promise.resolve()
        },
        stopTracking: () => {
            location.isTracking = false
            return Promise.resolve()
        },
        setBackgroundHandler: (handler) => {
            backgroundHandler = handler
        },
    }
    return location
}
