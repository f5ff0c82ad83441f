const EARTH_RADIUS_M = 6_371_000

export const METRES_PER_DEGREE_LAT = (EARTH_RADIUS_M * Math.PI) / 180

/** A reading with a larger `accuracy_m` is not a location fix. */
export const MAX_ACCURACY_M = 100

export interface Coordinates {
    readonly lat: number
    readonly lng: number
}

export interface Geofence extends Coordinates {
    readonly radius_m: number
}

interface MeasuredPoint extends Coordinates {
    readonly accuracy_m: number
}

export type SitePresence = 'inside' | 'outside'

function toRadians(degrees: number): number {
    return (degrees * Math.PI) / 180
}

export function getMetresPerDegreeLng(lat: number): number {
    return METRES_PER_DEGREE_LAT * Math.cos(toRadians(lat))
}

/** Returns the haversine distance. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) *
            Math.cos(toRadians(to.lat)) *
            Math.sin(toRadians(to.lng - from.lng) / 2) ** 2
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

export function isInsideGeofence(
    point: MeasuredPoint,
    geofence: Geofence,
): boolean {
    // accuracy_m widens the geofence so that GPS error never counts against the employee.
    return (
        calculateDistanceM(point, geofence) <=
        geofence.radius_m + point.accuracy_m
    )
}

/** Returns null for a coarse reading that may or may not be inside. */
export function classifyPresence(
    point: MeasuredPoint,
    geofence: Geofence,
): SitePresence | null {
    if (!isInsideGeofence(point, geofence)) return 'outside'
    return point.accuracy_m <= MAX_ACCURACY_M ? 'inside' : null
}
