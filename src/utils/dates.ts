import { TZDate } from '@date-fns/tz'
import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { getISODay } from 'date-fns/getISODay'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

// In this module a `date` is YYYY-MM-DD and a `time` is HH:mm, both in the company's time zone.
const DATE_PATTERN = 'yyyy-MM-dd'
const TIME_PATTERN = 'HH:mm'

export const DAYS_PER_WEEK = 7

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number

/** Inclusive at both ends, and named like the API's date filters. */
export interface DateRange {
    readonly start_date: string
    readonly end_date: string
}

export function toZonedDate(instant: Instant, timeZone: string): Date {
    return new TZDate(new Date(instant).getTime(), timeZone)
}

function toDateString(value: Date): string {
    return lightFormat(value, DATE_PATTERN)
}

function toTimeString(value: Date): string {
    return lightFormat(value, TIME_PATTERN)
}

export function toLocalDate(instant: Instant, timeZone: string): string {
    return toDateString(toZonedDate(instant, timeZone))
}

export function toLocalTime(instant: Instant, timeZone: string): string {
    return toTimeString(toZonedDate(instant, timeZone))
}

/** Returns the UTC timestamp at which clocks in `timeZone` show `date` and `time`. */
export function toInstant(
    date: string,
    time: string,
    timeZone: string,
): string {
    const fields = new Date(`${date}T${time}Z`)
    const zonedDate = new TZDate(
        fields.getUTCFullYear(),
        fields.getUTCMonth(),
        fields.getUTCDate(),
        fields.getUTCHours(),
        fields.getUTCMinutes(),
        timeZone,
    )
    return new Date(zonedDate.getTime()).toISOString()
}

export function addCalendarDays(date: string, dayCount: number): string {
    return toDateString(addDays(parseISO(date), dayCount))
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
    return differenceInCalendarDays(parseISO(endDate), parseISO(startDate))
}

/** 0 is Monday, as in the API. */
export function getWeekday(date: string): number {
    return getISODay(parseISO(date)) - 1
}

export function listWeekdays(firstWeekday: number): number[] {
    return Array.from(
        { length: DAYS_PER_WEEK },
        (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
    )
}

export function getWeekRange(date: string, firstWeekday: number): DateRange {
    const dayIndex = listWeekdays(firstWeekday).indexOf(getWeekday(date))
    const startDate = addCalendarDays(date, -dayIndex)
    return {
        start_date: startDate,
        end_date: addCalendarDays(startDate, DAYS_PER_WEEK - 1),
    }
}

export function listDates({ start_date, end_date }: DateRange): string[] {
    const dayCount = countDaysBetween(start_date, end_date) + 1
    return Array.from({ length: dayCount }, (_, index) =>
        addCalendarDays(start_date, index),
    )
}

export function isDateInRange(date: string, range: DateRange): boolean {
    return range.start_date <= date && date <= range.end_date
}
