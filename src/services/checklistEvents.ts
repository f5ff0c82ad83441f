import { randomUUID } from 'expo-crypto'

import type { ChecklistEvent, ChecklistItem } from '../api/generated'
import type { AppThunk } from '../store/types'
import type { StoredPhoto } from './photos'
import { enqueueItem } from './syncQueue/enqueueItem'

export interface ChecklistChange {
    readonly done: boolean
    readonly note?: string
    /** A photo that an earlier event of the item has uploaded or queued. */
    readonly photo_id?: string | null
    /** Takes the place of `photo_id`. */
    readonly newPhoto?: StoredPhoto
}

/** The latest `at` wins, so a new event must follow the last one even if the clock moved back. */
function getNextEventTime({ latest_event }: ChecklistItem): string {
    const earliestMs = latest_event ? Date.parse(latest_event.at) + 1 : 0
    return new Date(Math.max(Date.now(), earliestMs)).toISOString()
}

/** Queues a tick or untick, and resolves with its event once that is in storage. */
export function recordChecklistEvent(
    item: ChecklistItem,
    { done, note = '', photo_id = null, newPhoto }: ChecklistChange,
): AppThunk<Promise<ChecklistEvent>> {
    return async (dispatch) => {
        const event = {
            id: randomUUID(),
            checklist_item_id: item.id,
            done,
            at: getNextEventTime(item),
            note,
            photo_id: newPhoto?.id ?? photo_id,
        }
        await dispatch(
            enqueueItem({
                kind: 'checklistEvent',
                payload: event,
                label: item.text,
                files: newPhoto ? [newPhoto] : [],
            }),
        )
        return event
    }
}
