import { connectivityChanged, tokenRejected } from '../api/actions'
import { invalidateResources } from '../api/baseApi'
import { addTagTypes as allResources, generatedApi } from '../api/generated'
import { LiveConnection, type LiveMessage } from '../api/liveConnection'
import { getAffectedResources } from '../api/resources'
import { liveConnectionChanged } from '../store/connectivity'
import { addStoreListener } from '../store/listeners'
import { selectToken } from '../store/session'
import { addResumeListener } from './session/addResumeListener'
import type { SessionService } from './session/sessionService'
import { flushSyncQueue } from './syncQueue/flushSyncQueue'

/** Bounds an admin's refetch rate while a whole shift clocks in. */
const CHANGE_BATCH_INTERVAL_MS = 500

type PushMessage = Extract<LiveMessage, { type: 'notification' }>

/** Refetches what the server reports as changed, and shows its push messages as notifications. */
export const startLiveUpdates: SessionService = ({ store, device }) => {
    const getToken = () => selectToken(store.getState()) ?? ''
    const shownNotificationIds = new Set<string>()
    const changedResources = new Set<string>()
    let batchTimer: ReturnType<typeof setTimeout> | undefined

    function scheduleInvalidation(resources: readonly string[]) {
        resources.forEach((resource) => changedResources.add(resource))
        batchTimer ??= setTimeout(() => {
            batchTimer = undefined
            store.dispatch(
                invalidateResources(
                    getAffectedResources([...changedResources]),
                ),
            )
            changedResources.clear()
        }, CHANGE_BATCH_INTERVAL_MS)
    }

    async function showNotification({
        id,
        kind,
        title,
        body,
        deep_link,
    }: PushMessage) {
        // Without an acknowledgement the server falls back to SMS and email.
        if ((await device.notifications.getPermission()) !== 'granted') {
            return
        }
        if (!shownNotificationIds.has(id)) {
            const channel = kind.endsWith('_reminder') ? 'reminders' : 'alerts'
            await device.notifications.show({
                id,
                channel,
                title,
                body,
                deep_link,
            })
            shownNotificationIds.add(id)
        }
        connection.acknowledgeNotification(id)
    }

    function handleMessage(message: LiveMessage) {
        store.dispatch(connectivityChanged({ isOnline: true }))
        if (message.type === 'ready') {
            store.dispatch(liveConnectionChanged({ isLive: true }))
            // Changes made while the socket was closed are not replayed.
            scheduleInvalidation(allResources)
            void store.dispatch(flushSyncQueue())
        } else if (message.type === 'resources_changed') {
            scheduleInvalidation(message.resources)
        } else if (message.type === 'notification') {
            showNotification(message).catch((error: unknown) =>
                console.warn(`Cannot show notification ${message.id}`, error),
            )
        }
    }

    const connection = new LiveConnection(device.network, getToken, {
        onMessage: handleMessage,
        onDisconnect: () =>
            store.dispatch(liveConnectionChanged({ isLive: false })),
        onTokenRejected: (token) => store.dispatch(tokenRejected(token)),
    })

    function connectAndRefetch() {
        connection.connect()
        // Data must also refresh on a network that blocks WebSockets.
        scheduleInvalidation(allResources)
    }

    const removeResumeListener = addResumeListener(device, connectAndRefetch)
    const removePasswordListener = store.dispatch(
        addStoreListener(
            generatedApi.endpoints.changePassword.matchFulfilled,
            connectAndRefetch,
        ),
    )
    connectAndRefetch()

    return () => {
        removeResumeListener()
        removePasswordListener()
        clearTimeout(batchTimer)
        connection.close()
        store.dispatch(liveConnectionChanged({ isLive: false }))
    }
}
