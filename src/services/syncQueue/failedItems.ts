import type { QueueItem } from '../../store/syncQueue/queueItem'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import type { AppThunk, RootState } from '../../store/types'
import { flushSyncQueue } from './flushSyncQueue'
import { removeQueueItems, updateQueueItems } from './queueStorage'

function selectFailedItems(state: RootState): QueueItem[] {
    return selectQueueItems(state).filter((item) => item.syncState === 'failed')
}

/** Resends all failed items in their original order, because a later one can depend on an earlier one. */
export function retryFailedItems(): AppThunk {
    return async (dispatch, getState, { device }) => {
        const pendingItems = selectFailedItems(getState()).map(
            (item): QueueItem => ({
                ...item,
                syncState: 'pending',
                failure: null,
                // The server may have deleted an upload that was never attached to a record.
                files: item.files.map((file) => ({
                    ...file,
                    isUploaded:
                        file.isUploaded && !device.files.exists(file.path),
                })),
            }),
        )
        await dispatch(updateQueueItems(pendingItems))
        await dispatch(flushSyncQueue())
    }
}

/** Ignores an id whose item is not failed, since the server may be storing that item. */
export function discardFailedItems(ids: readonly string[]): AppThunk {
    return (dispatch, getState) =>
        dispatch(
            removeQueueItems(
                selectFailedItems(getState()).filter((item) =>
                    ids.includes(item.id),
                ),
            ),
        )
}
