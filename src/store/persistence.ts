import {
    createAction,
    createListenerMiddleware,
    type UnknownAction,
} from '@reduxjs/toolkit'

import { generatedApi } from '../api/generated'
import type { Device } from '../device/device'
import { hasNewOfflineData, saveOfflineCache } from './offline/cache'
import { rootReducer } from './rootReducer'
import { selectIsSignedIn } from './session'
import { removeToken, saveAccount, saveToken } from './sessionStorage'
import { readJson } from './storedJson'
import type { AppThunk, RootState } from './types'

const PERSISTED_SLICE_NAMES = ['drafts', 'preferences', 'tracking'] as const

type PersistedSliceName = (typeof PERSISTED_SLICE_NAMES)[number]

const sliceRestored = createAction<{
    name: PersistedSliceName
    values: object
}>('persistence/sliceRestored')

export function reduceWithRestoredSlices(
    state: RootState | undefined,
    action: UnknownAction,
): RootState {
    if (state && sliceRestored.match(action)) {
        const { name, values } = action.payload
        // Merging keeps the default of a field that was added after the slice was stored.
        return { ...state, [name]: { ...state[name], ...values } }
    }
    return rootReducer(state, action)
}

export function restorePersistedSlices(): AppThunk {
    return async (dispatch, _getState, { device }) => {
        for (const name of PERSISTED_SLICE_NAMES) {
            const values = await readJson(device.storage, name)
            if (typeof values === 'object' && values !== null) {
                dispatch(sliceRestored({ name, values }))
            }
        }
    }
}

/** Writes state to storage after it changes. The sync queue writes its own items, beforehand. */
export function createPersistenceMiddleware(device: Device) {
    const { storage } = device
    const { startListening, middleware } = createListenerMiddleware<RootState>({
        onError: (error) => console.warn('Store listener failed', error),
    })

    for (const name of PERSISTED_SLICE_NAMES) {
        startListening({
            predicate: (action, state, previousState) =>
                state[name] !== previousState[name] &&
                !sliceRestored.match(action),
            effect: (_action, api) =>
                storage.setItem(name, JSON.stringify(api.getState()[name])),
        })
    }
    startListening({
        predicate: (_action, state, previousState) =>
            selectIsSignedIn(previousState) &&
            state.session.account !== previousState.session.account,
        effect: (_action, api) =>
            saveAccount(storage, api.getState().session.account),
    })
    startListening({
        predicate: (_action, state, previousState) =>
            selectIsSignedIn(state) && hasNewOfflineData(state, previousState),
        effect: (_action, api) => saveOfflineCache(storage, api.getState()),
    })
    startListening({
        matcher: generatedApi.endpoints.changePassword.matchFulfilled,
        effect: ({ payload }) => saveToken(device, payload.token),
    })
    startListening({
        predicate: (_action, state, previousState) =>
            selectIsSignedIn(previousState) && state.session.isExpired,
        effect: () => removeToken(device),
    })

    return middleware
}
