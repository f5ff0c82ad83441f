import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { useAppSelector } from '../../store/hooks'
import { selectMyTaskItems } from '../../store/mergedTaskItems'
import { myTaskItemsQuery } from '../../store/offline/checklists'

export function useMyTaskItems() {
    const { error, isFetching, refetch } = useOfflineQuery(myTaskItemsQuery)
    return {
        data: useAppSelector(selectMyTaskItems),
        error,
        isFetching,
        refetch,
    }
}
