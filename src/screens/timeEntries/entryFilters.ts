import { z } from 'zod'

import type { GetTimeEntrySummaryApiArg, TimeEntry } from '../../api/generated'
import type { DateRange } from '../../utils/dates'

export const ENTRY_STATUSES: readonly TimeEntry['status'][] = [
    'open',
    'submitted',
    'approved',
    'rejected',
]

export type EntryFilters = GetTimeEntrySummaryApiArg

const routeParamsSchema = z
    .object({
        start_date: z.iso.date(),
        end_date: z.iso.date(),
        user_id: z.string(),
        site_id: z.string(),
        status: z.enum(ENTRY_STATUSES),
        flagged: z.stringbool(),
    })
    .partial()
    .catch({})

export function parseFilterParams(params: unknown): EntryFilters {
    const { start_date, end_date, user_id, site_id, status, flagged } =
        routeParamsSchema.parse(params)
    return {
        startDate: start_date,
        endDate: end_date,
        userId: user_id,
        siteId: site_id,
        status,
        flagged,
    }
}

export function toFilterParams(filters: EntryFilters) {
    return {
        start_date: filters.startDate,
        end_date: filters.endDate,
        user_id: filters.userId,
        site_id: filters.siteId,
        status: filters.status,
        flagged: filters.flagged?.toString(),
    }
}

export function toDateFilters({
    start_date,
    end_date,
}: DateRange): EntryFilters {
    return { startDate: start_date, endDate: end_date }
}
