import { describe, expect, it } from '@jest/globals'
import fc from 'fast-check'

import { parseCoordinates, toCoordinatesText } from './coordinates'

describe('parseCoordinates', () => {
    it.each([
        '51.5, -0.125',
        '51.5,-0.125',
        ' (51.5 −0.125) ',
        '51,5; -0,125',
        '51,5, -0,125',
        '51.5°, -0.125°',
        '51.5° N, 0.125° W',
        '51,5° N, 0,125° O',
        `51°30'00.0"N 0°07'30.0"W`,
        'geo:51.5,-0.125',
        'https://maps.example/?q=51.5%2C-0.125',
        'https://maps.example/place/@51.4,-0.2,17z/data=!3d51.5!4d-0.125',
    ])('reads %s', (text) => {
        expect(parseCoordinates(text)).toEqual({ lat: 51.5, lng: -0.125 })
    })

    it('accepts 0 as a coordinate', () => {
        expect(parseCoordinates('0, 0')).toEqual({ lat: 0, lng: 0 })
    })

    it.each([
        '',
        '51.5',
        '51.5,',
        '51,5',
        '91, 0',
        '0, 181',
        '1, 2, 3',
        '51.5N, -0.125E',
        '10 High Street',
        `51°75'N 0°07'W`,
        'https://maps.example/short-link',
    ])('refuses %p', (text) => {
        expect(parseCoordinates(text)).toBeNull()
    })

    it('reads back any text that toCoordinatesText writes', () => {
        const buildDegrees = (limit: number) =>
            fc
                .integer({ min: -limit * 1e6, max: limit * 1e6 })
                .map((microdegrees) => microdegrees / 1e6)

        fc.assert(
            fc.property(buildDegrees(90), buildDegrees(180), (lat, lng) => {
                expect(
                    parseCoordinates(toCoordinatesText({ lat, lng })),
                ).toEqual({ lat, lng })
            }),
            { seed: 1 },
        )
    })
})
