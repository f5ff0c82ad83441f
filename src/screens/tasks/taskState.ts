import type { TaskItemSummary } from '../../api/generated'
import type { StatusAppearance } from '../../components/StatusChip'

export type TaskState =
    'overdue' | 'today' | 'upcoming' | 'done' | 'missed' | 'cancelled'

const OPEN_STATES: readonly TaskState[] = ['overdue', 'today', 'upcoming']

export const TASK_STATE_APPEARANCES: Record<TaskState, StatusAppearance> = {
    overdue: { tone: 'error', icon: 'clipboard-alert-outline' },
    today: { tone: 'secondary', icon: 'clipboard-check-outline' },
    upcoming: { tone: 'secondary', icon: 'calendar-blank-outline' },
    done: { tone: 'success', icon: 'check' },
    missed: { tone: 'warning', icon: 'calendar-remove-outline' },
    cancelled: { tone: 'secondary', icon: 'cancel' },
}

/** Computed on the phone, so that a cached task changes state at midnight without a connection. */
export function getTaskState(
    taskItem: TaskItemSummary,
    today: string,
): TaskState {
    if (taskItem.status === 'done') {
        return 'done'
    }
    if (taskItem.is_cancelled) {
        return 'cancelled'
    }
    if (taskItem.due_on < today) {
        return taskItem.is_repeating ? 'missed' : 'overdue'
    }
    return taskItem.due_on === today ? 'today' : 'upcoming'
}

export function filterByState<Item extends TaskItemSummary>(
    taskItems: readonly Item[],
    state: TaskState,
    today: string,
): Item[] {
    return taskItems.filter(
        (taskItem) => getTaskState(taskItem, today) === state,
    )
}

/** Returns today's open task items, followed by the overdue ones. */
export function filterDueItems<Item extends TaskItemSummary>(
    taskItems: readonly Item[],
    today: string,
): Item[] {
    return [
        ...filterByState(taskItems, 'today', today),
        ...filterByState(taskItems, 'overdue', today),
    ]
}

/** False once the task item is done, cancelled or missed. */
export function canRemindAssignee(
    taskItem: TaskItemSummary,
    today: string,
): boolean {
    return OPEN_STATES.includes(getTaskState(taskItem, today))
}
