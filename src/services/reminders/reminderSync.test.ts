import { beforeEach, describe, expect, it, jest } from '@jest/globals'

import type { Reminder, TaskItem } from '../../api/generated'
import { myRemindersQuery } from '../../store/offline/checklists'
import {
    buildClockInItem,
    buildClockOutItem,
} from '../../test/builders/queueItems'
import {
    buildChecklistItem,
    buildShiftReminders,
    buildTaskItem,
    buildTaskReminder,
    buildTickItem,
    TASK_TEST_TIME,
} from '../../test/builders/tasks'
import { addCleanup } from '../../test/cleanup'
import { createTestStore } from '../../test/createTestStore'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { createFakeDevice, type FakeDevice } from '../../test/fakeDevice'
import { enqueueItem, type NewQueueItem } from '../syncQueue/enqueueItem'
import { startReminderSync } from './reminderSync'

interface SyncOptions {
    readonly reminders?: Reminder[]
    readonly taskItems?: TaskItem[]
    readonly device?: FakeDevice
}

function flushPromises() {
    return jest.advanceTimersByTimeAsync(100)
}

async function startSync({
    reminders = [buildTaskReminder()],
    taskItems = [buildTaskItem()],
    device = createFakeDevice(),
}: SyncOptions = {}) {
    const api = new FakeApi()
        .on('GET /reminders', buildPage(reminders))
        .on('GET /task-items', buildPage(taskItems))
        .on('POST /devices', ({ body }) => body)
    const { store } = createTestStore({ api, device })
    addCleanup(startReminderSync({ store, device }))
    await flushPromises()

    return {
        api,
        device,
        getScheduledKeys: () => [...device.notifications.scheduled.keys()],
        getRegistration: () => api.getRequests('POST /devices').at(-1)?.body,
        enqueueOffline: async (item: NewQueueItem) => {
            api.isOffline = true
            await store.dispatch(enqueueItem(item))
            await flushPromises()
        },
        receiveReminders: async (newReminders: Reminder[]) => {
            api.isOffline = false
            api.on('GET /reminders', buildPage(newReminders))
            void store.dispatch(myRemindersQuery.refetch())
            await flushPromises()
        },
    }
}

beforeEach(() => {
    jest.useFakeTimers({ now: TASK_TEST_TIME })
})

describe('scheduling', () => {
    it("schedules a reminder at the server's instant, with its deep link", async () => {
        const { device } = await startSync()

        expect(device.notifications.scheduled.get('task-key')).toMatchObject({
            at: new Date('2026-12-07T07:30:00Z'),
            deep_link: '/task-items/task-1',
        })
    })

    it('schedules the earliest 60 of 70 reminders', async () => {
        const reminders = Array.from({ length: 70 }, (_, index) =>
            buildTaskReminder({ reminder_key: `key-${index}` }),
        )

        const { getScheduledKeys } = await startSync({ reminders })

        expect(getScheduledKeys()).toEqual(
            reminders.slice(0, 60).map(({ reminder_key }) => reminder_key),
        )
    })

    it('replaces a reminder that has moved', async () => {
        const { receiveReminders, getScheduledKeys } = await startSync()

        await receiveReminders([
            buildTaskReminder({
                reminder_key: 'moved-key',
                at: '2026-12-07T10:00:00Z',
            }),
        ])

        expect(getScheduledKeys()).toEqual(['moved-key'])
    })

    it('skips a cached reminder whose time has passed', async () => {
        const { getScheduledKeys } = await startSync({
            reminders: [buildTaskReminder({ at: '2026-12-07T07:00:00Z' })],
        })

        expect(getScheduledKeys()).toEqual([])
    })

    it('schedules again once exact alarms are allowed', async () => {
        const device = createFakeDevice()
        device.notifications.hasExactAlarms = false
        await startSync({ device })
        const schedule = jest.spyOn(device.notifications, 'schedule')

        device.notifications.hasExactAlarms = true
        device.lifecycle.setForeground(true)
        await flushPromises()

        expect(schedule).toHaveBeenCalledTimes(1)
    })
})

