import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes'

import type {
    Job,
    JobTask,
    TaskAllocation,
    TaskTotal,
} from '../../api/generated'
import { calculateDurations } from '../../store/mergedTimeEntries'
import type { TimesheetEntry } from './timesheetTotals'

interface JobsAndTasks {
    readonly jobs?: readonly Job[]
    readonly tasks?: readonly JobTask[]
}

function countPaidMinutesUntil(entry: TimesheetEntry, instant: string): number {
    const { totalMs, breakMs } = calculateDurations(
        { ...entry, end: null },
        Date.parse(instant),
    )
    return Math.min(
        millisecondsToMinutes(totalMs - breakMs),
        entry.paid_minutes,
    )
}

/** Splits `entry.paid_minutes` at each task switch. The shares always add up to it. */
function allocatePaidMinutes(
    entry: TimesheetEntry,
    { jobs, tasks }: JobsAndTasks,
): TaskAllocation[] {
    const switches = [
        { at: entry.start, job_id: entry.job_id, task_id: entry.task_id },
        ...entry.activity_events.filter(({ job_id }) => job_id !== null),
    ]
    return switches.map(({ at, job_id, task_id }, index) => {
        const nextSwitch = switches[index + 1]
        const cumulativeMinutes = nextSwitch
            ? countPaidMinutesUntil(entry, nextSwitch.at)
            : entry.paid_minutes
        return {
            job_id,
            job_name: jobs?.find(({ id }) => id === job_id)?.name ?? null,
            task_id,
            task_name: tasks?.find(({ id }) => id === task_id)?.name ?? null,
            paid_minutes: cumulativeMinutes - countPaidMinutesUntil(entry, at),
        }
    })
}

function listTaskShares(
    entry: TimesheetEntry,
    jobsAndTasks: JobsAndTasks,
): TaskTotal[] {
    const { serverEntry, site_id, site_name } = entry
    // The server allocates an entry's minutes only when it closes the entry.
    const allocations = serverEntry?.end
        ? serverEntry.task_totals
        : allocatePaidMinutes(entry, jobsAndTasks)
    return allocations.map((allocation) => ({
        ...allocation,
        site_id,
        site_name,
    }))
}

/** Returns the paid minutes per site, job and task, largest first. Open and unsent entries count. */
export function calculateTaskTotals(
    entries: readonly TimesheetEntry[],
    jobsAndTasks: JobsAndTasks,
): TaskTotal[] {
    const shares = entries
        .filter(({ status }) => status !== 'rejected')
        .flatMap((entry) => listTaskShares(entry, jobsAndTasks))
        .filter(({ paid_minutes }) => paid_minutes > 0)
    const totalsByTask = new Map<string, TaskTotal>()
    for (const share of shares) {
        const key = [share.site_id, share.job_id, share.task_id].join()
        const paid_minutes =
            share.paid_minutes + (totalsByTask.get(key)?.paid_minutes ?? 0)
        totalsByTask.set(key, { ...share, paid_minutes })
    }
    return [...totalsByTask.values()].sort(
        (first, second) => second.paid_minutes - first.paid_minutes,
    )
}
