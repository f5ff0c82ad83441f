import {
    createSlice,
    original,
    type Draft,
    type PayloadAction,
} from '@reduxjs/toolkit'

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

/** Reading a long queue through its Immer draft would create a proxy for every item. */
function unwrapDraft(draft: Draft<SyncQueueState>): SyncQueueState {
    return original(draft) ?? draft
}

export const syncQueueSlice = createSlice({
    name: 'syncQueue',
    initialState,
    reducers: {
        queueLoaded: (state, { payload }: PayloadAction<StoredQueue>) => ({
            ...payload,
            isFlushing: state.isFlushing,
        }),
        itemAdded: (draft, { payload }: PayloadAction<QueueItem>) => {
            const state = unwrapDraft(draft)
            return { ...state, items: state.items.concat(payload) }
        },
        itemsUpdated: (
            draft,
            { payload }: PayloadAction<readonly QueueItem[]>,
        ) => {
            const state = unwrapDraft(draft)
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
            const state = unwrapDraft(draft)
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
