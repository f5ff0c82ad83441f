import { randomUUID } from 'expo-crypto'

import { generatedApi, type DeviceRequest } from '../../api/generated'
import type { StorageAdapter } from '../../device/storage'
import { selectClockState } from '../../store/clockState'
import { addStoreListener } from '../../store/listeners'
import { selectMyTaskItems } from '../../store/mergedTaskItems'
import { myRemindersQuery } from '../../store/offline/checklists'
import { selectToken } from '../../store/session'
import type { RootState } from '../../store/types'
import { createMutex } from '../../utils/mutex'
import { addResumeListener } from '../session/addResumeListener'
import type { SessionService } from '../session/sessionService'
import { chooseLocalReminders } from './localReminders'
import { ReminderScheduler } from './ReminderScheduler'

const DEVICE_TOKEN_KEY = 'deviceToken'

// selectResult also changes with each refetch, which retries a registration that failed.
const INPUT_SELECTORS: readonly ((state: RootState) => unknown)[] = [
    myRemindersQuery.selectResult,
    selectMyTaskItems,
    selectClockState,
    selectToken,
]

// Shared by all sessions, so that one user's cleanup ends before the next user's scheduling starts.
const schedulingMutex = createMutex()

async function getDeviceToken(storage: StorageAdapter): Promise<string> {
    const storedToken = await storage.getItem(DEVICE_TOKEN_KEY)
    if (storedToken !== null) {
        return storedToken
    }
    const token = randomUUID()
    await storage.setItem(DEVICE_TOKEN_KEY, token)
    return token
}

/** Schedules the user's reminders on the phone, and tells the server which ones those are. */
export const startReminderSync: SessionService = ({ store, device }) => {
    const scheduler = new ReminderScheduler(device)
    // Separate from schedulingMutex, so that a slow request never delays a cancellation.
    const registrationMutex = createMutex()
    let isStopped = false
    let registration: DeviceRequest | undefined
    let sentFingerprint: string | undefined

    async function scheduleLocalReminders() {
        const isGranted =
            (await device.notifications.getPermission()) === 'granted'
        const state = store.getState()
        const reminders = myRemindersQuery.selectData(state)
        if (isStopped || reminders === undefined) {
            return
        }
        const now = Date.now()
        const localReminders = chooseLocalReminders({
            reminders: isGranted ? reminders : [],
            taskItems: selectMyTaskItems(state) ?? [],
            openEntry: selectClockState(state),
            now,
        })
        registration = {
            token: await getDeviceToken(device.storage),
            notifications_enabled: isGranted,
            reminder_keys: await scheduler.scheduleReminders(
                localReminders,
                now,
            ),
        }
    }

    async function registerDevice() {
        // Revoking a session token, as a password change does, deletes the registration.
        const fingerprint = JSON.stringify([
            registration,
            selectToken(store.getState()),
        ])
        if (isStopped || !registration || fingerprint === sentFingerprint) {
            return
        }
        const { error } = await store.dispatch(
            generatedApi.endpoints.registerDevice.initiate(
                { deviceRequest: registration },
                { track: false },
            ),
        )
        sentFingerprint = error ? undefined : fingerprint
    }

    function syncReminders() {
        schedulingMutex
            .runExclusive(scheduleLocalReminders)
            .then(() => registrationMutex.runExclusive(registerDevice))
            .catch((error: unknown) =>
                console.warn('Cannot schedule local reminders', error),
            )
    }

    const removeResumeListener = addResumeListener(device, syncReminders)
    const removeStoreListener = store.dispatch(
        addStoreListener(
            (_action, state, previousState) =>
                INPUT_SELECTORS.some(
                    (select) => select(state) !== select(previousState),
                ),
            syncReminders,
        ),
    )
    syncReminders()

    return () => {
        isStopped = true
        removeResumeListener()
        removeStoreListener()
        schedulingMutex
            .runExclusive(() => scheduler.cancelAllReminders())
            .catch((error: unknown) =>
                console.warn('Cannot cancel local reminders', error),
            )
    }
}
