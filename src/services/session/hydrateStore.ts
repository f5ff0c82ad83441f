import { restorePersistedSlices } from '../../store/persistence'
import { loadSession } from '../../store/sessionStorage'
import type { AppThunk } from '../../store/types'
import { applyLanguage } from '../language'
import { openSession } from './openSession'

function loadStoredState(): AppThunk {
    return async (dispatch, _getState, { device }) => {
        await dispatch(restorePersistedSlices())
        dispatch(applyLanguage())
        const session = await loadSession(device)
        if (session) {
            await dispatch(openSession(session))
        }
    }
}

/**
 * Loads the phone's stored state once, without the network. AppRoot and every background
 * task await it. It rejects on a storage read error, and the next call then tries again.
 */
export function hydrateStore(): AppThunk {
    return (dispatch, _getState, { concurrency }) => {
        concurrency.hydration ??= dispatch(loadStoredState()).catch(
            (error: unknown) => {
                concurrency.hydration = null
                throw error
            },
        )
        return concurrency.hydration
    }
}
