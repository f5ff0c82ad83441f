import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { connectivityChanged } from '../api/actions'

/**
 * `isOnline` is the latest evidence, from the operating system or from a request.
 * It can be wrong, so it chooses what to display and never prevents a request.
 */
export const connectivitySlice = createSlice({
    name: 'connectivity',
    initialState: { isOnline: true, isLive: false },
    reducers: {
        liveConnectionChanged: (
            state,
            { payload }: PayloadAction<{ isLive: boolean }>,
        ) => {
            state.isLive = payload.isLive
        },
    },
    extraReducers: (builder) => {
        builder.addCase(connectivityChanged, (state, { payload }) => {
            state.isOnline = payload.isOnline
        })
    },
    selectors: {
        selectIsOffline: (state) => !state.isOnline,
        /** True while the WebSocket delivers changes. */
        selectIsLive: (state) => state.isOnline && state.isLive,
    },
})

export const { liveConnectionChanged } = connectivitySlice.actions

export const { selectIsOffline, selectIsLive } = connectivitySlice.selectors
