import { addListener, type UnknownAction } from '@reduxjs/toolkit'

import type { Unsubscribe } from '../device/types'
import type { AppStore } from './store'
import type { AppThunk, RootState } from './types'

type StorePredicate = (
    action: UnknownAction,
    state: RootState,
    previousState: RootState,
) => boolean

/** Calls `effect` after each action that satisfies `predicate`. */
export function addStoreListener(
    predicate: StorePredicate,
    effect: () => void,
): AppThunk<Unsubscribe> {
    return (dispatch) => {
        // A thunk's `dispatch` type omits the listener middleware's return value.
        const storeDispatch = dispatch as AppStore['dispatch']
        return storeDispatch(
            addListener.withTypes<RootState>()({ predicate, effect }),
        )
    }
}

/** Resolves with the first state, the current one included, that satisfies `predicate`. */
export function waitForState(
    predicate: (state: RootState) => boolean,
): AppThunk<Promise<RootState>> {
    return (dispatch, getState) =>
        new Promise((resolve) => {
            if (predicate(getState())) {
                resolve(getState())
                return
            }
            const unsubscribe = dispatch(
                addStoreListener(
                    (_action, state) => predicate(state),
                    () => {
                        unsubscribe()
                        resolve(getState())
                    },
                ),
            )
        })
}
