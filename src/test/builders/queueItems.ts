import type {
    ActivityEventRequest,
    LocationSampleRequest,
} from '../../api/generated'
import type { UploadFile } from '../../api/media'
import type { NewQueueItem } from '../../services/syncQueue/enqueueItem'
import type { ClockEventPayload } from '../../store/syncQueue/kinds/clocking'
import type { FakeDevice } from '../fakeDevice'

const SITE_NAME = 'Harbour Tower'
const IN_EVENT_ID = 'in-1'
const POSITION = { lat: 60, lng: 10, accuracy_m: 10 }

export function buildClockInItem(
    overrides: Partial<ClockEventPayload> = {},
): NewQueueItem {
    return {
        kind: 'clockEvent',
        label: SITE_NAME,
        payload: {
            id: IN_EVENT_ID,
            type: 'in',
            at: '2026-12-07T09:00:00Z',
            site_id: 'site-1',
            photo_id: 'photo-1',
            ...POSITION,
            ...overrides,
        },
    }
}

export function buildClockOutItem(
    overrides: Partial<ClockEventPayload> = {},
): NewQueueItem {
    return buildClockInItem({
        id: 'out-1',
        type: 'out',
        in_event_id: IN_EVENT_ID,
        at: '2026-12-07T17:00:00Z',
        ...overrides,
    })
}

export function buildActivityItem(
    overrides: Partial<ActivityEventRequest> = {},
): NewQueueItem {
    return {
        kind: 'activityEvent',
        label: SITE_NAME,
        payload: {
            id: 'activity-1',
            in_event_id: IN_EVENT_ID,
            at: '2026-12-07T12:00:00Z',
            kind: 'break',
            ...overrides,
        },
    }
}

export function buildSampleItem(
    overrides: Partial<LocationSampleRequest> = {},
): NewQueueItem {
    return {
        kind: 'locationSample',
        label: SITE_NAME,
        payload: {
            id: 'sample-1',
            in_event_id: IN_EVENT_ID,
            at: '2026-12-07T09:05:00Z',
            ...POSITION,
            ...overrides,
        },
    }
}

/** Creates a file in the fake document directory, for an item's `files`. */
export function createPhotoFile(
    { files }: Pick<FakeDevice, 'files'>,
    id = 'photo-1',
): UploadFile {
    const path = `photos/${id}.jpg`
    files.contents.set(path, 'jpeg')
    return { id, path, mimeType: 'image/jpeg' }
}
