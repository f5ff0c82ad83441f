import type {
    LocalNotification,
    NotificationsAdapter,
} from '../../device/notifications'
import type { PermissionStatus } from '../../device/types'
import { createEmitter } from '../../utils/emitter'

export interface FakeNotificationsAdapter extends NotificationsAdapter {
    permission: PermissionStatus
    hasExactAlarms: boolean
    readonly shown: LocalNotification[]
    readonly scheduled: Map<string, LocalNotification & { at: Date }>
    readonly emitTap: (deepLink: string) => void
}

export function createFakeNotifications(): FakeNotificationsAdapter {
    const taps = createEmitter<string>()

    const notifications: FakeNotificationsAdapter = {
        permission: 'granted',
        hasExactAlarms: true,
        shown: [],
        scheduled: new Map(),
        emitTap: taps.emit,
        addTapListener: taps.addListener,
        getPermission: () => Promise.resolve(notifications.permission),
        requestPermission: () => {
            if (notifications.permission === 'undetermined') {
                notifications.permission = 'granted'
            }
            return notifications.getPermission()
        },
        canScheduleExactAlarms: () =>
            Promise.resolve(notifications.hasExactAlarms),
        requestExactAlarms: () => {
            notifications.hasExactAlarms = true
            return Promise.resolve()
        },
        configureChannels: () => Promise.resolve(),
        show: (notification) => {
            notifications.shown.push(notification)
            return Promise.resolve()
        },
        schedule: (notification, at) => {
            notifications.scheduled.set(notification.id, {
                ...notification,
                at,
            })
            return Promise.resolve()
        },
        getScheduledIds: () =>
            Promise.resolve([...notifications.scheduled.keys()]),
        cancel: (id) => {
            notifications.scheduled.delete(id)
            return Promise.resolve()
        },
        cancelAll: () => {
            notifications.scheduled.clear()
            return Promise.resolve()
        },
    }
    return notifications
}
