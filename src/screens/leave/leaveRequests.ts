import type { LeaveRequest } from '../../api/generated'
import type { StatusAppearance } from '../../components/StatusChip'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import { countDaysBetween, type DateRange } from '../../utils/dates'

export const LEAVE_TYPES = [
    'annual',
    'sick',
    'unpaid',
    'other',
] as const satisfies LeaveRequest['type'][]

export const LEAVE_TYPE_ICONS: Record<LeaveRequest['type'], string> = {
    annual: 'beach',
    sick: 'medical-bag',
    unpaid: 'cash-off',
    other: 'calendar-account-outline',
}

export const LEAVE_STATUS_APPEARANCE: Record<
    LeaveRequest['status'],
    StatusAppearance
> = {
    pending: { tone: 'secondary', icon: 'timer-sand' },
    approved: { tone: 'success', icon: 'check' },
    declined: { tone: 'error', icon: 'close' },
    withdrawn: { tone: 'secondary', icon: 'undo' },
    cancelled: { tone: 'error', icon: 'cancel' },
}

/** Counts calendar days, including the first and the last. */
export function countLeaveDays({ start_date, end_date }: DateRange): number {
    return countDaysBetween(start_date, end_date) + 1
}

export function sortByStartDate(
    leaveRequests: readonly LeaveRequest[],
): LeaveRequest[] {
    return [...leaveRequests].sort((first, second) =>
        first.start_date.localeCompare(second.start_date),
    )
}

/** Returns a formatter that adds the year to leave outside the current year. */
export function useLeaveDatesFormatter(): (range: DateRange) => string {
    const { formatDate, formatDateRange } = useFormatters()
    const currentYear = useToday().slice(0, 4)

    return (range) => {
        const dates =
            range.start_date === range.end_date
                ? formatDate(range.start_date)
                : formatDateRange(range)
        const year = range.end_date.slice(0, 4)
        return year === currentYear ? dates : `${dates}, ${year}`
    }
}
