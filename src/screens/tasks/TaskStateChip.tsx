import { useTranslation } from 'react-i18next'

import type { TaskItemSummary } from '../../api/generated'
import { StatusChip } from '../../components/StatusChip'
import { getTaskState, TASK_STATE_APPEARANCES } from './taskState'
import { useTaskText } from './useTaskText'

interface TaskStateChipProps {
    readonly taskItem: TaskItemSummary
}

export function TaskStateChip({ taskItem }: TaskStateChipProps) {
    const { t } = useTranslation()
    const { today, describeDay } = useTaskText()
    const state = getTaskState(taskItem, today)

    if (state === 'today' || state === 'upcoming') {
        const label = t('tasks.dueOn', { day: describeDay(taskItem.due_on) })
        return (
            <StatusChip tone="secondary" icon="calendar-today" label={label} />
        )
    }
    return (
        <StatusChip
            {...TASK_STATE_APPEARANCES[state]}
            label={t(`tasks.states.${state}`)}
        />
    )
}
