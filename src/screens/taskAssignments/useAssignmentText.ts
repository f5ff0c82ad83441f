import { useTranslation } from 'react-i18next'

import type { TaskAssignment } from '../../api/generated'
import { useTaskText } from '../tasks/useTaskText'

const MAX_LISTED_NAME_COUNT = 2

export function useAssignmentText(assignment: TaskAssignment) {
    const { t } = useTranslation()
    const { describeDay, describeRepeat } = useTaskText()
    const { assignees, site_name, repeat_weekdays, due_on, end_date } =
        assignment
    const isRepeating = repeat_weekdays.length > 0
    const day = describeDay(due_on)

    const names =
        assignees.length > MAX_LISTED_NAME_COUNT
            ? t('taskAssignments.personCount', { count: assignees.length })
            : assignees.map(({ name }) => name).join(', ')
    const repeatDates = end_date
        ? t('taskAssignments.fromUntil', { day, endDay: describeDay(end_date) })
        : t('taskAssignments.from', { day })

    return {
        audience: names || t('taskAssignments.rosteredAt', { site: site_name }),
        schedule: isRepeating
            ? describeRepeat(repeat_weekdays)
            : t('tasks.dueOn', { day }),
        dates: isRepeating ? repeatDates : t('tasks.dueOn', { day }),
    }
}
