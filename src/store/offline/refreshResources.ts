import { invalidateResources } from '../../api/baseApi'
import { waitForState } from '../listeners'
import type { AppThunk, RootState } from '../types'
import { saveOfflineCache } from './cache'
import { OFFLINE_QUERIES } from './offlineQueries'

/**
 * Invalidates `resources` and waits for their offline queries. Resolves to true when
 * each of those has stored the result of a request that started after this call.
 */
export function refreshResources(
    resources: readonly string[],
): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { device }) => {
        const queries = OFFLINE_QUERIES.filter((query) =>
            resources.includes(query.resource),
        )
        function areSettled(state: RootState) {
            return queries.every(
                (query) => !query.selectResult(state).isLoading,
            )
        }

        // A request that is already running may return data from before the change.
        await dispatch(waitForState(areSettled))
        dispatch(invalidateResources(resources))
        for (const query of queries) {
            // RTK Query postpones an invalidation while any unrelated request runs.
            void dispatch(query.refetch())
        }

        const state = await dispatch(waitForState(areSettled))
        const isRefreshed = queries.every(
            (query) => query.selectResult(state).isSuccess,
        )
        if (isRefreshed && queries.length > 0) {
            await saveOfflineCache(device.storage, state)
        }
        return isRefreshed
    }
}
