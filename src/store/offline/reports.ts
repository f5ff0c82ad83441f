import { addCalendarDays } from '../../utils/dates'
import { defineOfflineQuery } from './defineOfflineQuery'

const REPORT_DAYS_BEFORE = 14

export const myDailyReportsQuery = defineOfflineQuery(
    'myDailyReports',
    'daily-reports',
    ({ fetchList, user, today }) =>
        fetchList('listDailyReports', {
            authorId: user.id,
            startDate: addCalendarDays(today, -REPORT_DAYS_BEFORE),
        }),
)

export const reportOfflineQueries = [myDailyReportsQuery]
