import { selectClockState } from '../store/clockState'
import { useAppSelector } from '../store/hooks'
import { useSiteOptions } from './useOptions'

/** Returns the site at which the user is clocked in, else the company's only site, else "". */
export function useDefaultSiteId(): string {
    const clockState = useAppSelector(selectClockState)
    const [firstSite, secondSite] = useSiteOptions()
    const onlySiteId = secondSite ? undefined : firstSite?.value

    return clockState?.site_id ?? onlySiteId ?? ''
}
