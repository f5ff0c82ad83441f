import { createSelector } from '@reduxjs/toolkit'

import type { Shift, Site } from '../api/generated'
import {
    selectMergedTimeEntries,
    type MergedTimeEntry,
} from './mergedTimeEntries'
import { myShiftsQuery, sitesQuery } from './offline/clocking'

interface CurrentActivity {
    readonly job_id: string | null
    readonly task_id: string | null
    readonly isOnBreak: boolean
    /** When the current break began, or when work last began or resumed. */
    readonly activityStart: string
}

export interface ClockState
    extends
        CurrentActivity,
        Pick<MergedTimeEntry, 'start' | 'shift_id' | 'site_id' | 'site_name'> {
    readonly in_event_id: string
    /** Undefined until the sites have been fetched. */
    readonly site: Site | undefined
    readonly shift: Shift | undefined
    readonly entry: MergedTimeEntry
}

function getCurrentActivity(entry: MergedTimeEntry): CurrentActivity {
    let { job_id, task_id, start: activityStart } = entry
    let isOnBreak = false
    for (const event of entry.activity_events) {
        if (isOnBreak !== (event.kind === 'break')) {
            isOnBreak = !isOnBreak
            activityStart = event.at
        }
        // An event that names no job keeps the previous job and task.
        if (event.job_id !== null) {
            job_id = event.job_id
            task_id = event.task_id
        }
    }
    return { job_id, task_id, isOnBreak, activityStart }
}

/** The open entry, unsent items included, or null when the user is clocked out. */
export const selectClockState = createSelector(
    [selectMergedTimeEntries, sitesQuery.selectData, myShiftsQuery.selectData],
    (entries, sites, shifts): ClockState | null => {
        const entry = entries.findLast(({ end }) => end === null)
        if (!entry?.in_event_id) {
            return null
        }
        const { in_event_id, start, shift_id, site_id, site_name } = entry
        const site = sites?.find(({ id }) => id === site_id)
        const shift = shifts?.find(({ id }) => id === shift_id)
        return {
            in_event_id,
            start,
            shift_id,
            site_id,
            site_name,
            site,
            shift,
            entry,
            ...getCurrentActivity(entry),
        }
    },
)
