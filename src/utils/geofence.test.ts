import { expect, it } from '@jest/globals'

import {
    calculateDistanceM,
    classifyPresence,
    isInsideGeofence,
} from './geofence'

const SITE = { lat: 60, lng: 10, radius_m: 100 }

const EXAMPLES = [
    {
        site: SITE,
        point: { lat: 60, lng: 10.002, accuracy_m: 15 },
        distanceM: 111.2,
        isInside: true,
    },
    {
        site: SITE,
        point: { lat: 60, lng: 10.0024, accuracy_m: 15 },
        distanceM: 133.4,
        isInside: false,
    },
    {
        site: { lat: 51.48, lng: 0.0005, radius_m: 50 },
        point: { lat: 51.48, lng: 0, accuracy_m: 5 },
        distanceM: 34.6,
        isInside: true,
    },
]

it.each(EXAMPLES)('measures $distanceM m', ({ site, point, distanceM }) => {
    expect(calculateDistanceM(point, site)).toBeCloseTo(distanceM, 1)
})

it.each(EXAMPLES)(
    'returns $isInside for the point $distanceM m from the centre',
    ({ site, point, isInside }) => {
        expect(isInsideGeofence(point, site)).toBe(isInside)
    },
)

it('measures across the antimeridian', () => {
    expect(
        calculateDistanceM(
            { lat: 0, lng: 179.9995 },
            { lat: 0, lng: -179.9995 },
        ),
    ).toBeCloseTo(111.2, 1)
})

it('does not classify a coarse reading that overlaps the geofence', () => {
    expect(
        classifyPresence({ lat: 60, lng: 10.01, accuracy_m: 2500 }, SITE),
    ).toBeNull()
})

it('classifies a coarse reading that cannot be inside as outside', () => {
    expect(
        classifyPresence({ lat: 60, lng: 10.1, accuracy_m: 2500 }, SITE),
    ).toBe('outside')
})
