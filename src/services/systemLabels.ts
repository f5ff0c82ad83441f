import type { Device } from '../device/device'
import { i18n } from '../i18n/i18n'
import { selectClockState } from '../store/clockState'
import { addStoreListener } from '../store/listeners'
import type { RootState } from '../store/types'
import type { SessionService } from './session/sessionService'

function selectNextClockType(state: RootState) {
    return selectClockState(state) ? 'out' : 'in'
}

function logFailure(error: unknown) {
    console.warn('Cannot update a quick action or notification channel', error)
}

/** Calls `listener` now and after each change of language. */
function watchLanguage(listener: () => void) {
    listener()
    i18n.on('languageChanged', listener)
    return () => i18n.off('languageChanged', listener)
}

function setClockAction({ quickActions }: Device, clockType: 'in' | 'out') {
    const title = i18n.t(`tracking.quickAction.${clockType}`)
    quickActions
        .setActions([{ id: 'clock', title, deep_link: '/clock' }])
        .catch(logFailure)
}

/** Keeps a launcher action that opens the clock flow, named for what it will do. */
export const startClockQuickAction: SessionService = ({ store, device }) => {
    const updateAction = () =>
        setClockAction(device, selectNextClockType(store.getState()))
    const stopWatchingLanguage = watchLanguage(updateAction)
    const removeStoreListener = store.dispatch(
        addStoreListener(
            (_action, state, previousState) =>
                selectNextClockType(state) !==
                selectNextClockType(previousState),
            updateAction,
        ),
    )

    return () => {
        stopWatchingLanguage()
        removeStoreListener()
        device.quickActions.setActions([]).catch(logFailure)
    }
}

export const startNotificationChannels: SessionService = ({ device }) =>
    watchLanguage(() => {
        device.notifications
            .configureChannels({
                reminders: i18n.t('settings.reminders.title'),
                alerts: i18n.t('navigation.alerts'),
            })
            .catch(logFailure)
    })
