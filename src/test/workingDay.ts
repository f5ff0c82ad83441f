import { jest } from '@jest/globals'

import type { LocationReading } from '../device/location'
import { enqueueItem } from '../services/syncQueue/enqueueItem'
import { trackOpenEntry } from '../services/tracking/locationTracking'
import type { AppStore } from '../store/store'
import { selectQueuedItems } from '../store/syncQueue/selectors'
import { buildClockInItem } from './builders/queueItems'
import { buildSite } from './builders/sites'
import { createTestStore, waitForQueries } from './createTestStore'
import { buildPage, FakeApi } from './fakeApi'

const POSITIONS = {
    in: { lat: 60, lng: 10, accuracy_m: 10 },
    out: { lat: 60.005, lng: 10, accuracy_m: 10 },
    coarse: { lat: 60.005, lng: 10, accuracy_m: 2500 },
}

export type PositionName = keyof typeof POSITIONS

/** `time` is in UTC, on the day of the queue item builders. */
export function toTimestamp(time: string): number {
    return Date.parse(`2026-12-07T${time}Z`)
}

export function buildReading(
    time: string,
    position: PositionName = 'in',
): LocationReading {
    return {
        ...POSITIONS[position],
        is_mocked: false,
        timestamp: toTimestamp(time),
    }
}

/** Returns an offline store at 13:00 whose user clocked in at 09:00. */
export async function createClockedInStore() {
    jest.useFakeTimers({ now: toTimestamp('13:00'), advanceTimers: true })
    const context = createTestStore({
        api: new FakeApi().on('GET /sites', buildPage([buildSite()])),
    })
    await waitForQueries(context.store)
    context.api.isOffline = true
    await context.store.dispatch(enqueueItem(buildClockInItem()))
    context.store.dispatch(trackOpenEntry())
    return context
}

/** Returns the `HH:mm` of each queued sample. */
export function getSampleTimes(store: AppStore): string[] {
    return selectQueuedItems(store.getState(), 'locationSample').map(
        ({ payload }) => payload.at.slice(11, 16),
    )
}
