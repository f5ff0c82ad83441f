import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes'

import { calculateDurations } from '../../store/mergedTimeEntries'
import type { ClockEventPayload } from '../../store/syncQueue/kinds/clocking'
import type { QueueItem } from '../../store/syncQueue/queueItem'

function calculateBreakMinutes(
    clockIn: ClockEventPayload,
    end: string,
    items: readonly QueueItem[],
): number {
    const activityEvents = items
        .filter((item) => item.kind === 'activityEvent')
        .map(({ payload }) => payload)
        .filter(({ in_event_id }) => in_event_id === clockIn.id)
    const entry = { start: clockIn.at, end, activity_events: activityEvents }
    return millisecondsToMinutes(calculateDurations(entry, Date.now()).breakMs)
}

/** Returns the query parameters that prefill /time-entries/new from a failed event and its entry's other items. */
export function buildManualEntryParams(
    event: ClockEventPayload,
    items: readonly QueueItem[],
) {
    const inEventId = event.in_event_id ?? event.id
    const clockItems = items.filter((item) => item.kind === 'clockEvent')
    const clockInItem = clockItems.find(({ id }) => id === inEventId)
    const clockIn = clockInItem?.payload
    const clockOut = clockItems.find(
        ({ payload }) => payload.in_event_id === inEventId,
    )?.payload
    const end = clockOut?.reported_end ?? clockOut?.at

    return {
        site_id: event.site_id,
        job_id: clockIn?.job_id ?? undefined,
        task_id: clockIn?.task_id ?? undefined,
        start: clockIn?.at,
        end,
        break_minutes:
            clockIn && end
                ? calculateBreakMinutes(clockIn, end, items)
                : undefined,
        // The server keeps a clock-in that it refused with 409, and attaches its photo to the entry.
        in_event_id:
            clockInItem?.failure?.status === 409 ? inEventId : undefined,
    }
}
