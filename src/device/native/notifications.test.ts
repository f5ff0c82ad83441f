import { beforeEach, expect, it, jest } from '@jest/globals'
import * as Notifications from 'expo-notifications'

import { asMock, getLastArgument } from '../../test/mocks'
import { setPlatform } from '../../test/platform'
import { nativeNotifications } from './notifications'

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
}))

const REMINDER = {
    id: 'shift-1',
    channel: 'reminders',
    title: 'Shift',
    body: 'Starts soon',
    deep_link: '/schedule',
} as const
const TAP_RESPONSE = {
    notification: {
        request: { content: { data: { deep_link: '/schedule' } } },
    },
}

beforeEach(() => {
    jest.clearAllMocks()
})

it('schedules with a stable id and a typed date trigger that names the channel', async () => {
    const at = new Date('2027-03-14T11:30:00Z')

    await nativeNotifications.schedule(REMINDER, at)

    expect(
        getLastArgument(Notifications.scheduleNotificationAsync),
    ).toMatchObject({
        identifier: 'shift-1',
        content: { data: { deep_link: '/schedule' } },
        trigger: { type: 'date', date: at, channelId: 'reminders' },
    })
})

it.each([
    ['android', { channelId: 'reminders' }],
    ['ios', null],
] as const)(
    'shows a notification at once on %s',
    async (platform, expectedTrigger) => {
        setPlatform(platform)

        await nativeNotifications.show(REMINDER)

        expect(
            getLastArgument(Notifications.scheduleNotificationAsync),
        ).toHaveProperty('trigger', expectedTrigger)
    },
)

it('creates both Android channels', async () => {
    setPlatform('android')

    await nativeNotifications.configureChannels({
        reminders: 'Reminders',
        alerts: 'Alerts',
    })

    expect(
        asMock(Notifications.setNotificationChannelAsync).mock.calls,
    ).toMatchObject([
        ['reminders', { name: 'Reminders' }],
        ['alerts', { name: 'Alerts' }],
    ])
})

it('reports the tap that launched the app', () => {
    asMock(Notifications.getLastNotificationResponse).mockReturnValue(
        TAP_RESPONSE,
    )
    const listener = jest.fn()

    nativeNotifications.addTapListener(listener)

    expect(listener).toHaveBeenCalledWith('/schedule')
})

it('clears a tap that it has reported', () => {
    asMock(Notifications.getLastNotificationResponse).mockReturnValue(
        TAP_RESPONSE,
    )

    nativeNotifications.addTapListener(jest.fn())

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})
