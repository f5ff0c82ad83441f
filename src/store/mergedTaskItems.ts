import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import type { ChecklistEvent, ChecklistItem, TaskItem } from '../api/generated'
import { myTaskItemsQuery } from './offline/checklists'
import type { QueueItem } from './syncQueue/queueItem'
import { selectQueuedItems } from './syncQueue/selectors'
import type { RootState } from './types'

type QueuedEvent = QueueItem<'checklistEvent'>

export interface MergedChecklistItem extends ChecklistItem {
    /** True while `latest_event` has not reached the server. */
    readonly isUnsent?: boolean
    /** The local file of the photo of `latest_event`, while the queue holds it. */
    readonly photoPath?: string
}

export interface MergedTaskItem extends TaskItem {
    readonly checklist: MergedChecklistItem[]
}

/** The server's order: by `at`, then by `id`. */
function isEarlierEvent(event: ChecklistEvent, other: ChecklistEvent): boolean {
    const differenceMs = Date.parse(event.at) - Date.parse(other.at)
    return differenceMs === 0 ? event.id < other.id : differenceMs < 0
}

// Memoized so that an item keeps its identity, and its row does not render, when another is ticked.
const applyQueuedEvent = weakMapMemoize(
    (
        item: MergedChecklistItem,
        { payload, files, syncState }: QueuedEvent,
    ): MergedChecklistItem => {
        if (item.latest_event && isEarlierEvent(payload, item.latest_event)) {
            return item
        }
        const keepsPhoto = payload.photo_id === item.latest_event?.photo_id
        return {
            ...item,
            done: payload.done,
            latest_event: payload,
            isUnsent: syncState === 'pending',
            photoPath:
                files[0]?.path ?? (keepsPhoto ? item.photoPath : undefined),
        }
    },
)

function mergeTaskItem(
    taskItem: TaskItem,
    eventsByItemId: ReadonlyMap<string, readonly QueuedEvent[]>,
): MergedTaskItem {
    if (!taskItem.checklist.some(({ id }) => eventsByItemId.has(id))) {
        return taskItem
    }
    const checklist = taskItem.checklist.map((item) =>
        (eventsByItemId.get(item.id) ?? []).reduce<MergedChecklistItem>(
            (mergedItem, event) => applyQueuedEvent(mergedItem, event),
            item,
        ),
    )
    const doneCount = checklist.filter((item) => item.done).length
    const isDone = doneCount === checklist.length
    return {
        ...taskItem,
        checklist,
        done_count: doneCount,
        status: isDone ? 'done' : 'todo',
        completed_at: isDone ? taskItem.completed_at : null,
    }
}

export function mergeTaskItems(
    taskItems: readonly TaskItem[],
    queuedEvents: readonly QueuedEvent[],
): MergedTaskItem[] {
    const eventsByItemId = new Map<string, QueuedEvent[]>()
    for (const event of queuedEvents) {
        const itemId = event.payload.checklist_item_id
        eventsByItemId.set(itemId, [
            ...(eventsByItemId.get(itemId) ?? []),
            event,
        ])
    }
    return taskItems.map((taskItem) => mergeTaskItem(taskItem, eventsByItemId))
}

export function selectQueuedChecklistEvents(state: RootState): QueuedEvent[] {
    return selectQueuedItems(state, 'checklistEvent')
}

/** The user's task items with their unsent ticks applied. Undefined until first loaded. */
export const selectMyTaskItems = createSelector(
    [myTaskItemsQuery.selectData, selectQueuedChecklistEvents],
    (taskItems, queuedEvents) =>
        taskItems && mergeTaskItems(taskItems, queuedEvents),
)
