import { createSelector } from '@reduxjs/toolkit'

import type {
    ActivityEventRequest,
    EntryActivityEvent,
    Shift,
    TimeEntry,
} from '../api/generated'
import { toLocalDate } from '../utils/dates'
import { myShiftsQuery, myTimeEntriesQuery } from './offline/clocking'
import { selectCompany } from './session'
import type { ClockEventPayload } from './syncQueue/kinds/clocking'
import type { QueueItem } from './syncQueue/queueItem'
import { selectQueuedItems } from './syncQueue/selectors'
import type { RootState } from './types'

const MS_PER_MINUTE = 60_000

type SharedFields =
    | 'in_event_id'
    | 'site_id'
    | 'site_name'
    | 'shift_id'
    | 'job_id'
    | 'task_id'
    | 'start'
    | 'end'
    | 'work_date'
    | 'status'

/** An entry as it will be once the server has received the phone's queue. */
export interface MergedTimeEntry extends Readonly<
    Pick<TimeEntry, SharedFields>
> {
    /** Null until the server has the clock-in. */
    readonly serverEntry: TimeEntry | null
    readonly hasUnsentItems: boolean
    /** In `at` order. */
    readonly activity_events: readonly Omit<
        EntryActivityEvent,
        'job_name' | 'task_name'
    >[]
}

function buildLocalEntry(
    { payload, label }: QueueItem<'clockEvent'>,
    shifts: readonly Shift[] | undefined,
    timeZone: string,
): MergedTimeEntry {
    const shift = shifts?.find(({ id }) => id === payload.shift_id)
    return {
        serverEntry: null,
        hasUnsentItems: true,
        in_event_id: payload.id,
        site_id: payload.site_id,
        site_name: label,
        shift_id: payload.shift_id ?? null,
        job_id: payload.job_id ?? shift?.job_id ?? null,
        task_id: payload.task_id ?? null,
        start: payload.at,
        end: null,
        work_date: toLocalDate(payload.at, timeZone),
        status: 'open',
        activity_events: [],
    }
}

function applyActivityEvent(
    entry: MergedTimeEntry,
    event: ActivityEventRequest,
): MergedTimeEntry {
    if (entry.activity_events.some(({ id }) => id === event.id)) {
        return entry
    }
    const activityEvents = [
        ...entry.activity_events,
        { job_id: null, task_id: null, ...event },
    ]
    activityEvents.sort(
        (first, second) => Date.parse(first.at) - Date.parse(second.at),
    )
    return { ...entry, hasUnsentItems: true, activity_events: activityEvents }
}

function applyClockOut(
    entry: MergedTimeEntry,
    clockOut: ClockEventPayload,
): MergedTimeEntry {
    const end = clockOut.reported_end ?? clockOut.at
    return Date.parse(end) < Date.parse(entry.start)
        ? {
              ...entry,
              hasUnsentItems: true,
              end: entry.start,
              status: 'rejected',
          }
        : { ...entry, hasUnsentItems: true, end, status: 'submitted' }
}

function applyQueuedEvents(
    entry: MergedTimeEntry,
    clockItems: readonly QueueItem<'clockEvent'>[],
    activityItems: readonly QueueItem<'activityEvent'>[],
): MergedTimeEntry {
    // As on the server, an event that reaches a closed entry changes no minutes.
    if (entry.end !== null) {
        return entry
    }
    const entryWithActivities = activityItems
        .map(({ payload }) => payload)
        .filter(({ in_event_id }) => in_event_id === entry.in_event_id)
        .reduce(applyActivityEvent, entry)
    const clockOut = clockItems.find(
        ({ payload }) => payload.in_event_id === entry.in_event_id,
    )
    return clockOut
        ? applyClockOut(entryWithActivities, clockOut.payload)
        : entryWithActivities
}

/** The user's recent entries: first the server's, then those that exist only on this phone. */
export const selectMergedTimeEntries = createSelector(
    [
        myTimeEntriesQuery.selectData,
        myShiftsQuery.selectData,
        (state: RootState) => selectQueuedItems(state, 'clockEvent'),
        (state: RootState) => selectQueuedItems(state, 'activityEvent'),
        (state: RootState) => selectCompany(state).timezone,
    ],
    (serverEntries, shifts, clockItems, activityItems, timeZone) => {
        const entries = (serverEntries ?? []).map(
            (serverEntry): MergedTimeEntry => ({
                ...serverEntry,
                serverEntry,
                hasUnsentItems: false,
            }),
        )
        const storedEventIds = new Set(
            entries.map((entry) => entry.in_event_id),
        )
        const localEntries = clockItems
            .filter(
                ({ payload }) =>
                    payload.type === 'in' && !storedEventIds.has(payload.id),
            )
            .map((item) => buildLocalEntry(item, shifts, timeZone))

        return [...entries, ...localEntries].map((entry) =>
            applyQueuedEvents(entry, clockItems, activityItems),
        )
    },
)

interface EntryTimes extends Pick<MergedTimeEntry, 'start' | 'end'> {
    readonly activity_events: readonly Pick<EntryActivityEvent, 'at' | 'kind'>[]
}

/** An open entry, and its running break, count up to `now`. */
export function calculateDurations(entry: EntryTimes, now: number) {
    const start = Date.parse(entry.start)
    const end = Math.max(
        start,
        entry.end === null ? now : Date.parse(entry.end),
    )
    const clampToEntry = (at: string) =>
        Math.min(Math.max(Date.parse(at), start), end)

    let breakMs = 0
    entry.activity_events.forEach((event, index) => {
        const nextEvent = entry.activity_events[index + 1]
        if (event.kind === 'break') {
            breakMs +=
                (nextEvent ? clampToEntry(nextEvent.at) : end) -
                clampToEntry(event.at)
        }
    })
    return { totalMs: end - start, breakMs }
}

/** Rounds the total and the breaks down separately, as the server does. */
export function calculatePaidMinutes(entry: EntryTimes, now: number): number {
    const { totalMs, breakMs } = calculateDurations(entry, now)
    return (
        Math.floor(totalMs / MS_PER_MINUTE) -
        Math.floor(breakMs / MS_PER_MINUTE)
    )
}
