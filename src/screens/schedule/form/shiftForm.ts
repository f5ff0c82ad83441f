import { z } from 'zod'

import { addCalendarDays, toInstant } from '../../../utils/dates'
import type { ShiftInterval } from '../shifts'

/** The fields that adding shifts and editing one have in common. */
export const shiftFieldsSchema = z.object({
    site_id: z.string().min(1),
    job_id: z.string().nullable(),
    start_time: z.string(),
    end_time: z.string(),
    reminder_min: z.number().nullable(),
    note: z.string().max(1000),
})

export type ShiftFieldValues = z.infer<typeof shiftFieldsSchema>

type ShiftTimes = Pick<ShiftFieldValues, 'start_time' | 'end_time'>

export function endsOnNextDay({ start_time, end_time }: ShiftTimes): boolean {
    return end_time <= start_time
}

export function calculateShiftInterval(
    date: string,
    times: ShiftTimes,
    timeZone: string,
): ShiftInterval {
    const endDate = addCalendarDays(date, endsOnNextDay(times) ? 1 : 0)
    return {
        start: toInstant(date, times.start_time, timeZone),
        end: toInstant(endDate, times.end_time, timeZone),
    }
}
