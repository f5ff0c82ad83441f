import { addCalendarDays } from '../../utils/dates'
import { defineOfflineQuery } from './defineOfflineQuery'

const INCIDENT_DAYS_BEFORE = 60

export const siteDocumentsQuery = defineOfflineQuery(
    'allSiteDocuments',
    'site-documents',
    ({ fetchList }) => fetchList('listSiteDocuments', {}),
)

export const myIncidentsQuery = defineOfflineQuery(
    'myIncidents',
    'incidents',
    ({ fetchList, user, today }) =>
        fetchList('listIncidents', {
            reporterId: user.id,
            startDate: addCalendarDays(today, -INCIDENT_DAYS_BEFORE),
        }),
)

export const documentOfflineQueries = [siteDocumentsQuery, myIncidentsQuery]
