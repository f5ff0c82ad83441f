import { baseApi } from './baseApi'
import type { generatedApi } from './generated'
import { buildNextPageRequest, type Page } from './pagination'
import { getResourceName } from './resources'

const PAGE_SIZE = 50

type Endpoints = typeof generatedApi.endpoints

/** The generated endpoint that lists a top-level resource, such as `listTimeEntries`. */
export type ListName = Extract<keyof Endpoints, `list${string}`>

export type ListFilters<Name extends ListName> =
    Endpoints[Name]['Types']['QueryArg'] & object

export type ListItem<Name extends ListName> =
    Endpoints[Name]['Types']['ResultType'] extends { results: (infer Item)[] }
        ? Item
        : never

function splitWords(camelCaseName: string): string[] {
    return camelCaseName.split(/(?=[A-Z])/).map((word) => word.toLowerCase())
}

/** Converts `listTimeEntries` to `/time-entries`. */
export function getListPath(name: ListName): string {
    return `/${splitWords(name).slice(1).join('-')}`
}

/** Converts the generated argument names, such as `userId`, to the API's `user_id`. */
export function toQueryParams(filters: object): Record<string, unknown> {
    return Object.fromEntries(
        Object.entries(filters).map(([name, value]) => [
            splitWords(name).join('_'),
            value,
        ]),
    )
}

interface PagedListArguments {
    readonly path: string
    readonly filters: object
}

export const { usePagedListInfiniteQuery } = baseApi.injectEndpoints({
    endpoints: (build) => ({
        pagedList: build.infiniteQuery<Page, PagedListArguments, string | null>(
            {
                infiniteQueryOptions: {
                    initialPageParam: null,
                    getNextPageParam: (lastPage) => lastPage.next,
                },
                query: ({ queryArg: { path, filters }, pageParam: nextUrl }) =>
                    nextUrl === null
                        ? {
                              url: path,
                              params: {
                                  ...toQueryParams(filters),
                                  page_size: PAGE_SIZE,
                              },
                          }
                        : buildNextPageRequest(path, nextUrl),
                providesTags: (_data, _error, { path }) => [
                    getResourceName(path),
                ],
            },
        ),
    }),
})
