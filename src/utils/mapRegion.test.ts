import { expect, it } from '@jest/globals'

import { calculateMapRegion } from './mapRegion'

const SITE = { lat: 60, lng: 10, radius_m: 100 }

it('spans twice as many degrees of longitude as of latitude at 60° north', () => {
    const { latDelta, lngDelta } = calculateMapRegion(SITE, [])

    expect(lngDelta / latDelta).toBeCloseTo(2)
})

it('contains both the geofence and a distant point', () => {
    const { lat, latDelta } = calculateMapRegion(SITE, [
        { lat: 60.01, lng: 10 },
    ])

    expect(lat - latDelta / 2).toBeLessThan(59.9991)
    expect(lat + latDelta / 2).toBeGreaterThan(60.01)
})

it('gives a single point a span', () => {
    expect(calculateMapRegion(null, [SITE]).latDelta).toBeCloseTo(0.00108, 5)
})

it('shows the world when there is nothing to contain', () => {
    expect(calculateMapRegion(null, []).lngDelta).toBe(180)
})
