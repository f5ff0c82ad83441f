import type {
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from '@reduxjs/toolkit'

import type { Device } from '../device/device'
import type { Mutex } from '../utils/mutex'
import type { rootReducer } from './rootReducer'

export type RootState = ReturnType<typeof rootReducer>

/** Locks and promises of one store, which cannot be part of its serializable state. */
export interface Concurrency {
    readonly enqueueMutex: Mutex
    readonly flushMutex: Mutex
    /** The flush that waits for `flushMutex`. Further callers share it. */
    waitingFlush: Promise<void> | null
    hydration: Promise<void> | null
}

export interface ThunkExtra {
    readonly device: Device
    readonly concurrency: Concurrency
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>

export type AppThunk<Result = Promise<void>> = ThunkAction<
    Result,
    RootState,
    ThunkExtra,
    UnknownAction
>
