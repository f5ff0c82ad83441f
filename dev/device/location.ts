import type {
    BackgroundReadingsHandler,
    LocationAdapter,
    LocationReading,
} from '../../src/device/location'
import {
    getMetresPerDegreeLng,
    type Coordinates,
} from '../../src/utils/geofence'
import { output, settings } from '../state'
import { getPermission, requestPermission } from './permissions'

const SITE_DISTANCES_M = { onSite: 20, away: 500 }

interface FakeLocationAdapter extends LocationAdapter {
    readonly emitBackgroundReading: (timestamp: number) => Promise<void>
}

/** Returns null while the position setting is `noFix`. */
function buildReading(
    site: Coordinates,
    timestamp: number,
): LocationReading | null {
    const { position } = settings.get()
    if (position === 'noFix') return null

    const defaults = { accuracy_m: 12, is_mocked: false, timestamp }
    if (typeof position === 'object') return { ...defaults, ...position }

    const lngOffset =
        SITE_DISTANCES_M[position] / getMetresPerDegreeLng(site.lat)
    return { ...defaults, lat: site.lat, lng: site.lng + lngOffset }
}

export function createFakeLocation(
    getSite: () => Coordinates,
): FakeLocationAdapter {
    let backgroundHandler: BackgroundReadingsHandler | undefined
    let trackingInterval: ReturnType<typeof setInterval> | undefined

    async function emitBackgroundReading(timestamp: number) {
        const reading = buildReading(getSite(), timestamp)
        if (reading && output.get().isTracking) {
            await backgroundHandler?.([reading])
        }
    }

    return {
        emitBackgroundReading,
        getAccess: () => getPermission('locationAccess'),
        requestAccess: () => requestPermission('locationAccess'),
        getBackgroundPermission: () =>
            getPermission('backgroundLocationPermission'),
        requestBackgroundPermission: () =>
            requestPermission('backgroundLocationPermission'),
        watchPosition: (onReading) => {
            function reportPosition() {
                const reading = buildReading(getSite(), Date.now())
                if (reading) onReading(reading)
            }
            reportPosition()
            return Promise.resolve(settings.subscribe(reportPosition))
        },
        startTracking: ({ intervalMs }) => {
            trackingInterval ??= setInterval(
                () => void emitBackgroundReading(Date.now()),
                intervalMs,
            )
            output.update({ isTracking: true })
            return Promise.resolve()
        },
        stopTracking: () => {
            clearInterval(trackingInterval)
            trackingInterval = undefined
            output.update({ isTracking: false })
            return Promise.resolve()
        },
        setBackgroundHandler: (handler) => {
            backgroundHandler = handler
        },
    }
}
