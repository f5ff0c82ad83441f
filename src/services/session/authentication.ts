import { baseApi } from '../../api/baseApi'
import { generatedApi, type SignInRequest } from '../../api/generated'
import { sendRequest } from '../../api/sendRequest'
import { removeOfflineCache } from '../../store/offline/cache'
import { selectToken, signedOut } from '../../store/session'
import { removeSession, saveSession } from '../../store/sessionStorage'
import { queueLoaded } from '../../store/syncQueue/slice'
import type { AppThunk } from '../../store/types'
import { openSession } from './openSession'

/** Rejects with an ApiError, or with the storage error when the session cannot be saved. */
export function signIn(signInRequest: SignInRequest): AppThunk {
    return async (dispatch, _getState, { device }) => {
        const { token, user, company } = await dispatch(
            generatedApi.endpoints.signIn.initiate(
                { signInRequest },
                { track: false },
            ),
        ).unwrap()
        const account = { user, company }
        await saveSession(device, account, token)
        await dispatch(openSession({ account, token }))
    }
}

/** Works offline. The user's unsent items stay in storage for their next sign-in. */
export function signOut(): AppThunk {
    return async (dispatch, getState, { device }) => {
        const token = selectToken(getState())
        await removeSession(device)
        dispatch(signedOut())
        dispatch(queueLoaded({ items: [], unreadableCount: 0 }))
        dispatch(baseApi.util.resetApiState())
        await Promise.all([
            removeOfflineCache(device.storage),
            sendRequest(
                { url: '/auth/logout', method: 'POST' },
                { device, token, dispatch },
            ),
        ])
    }
}
