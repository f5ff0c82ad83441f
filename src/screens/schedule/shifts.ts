import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import type { TFunction } from 'i18next'

import type { Shift } from '../../api/generated'
import type { StatusAppearance } from '../../components/StatusChip'
import {
    addCalendarDays,
    toInstant,
    toLocalDate,
    type DateRange,
} from '../../utils/dates'
import { joinDetails } from '../../utils/details'

export type ShiftInterval = Pick<Shift, 'start' | 'end'>

export const SHIFT_STATUS_APPEARANCE: Record<
    Shift['status'],
    StatusAppearance
> = {
    draft: { tone: 'secondary', icon: 'pencil-outline' },
    published: { tone: 'success', icon: 'check' },
    cancelled: { tone: 'error', icon: 'cancel' },
}

/** A shift belongs to the local date on which it starts. */
export function filterShiftsByDates(
    shifts: readonly Shift[],
    range: DateRange,
    timeZone: string,
): Shift[] {
    // Converting the two bounds is much cheaper than converting the start of every shift.
    const rangeStart = Date.parse(
        toInstant(range.start_date, '00:00', timeZone),
    )
    const rangeEnd = Date.parse(
        toInstant(addCalendarDays(range.end_date, 1), '00:00', timeZone),
    )
    return shifts.filter((shift) => {
        const start = Date.parse(shift.start)
        return rangeStart <= start && start < rangeEnd
    })
}

export function filterShiftsByDate(
    shifts: readonly Shift[],
    date: string,
    timeZone: string,
): Shift[] {
    return filterShiftsByDates(
        shifts,
        { start_date: date, end_date: date },
        timeZone,
    )
}

export function sumShiftMinutes(shifts: readonly ShiftInterval[]): number {
    return shifts.reduce(
        (total, { start, end }) => total + differenceInMinutes(end, start),
        0,
    )
}

export function countEmployees(shifts: readonly Shift[]): number {
    return new Set(shifts.map((shift) => shift.user_id)).size
}

export function isOvernight(
    { start, end }: ShiftInterval,
    timeZone: string,
): boolean {
    return toLocalDate(start, timeZone) !== toLocalDate(end, timeZone)
}

export function formatShiftLocation({ site_name, job_name }: Shift): string {
    return joinDetails(site_name, job_name)
}

export function formatReminder(
    reminderMin: number | null,
    t: TFunction,
): string {
    if (reminderMin === null) {
        return t('schedule.reminder.none')
    }
    if (reminderMin === 0) {
        return t('schedule.reminder.atStart')
    }
    return reminderMin % 60 === 0
        ? t('schedule.reminder.hours', { count: reminderMin / 60 })
        : t('schedule.reminder.minutes', { count: reminderMin })
}
