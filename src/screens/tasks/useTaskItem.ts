import { useGetTaskItemQuery } from '../../api/generated'
import type { QueryResult } from '../../components/QueryState'
import { useAppSelector } from '../../store/hooks'
import {
    mergeTaskItems,
    selectQueuedChecklistEvents,
    type MergedTaskItem,
} from '../../store/mergedTaskItems'
import { useMyTaskItems } from './useMyTaskItems'

/** Reads one of the user's current tasks from the offline cache, and any other from the server. */
export function useTaskItem(id: string): QueryResult<MergedTaskItem> {
    const myTaskItemsQuery = useMyTaskItems()
    const cachedItem = myTaskItemsQuery.data?.find(
        (taskItem) => taskItem.id === id,
    )
    const queuedEvents = useAppSelector(selectQueuedChecklistEvents)
    const { currentData, error, isFetching, refetch } = useGetTaskItemQuery(
        { id },
        { skip: cachedItem !== undefined },
    )

    if (cachedItem) {
        return { ...myTaskItemsQuery, data: cachedItem }
    }
    const data = currentData && mergeTaskItems([currentData], queuedEvents)[0]
    return { data, error, isFetching, refetch }
}
