import { connectivityChanged } from '../../api/actions'
import type { Unsubscribe } from '../../device/types'
import { addStoreListener } from '../../store/listeners'
import { selectIsSignedIn } from '../../store/session'
import type { AppStore } from '../../store/store'
import { startLiveUpdates } from '../liveUpdates'
import { startReminderCleanup } from '../reminders/reminderSync'
import { startFlushScheduler } from '../syncQueue/flushScheduler'
import { documentServices } from './documentServices'
import { reminderServices } from './reminderServices'
import type { SessionContext } from './sessionService'
import { trackingServices } from './trackingServices'

const SESSION_SERVICES = [
    startFlushScheduler,
    startLiveUpdates,
    ...trackingServices,
    ...reminderServices,
    ...documentServices,
]

// Android mounts AppRoot again when it recreates the activity, while the services keep running.
const startedStores = new WeakSet<AppStore>()

/** Runs the session services whenever a user is signed in. Call it after `hydrateStore`. */
export function startServices(context: SessionContext): void {
    const { store, device } = context
    if (startedStores.has(store)) {
        return
    }
    startedStores.add(store)
    let stopFunctions: Unsubscribe[] = []

    function restartSessionServices() {
        stopFunctions.forEach((stopService) => stopService())
        stopFunctions = selectIsSignedIn(store.getState())
            ? SESSION_SERVICES.map((startService) => startService(context))
            : [startReminderCleanup(context)]
    }

    device.connectivity.addListener((isOnline) =>
        store.dispatch(connectivityChanged({ isOnline })),
    )
    store.dispatch(
        addStoreListener(
            (_action, state, previousState) =>
                selectIsSignedIn(state) !== selectIsSignedIn(previousState),
            restartSessionServices,
        ),
    )
    restartSessionServices()
}
