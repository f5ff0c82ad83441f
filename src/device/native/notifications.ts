import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { LocalNotification, NotificationsAdapter } from '../notifications'
import type { Unsubscribe } from '../types'
import { toPermissionStatus, toRequestResult } from './permissions'

async function submitNotification(
    { id, title, body, deep_link }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { deep_link } },
        trigger,
    })
}

function addTapListener(listener: (deepLink: string) => void): Unsubscribe {
    function handleResponse({
        notification,
    }: Notifications.NotificationResponse) {
        // Otherwise the next listener would receive this tap again.
        Notifications.clearLastNotificationResponse()
        const deepLink = notification.request.content.data?.deep_link
        if (typeof deepLink === 'string') listener(deepLink)
    }

    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)

    const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
}

export const nativeNotifications: NotificationsAdapter = {
    getPermission: async () =>
        toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
        toRequestResult(await Notifications.requestPermissionsAsync()),
    canScheduleExactAlarms: async () =>
        (await Notifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarms: async () => {
        await Notifications.requestExactAlarmPermissionsAsync()
    },
    configureChannels: async (names) => {
        if (Platform.OS !== 'android') return
        for (const [channelId, name] of Object.entries(names)) {
            await Notifications.setNotificationChannelAsync(channelId, {
                name,
                importance: Notifications.AndroidImportance.HIGH,
            })
        }
    },
    show: (notification) =>
        submitNotification(
            notification,
            Platform.OS === 'android'
                ? { channelId: notification.channel }
                : null,
        ),
    schedule: (notification, at) =>
        submitNotification(notification, {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: notification.channel,
        }),
    getScheduledIds: async () => {
        const requests = await Notifications.getAllScheduledNotificationsAsync()
        return requests.map(({ identifier }) => identifier)
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: async () => {
        await Notifications.cancelAllScheduledNotificationsAsync()
        await Notifications.dismissAllNotificationsAsync()
    },
    addTapListener,
}
