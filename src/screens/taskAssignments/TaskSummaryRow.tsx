import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { TaskItemSummary } from '../../api/generated'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { UserAvatar } from '../../components/UserAvatar'
import { joinDetails } from '../../utils/details'
import {
    canRemindAssignee,
    getTaskState,
    TASK_STATE_APPEARANCES,
} from '../tasks/taskState'
import { TaskStateChip } from '../tasks/TaskStateChip'
import { useRemindAssignee } from '../tasks/useRemindAssignee'
import { useTaskText } from '../tasks/useTaskText'

interface TaskItemProps {
    readonly taskItem: TaskItemSummary
}

interface PersonTaskRowProps extends TaskItemProps {
    readonly title: string
    readonly details: readonly (string | null)[]
}

function PersonTaskRow({ taskItem, title, details }: PersonTaskRowProps) {
    const { t } = useTranslation()
    const { today } = useTaskText()
    const reminder = useRemindAssignee()
    const state = getTaskState(taskItem, today)
    const hasReminderButton = canRemindAssignee(taskItem, today)

    return (
        <ListRow
            title={title}
            description={joinDetails(...details)}
            leading={
                <UserAvatar
                    name={taskItem.assignee_name}
                    tone={TASK_STATE_APPEARANCES[state].tone}
                />
            }
            trailing={
                hasReminderButton ? null : <TaskStateChip taskItem={taskItem} />
            }
            action={
                hasReminderButton && (
                    <IconButton
                        icon="bell-ring-outline"
                        tone="primary"
                        label={t('taskAssignments.remindPerson', {
                            name: taskItem.assignee_name,
                        })}
                        loading={reminder.isRunning}
                        onPress={() => reminder.run(taskItem)}
                    />
                )
            }
            onPress={() => router.push(`/task-items/${taskItem.id}`)}
        />
    )
}

/** A task item in a list of different tasks. */
export function TaskSummaryRow({ taskItem }: TaskItemProps) {
    const { t } = useTranslation()
    const { describeDay, describeProgress } = useTaskText()
    const isInProgress = taskItem.done_count > 0 && taskItem.status === 'todo'

    return (
        <PersonTaskRow
            taskItem={taskItem}
            title={taskItem.title}
            details={[
                taskItem.assignee_name,
                isInProgress ? describeProgress(taskItem) : null,
                t('tasks.dueOnDetail', { day: describeDay(taskItem.due_on) }),
            ]}
        />
    )
}

/** A task item in a list of one day's tasks. */
export function DayTaskRow({ taskItem }: TaskItemProps) {
    const { t } = useTranslation()
    const { today, describeProgress } = useTaskText()
    const { assignee_name, title, status, item_count } = taskItem
    const isOpenChecklist = status === 'todo' && item_count > 1
    const isOverdue = getTaskState(taskItem, today) === 'overdue'

    return (
        <PersonTaskRow
            taskItem={taskItem}
            title={assignee_name}
            details={[
                title,
                isOpenChecklist ? describeProgress(taskItem) : null,
                isOverdue ? t('tasks.states.overdue') : null,
            ]}
        />
    )
}

/** A task item in a list of one assignment's people. */
export function AssigneeRow({ taskItem }: TaskItemProps) {
    const { describeInstant, describeProgress } = useTaskText()
    const { assignee_name, completed_at, due_on } = taskItem

    return (
        <PersonTaskRow
            taskItem={taskItem}
            title={assignee_name}
            details={[
                describeProgress(taskItem),
                completed_at && describeInstant(completed_at, due_on),
            ]}
        />
    )
}
