import type { Employee, Post } from '../../api/generated'
import { addCalendarDays } from '../../utils/dates'
import { mergeById } from '../../utils/mergeById'
import { defineOfflineQuery } from './defineOfflineQuery'

const POST_DAYS_BEFORE = 30

/** Recent posts, plus every post order and every post that needs action, however old. */
export const myPostsQuery = defineOfflineQuery<Post>(
    'myPosts',
    'posts',
    async ({ fetchList, today }) => {
        const results = await Promise.all([
            fetchList('listPosts', { needsAction: true }),
            fetchList('listPosts', { active: true, kind: 'order' }),
            fetchList('listPosts', {
                active: true,
                startDate: addCalendarDays(today, -POST_DAYS_BEFORE),
            }),
        ])
        const failedResult = results.find(({ error }) => error !== undefined)
        return (
            failedResult ?? { data: mergeById(results.map(({ data }) => data)) }
        )
    },
)

/** The names from which the attendees of a talk pick theirs; only admins present talks. */
export const attendeesQuery = defineOfflineQuery<Pick<Employee, 'id' | 'name'>>(
    'attendees',
    'employees',
    async ({ fetchList, user }) => {
        if (user.role !== 'admin') {
            return { data: [] }
        }
        const { data, error } = await fetchList('listEmployees', {
            active: true,
        })
        return error
            ? { error }
            : { data: data.map(({ id, name }) => ({ id, name })) }
    },
)

export const feedOfflineQueries = [myPostsQuery, attendeesQuery]
