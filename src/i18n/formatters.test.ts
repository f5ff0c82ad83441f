import { expect, it } from '@jest/globals'

import { createFormatters } from './formatters'

const english = createFormatters({
    language: 'en',
    timeZone: 'America/New_York',
    uses24HourClock: false,
})
const spanish = createFormatters({
    language: 'es',
    timeZone: 'Europe/Madrid',
    uses24HourClock: true,
})

it("shows an instant in the company's time zone", () => {
    expect(english.formatTime('2027-01-08T12:05:00Z')).toBe('7:05\u00a0AM')
})

it('follows the 24-hour setting', () => {
    expect(spanish.formatTime('2027-01-08T14:30:00Z')).toBe('15:30')
})

it('names the day on which an overnight range ends', () => {
    expect(
        english.formatTimeRange('2027-01-12T03:00:00Z', '2027-01-12T11:00:00Z'),
    ).toBe('10:00\u00a0PM – 6:00\u00a0AM Tue')
})

it.each([
    ['Jan 4 – 10', english],
    ['4 – 10 ene', spanish],
])('names the month once in %s', (expectedText, formatters) => {
    expect(
        formatters.formatDateRange({
            start_date: '2027-01-04',
            end_date: '2027-01-10',
        }),
    ).toBe(expectedText)
})

it('names both months of a range that spans two', () => {
    expect(
        english.formatDateRange({
            start_date: '2027-01-25',
            end_date: '2027-02-07',
        }),
    ).toBe('Jan 25 – Feb 7')
})

it("uses the language's decimal separator for kilometres", () => {
    expect(spanish.formatDistance(1800)).toBe('1,8 km')
})
