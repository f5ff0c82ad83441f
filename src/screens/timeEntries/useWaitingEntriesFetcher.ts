import { generatedApi, type ListTimeEntriesApiArg } from '../../api/generated'
import { useAppDispatch } from '../../store/hooks'

/** Returns a function that fetches submitted entries once; a lazy query would keep refetching them. */
export function useWaitingEntriesFetcher() {
    const dispatch = useAppDispatch()

    return async (filters: ListTimeEntriesApiArg) => {
        const request = generatedApi.endpoints.listTimeEntries.initiate(
            { ...filters, status: 'submitted' },
            { subscribe: false, forceRefetch: true },
        )
        const { results } = await dispatch(request).unwrap()
        return results
    }
}
