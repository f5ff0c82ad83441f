import type { TaskTotal } from '../../api/generated'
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

/** Covers the entries that the server has closed, since it shares the minutes among the tasks. */
export function calculateTaskTotals(
    entries: readonly TimesheetEntry[],
): TaskTotal[] {
    const totalsByTask = new Map<string, TaskTotal>()
    for (const { serverEntry, site_id, site_name } of entries.filter(
        ({ status }) => status !== 'rejected',
    )) {
        for (const share of serverEntry?.task_totals ?? []) {
            const key = [site_id, share.job_id, share.task_id].join()
            const paid_minutes =
                share.paid_minutes + (totalsByTask.get(key)?.paid_minutes ?? 0)
            totalsByTask.set(key, {
                ...share,
                site_id,
                site_name,
                paid_minutes,
            })
        }
    }
    return [...totalsByTask.values()].sort(
        (first, second) => second.paid_minutes - first.paid_minutes,
    )
}
