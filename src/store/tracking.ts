import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { LocationAccess } from '../device/location'
import type { SitePresence } from '../utils/geofence'

export type TrackingProblem = Exclude<LocationAccess, 'granted'> | 'startFailed'

/** Persisted, because the system can restart the process between two samples. */
interface TrackingState {
    problem: TrackingProblem | null
    /** Separate from the permission, which the system settings can grant without the disclosure. */
    hasAcceptedDisclosure: boolean
    /** The `in_event_id` of the entry that this phone samples for each user. */
    trackedEntriesByUserId: Record<string, string>
    /** The entry that the fields below describe. */
    in_event_id: string | null
    lastSampleTimestamp: number
    presence: SitePresence | null
    consecutiveOutsideCount: number
}

interface TrackedEntry {
    readonly userId: string
    readonly in_event_id: string
}

interface TakenSample {
    readonly in_event_id: string
    readonly timestamp: number
    readonly presence: SitePresence | null
}

const initialState: TrackingState = {
    problem: null,
    hasAcceptedDisclosure: false,
    trackedEntriesByUserId: {},
    in_event_id: null,
    lastSampleTimestamp: 0,
    presence: null,
    consecutiveOutsideCount: 0,
}

export const trackingSlice = createSlice({
    name: 'tracking',
    initialState,
    reducers: {
        trackingProblemChanged: (
            state,
            { payload }: PayloadAction<TrackingProblem | null>,
        ) => {
            state.problem = payload
        },
        disclosureAccepted: (state) => {
            state.hasAcceptedDisclosure = true
        },
        entryTracked: (state, { payload }: PayloadAction<TrackedEntry>) => {
            state.trackedEntriesByUserId[payload.userId] = payload.in_event_id
        },
        sampleTaken: (
            state,
            { payload: sample }: PayloadAction<TakenSample>,
        ) => {
            if (state.in_event_id !== sample.in_event_id) {
                state.in_event_id = sample.in_event_id
                state.presence = null
                state.consecutiveOutsideCount = 0
            }
            state.lastSampleTimestamp = sample.timestamp
            if (sample.presence) {
                state.presence = sample.presence
                state.consecutiveOutsideCount =
                    sample.presence === 'outside'
                        ? state.consecutiveOutsideCount + 1
                        : 0
            }
        },
    },
    selectors: {
        selectTracking: (state) => state,
    },
})

export const {
    trackingProblemChanged,
    disclosureAccepted,
    entryTracked,
    sampleTaken,
} = trackingSlice.actions

export const { selectTracking } = trackingSlice.selectors
