import type { PermissionStatus, Unsubscribe } from './types'

export type NotificationChannel = 'reminders' | 'alerts'

export interface LocalNotification {
    /** A second notification with the same `id` replaces the first. */
    readonly id: string
    readonly channel: NotificationChannel
    readonly title: string
    readonly body: string
    readonly deep_link: string
}

export interface NotificationsAdapter {
    readonly getPermission: () => Promise<PermissionStatus>
    readonly requestPermission: () => Promise<PermissionStatus>
    /** False when Android may deliver scheduled notifications late. Always true on iOS. */
    readonly canScheduleExactAlarms: () => Promise<boolean>
    readonly requestExactAlarms: () => Promise<void>
    /** Creates or renames the Android channels. */
    readonly configureChannels: (
        names: Readonly<Record<NotificationChannel, string>>,
    ) => Promise<void>
    readonly show: (notification: LocalNotification) => Promise<void>
    /** `at` must be in the future. */
    readonly schedule: (
        notification: LocalNotification,
        at: Date,
    ) => Promise<void>
    readonly getScheduledIds: () => Promise<string[]>
    readonly cancel: (id: string) => Promise<void>
    /** Cancels scheduled notifications and dismisses delivered ones. */
    readonly cancelAll: () => Promise<void>
    /** Also reports, once, the tap that launched the app. */
    readonly addTapListener: (
        listener: (deepLink: string) => void,
    ) => Unsubscribe
}
