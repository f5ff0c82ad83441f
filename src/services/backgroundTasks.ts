import { generatedApi } from '../api/generated'
import type { LocationReading } from '../device/location'
import { refreshResources } from '../store/offline/refreshResources'
import { selectCurrentUser } from '../store/session'
import type { AppThunk } from '../store/types'
import { unregisterSignedOutDevice } from './reminders/deviceRegistration'
import { hydrateStore } from './session/hydrateStore'
import type { SessionContext } from './session/sessionService'
import { flushSyncQueue } from './syncQueue/flushSyncQueue'
import { reconcileTracking } from './tracking/locationTracking'
import { recordReadings, selectWorkingState } from './tracking/recordReadings'

// Android ends a background job after 15 s, which equals the timeout of one request.
const BACKGROUND_SYNC_TIMEOUT_MS = 10_000

/** In the background no socket reports that an admin has closed the entry. */
function refreshOpenEntry(): AppThunk {
    return async (dispatch, getState) => {
        const workingState = selectWorkingState(getState())
        if (!workingState) return

        const { data } = await dispatch(
            generatedApi.endpoints.listTimeEntries.initiate(
                { userId: selectCurrentUser(getState()).id, status: 'open' },
                { subscribe: false, forceRefetch: true },
            ),
        )
        const isClosed = data?.results.every(
            ({ in_event_id }) => in_event_id !== workingState.in_event_id,
        )
        if (isClosed) await dispatch(refreshResources(['time-entries']))
    }
}

function syncWithServer(): AppThunk {
    return async (dispatch) => {
        await dispatch(flushSyncQueue())
        await dispatch(refreshOpenEntry())
        await dispatch(unregisterSignedOutDevice())
    }
}

async function waitWithTimeout(
    task: Promise<void>,
    timeoutMs: number,
): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined
    const timeout = new Promise((resolve) => {
        timer = setTimeout(resolve, timeoutMs)
    })
    await Promise.race([task, timeout]).finally(() => clearTimeout(timer))
}

function runBackgroundTask(readings: readonly LocationReading[]): AppThunk {
    return async (dispatch, getState, { device }) => {
        await dispatch(hydrateStore())
        await dispatch(recordReadings(readings))
        // In the foreground the session services sync, and iOS delivers a reading every second.
        if (!device.lifecycle.isForeground()) {
            await waitWithTimeout(
                dispatch(syncWithServer()),
                BACKGROUND_SYNC_TIMEOUT_MS,
            )
        }
        if (!selectWorkingState(getState())) await dispatch(reconcileTracking())
    }
}

/** Call this at module scope: a headless start mounts no component and runs no session service. */
export function registerBackgroundTasks({
    store,
    device,
}: SessionContext): void {
    device.location.setBackgroundHandler((readings) =>
        store.dispatch(runBackgroundTask(readings)),
    )
    device.lifecycle.setWakeUpHandler(() =>
        store.dispatch(runBackgroundTask([])),
    )
}
