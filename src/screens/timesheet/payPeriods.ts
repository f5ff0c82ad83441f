import {
    addCalendarDays,
    type DateRange,
    DAYS_PER_WEEK,
    getWeekRange,
} from '../../utils/dates'

export const PAY_PERIOD_NAMES = [
    'thisWeek',
    'lastWeek',
    'lastTwoWeeks',
    'thisMonth',
    'lastMonth',
] as const

function getMonthToDate(date: string): DateRange {
    return { start_date: `${date.slice(0, 7)}-01`, end_date: date }
}

export function getPayPeriods(
    today: string,
    firstWeekday: number,
): Record<(typeof PAY_PERIOD_NAMES)[number], DateRange> {
    const lastWeek = getWeekRange(
        addCalendarDays(today, -DAYS_PER_WEEK),
        firstWeekday,
    )
    const thisMonth = getMonthToDate(today)
    return {
        thisWeek: getWeekRange(today, firstWeekday),
        lastWeek,
        lastTwoWeeks: {
            ...lastWeek,
            start_date: addCalendarDays(lastWeek.start_date, -DAYS_PER_WEEK),
        },
        thisMonth,
        lastMonth: getMonthToDate(addCalendarDays(thisMonth.start_date, -1)),
    }
}
