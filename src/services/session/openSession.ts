import { baseApi } from '../../api/baseApi'
import { generatedApi } from '../../api/generated'
import {
    loadOfflineCache,
    upsertOfflineData,
    type OfflineData,
} from '../../store/offline/cache'
import { OFFLINE_QUERIES } from '../../store/offline/offlineQueries'
import { sessionLoaded, type Session } from '../../store/session'
import { queueLoaded, type StoredQueue } from '../../store/syncQueue/slice'
import type { AppThunk } from '../../store/types'
import { loadQueue } from '../syncQueue/queueStorage'

/** Replaces whatever the store holds of an earlier user, and fetches what `offlineData` lacks. */
export function applySession(
    session: Session,
    queue: StoredQueue,
    offlineData: OfflineData,
): AppThunk<void> {
    return (dispatch) => {
        const { user, company } = session.account
        dispatch(baseApi.util.resetApiState())
        dispatch(upsertOfflineData(offlineData))
        dispatch(
            generatedApi.util.upsertQueryEntries([
                { endpointName: 'getMe', arg: undefined, value: user },
                { endpointName: 'getCompany', arg: undefined, value: company },
            ]),
        )
        dispatch(queueLoaded(queue))
        dispatch(sessionLoaded(session))

        // These last until the next reset. Invalidation would delete a query with no subscriber.
        void dispatch(generatedApi.endpoints.getMe.initiate())
        void dispatch(generatedApi.endpoints.getCompany.initiate())
        for (const query of OFFLINE_QUERIES) {
            void dispatch(query.subscribe())
        }
    }
}

/** Loads the user's unsent items and cached data before any screen sees the session. */
export function openSession(session: Session): AppThunk {
    return async (dispatch, _getState, { device }) => {
        const userId = session.account.user.id
        const [queue, offlineData] = await Promise.all([
            loadQueue(device.storage, userId),
            loadOfflineCache(device.storage, userId),
        ])
        dispatch(applySession(session, queue, offlineData))
    }
}
