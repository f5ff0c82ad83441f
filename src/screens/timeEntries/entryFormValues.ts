import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { z } from 'zod'

import type {
    PatchedTimeEntryEditRequest,
    TimeEntry,
} from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import { toInstant, toLocalDate, toLocalTime } from '../../utils/dates'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'

const MAX_REASON_LENGTH = 1000

export const reasonSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH)

// `start` and `end` hold HH:mm times, and carry the API's names so that its errors show at them.
const fieldsSchema = z.object({
    user_id: z.string().min(1),
    site_id: z.string().min(1),
    job_id: z.string().nullable(),
    task_id: z.string().nullable(),
    start_date: z.string(),
    start: z.string().min(1),
    end_date: z.string(),
    end: z.string(),
    break_minutes: z
        .string()
        .trim()
        .regex(/^\d{0,6}$/, {
            error: () => i18n.t('timeEntries.form.errors.wholeMinutes'),
        }),
    edit_reason: reasonSchema,
})

export type EntryFormValues = z.infer<typeof fieldsSchema>

/** The instants that the form started with, which are more precise than its pickers. */
export interface InitialTimes {
    readonly start?: string
    readonly end?: string | null
}

function resolveInstant(
    date: string,
    time: string,
    initialInstant: InitialTimes['end'],
    timeZone: string,
): string {
    const isUnchanged =
        initialInstant &&
        toLocalDate(initialInstant, timeZone) === date &&
        toLocalTime(initialInstant, timeZone) === time
    // An untouched time keeps its seconds, and its offset in the hour that daylight saving repeats.
    return isUnchanged ? initialInstant : toInstant(date, time, timeZone)
}

export function resolveStart(
    values: EntryFormValues,
    initial: InitialTimes,
    timeZone: string,
): string {
    return resolveInstant(
        values.start_date,
        values.start,
        initial.start,
        timeZone,
    )
}

export function resolveEnd(
    values: EntryFormValues,
    initial: InitialTimes,
    timeZone: string,
): string {
    return resolveInstant(values.end_date, values.end, initial.end, timeZone)
}

/** Returns null until the values describe a valid duration. */
export function previewPaidMinutes(
    values: EntryFormValues,
    initial: InitialTimes,
    timeZone: string,
): number | null {
    if (!values.start || !values.end) {
        return null
    }
    const minutes = differenceInMinutes(
        resolveEnd(values, initial, timeZone),
        resolveStart(values, initial, timeZone),
    )
    const paidMinutes = minutes - Number(values.break_minutes)
    return Number.isInteger(paidMinutes) && paidMinutes >= 0
        ? paidMinutes
        : null
}

function findTimeError(start: string, end: string, breakMinutes: number) {
    if (Date.parse(end) <= Date.parse(start)) {
        return {
            path: ['end'],
            message: i18n.t('timeEntries.form.errors.endBeforeStart'),
        }
    }
    if (Date.parse(end) > Date.now()) {
        return {
            path: ['end'],
            message: i18n.t('timeEntries.form.errors.endInFuture'),
        }
    }
    if (breakMinutes > differenceInMinutes(end, start)) {
        return {
            path: ['break_minutes'],
            message: i18n.t('timeEntries.form.errors.breakTooLong'),
        }
    }
    return null
}

/** An `initial.end` of null is an open entry's, which may stay open. */
export function buildEntrySchema(initial: InitialTimes, timeZone: string) {
    return fieldsSchema
        .extend({ end: initial.end === null ? z.string() : z.string().min(1) })
        .superRefine((values, context) => {
            if (!values.start || !values.end) {
                return
            }
            const timeError = findTimeError(
                resolveStart(values, initial, timeZone),
                resolveEnd(values, initial, timeZone),
                Number(values.break_minutes),
            )
            if (timeError) {
                context.addIssue({ code: 'custom', ...timeError })
            }
        })
}

export function toTimeValues(
    { start, end }: InitialTimes,
    defaultDate: string,
    timeZone: string,
) {
    const start_date = start ? toLocalDate(start, timeZone) : defaultDate
    return {
        start_date,
        start: start ? toLocalTime(start, timeZone) : '',
        end_date: end ? toLocalDate(end, timeZone) : start_date,
        end: end ? toLocalTime(end, timeZone) : '',
    }
}

export function toFormValues(
    entry: TimeEntry,
    timeZone: string,
): EntryFormValues {
    const { user_id, site_id, job_id, task_id } = entry
    return {
        user_id,
        site_id,
        job_id,
        task_id,
        ...toTimeValues(entry, entry.work_date, timeZone),
        break_minutes: entry.end === null ? '' : String(entry.break_minutes),
        edit_reason: '',
    }
}

/** Returns only the fields that differ from `entry`, so that the others stay exactly as they are. */
export function toEditRequest(
    values: EntryFormValues,
    entry: TimeEntry,
    timeZone: string,
): PatchedTimeEntryEditRequest {
    const isBreakChanged =
        values.break_minutes !== toFormValues(entry, timeZone).break_minutes
    const { site_id, job_id, task_id } = values
    const start = resolveStart(values, entry, timeZone)
    const end = values.end ? resolveEnd(values, entry, timeZone) : undefined
    return {
        ...omitUnchangedFields({ site_id, job_id, task_id, start, end }, entry),
        break_minutes: isBreakChanged
            ? Number(values.break_minutes)
            : undefined,
        edit_reason: values.edit_reason,
        expected_updated_at: entry.updated_at,
    }
}
