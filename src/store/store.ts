import { configureStore } from '@reduxjs/toolkit'

import { baseApi } from '../api/baseApi'
import type { Device } from '../device/device'
import { createMutex } from '../utils/mutex'
import {
    createPersistenceMiddleware,
    reduceWithRestoredSlices,
} from './persistence'
import type { ThunkExtra } from './types'

/** The store starts empty; `hydrateStore` loads what the phone has stored. */
export function createStore(device: Device) {
    const extraArgument: ThunkExtra = {
        device,
        concurrency: {
            enqueueMutex: createMutex(),
            flushMutex: createMutex(),
            waitingFlush: null,
            hydration: null,
        },
    }

    return configureStore({
        reducer: reduceWithRestoredSlices,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                // Both development checks traverse every cached list on every action.
                immutableCheck: false,
                serializableCheck: false,
            })
                .prepend(createPersistenceMiddleware(device))
                .concat(baseApi.middleware),
        // The default waits for an animation frame, and a background task has none.
        enhancers: (getDefaultEnhancers) =>
            getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    })
}

export type AppStore = ReturnType<typeof createStore>
