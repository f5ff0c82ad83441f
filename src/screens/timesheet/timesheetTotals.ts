import type { MergedTimeEntry } from '../../store/mergedTimeEntries'
import { groupBy } from '../../utils/groupBy'
import { sumPaidMinutes } from '../timeEntries/sumPaidMinutes'
import type { MinuteTotals } from '../timeEntries/TotalsCard'

export interface TimesheetEntry extends MergedTimeEntry {
    /** For an open entry, the minutes so far. */
    readonly paid_minutes: number
}

export function calculateTotals(
    entries: readonly TimesheetEntry[],
): MinuteTotals {
    return {
        paid_minutes: sumPaidMinutes(
            entries.filter(({ status }) => status !== 'rejected'),
        ),
        approved_minutes: sumPaidMinutes(
            entries.filter(({ status }) => status === 'approved'),
        ),
        submitted_minutes: sumPaidMinutes(
            entries.filter(({ status }) => status === 'submitted'),
        ),
    }
}

export function calculateDailyTotals(entries: readonly TimesheetEntry[]) {
    return [...groupBy(entries, (entry) => entry.work_date)].map(
        ([date, dayEntries]) => ({
            date,
            ...calculateTotals(dayEntries),
        }),
    )
}
