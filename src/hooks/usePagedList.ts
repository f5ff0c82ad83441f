import {
    getListPath,
    usePagedListInfiniteQuery,
    type ListFilters,
    type ListItem,
    type ListName,
} from '../api/lists'

/** Reads a long list one page at a time. `data` holds the rows of every page loaded so far. */
export function usePagedList<Name extends ListName>(
    name: Name,
    filters: ListFilters<Name>,
) {
    const query = usePagedListInfiniteQuery({
        path: getListPath(name),
        filters,
    })
    const items = query.currentData?.pages.flatMap(
        (page) => page.results as ListItem<Name>[],
    )

    function fetchNextPage() {
        if (query.hasNextPage && !query.isFetching) {
            void query.fetchNextPage()
        }
    }

    return {
        data: items,
        currentData: items,
        error: query.error,
        isLoading: query.isFetching && items === undefined,
        isFetching: query.isFetching,
        refetch: query.refetch,
        hasNextPage: query.hasNextPage,
        isFetchingNextPage: query.isFetchingNextPage,
        fetchNextPage,
    }
}
