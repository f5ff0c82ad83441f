import type { TFunction } from 'i18next'

import type { TimeEntry, TimeEntrySummary } from '../../api/generated'
import { joinDetails } from '../../utils/details'

type Status = TimeEntry['status']

/** "2 waiting · 3 approved", without the statuses that have no entry. */
export function describeStatusCounts(
    totals: Pick<TimeEntrySummary, `${Status}_count`>,
    statuses: readonly Status[],
    t: TFunction,
): string {
    return joinDetails(
        ...statuses.map((status) => {
            const count = totals[`${status}_count`]
            return count > 0 && t(`timesheet.statusCount.${status}`, { count })
        }),
    )
}
