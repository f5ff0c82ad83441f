import { expect, it } from '@jest/globals'

import { selectMapSamples } from './mapSamples'

const CENTRE = { lat: 60, inside_fence: true }
const EDGE = { lat: 60.0008, inside_fence: true }
const OUTSIDE = { lat: 60.005, inside_fence: false }
const COARSE = { lat: 60.01, inside_fence: null }

it.each([
    [
        'merges inside samples at one spot',
        [CENTRE, CENTRE, EDGE, CENTRE],
        ['0', '2'],
    ],
    ['keeps every outside sample', [OUTSIDE, OUTSIDE], ['0', '1']],
    [
        'keeps the return to the site',
        [CENTRE, OUTSIDE, CENTRE, CENTRE],
        ['0', '1', '2'],
    ],
    ['drops a sample that is too coarse to place', [COARSE], []],
])('%s', (_description, positions, expectedIds) => {
    const samples = positions.map((position, index) => ({
        id: String(index),
        at: '2026-12-07T10:00:00Z',
        lng: 10,
        accuracy_m: 10,
        distance_m: 0,
        is_mocked: false,
        ...position,
    }))

    expect(selectMapSamples(samples, 100).map(({ id }) => id)).toEqual(
        expectedIds,
    )
})
