import { selectClockState } from '../store/clockState'
import { useAppSelector } from '../store/hooks'
import { selectMergedTimeEntries } from '../store/mergedTimeEntries'
import { useSiteOptions } from './useOptions'
import { useToday } from './useToday'

/**
 * Returns the site at which the user is clocked in, else the only site at which
 * they worked today, else the company's only site, else "".
 */
export function useDefaultSiteId(): string {
    const today = useToday()
    const clockState = useAppSelector(selectClockState)
    const workedSiteIds = useAppSelector(selectMergedTimeEntries)
        .filter((entry) => entry.work_date === today)
        .map((entry) => entry.site_id)
    const siteIds = useSiteOptions()
        .map((option) => option.value)
        .filter(
            (id) => workedSiteIds.length === 0 || workedSiteIds.includes(id),
        )
    const onlySiteId = siteIds.length === 1 ? siteIds[0] : undefined

    return clockState?.site_id ?? onlySiteId ?? ''
}
