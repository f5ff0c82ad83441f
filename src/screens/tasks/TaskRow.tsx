import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { TaskItem } from '../../api/generated'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { useFormatters } from '../../hooks/useFormatters'
import { joinDetails } from '../../utils/details'
import { getTaskState, TASK_STATE_APPEARANCES } from './taskState'
import { useTaskText } from './useTaskText'

interface TaskRowProps {
    readonly taskItem: TaskItem
}

export function TaskRow({ taskItem }: TaskRowProps) {
    const { t } = useTranslation()
    const { formatTimeOfDay } = useFormatters()
    const { today, describeDay, describeProgress } = useTaskText()
    const { id, title, due_on, reminder_time, done_count, item_count } =
        taskItem
    const state = getTaskState(taskItem, today)
    const isInProgress = done_count > 0 && state !== 'done'
    const progress = describeProgress(taskItem)
    const day = describeDay(due_on)

    const getDetails = () => {
        if (state === 'overdue') {
            return [
                t('tasks.overdueSince', { day }),
                isInProgress ? progress : null,
            ]
        }
        if (state === 'today') {
            const time = reminder_time && formatTimeOfDay(reminder_time)
            return [progress, time && t('tasks.reminderAt', { time })]
        }
        return [progress, t('tasks.dueOnDetail', { day })]
    }

    return (
        <ListRow
            title={title}
            description={joinDetails(...getDetails())}
            descriptionTone={state === 'overdue' ? 'error' : undefined}
            leading={<IconAvatar {...TASK_STATE_APPEARANCES[state]} />}
            onPress={() => router.push(`/task-items/${id}`)}
        >
            {isInProgress && (
                <ProgressBar
                    progress={done_count / item_count}
                    label={progress}
                />
            )}
        </ListRow>
    )
}
