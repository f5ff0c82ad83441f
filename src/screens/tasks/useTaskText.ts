import { useTranslation } from 'react-i18next'

import type { TaskItemSummary } from '../../api/generated'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import {
    countDaysBetween,
    DAYS_PER_WEEK,
    listWeekdays,
    toLocalDate,
} from '../../utils/dates'

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const
export const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4]

export function useTaskText() {
    const { t } = useTranslation()
    const { timezone, first_weekday } = useCompany()
    const { formatDate, formatDateTime, formatTime, formatWeekday } =
        useFormatters()
    const today = useToday()

    /** "yesterday", "today", "tomorrow" or "Fri, Jan 8" */
    const describeDay = (date: string) => {
        const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date) + 1]
        return relativeDay ? t(`tasks.days.${relativeDay}`) : formatDate(date)
    }

    /** "7:02 AM", with the date unless `instant` is on `dueOn`. */
    const describeInstant = (instant: string, dueOn: string) =>
        toLocalDate(instant, timezone) === dueOn
            ? formatTime(instant)
            : formatDateTime(instant)

    /** "4 of 6" */
    const describeProgress = ({ done_count, item_count }: TaskItemSummary) =>
        t('tasks.progress', { done_count, item_count })

    /** "Every day", "Every weekday" or "Mon, Thu" */
    const describeRepeat = (weekdays: readonly number[]) => {
        if (weekdays.length === DAYS_PER_WEEK) {
            return t('tasks.everyDay')
        }
        if (weekdays.join() === MONDAY_TO_FRIDAY.join()) {
            return t('tasks.everyWeekday')
        }
        return listWeekdays(first_weekday)
            .filter((weekday) => weekdays.includes(weekday))
            .map((weekday) => formatWeekday(weekday, 'short'))
            .join(', ')
    }

    return {
        today,
        describeDay,
        describeInstant,
        describeProgress,
        describeRepeat,
    }
}
