import type {
    LocalNotification,
    NotificationsAdapter,
} from '../../src/device/notifications'
import { createEmitter } from '../../src/utils/emitter'
import { alarms, appendOutput, output, settings } from '../state'
import { getPermission, requestPermission } from './permissions'

const ALARM_POLL_INTERVAL_MS = 1000

const taps = createEmitter<string>()

function dismissNotification(id: string) {
    output.update({
        shownNotifications: output
            .get()
            .shownNotifications.filter((shown) => shown.id !== id),
    })
}

export function tapNotification({ id, deep_link }: LocalNotification) {
    dismissNotification(id)
    taps.emit(deep_link)
}

function showNotification(notification: LocalNotification) {
    if (settings.get().notificationPermission !== 'granted') return
    dismissNotification(notification.id)
    appendOutput('shownNotifications', notification)
}

function cancelAlarm(id: string) {
    alarms.update({
        notifications: alarms
            .get()
            .notifications.filter((scheduled) => scheduled.id !== id),
    })
}

function showDueNotifications() {
    for (const notification of alarms.get().notifications) {
        if (Date.parse(notification.at) <= Date.now()) {
            cancelAlarm(notification.id)
            showNotification(notification)
        }
    }
}

export function createFakeNotifications(): NotificationsAdapter {
    setInterval(showDueNotifications, ALARM_POLL_INTERVAL_MS)

    return {
        getPermission: () => getPermission('notificationPermission'),
        requestPermission: () => requestPermission('notificationPermission'),
        canScheduleExactAlarms: () =>
            Promise.resolve(settings.get().hasExactAlarms),
        requestExactAlarms: () => {
            settings.update({ hasExactAlarms: true })
            return Promise.resolve()
        },
        configureChannels: () => Promise.resolve(),
        show: (notification) => {
            showNotification(notification)
            return Promise.resolve()
        },
        schedule: (notification, at) => {
            cancelAlarm(notification.id)
            alarms.update({
                notifications: [
                    ...alarms.get().notifications,
                    { ...notification, at: at.toISOString() },
                ],
            })
            return Promise.resolve()
        },
        getScheduledIds: () =>
            Promise.resolve(alarms.get().notifications.map(({ id }) => id)),
        cancel: (id) => {
            cancelAlarm(id)
            return Promise.resolve()
        },
        cancelAll: () => {
            alarms.update({ notifications: [] })
            output.update({ shownNotifications: [] })
            return Promise.resolve()
        },
        addTapListener: taps.addListener,
    }
}
