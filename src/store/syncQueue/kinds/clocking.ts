import { z } from 'zod'

import type {
    ActivityEventRequest,
    ClockEventRequest,
    LocationSampleRequest,
} from '../../../api/generated'
import { i18n } from '../../../i18n/i18n'
import type { QueueItemKind } from '../queueItemKind'

export interface ClockEventPayload extends Omit<
    ClockEventRequest,
    'device_time'
> {
    /** Not sent. It identifies the site on the phone even after the shift has been cancelled. */
    readonly site_id: string
}

const sampleBatchResponseSchema = z.object({ ids: z.array(z.string()) })

const clockEvent: QueueItemKind<ClockEventPayload> = {
    path: '/clock-events',
    describe: ({ type }) => ({
        icon: type === 'in' ? 'login' : 'logout',
        title: i18n.t(`sync.items.${type}`),
    }),
    // The server compares device_time with its own clock, so each attempt sets it anew.
    buildBody: ([payload]) => ({
        ...payload,
        site_id: undefined,
        device_time: new Date().toISOString(),
    }),
}

const activityEvent: QueueItemKind<ActivityEventRequest> = {
    path: '/activity-events',
    describe: ({ kind, job_id }) => {
        if (kind === 'break') {
            return {
                icon: 'coffee-outline',
                title: i18n.t('sync.items.breakStarted'),
            }
        }
        return job_id
            ? {
                  icon: 'swap-horizontal',
                  title: i18n.t('sync.items.taskSwitched'),
              }
            : { icon: 'play-outline', title: i18n.t('sync.items.breakEnded') }
    },
}

const locationSample: QueueItemKind<LocationSampleRequest> = {
    path: '/location-samples',
    describe: () => ({
        icon: 'map-marker-path',
        title: i18n.t('sync.items.location'),
    }),
    maxBatchSize: 500,
    buildBody: (samples) => ({ samples }),
    isExpectedResponse: (body) =>
        sampleBatchResponseSchema.safeParse(body).success,
}

export const clockingQueueKinds = { clockEvent, activityEvent, locationSample }