describe('offline', () => {
    const clockInTime = '2026-12-07T07:01:00Z'

    it('cancels the reminder of a finished task', async () => {
        const { enqueueOffline, getScheduledKeys } = await startSync()

        await enqueueOffline(buildTickItem())

        expect(getScheduledKeys()).toEqual([])
    })

    it('restores the reminder after an untick', async () => {
        const { enqueueOffline, getScheduledKeys } = await startSync()
        await enqueueOffline(buildTickItem())

        await enqueueOffline(
            buildTickItem({
                id: 'event-2',
                done: false,
                at: '2026-12-07T07:00:00Z',
            }),
        )

        expect(getScheduledKeys()).toEqual(['task-key'])
    })

    it('removes a finished task from a shared reminder', async () => {
        const otherTask = buildTaskItem({
            id: 'task-2',
            title: 'Van check',
            checklist: [buildChecklistItem({ id: 'item-2' })],
        })
        const { enqueueOffline, device } = await startSync({
            reminders: [
                buildTaskReminder({ task_item_ids: ['task-1', 'task-2'] }),
            ],
            taskItems: [buildTaskItem(), otherTask],
        })

        await enqueueOffline(buildTickItem())

        expect(device.notifications.scheduled.get('task-key')).toMatchObject({
            title: '1 task to do',
            body: 'Van check',
        })
    })

    it('schedules no clock-out reminder while clocked out', async () => {
        const { getScheduledKeys } = await startSync({
            reminders: buildShiftReminders(),
        })

        expect(getScheduledKeys()).toEqual(['shift-key'])
    })

    it('replaces the shift reminder with the clock-out reminder at clock-in', async () => {
        const { enqueueOffline, getScheduledKeys } = await startSync({
            reminders: buildShiftReminders(),
        })

        await enqueueOffline(
            buildClockInItem({ shift_id: 'shift-1', at: clockInTime }),
        )

        expect(getScheduledKeys()).toEqual(['clock-out-key'])
    })

    it('schedules the clock-out reminder for an entry that names no shift', async () => {
        const { enqueueOffline, getScheduledKeys } = await startSync({
            reminders: buildShiftReminders(),
        })

        await enqueueOffline(buildClockInItem({ at: clockInTime }))

        expect(getScheduledKeys()).toContain('clock-out-key')
    })

    it('cancels the clock-out reminder at clock-out', async () => {
        const { enqueueOffline, getScheduledKeys } = await startSync({
            reminders: buildShiftReminders(),
        })
        await enqueueOffline(
            buildClockInItem({ shift_id: 'shift-1', at: clockInTime }),
        )

        await enqueueOffline(buildClockOutItem())

        expect(getScheduledKeys()).not.toContain('clock-out-key')
    })
})

describe('registration', () => {
    it('reports the scheduled keys', async () => {
        const { getRegistration } = await startSync()

        expect(getRegistration()).toMatchObject({
            notifications_enabled: true,
            reminder_keys: ['task-key'],
        })
    })

    it('reports a permission that was revoked in the system settings', async () => {
        const { device, getRegistration } = await startSync()

        device.notifications.permission = 'denied'
        device.lifecycle.setForeground(true)
        await flushPromises()

        expect(getRegistration()).toMatchObject({
            notifications_enabled: false,
            reminder_keys: [],
        })
    })

    it('sends an unchanged registration once', async () => {
        const { api, receiveReminders } = await startSync()

        await receiveReminders([buildTaskReminder()])

        expect(api.getRequests('POST /devices')).toHaveLength(1)
    })

    it('keeps reporting a delivered reminder, so that a restarted worker skips it', async () => {
        const { receiveReminders, getRegistration } = await startSync()
        jest.setSystemTime(new Date('2026-12-07T07:31:00Z'))

        await receiveReminders(buildShiftReminders())

        expect(getRegistration()?.reminder_keys).toEqual([
            'task-key',
            'shift-key',
        ])
    })

    it('retries a failed registration at the next refetch', async () => {
        const { enqueueOffline, receiveReminders, getRegistration } =
            await startSync()
        await enqueueOffline(buildTickItem())

        await receiveReminders([buildTaskReminder()])

        expect(getRegistration()?.reminder_keys).toEqual([])
    })
})
