import { useListShiftsQuery, type Shift } from '../../api/generated'
import type { QueryResult } from '../../components/QueryState'
import { useCompany } from '../../hooks/useCompany'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { useToday } from '../../hooks/useToday'
import {
    myShiftsQuery,
    SHIFT_DAYS_AFTER,
    SHIFT_DAYS_BEFORE,
} from '../../store/offline/clocking'
import { addCalendarDays, type DateRange } from '../../utils/dates'
import { filterShiftsByDates } from './shifts'

export interface ScheduleFilters {
    readonly site_id?: string
    readonly user_id?: string
}

/** An employee's nearby weeks come from the shifts stored on the phone, so they work offline. */
export function useWeekShifts(
    week: DateRange,
    filters: ScheduleFilters,
): QueryResult<Shift[]> {
    const isAdmin = useIsAdmin()
    const { timezone } = useCompany()
    const today = useToday()
    const isStoredWeek =
        !isAdmin &&
        week.start_date >= addCalendarDays(today, -SHIFT_DAYS_BEFORE) &&
        week.end_date <= addCalendarDays(today, SHIFT_DAYS_AFTER)

    const storedQuery = useOfflineQuery(myShiftsQuery)
    const serverQuery = useListShiftsQuery(
        {
            startDate: week.start_date,
            endDate: week.end_date,
            siteId: filters.site_id,
            userId: filters.user_id,
            active: true,
        },
        { skip: isStoredWeek },
    )

    const { error, isFetching, refetch } = isStoredWeek
        ? storedQuery
        : serverQuery
    const data = isStoredWeek
        ? storedQuery.data &&
          filterShiftsByDates(storedQuery.data, week, timezone)
        : serverQuery.currentData?.results
    return { data, error, isFetching, refetch }
}
