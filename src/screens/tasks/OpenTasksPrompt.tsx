import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../components/Notice'
import { useCompany } from '../../hooks/useCompany'
import { useToday } from '../../hooks/useToday'
import { selectClockState } from '../../store/clockState'
import { useAppSelector } from '../../store/hooks'
import { selectMyTaskItems } from '../../store/mergedTaskItems'
import { toLocalDate } from '../../utils/dates'

/** Shown during a clock-out, which it never blocks. */
export function OpenTasksPrompt() {
    const { t } = useTranslation()
    const today = useToday()
    const { timezone } = useCompany()
    const clockState = useAppSelector(selectClockState)
    const taskItems = useAppSelector(selectMyTaskItems) ?? []
    // A night shift's tasks are due on the day on which it started.
    const workDate = clockState
        ? toLocalDate(clockState.start, timezone)
        : today
    const openTasks = taskItems.filter(
        ({ status, due_on }) => status === 'todo' && due_on === workDate,
    )
    const [firstTask] = openTasks

    if (!firstTask) {
        return null
    }
    const count = openTasks.reduce(
        (sum, task) => sum + task.item_count - task.done_count,
        0,
    )
    return (
        <Notice
            tone="warning"
            icon="clipboard-alert-outline"
            message={t('tasks.openItems', { count })}
            action={{
                label: t('tasks.viewOpenItems'),
                onPress: () => router.replace(`/task-items/${firstTask.id}`),
            }}
        />
    )
}
