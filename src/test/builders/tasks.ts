import type {
    ChecklistEvent,
    ChecklistItem,
    Reminder,
    TaskAssignment,
    TaskItem,
} from '../../api/generated'
import type { NewQueueItem } from '../../services/syncQueue/enqueueItem'

/** Monday morning in London, the day on which the built tasks are due. */
export const TASK_TEST_TIME = new Date('2026-12-07T07:02:00Z')

export function buildChecklistEvent(
    overrides: Partial<ChecklistEvent> = {},
): ChecklistEvent {
    return {
        id: 'event-1',
        checklist_item_id: 'item-1',
        done: true,
        at: '2026-12-07T06:50:00Z',
        note: '',
        photo_id: null,
        ...overrides,
    }
}

export function buildTickItem(
    overrides: Partial<ChecklistEvent> = {},
): NewQueueItem {
    return {
        kind: 'checklistEvent',
        label: 'Unlock the gates',
        payload: buildChecklistEvent(overrides),
    }
}

export function buildChecklistItem(
    overrides: Partial<ChecklistItem> = {},
): ChecklistItem {
    return {
        id: 'item-1',
        text: 'Unlock the gates',
        requires_photo: false,
        done: overrides.latest_event?.done ?? false,
        latest_event: null,
        ...overrides,
    }
}

/** The items are "Item 1" and so on, with the ids `item-1` and so on. */
export function buildChecklist(itemCount: number): ChecklistItem[] {
    return Array.from({ length: itemCount }, (_, index) =>
        buildChecklistItem({
            id: `item-${index + 1}`,
            text: `Item ${index + 1}`,
        }),
    )
}

export function buildTaskItem(overrides: Partial<TaskItem> = {}): TaskItem {
    const checklist = overrides.checklist ?? [buildChecklistItem()]
    const doneCount = checklist.filter((item) => item.done).length
    return {
        id: 'task-1',
        assignment_id: 'assignment-1',
        assignee_id: 'user-1',
        assignee_name: 'Dan Okafor',
        assigned_by_name: 'Sam Carter',
        title: 'Opening checks',
        description: '',
        due_on: '2026-12-07',
        site_id: null,
        site_name: null,
        reminder_time: null,
        repeat_weekdays: [],
        is_repeating: false,
        is_cancelled: false,
        status: doneCount === checklist.length ? 'done' : 'todo',
        item_count: checklist.length,
        done_count: doneCount,
        completed_at: null,
        checklist,
        replaced_checklist: [],
        ...overrides,
    }
}

export function buildAssignment(
    overrides: Partial<TaskAssignment> = {},
): TaskAssignment {
    return {
        id: 'assignment-1',
        title: 'Opening checks',
        description: '',
        checklist: [],
        reminder_time: null,
        repeat_weekdays: [],
        due_on: '2026-12-07',
        end_date: null,
        assignee_ids: ['user-1'],
        assignees: [{ id: 'user-1', name: 'Dan Okafor', active: true }],
        site_id: null,
        site_name: null,
        stopped_at: null,
        ...overrides,
    }
}

export function buildTaskReminder(overrides: Partial<Reminder> = {}): Reminder {
    return {
        reminder_key: 'task-key',
        kind: 'task',
        at: '2026-12-07T07:30:00Z',
        title: 'Opening checks',
        body: 'Due today.',
        deep_link: '/task-items/task-1',
        task_item_ids: ['task-1'],
        shift_id: null,
        shift_end: null,
        ...overrides,
    }
}

/** The two reminders of `shift-1`, from 09:00 to 17:00. */
export function buildShiftReminders(): Reminder[] {
    const shiftFields = {
        task_item_ids: [],
        shift_id: 'shift-1',
        shift_end: '2026-12-07T17:00:00Z',
    }
    return [
        buildTaskReminder({
            ...shiftFields,
            reminder_key: 'shift-key',
            kind: 'shift',
            at: '2026-12-07T08:00:00Z',
        }),
        buildTaskReminder({
            ...shiftFields,
            reminder_key: 'clock-out-key',
            kind: 'clock_out',
            at: '2026-12-07T17:15:00Z',
        }),
    ]
}
