import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { parseISO } from 'date-fns/parseISO'

import {
    addCalendarDays,
    toLocalDate,
    toZonedDate,
    type DateRange,
    type Instant,
} from '../utils/dates'
import { i18n } from './i18n'

const REFERENCE_MONDAY = '2024-01-01'
const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' }

export interface FormatOptions {
    readonly language: string
    readonly timeZone: string
    readonly uses24HourClock: boolean
}

/** Parameters named `date` are YYYY-MM-DD and `time` HH:mm; instants are shown in `timeZone`. */
export function createFormatters({
    language,
    timeZone,
    uses24HourClock,
}: FormatOptions) {
    const t = i18n.getFixedT(language)
    const locale = language === 'es' ? es : enUS
    // The no-break space keeps "7:05 AM" on one line.
    const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm\u00a0a'

    const formatDateAs = (date: string, pattern: string) =>
        format(parseISO(date), pattern, { locale })
    const formatDecimal = (value: number) =>
        value.toLocaleString(language, { maximumFractionDigits: 1 })

    /** "7:05 AM" */
    const formatTime = (instant: Instant) =>
        format(toZonedDate(instant, timeZone), timePattern, { locale })

    /** "7:05 AM" */
    const formatTimeOfDay = (time: string) =>
        formatDateAs(`${REFERENCE_MONDAY}T${time}`, timePattern)

    /** "Fri, Jan 8" */
    const formatDate = (date: string) =>
        formatDateAs(date, t('common.datePatterns.short'))

    /** "Friday, Jan 8" */
    const formatLongDate = (date: string) =>
        formatDateAs(date, t('common.datePatterns.long'))

    /** "Jan 8, 2027" */
    const formatDateWithYear = (date: string) =>
        formatDateAs(date, t('common.datePatterns.withYear'))

    /** "Fri 8" */
    const formatDay = (date: string) => formatDateAs(date, 'EEE d')

    /** "Fri, Jan 8, 7:05 AM" */
    const formatDateTime = (instant: Instant) =>
        `${formatDate(toLocalDate(instant, timeZone))}, ${formatTime(instant)}`

    /** "Jan 4 – 10" or "Jan 25 – Feb 7" */
    const formatDateRange = ({ start_date, end_date }: DateRange) => {
        const isSameMonth = start_date.slice(0, 7) === end_date.slice(0, 7)
        const startPattern = t(
            isSameMonth
                ? 'common.datePatterns.rangeStart'
                : 'common.datePatterns.monthDay',
        )
        const endPattern = t(
            isSameMonth
                ? 'common.datePatterns.rangeEnd'
                : 'common.datePatterns.monthDay',
        )
        return `${formatDateAs(start_date, startPattern)} – ${formatDateAs(end_date, endPattern)}`
    }

    /** "7:00 AM – 3:30 PM", or "10:00 PM – 6:00 AM Tue" when `end` is on another day. */
    const formatTimeRange = (start: Instant, end: Instant) => {
        const timeRange = `${formatTime(start)} – ${formatTime(end)}`
        const endDate = toLocalDate(end, timeZone)
        return endDate === toLocalDate(start, timeZone)
            ? timeRange
            : `${timeRange} ${formatDateAs(endDate, 'EEE')}`
    }

    /** `weekday` 0 is Monday. */
    const formatWeekday = (
        weekday: number,
        width: keyof typeof WEEKDAY_PATTERNS,
    ) => {
        const name = formatDateAs(
            addCalendarDays(REFERENCE_MONDAY, weekday),
            WEEKDAY_PATTERNS[width],
        )
        return width === 'narrow' ? name.toUpperCase() : name
    }

    /** "25 min", "3 h" or "3 h 5 min", for use inside a sentence. */
    const formatMinutes = (totalMinutes: number) => {
        const hours = Math.floor(totalMinutes / 60)
        const minutes = totalMinutes % 60
        if (hours === 0) {
            return `${minutes} min`
        }
        return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
    }

    /** "40 m" or "1.8 km" */
    const formatDistance = (distanceM: number) =>
        distanceM < 1000
            ? `${Math.round(distanceM)} m`
            : `${formatDecimal(distanceM / 1000)} km`

    /** "120 KB" or "2.4 MB" */
    const formatFileSize = (byteCount: number) =>
        byteCount < 1e6
            ? `${Math.ceil(byteCount / 1e3)} KB`
            : `${formatDecimal(byteCount / 1e6)} MB`

    return {
        formatTime,
        formatTimeOfDay,
        formatDate,
        formatLongDate,
        formatDateWithYear,
        formatDay,
        formatDateTime,
        formatDateRange,
        formatTimeRange,
        formatWeekday,
        formatMinutes,
        formatDistance,
        formatFileSize,
    }
}

export type Formatters = ReturnType<typeof createFormatters>
