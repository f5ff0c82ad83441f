import { z } from 'zod'

import type { Reminder } from '../../api/generated'
import type { Device } from '../../device/device'
import { readJson } from '../../store/storedJson'

const STORAGE_KEY = 'reminderTimes'
/** The server sends no reminder that is older than this. */
const DELIVERED_RETENTION_MS = 25 * 60 * 60 * 1000

const reminderTimesSchema = z.record(z.string(), z.number())

/** Epoch milliseconds by `reminder_key`. */
type ReminderTimes = z.infer<typeof reminderTimesSchema>

/** Keeps the phone's scheduled notifications equal to a list of reminders. */
export class ReminderScheduler {
    // Not persisted: each launch schedules everything again, since a force-stop drops Android's alarms.
    private fingerprints = new Map<string, string>()

    constructor(
        private readonly device: Pick<Device, 'notifications' | 'storage'>,
    ) {}

    /**
     * Returns the keys that the server must not send. They include the recently delivered ones,
     * which a worker that is catching up would otherwise send again.
     */
    async scheduleReminders(
        reminders: readonly Reminder[],
        now: number,
    ): Promise<string[]> {
        const { notifications, storage } = this.device
        const times = await this.loadDeliveredTimes(now)
        for (const reminder of reminders) {
            times[reminder.reminder_key] = Date.parse(reminder.at)
        }
        // An inexact Android alarm can still be pending after its time; `times` keeps it.
        for (const id of await notifications.getScheduledIds()) {
            if (!(id in times)) {
                await notifications.cancel(id)
                this.fingerprints.delete(id)
            }
        }
        await this.scheduleChangedReminders(reminders)
        await storage.setItem(STORAGE_KEY, JSON.stringify(times))
        return Object.keys(times)
    }

    async cancelAllReminders(): Promise<void> {
        await this.device.notifications.cancelAll()
        await this.device.storage.removeItem(STORAGE_KEY)
    }

    private async loadDeliveredTimes(now: number): Promise<ReminderTimes> {
        const storedValue = await readJson(this.device.storage, STORAGE_KEY)
        const times = reminderTimesSchema.safeParse(storedValue).data ?? {}
        return Object.fromEntries(
            Object.entries(times).filter(
                ([, at]) => at <= now && now - at < DELIVERED_RETENTION_MS,
            ),
        )
    }

    private async scheduleChangedReminders(
        reminders: readonly Reminder[],
    ): Promise<void> {
        const { notifications } = this.device
        // An alarm that was set before exact alarms were allowed stays inexact until it is set again.
        const hasExactAlarms = await notifications.canScheduleExactAlarms()
        for (const {
            reminder_key: id,
            at,
            title,
            body,
            deep_link,
        } of reminders) {
            const fingerprint = JSON.stringify([
                title,
                body,
                deep_link,
                hasExactAlarms,
            ])
            if (this.fingerprints.get(id) !== fingerprint) {
                await notifications.schedule(
                    { id, channel: 'reminders', title, body, deep_link },
                    new Date(at),
                )
                this.fingerprints.set(id, fingerprint)
            }
        }
    }
}
