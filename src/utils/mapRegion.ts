import {
    getMetresPerDegreeLng,
    METRES_PER_DEGREE_LAT,
    type Coordinates,
    type Geofence,
} from './geofence'

const PADDING_FACTOR = 1.35
const MIN_SPAN_M = 120

/** The centre of the visible area and its minimum span in degrees. */
export interface MapRegion extends Coordinates {
    readonly latDelta: number
    readonly lngDelta: number
}

const WORLD_REGION: MapRegion = {
    lat: 20,
    lng: 0,
    latDelta: 100,
    lngDelta: 180,
}

function getBoundingCorners({ lat, lng, radius_m }: Geofence): Coordinates[] {
    const latOffset = radius_m / METRES_PER_DEGREE_LAT
    const lngOffset = radius_m / getMetresPerDegreeLng(lat)
    return [
        { lat: lat - latOffset, lng: lng - lngOffset },
        { lat: lat + latOffset, lng: lng + lngOffset },
    ]
}

function calculateRange(values: readonly number[]) {
    const minimum = Math.min(...values)
    const maximum = Math.max(...values)
    return {
        centre: (minimum + maximum) / 2,
        span: (maximum - minimum) * PADDING_FACTOR,
    }
}

/** Returns a region that contains the whole geofence and every point. */
export function calculateMapRegion(
    geofence: Geofence | null,
    points: readonly Coordinates[],
): MapRegion {
    const allPoints = geofence
        ? [...getBoundingCorners(geofence), ...points]
        : points
    if (allPoints.length === 0) return WORLD_REGION

    const latRange = calculateRange(allPoints.map(({ lat }) => lat))
    const lngRange = calculateRange(allPoints.map(({ lng }) => lng))
    return {
        lat: latRange.centre,
        lng: lngRange.centre,
        latDelta: Math.max(latRange.span, MIN_SPAN_M / METRES_PER_DEGREE_LAT),
        lngDelta: Math.max(
            lngRange.span,
            MIN_SPAN_M / getMetresPerDegreeLng(latRange.centre),
        ),
    }
}
