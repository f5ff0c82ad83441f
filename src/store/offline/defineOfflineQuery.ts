import { baseApi, getRequestContext } from '../../api/baseApi'
import { UNREACHABLE_ERROR } from '../../api/errors'
import {
    getListPath,
    toQueryParams,
    type ListFilters,
    type ListItem,
    type ListName,
} from '../../api/lists'
import {
    fetchRemainingPages,
    isPage,
    MAX_PAGE_SIZE,
} from '../../api/pagination'
import {
    sendRequest,
    type ApiResult,
    type RequestContext,
} from '../../api/sendRequest'
import { toLocalDate } from '../../utils/dates'
import { selectCompany, selectCurrentUser, type Account } from '../session'
import type { AppThunk, RootState } from '../types'

interface OfflineQueryContext extends Account {
    /** The company's date at the time of the request. */
    readonly today: string
    /** Fetches every row of a list. */
    readonly fetchList: <Name extends ListName>(
        name: Name,
        filters: ListFilters<Name>,
    ) => Promise<ApiResult<ListItem<Name>[]>>
}

export interface OfflineQuery<Item> {
    readonly name: string
    readonly resource: string
    /** `isLoading` is true during every request, also when older data is present. */
    readonly selectResult: (state: RootState) => {
        isLoading: boolean
        isSuccess: boolean
        error?: unknown
    }
    /** Keeps the last rows after a failed request. */
    readonly selectData: (state: RootState) => Item[] | undefined
    readonly subscribe: () => AppThunk<Promise<unknown>>
    readonly refetch: () => AppThunk<Promise<unknown>>
}

async function fetchList<Name extends ListName>(
    name: Name,
    filters: object,
    context: RequestContext,
): Promise<ApiResult<ListItem<Name>[]>> {
    const url = getListPath(name)
    const params = { ...toQueryParams(filters), page_size: MAX_PAGE_SIZE }
    const firstPage = await sendRequest({ url, params }, context)
    if (!isPage(firstPage.data)) {
        return { error: firstPage.error ?? UNREACHABLE_ERROR }
    }
    const { data, error } = await fetchRemainingPages(
        url,
        firstPage.data,
        context,
    )
    return error ? { error } : { data: data.results as ListItem<Name>[] }
}

/**
 * Defines a query that is fetched at sign-in, refetched when `resource` changes,
 * and stored on the phone. It takes no argument and computes its dates for each
 * request, so its cache key stays the same however long the phone is offline.
 */
export function defineOfflineQuery<Item>(
    name: string,
    resource: string,
    fetchItems: (context: OfflineQueryContext) => Promise<ApiResult<Item[]>>,
): OfflineQuery<Item> {
    const { endpoints } = baseApi.injectEndpoints({
        endpoints: (build) => ({
            [name]: build.query<Item[], undefined>({
                queryFn: (_argument, api) => {
                    const state = api.getState() as RootState
                    const company = selectCompany(state)
                    const context = getRequestContext(api)
                    return fetchItems({
                        user: selectCurrentUser(state),
                        company,
                        today: toLocalDate(Date.now(), company.timezone),
                        fetchList: (listName, filters) =>
                            fetchList(listName, filters, context),
                    })
                },
                providesTags: [resource],
            }),
        }),
    })
    const endpoint = endpoints[name]
    if (!endpoint) {
        throw new Error(`Endpoint "${name}" was not injected`)
    }
    const selectResult = endpoint.select(undefined)

    return {
        name,
        resource,
        selectResult,
        selectData: (state) => selectResult(state).data,
        subscribe: () => endpoint.initiate(undefined),
        refetch: () =>
            endpoint.initiate(undefined, {
                subscribe: false,
                forceRefetch: true,
            }),
    }
}
