import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'

import type { QueueItem } from './queueItem'

export interface StoredQueue {
    /** The current user's items, in order of creation. */
    readonly items: readonly QueueItem[]
    /** The number of stored values that this version of the app cannot parse. They are left in storage. */
    readonly unreadableCount: number
}

interface SyncQueueState extends StoredQueue {
    readonly isFlushing: boolean
}

const initialState: SyncQueueState = {
    items: [],
    unreadableCount: 0,
    isFlushing: false,
}

// The reducers read `original(draft)`, because a draft would create a proxy for every item.
export const syncQueueSlice = createSlice({
    name: 'syncQueue',
    initialState,
    reducers: {
        queueLoaded: (state, { payload }: PayloadAction<StoredQueue>) => ({
            ...payload,
            isFlushing: state.isFlushing,
        }),
        itemAdded: (draft, { payload }: PayloadAction<QueueItem>) => {
            const state = original(draft)
            return { ...state, items: [...state.items, payload] }
        },
        itemsUpdated: (
            draft,
            { payload }: PayloadAction<readonly QueueItem[]>,
        ) => {
            const state = original(draft)
            const updatedItems = new Map(payload.map((item) => [item.id, item]))
            return {
                ...state,
                items: state.items.map(
                    (item) => updatedItems.get(item.id) ?? item,
                ),
            }
        },
        itemsRemoved: (
            draft,
            { payload }: PayloadAction<readonly string[]>,
        ) => {
            const state = original(draft)
            const removedIds = new Set(payload)
            return {
                ...state,
                items: state.items.filter((item) => !removedIds.has(item.id)),
            }
        },
        flushStarted: (state) => {
            state.isFlushing = true
        },
        flushFinished: (state) => {
            state.isFlushing = false
        },
    },
})

export const {
    queueLoaded,
    itemAdded,
    itemsUpdated,
    itemsRemoved,
    flushStarted,
    flushFinished,
} = syncQueueSlice.actions
