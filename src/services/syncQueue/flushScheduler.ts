import { addStoreListener } from '../../store/listeners'
import { flushFinished } from '../../store/syncQueue/slice'
import { calculateBackoffMs } from '../../utils/backoff'
import { addResumeListener } from '../session/addResumeListener'
import type { SessionService } from '../session/sessionService'
import { flushSyncQueue, selectNeedsFlush } from './flushSyncQueue'

const MAX_RETRY_DELAY_MS = 5 * 60_000

/** Flushes at the start of a session, on reconnect, on foreground, and with backoff while items remain. */
export const startFlushScheduler: SessionService = ({ store, device }) => {
    let failureCount = 0
    let retryTimer: ReturnType<typeof setTimeout> | undefined

    function flushQueue() {
        void store.dispatch(flushSyncQueue())
    }

    function scheduleRetry() {
        clearTimeout(retryTimer)
        if (selectNeedsFlush(store.getState())) {
            retryTimer = setTimeout(
                flushQueue,
                calculateBackoffMs(failureCount, MAX_RETRY_DELAY_MS),
            )
            failureCount += 1
        } else {
            failureCount = 0
        }
    }

    const removeFlushListener = store.dispatch(
        addStoreListener(flushFinished.match, scheduleRetry),
    )
    const removeResumeListener = addResumeListener(device, () => {
        failureCount = 0
        flushQueue()
    })
    flushQueue()

    return () => {
        removeFlushListener()
        removeResumeListener()
        clearTimeout(retryTimer)
    }
}
