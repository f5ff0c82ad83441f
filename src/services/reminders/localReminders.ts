import type { Reminder, TaskItem } from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import type { ClockState } from '../../store/clockState'

/** iOS keeps 64 pending notifications. The server sends the reminders past this limit. */
const MAX_LOCAL_REMINDER_COUNT = 60

type OpenEntry = Pick<ClockState, 'start' | 'shift_id'>

export interface ReminderInputs {
    /** The server's list, earliest first. It knows nothing of unsent ticks and clock events. */
    readonly reminders: readonly Reminder[]
    readonly taskItems: readonly TaskItem[]
    readonly openEntry: OpenEntry | null
    readonly now: number
}

/** Returns the reminder without the tasks finished on this phone, or none if all are finished. */
function excludeFinishedTasks(
    reminder: Reminder,
    taskItems: readonly TaskItem[],
): Reminder[] {
    const remindedItems = taskItems.filter(({ id }) =>
        reminder.task_item_ids.includes(id),
    )
    const openItems = remindedItems.filter(({ status }) => status === 'todo')
    const isEveryTaskCached =
        remindedItems.length === reminder.task_item_ids.length
    if (!isEveryTaskCached || openItems.length === remindedItems.length) {
        return [reminder]
    }
    if (openItems.length === 0) {
        return []
    }
    const title = i18n.t('reminders.taskCount', { count: openItems.length })
    return [
        {
            ...reminder,
            title,
            body: openItems.map((item) => item.title).join(', '),
        },
    ]
}

/** Prefers the shift that the entry names; an entry for a job belongs to the next shift to end. */
function findClockOutReminder(
    reminders: readonly Reminder[],
    { start, shift_id }: OpenEntry,
): Reminder | undefined {
    return reminders
        .filter(({ kind }) => kind === 'clock_out')
        .find((reminder) =>
            shift_id
                ? reminder.shift_id === shift_id
                : Date.parse(reminder.shift_end ?? '') > Date.parse(start),
        )
}

/** Returns the reminders that this phone must have scheduled. */
export function chooseLocalReminders({
    reminders,
    taskItems,
    openEntry,
    now,
}: ReminderInputs): Reminder[] {
    const clockOutReminder =
        openEntry && findClockOutReminder(reminders, openEntry)
    return reminders
        .filter(({ at }) => Date.parse(at) > now)
        .flatMap((reminder) => {
            switch (reminder.kind) {
                case 'task':
                    return excludeFinishedTasks(reminder, taskItems)
                case 'shift':
                    return reminder.shift_id === openEntry?.shift_id
                        ? []
                        : [reminder]
                case 'clock_out':
                    return reminder === clockOutReminder ? [reminder] : []
            }
        })
        .slice(0, MAX_LOCAL_REMINDER_COUNT)
}
