import type { TFunction } from 'i18next'

import type { EmployeeTotal, TimeEntrySummary } from '../../api/generated'
import { joinDetails } from '../../utils/details'

export const UNAPPROVED_STATUSES = ['submitted', 'rejected', 'open'] as const

/** "2 waiting · 1 rejected", or an empty string when every entry is approved. */
export function describeUnapprovedCounts(
    totals: TimeEntrySummary | EmployeeTotal,
    t: TFunction,
): string {
    return joinDetails(
        ...UNAPPROVED_STATUSES.map((status) => {
            const count = totals[`${status}_count`]
            return count > 0 && t(`timesheet.statusCount.${status}`, { count })
        }),
    )
}
