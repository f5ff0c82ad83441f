import type { SessionService } from './sessionService'

export const trackingServices: readonly SessionService[] = []
