import { selectClockState } from '../src/store/clockState'
import { myShiftsQuery, sitesQuery } from '../src/store/offline/clocking'
import type { RootState } from '../src/store/types'
import type { Coordinates } from '../src/utils/geofence'
import { settings } from './state'

const POSITION_WITHOUT_SITES = { lat: 40.7128, lng: -74.006 }

function selectCurrentSiteId(state: RootState): string | undefined {
    const nextShift = myShiftsQuery
        .selectData(state)
        ?.find(({ end }) => Date.parse(end) > Date.now())
    return (selectClockState(state) ?? nextShift)?.site_id
}

/** Returns the site that the `onSite` and `away` positions refer to. */
export function selectReferenceSite(state: RootState): Coordinates {
    const siteId = settings.get().siteId ?? selectCurrentSiteId(state)
    const sites = sitesQuery.selectData(state) ?? []
    return (
        sites.find(({ id }) => id === siteId) ??
        sites[0] ??
        POSITION_WITHOUT_SITES
    )
}
