import { describe, expect, it } from '@jest/globals'

import {
    addCalendarDays,
    countDaysBetween,
    getWeekRange,
    listDates,
    toInstant,
    toLocalDate,
    toLocalTime,
} from './dates'

describe('conversion between instants and local fields', () => {
    it('takes the date from the given time zone', () => {
        expect(toLocalDate('2027-01-08T03:00:00Z', 'America/New_York')).toBe(
            '2027-01-07',
        )
    })

    it('takes the time from the given time zone', () => {
        expect(toLocalTime('2027-01-08T03:00:00Z', 'Asia/Kolkata')).toBe(
            '08:30',
        )
    })

    it.each([
        ['2027-03-13', '2027-03-13T12:30:00.000Z'],
        ['2027-03-14', '2027-03-14T11:30:00.000Z'],
    ])('applies the offset in force on %s', (date, expectedInstant) => {
        expect(toInstant(date, '07:30', 'America/New_York')).toBe(
            expectedInstant,
        )
    })
})

describe('calendar arithmetic', () => {
    it('adds days across a year boundary', () => {
        expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02')
    })

    it('counts backwards as a negative number', () => {
        expect(countDaysBetween('2027-01-08', '2027-01-06')).toBe(-2)
    })

    it.each([
        [0, { start_date: '2027-01-04', end_date: '2027-01-10' }],
        [6, { start_date: '2027-01-10', end_date: '2027-01-16' }],
    ])(
        'finds the week of a Sunday when the first weekday is %i',
        (firstWeekday, expectedRange) => {
            expect(getWeekRange('2027-01-10', firstWeekday)).toEqual(
                expectedRange,
            )
        },
    )

    it('lists both ends of a range', () => {
        expect(
            listDates({ start_date: '2027-02-28', end_date: '2027-03-01' }),
        ).toEqual(['2027-02-28', '2027-03-01'])
    })
})
