import { z } from 'zod'

import { UNREACHABLE_ERROR } from './errors'
import {
    sendRequest,
    type ApiRequest,
    type ApiResult,
    type RequestContext,
} from './sendRequest'

export const MAX_PAGE_SIZE = 500

const pageSchema = z.looseObject({
    results: z.array(z.unknown()),
    next: z.string().nullable(),
})

export type Page = z.infer<typeof pageSchema>

/**
 * Takes only the query string from `nextUrl`: behind a proxy its scheme or host
 * can be wrong, and the token must go to no other origin.
 */
export function buildNextPageRequest(
    path: string,
    nextUrl: string,
): ApiRequest {
    const { searchParams } = new URL(nextUrl)
    const params = Object.fromEntries(
        [...searchParams.keys()].map((name) => [
            name,
            searchParams.getAll(name),
        ]),
    )
    return { url: path, params }
}

export function hasPageSize({ params = {} }: ApiRequest): boolean {
    return 'page_size' in params && params.page_size !== undefined
}

export function isPage(data: unknown): data is Page {
    return pageSchema.safeParse(data).success
}

/** Follows `next` from `firstPage`, and returns a single page that holds every row. */
export async function fetchRemainingPages(
    path: string,
    firstPage: Page,
    context: RequestContext,
): Promise<ApiResult<Page>> {
    const results = [...firstPage.results]
    let nextUrl = firstPage.next
    while (nextUrl !== null) {
        const { params } = buildNextPageRequest(path, nextUrl)
        const { data, error } = await sendRequest(
            { url: path, params: { ...params, page_size: MAX_PAGE_SIZE } },
            context,
        )
        if (!isPage(data)) {
            return { error: error ?? UNREACHABLE_ERROR }
        }
        results.push(...data.results)
        nextUrl = data.next
    }
    return { data: { ...firstPage, results, next: null } }
}
