import type { Unsubscribe } from '../../device/types'
import { selectClockState } from '../../store/clockState'
import { addStoreListener } from '../../store/listeners'
import { selectMyTaskItems } from '../../store/mergedTaskItems'
import { myRemindersQuery } from '../../store/offline/checklists'
import { selectToken } from '../../store/session'
import type { RootState } from '../../store/types'
import { createMutex } from '../../utils/mutex'
import { addResumeListener } from '../session/addResumeListener'
import type { SessionContext, SessionService } from '../session/sessionService'
import {
    registerDevice,
    registrationMutex,
    unregisterSignedOutDevice,
    type Registration,
} from './deviceRegistration'
import { chooseLocalReminders } from './localReminders'
import { ReminderScheduler } from './ReminderScheduler'

// selectResult also changes with each refetch, which retries a registration that failed.
const INPUT_SELECTORS: readonly ((state: RootState) => unknown)[] = [
    myRemindersQuery.selectResult,
    selectMyTaskItems,
    selectClockState,
    selectToken,
]

// Shared by all sessions, so that one user's cleanup ends before the next user's scheduling starts.
// Separate from registrationMutex, so that a slow request never delays a cancellation.
const schedulingMutex = createMutex()

/** Schedules the user's reminders on the phone, and tells the server which ones those are. */
export const startReminderSync: SessionService = ({ store, device }) => {
    const scheduler = new ReminderScheduler(device)
    let isStopped = false
    let registration: Registration | undefined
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
            notifications_enabled: isGranted,
            reminder_keys: await scheduler.scheduleReminders(
                localReminders,
                now,
            ),
        }
    }

    async function sendRegistration() {
        // Revoking a session token, as a password change does, deletes the registration.
        const fingerprint = JSON.stringify([
            registration,
            selectToken(store.getState()),
        ])
        if (isStopped || !registration || fingerprint === sentFingerprint) {
            return
        }
        const isRegistered = await store.dispatch(registerDevice(registration))
        sentFingerprint = isRegistered ? fingerprint : undefined
    }

    function syncReminders() {
        schedulingMutex
            .runExclusive(scheduleLocalReminders)
            .then(() => registrationMutex.runExclusive(sendRegistration))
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
    }
}

/** Runs while nobody is signed in: cancels the local reminders, and has the server send them. */
export function startReminderCleanup({
    store,
    device,
}: SessionContext): Unsubscribe {
    function cleanUpReminders() {
        schedulingMutex
            .runExclusive(() =>
                new ReminderScheduler(device).cancelAllReminders(),
            )
            .then(() => store.dispatch(unregisterSignedOutDevice()))
            .catch((error: unknown) =>
                console.warn('Cannot clean up local reminders', error),
            )
    }

    cleanUpReminders()
    return addResumeListener(device, cleanUpReminders)
}
