import { tzOffset } from '@date-fns/tz'
import { beforeAll, expect, it, jest } from '@jest/globals'

beforeAll(() => {
    // Node.js has a complete Intl, which would leave the polyfills unused.
    for (const name of [
        'DateTimeFormat',
        'Locale',
        'NumberFormat',
        'PluralRules',
    ]) {
        Reflect.deleteProperty(Intl, name)
    }
    jest.requireActual('./polyfills')
})

it.each([
    ['America/New_York', '2027-03-14T06:59:00Z', -300],
    ['America/New_York', '2027-03-14T07:00:00Z', -240],
    ['Asia/Kathmandu', '2027-01-08T00:00:00Z', 345],
    ['Europe/Kyiv', '2027-01-08T00:00:00Z', 120],
    ['UTC', '2027-01-08T00:00:00Z', 0],
])(
    'gives %s at %s an offset of %i minutes',
    (timeZone, instant, expectedOffset) => {
        expect(tzOffset(timeZone, new Date(instant))).toBe(expectedOffset)
    },
)

it('has the Spanish plural rules', () => {
    expect(new Intl.PluralRules('es').select(1_000_000)).toBe('many')
})
