import { useAppDispatch, useAppSelector } from '../store/hooks'
import type { OfflineQuery } from '../store/offline/defineOfflineQuery'

/** Reads a query that the session keeps subscribed. The result has the shape of a query hook's. */
export function useOfflineQuery<Item>(query: OfflineQuery<Item>) {
    const dispatch = useAppDispatch()
    const data = useAppSelector(query.selectData)
    const { error, isLoading: isFetching } = useAppSelector(query.selectResult)

    return {
        data,
        currentData: data,
        error,
        isLoading: isFetching && data === undefined,
        isFetching,
        refetch: () => dispatch(query.refetch()),
    }
}
