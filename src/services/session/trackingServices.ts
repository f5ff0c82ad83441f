import { startLanguageSync } from '../language'
import {
    startClockQuickAction,
    startNotificationChannels,
} from '../systemLabels'
import { startLocationTracking } from '../tracking/locationTracking'
import type { SessionService } from './sessionService'

export const trackingServices: readonly SessionService[] = [
    startLanguageSync,
    startNotificationChannels,
    startClockQuickAction,
    startLocationTracking,
]
