import {
    createApi,
    type BaseQueryApi,
    type BaseQueryFn,
} from '@reduxjs/toolkit/query/react'

import type { Device } from '../device/device'
import type { ApiError } from './errors'
import { fetchRemainingPages, hasPageSize, isPage } from './pagination'
import { getDependentResources, getResourceName } from './resources'
import {
    sendRequest,
    type ApiRequest,
    type RequestContext,
} from './sendRequest'

export function getRequestContext(api: BaseQueryApi): RequestContext {
    // The store's types depend on this module, so they cannot be imported here.
    const { device } = api.extra as { device: Device }
    const { session } = api.getState() as { session: { token: string | null } }
    return { device, token: session.token, dispatch: api.dispatch }
}

/** A list request without `page_size` returns every row; with it, that one page. */
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
    request,
    api,
) => {
    const context = getRequestContext(api)
    const result = await sendRequest(request, context)

    if (api.type === 'mutation' && !result.error) {
        // The generated endpoint invalidates only its own resource.
        api.dispatch(
            invalidateResources(
                getDependentResources(getResourceName(request.url)),
            ),
        )
    }
    if (isPage(result.data) && !hasPageSize(request)) {
        return fetchRemainingPages(request.url, result.data, context)
    }
    return result
}

/** generated.ts adds the endpoints, and one tag type for each resource. */
export const baseApi = createApi({
    baseQuery,
    tagTypes: [] as string[],
    endpoints: () => ({}),
})

export function invalidateResources(resources: readonly string[]) {
    return baseApi.util.invalidateTags([...resources])
}
