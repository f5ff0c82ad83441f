import { startReminderSync } from '../reminders/reminderSync'
import type { SessionService } from './sessionService'

export const reminderServices: readonly SessionService[] = [startReminderSync]
