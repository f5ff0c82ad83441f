import { z } from 'zod'

import type { StorageAdapter } from '../../device/storage'
import { QUEUE_ITEM_KINDS } from '../../store/syncQueue/kinds'
import type { QueueItem } from '../../store/syncQueue/queueItem'
import {
    itemsRemoved,
    itemsUpdated,
    type StoredQueue,
} from '../../store/syncQueue/slice'
import type { AppThunk } from '../../store/types'
import { parseJson } from '../../utils/json'

/** Phones hold unsent items across app updates, so a new version must still read the old ones. */
const FORMAT_VERSION = 1

const storedValueSchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    item: z.object({
        id: z.string(),
        kind: z.string().refine((kind) => kind in QUEUE_ITEM_KINDS),
        payload: z.unknown(),
        label: z.string(),
        files: z.array(
            z.object({
                id: z.string(),
                path: z.string(),
                mimeType: z.string(),
                isUploaded: z.boolean(),
            }),
        ),
        ownerId: z.string(),
        sequence: z.number(),
        createdAt: z.string(),
        syncState: z.enum(['pending', 'failed']),
        failure: z
            .object({ message: z.string(), status: z.number().nullable() })
            .nullable(),
    }),
})

function getKeyPrefix(ownerId: string): string {
    return `syncQueue/${ownerId}/`
}

function getItemKey(item: QueueItem): string {
    return getKeyPrefix(item.ownerId) + item.id
}

export function writeQueueItem(
    storage: StorageAdapter,
    item: QueueItem,
): Promise<void> {
    return storage.setItem(
        getItemKey(item),
        JSON.stringify({ formatVersion: FORMAT_VERSION, item }),
    )
}

export async function loadQueue(
    storage: StorageAdapter,
    ownerId: string,
): Promise<StoredQueue> {
    const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(getKeyPrefix(ownerId)),
    )
    const items = (await storage.multiGet(keys)).flatMap(([, value]) => {
        const storedValue = storedValueSchema.safeParse(parseJson(value)).data
        // The server validates the payload.
        return storedValue ? [storedValue.item as QueueItem] : []
    })
    items.sort((first, second) => first.sequence - second.sequence)
    return { items, unreadableCount: keys.length - items.length }
}

export function updateQueueItems(items: readonly QueueItem[]): AppThunk {
    return async (dispatch, _getState, { device }) => {
        // A failed write leaves the older value, which at worst repeats an idempotent
        // request after a restart. Ignoring it lets a phone with full storage still send.
        await Promise.allSettled(
            items.map((item) => writeQueueItem(device.storage, item)),
        )
        dispatch(itemsUpdated(items))
    }
}

/** Removes items in order, and rejects at the first whose storage key cannot be removed. */
export function removeQueueItems(items: readonly QueueItem[]): AppThunk {
    return async (dispatch, _getState, { device }) => {
        const removedIds: string[] = []
        try {
            for (const item of items) {
                // The key goes first, so that no stored item refers to a deleted file.
                await device.storage.removeItem(getItemKey(item))
                removedIds.push(item.id)
                await Promise.allSettled(
                    item.files.map((file) => device.files.remove(file.path)),
                )
            }
        } finally {
            dispatch(itemsRemoved(removedIds))
        }
    }
}
