import { getAffectedResources, getResourceName } from '../../api/resources'
import type { RequestContext } from '../../api/sendRequest'
import { refreshResources } from '../../store/offline/refreshResources'
import { selectToken } from '../../store/session'
import { QUEUE_ITEM_KINDS } from '../../store/syncQueue/kinds'
import type {
    QueueFailure,
    QueueFile,
    QueueItem,
} from '../../store/syncQueue/queueItem'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import {
    flushFinished,
    flushStarted,
    itemsUpdated,
} from '../../store/syncQueue/slice'
import type { AppThunk, RootState } from '../../store/types'
import { removeQueueItems, updateQueueItems } from './queueStorage'
import { notifyOfRefusal } from './refusalNotification'
import { sendBatch, sendFile, type SendOutcome } from './sendBatch'

export function selectNeedsFlush(state: RootState): boolean {
    return selectQueueItems(state).some((item) => item.syncState !== 'failed')
}

/** Returns the first pending item, and those after it that can share its request. */
function selectNextBatch(state: RootState): QueueItem[] {
    const batch: QueueItem[] = []
    for (const item of selectQueueItems(state)) {
        if (item.syncState !== 'pending') {
            continue
        }
        const { kind } = batch[0] ?? item
        if (
            item.kind !== kind ||
            batch.length === (QUEUE_ITEM_KINDS[kind].maxBatchSize ?? 1)
        ) {
            break
        }
        batch.push(item)
    }
    return batch
}

function markFailed(
    items: readonly QueueItem[],
    failure: QueueFailure,
): AppThunk {
    return updateQueueItems(
        items.map((item) => ({ ...item, syncState: 'failed', failure })),
    )
}

function markUploaded(item: QueueItem, uploadedFile: QueueFile): AppThunk {
    const files = item.files.map((file) =>
        file === uploadedFile ? { ...file, isUploaded: true } : file,
    )
    return updateQueueItems([{ ...item, files }])
}

/** The stored items stay pending, so a restart sends them again and loses nothing. */
function markSynced(items: readonly QueueItem[]) {
    return itemsUpdated(items.map((item) => ({ ...item, syncState: 'synced' })))
}

/** Sends the next file or batch. Resolves to null when nothing is pending. */
function sendNextRequest(
    context: RequestContext,
): AppThunk<Promise<SendOutcome | null>> {
    return async (dispatch, getState) => {
        const batch = selectNextBatch(getState())
        const [firstItem] = batch
        if (!firstItem) {
            return null
        }

        const file = firstItem.files.find(({ isUploaded }) => !isUploaded)
        const outcome = file
            ? await sendFile(file, context)
            : await sendBatch(firstItem.kind, batch, context)

        if (outcome.type === 'refused') {
            await dispatch(markFailed(batch, outcome.failure))
            notifyOfRefusal(context.device, firstItem, outcome.failure)
        } else if (outcome.type === 'accepted' && file) {
            await dispatch(markUploaded(firstItem, file))
        } else if (outcome.type === 'accepted') {
            dispatch(markSynced(batch))
        }
        return outcome
    }
}

function sendPendingItems(token: string): AppThunk {
    return async (dispatch, getState, { device }) => {
        while (selectToken(getState()) === token) {
            const outcome = await dispatch(
                sendNextRequest({ device, token, dispatch }),
            )
            if (outcome === null || outcome.type === 'retryLater') {
                return
            }
        }
    }
}

/** Removes synced items only after the stored cache shows them, so no screen ever misses one. */
function removeSyncedItems(token: string): AppThunk {
    return async (dispatch, getState) => {
        const syncedItems = selectQueueItems(getState()).filter(
            (item) => item.syncState === 'synced',
        )
        if (syncedItems.length === 0 || selectToken(getState()) !== token) {
            return
        }

        const resources = syncedItems.map((item) =>
            getResourceName(QUEUE_ITEM_KINDS[item.kind].path),
        )
        const isRefreshed = await dispatch(
            refreshResources(getAffectedResources(resources)),
        )
        if (isRefreshed && selectToken(getState()) === token) {
            await dispatch(removeQueueItems(syncedItems))
        }
    }
}

function runFlush(): AppThunk {
    return async (dispatch, getState) => {
        const token = selectToken(getState())
        if (token === null || !selectNeedsFlush(getState())) {
            return
        }

        dispatch(flushStarted())
        try {
            await dispatch(sendPendingItems(token))
            await dispatch(removeSyncedItems(token))
        } catch (error) {
            console.warn(
                'Sync queue flush failed; the remaining items will be retried',
                error,
            )
        } finally {
            dispatch(flushFinished())
        }
    }
}

/**
 * Sends the pending items in order of creation, and stops at the first that must be retried.
 * One flush runs at a time. Never rejects; the outcome is each item's `syncState`.
 */
export function flushSyncQueue(): AppThunk {
    return (dispatch, _getState, { concurrency }) => {
        concurrency.waitingFlush ??= concurrency.flushMutex.runExclusive(() => {
            concurrency.waitingFlush = null
            return dispatch(runFlush())
        })
        return concurrency.waitingFlush
    }
}
