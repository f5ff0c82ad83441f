import type { UploadFile } from '../../api/media'
import { selectCurrentUser } from '../../store/session'
import type { QueueKindName, QueuePayloads } from '../../store/syncQueue/kinds'
import type { QueueItem } from '../../store/syncQueue/queueItem'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import { itemAdded } from '../../store/syncQueue/slice'
import type { AppThunk } from '../../store/types'
import { flushSyncQueue } from './flushSyncQueue'
import { writeQueueItem } from './queueStorage'

export type NewQueueItem = {
    [Kind in QueueKindName]: {
        readonly kind: Kind
        readonly payload: QueuePayloads[Kind]
        readonly label: string
        /** Files in the document directory. The queue deletes them once it has sent the item. */
        readonly files?: readonly UploadFile[]
    }
}[QueueKindName]

/**
 * Resolves once the item is in storage, without waiting for the network.
 * Rejects, and leaves the queue unchanged, when the write fails.
 */
export function enqueueItem({
    files = [],
    ...newItem
}: NewQueueItem): AppThunk {
    return async (dispatch, getState, { device, concurrency }) => {
        const ownerId = selectCurrentUser(getState()).id

        await concurrency.enqueueMutex.runExclusive(async () => {
            const items = selectQueueItems(getState())
            const { id } = newItem.payload
            if (items.some((item) => item.id === id)) {
                return
            }
            const item: QueueItem = {
                ...newItem,
                id,
                files: files.map((file) => ({ ...file, isUploaded: false })),
                ownerId,
                sequence: (items.at(-1)?.sequence ?? 0) + 1,
                createdAt: new Date().toISOString(),
                syncState: 'pending',
                failure: null,
            }
            await writeQueueItem(device.storage, item)
            if (selectCurrentUser(getState()).id === ownerId) {
                dispatch(itemAdded(item))
            }
        })

        void dispatch(flushSyncQueue())
    }
}
