import { useListTimeEntriesQuery } from '../../api/generated'
import type { QueryResult } from '../../components/QueryState'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useNow } from '../../hooks/useNow'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { useToday } from '../../hooks/useToday'
import { useAppSelector } from '../../store/hooks'
import {
    calculatePaidMinutes,
    type MergedTimeEntry,
    selectMergedTimeEntries,
} from '../../store/mergedTimeEntries'
import {
    myTimeEntriesQuery,
    TIME_ENTRY_DAYS_BEFORE,
} from '../../store/offline/clocking'
import {
    addCalendarDays,
    type DateRange,
    isDateInRange,
} from '../../utils/dates'
import { toDateFilters } from '../timeEntries/entryFilters'
import type { TimesheetEntry } from './timesheetTotals'

function toTimesheetEntry(entry: MergedTimeEntry, now: number): TimesheetEntry {
    // Once the server has closed an entry, its minutes include edits that no event shows.
    const paid_minutes = entry.serverEntry?.end
        ? entry.serverEntry.paid_minutes
        : calculatePaidMinutes(entry, now)
    return { ...entry, paid_minutes }
}

/** The entries that the phone keeps, unsent ones included, from the newest to the oldest. */
function useRecentEntries(range: DateRange): QueryResult<TimesheetEntry[]> {
    const now = useNow()
    const { data, error, isFetching, refetch } =
        useOfflineQuery(myTimeEntriesQuery)
    const entries = useAppSelector(selectMergedTimeEntries)
        .filter(({ work_date }) => isDateInRange(work_date, range))
        .map((entry) => toTimesheetEntry(entry, now))
        .sort(
            (first, second) =>
                Date.parse(second.start) - Date.parse(first.start),
        )

    return {
        data: data || entries.length > 0 ? entries : undefined,
        error,
        isFetching,
        refetch,
    }
}

/** The signed-in user's entries in `range`. Only a range older than the phone's copy needs a network. */
export function useMyEntries(range: DateRange): QueryResult<TimesheetEntry[]> {
    const userId = useCurrentUser().id
    const isRecent =
        range.start_date >= addCalendarDays(useToday(), -TIME_ENTRY_DAYS_BEFORE)
    const recentQuery = useRecentEntries(range)
    const { currentData, error, isFetching, refetch } = useListTimeEntriesQuery(
        { ...toDateFilters(range), userId },
        { skip: isRecent },
    )
    const olderEntries = currentData?.results.map((serverEntry) => ({
        ...serverEntry,
        serverEntry,
        hasUnsentItems: false,
    }))

    return isRecent
        ? recentQuery
        : { data: olderEntries, error, isFetching, refetch }
}
