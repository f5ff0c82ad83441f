import { useState } from 'react'

import { getWeekRange, type DateRange } from '../utils/dates'
import { useCompany } from './useCompany'
import { useToday } from './useToday'

export type PeriodUnit = 'day' | 'week'

export interface Period {
    readonly unit: PeriodUnit
    readonly date: string
    /** The day or the week that contains `date`. */
    readonly range: DateRange
    readonly setUnit: (unit: PeriodUnit) => void
    /** Passing null returns to today, and follows it past midnight. */
    readonly setDate: (date: string | null) => void
}

export function usePeriod(
    initialUnit: PeriodUnit,
    initialDate?: string,
): Period {
    const { first_weekday } = useCompany()
    const today = useToday()
    const [unit, setUnit] = useState(initialUnit)
    const [selectedDate, setSelectedDate] = useState(initialDate ?? null)
    const date = selectedDate ?? today
    const range =
        unit === 'week'
            ? getWeekRange(date, first_weekday)
            : { start_date: date, end_date: date }

    return { unit, date, range, setUnit, setDate: setSelectedDate }
}
