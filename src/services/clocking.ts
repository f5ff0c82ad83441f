import { randomUUID } from 'expo-crypto'

import type { ActivityEventRequest } from '../api/generated'
import type { UploadFile } from '../api/media'
import type { TemporaryImage } from '../device/types'
import { selectClockState, type ClockState } from '../store/clockState'
import type { ClockEventPayload } from '../store/syncQueue/kinds/clocking'
import type { AppThunk } from '../store/types'
import type { LocationFix } from './locationFix'
import { preparePhoto } from './photos'
import { enqueueItem } from './syncQueue/enqueueItem'

/** What the phone measured at the shutter. */
export interface ClockCapture {
    readonly at: string
    readonly image: TemporaryImage
    readonly fix: LocationFix | null
}

/** The fields of a clock event that the user chose or typed. */
export type ClockEventFields = Omit<
    ClockEventPayload,
    'id' | 'at' | 'photo_id' | 'lat' | 'lng' | 'accuracy_m' | 'is_mocked'
>

export interface NewClockEvent {
    readonly capture: ClockCapture
    readonly fields: ClockEventFields
    readonly siteName: string
    /** The photos that `fields.form_answers` names. */
    readonly formFiles?: readonly UploadFile[]
}

/** Resolves with the event's id once it is stored on the phone. */
export function recordClockEvent({
    capture: { at, image, fix },
    fields,
    siteName,
    formFiles = [],
}: NewClockEvent): AppThunk<Promise<string>> {
    return async (dispatch, _getState, { device }) => {
        const photo = await preparePhoto(device, image, 'clock')
        const payload = {
            ...fields,
            id: randomUUID(),
            at,
            photo_id: photo.id,
            lat: fix?.lat ?? null,
            lng: fix?.lng ?? null,
            accuracy_m: fix?.accuracy_m ?? null,
            is_mocked: fix?.is_mocked ?? false,
        }
        try {
            await dispatch(
                enqueueItem({
                    kind: 'clockEvent',
                    payload,
                    label: siteName,
                    files: [photo, ...formFiles],
                }),
            )
        } catch (error) {
            await device.files.remove(photo.path)
            throw error
        }
        return payload.id
    }
}

/** Activities are ordered by `at`, so a phone clock that moved back must not reorder them. */
function getNextActivityTime({ entry }: ClockState): string {
    const previousAt = entry.activity_events.at(-1)?.at ?? entry.start
    return new Date(
        Math.max(Date.now(), Date.parse(previousAt) + 1),
    ).toISOString()
}

export type ActivityFields = Pick<
    ActivityEventRequest,
    'kind' | 'job_id' | 'task_id'
>

/** Starts a break, ends one or switches task in the open entry. */
export function recordActivityEvent(fields: ActivityFields): AppThunk {
    return async (dispatch, getState) => {
        const clockState = selectClockState(getState())
        if (clockState === null) {
            throw new Error(
                `Cannot record a "${fields.kind}" activity event without an open entry`,
            )
        }
        const payload = {
            ...fields,
            id: randomUUID(),
            in_event_id: clockState.in_event_id,
            at: getNextActivityTime(clockState),
        }
        await dispatch(
            enqueueItem({
                kind: 'activityEvent',
                payload,
                label: clockState.site_name,
            }),
        )
    }
}
