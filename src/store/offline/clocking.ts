import { addCalendarDays } from '../../utils/dates'
import { defineOfflineQuery } from './defineOfflineQuery'

export const SHIFT_DAYS_BEFORE = 7
export const SHIFT_DAYS_AFTER = 28
export const TIME_ENTRY_DAYS_BEFORE = 35

/** The user's recent entries, and the open entry however old it is. */
export const myTimeEntriesQuery = defineOfflineQuery(
    'myTimeEntries',
    'time-entries',
    async ({ fetchList, user, today }) => {
        const openEntries = await fetchList('listTimeEntries', {
            userId: user.id,
            status: 'open',
        })
        if (openEntries.error) {
            return openEntries
        }
        const windowStartDate = addCalendarDays(today, -TIME_ENTRY_DAYS_BEFORE)
        const openDate = openEntries.data[0]?.work_date ?? today
        return fetchList('listTimeEntries', {
            userId: user.id,
            startDate: openDate < windowStartDate ? openDate : windowStartDate,
        })
    },
)

export const myShiftsQuery = defineOfflineQuery(
    'myShifts',
    'shifts',
    ({ fetchList, user, today }) =>
        fetchList('listShifts', {
            userId: user.id,
            status: 'published',
            startDate: addCalendarDays(today, -SHIFT_DAYS_BEFORE),
            endDate: addCalendarDays(today, SHIFT_DAYS_AFTER),
        }),
)

// These four include archived rows, which a shift or an open entry can still name.

export const sitesQuery = defineOfflineQuery(
    'allSites',
    'sites',
    ({ fetchList }) => fetchList('listSites', {}),
)

export const jobsQuery = defineOfflineQuery(
    'allJobs',
    'jobs',
    ({ fetchList }) => fetchList('listJobs', {}),
)

export const jobTasksQuery = defineOfflineQuery(
    'allJobTasks',
    'job-tasks',
    ({ fetchList }) => fetchList('listJobTasks', {}),
)

export const formsQuery = defineOfflineQuery(
    'allForms',
    'forms',
    ({ fetchList }) => fetchList('listForms', {}),
)

export const clockingOfflineQueries = [
    myTimeEntriesQuery,
    myShiftsQuery,
    sitesQuery,
    formsQuery,
    jobsQuery,
    jobTasksQuery,
]
