import { addCalendarDays } from '../../utils/dates'
import { defineOfflineQuery } from './defineOfflineQuery'

const TASK_DAYS_BEFORE = 3

export const myTaskItemsQuery = defineOfflineQuery(
    'myTaskItems',
    'task-items',
    ({ fetchList, user, today }) =>
        fetchList('listTaskItems', {
            assigneeId: user.id,
            activeSince: addCalendarDays(today, -TASK_DAYS_BEFORE),
        }),
)

export const myRemindersQuery = defineOfflineQuery(
    'myReminders',
    'reminders',
    ({ fetchList }) => fetchList('listReminders', {}),
)

export const checklistOfflineQueries = [myRemindersQuery, myTaskItemsQuery]
