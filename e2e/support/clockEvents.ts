import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import type { ApiRecord } from './ApiClient'
import { SITE_CENTRE, type TestUser } from './TestCompany'

const PHOTO_PATH = path.join(__dirname, 'photo.jpg')

export interface RecordedClockEvent extends ApiRecord {
    readonly time_entry_id: string
}

/** Uploads a small image as `user` and returns its media id. */
export async function uploadPhoto(user: TestUser): Promise<string> {
    const id = randomUUID()
    const photo = new Blob([await readFile(PHOTO_PATH)], { type: 'image/jpeg' })
    const formData = new FormData()
    formData.append('id', id)
    formData.append('file', photo, 'photo.jpg')
    await user.api.post('/media', formData)
    return id
}

async function recordClockEvent(
    user: TestUser,
    fields: object,
): Promise<RecordedClockEvent> {
    return user.api.post('/clock-events', {
        id: randomUUID(),
        photo_id: await uploadPhoto(user),
        at: new Date(),
        device_time: new Date(),
        ...SITE_CENTRE,
        accuracy_m: 10,
        ...fields,
    })
}

/** `fields` needs `shift_id` or `job_id`. The default is now, at the site's centre. */
export function clockInThroughApi(
    user: TestUser,
    fields: object,
): Promise<RecordedClockEvent> {
    return recordClockEvent(user, { type: 'in', ...fields })
}

export function clockOutThroughApi(
    user: TestUser,
    inEvent: ApiRecord,
    fields: object = {},
): Promise<RecordedClockEvent> {
    return recordClockEvent(user, {
        type: 'out',
        in_event_id: inEvent.id,
        ...fields,
    })
}
