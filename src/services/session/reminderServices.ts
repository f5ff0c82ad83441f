import type { SessionService } from './sessionService'

export const reminderServices: readonly SessionService[] = []
