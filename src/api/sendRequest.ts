import type { Dispatch } from '@reduxjs/toolkit'
import axios, { isAxiosError, type AxiosResponse } from 'axios'

import type { Device } from '../device/device'
import { i18n } from '../i18n/i18n'
import { connectivityChanged, tokenRejected } from './actions'
import { parseErrorResponse, UNREACHABLE_ERROR, type ApiError } from './errors'

const IDLE_TIMEOUT_MS = 15_000

export interface ApiRequest {
    /** A path that starts with a slash. */
    readonly url: string
    readonly method?: string
    readonly params?: object
    readonly body?: unknown
    /** For a response that is not JSON, such as `text/csv`. Its body is returned as a string. */
    readonly responseContentType?: string
    /** For a route that can work for longer than IDLE_TIMEOUT_MS before it answers. */
    readonly idleTimeoutMs?: number
}

export interface RequestContext {
    readonly device: Device
    readonly token: string | null
    readonly dispatch: Dispatch
}

export type ApiResult<Data = unknown> =
    | { readonly data: Data; readonly error?: undefined }
    | { readonly data?: undefined; readonly error: ApiError }

/** Resolves to null when no response arrives. */
async function fetchResponse(
    request: ApiRequest,
    { device, token }: RequestContext,
): Promise<AxiosResponse<unknown> | null> {
    // On Android, axios's `timeout` covers the whole call and would abort every slow upload.
    const abortController = new AbortController()
    let idleTimer: ReturnType<typeof setTimeout> | undefined
    function restartIdleTimer() {
        clearTimeout(idleTimer)
        idleTimer = setTimeout(
            () => abortController.abort(),
            request.idleTimeoutMs ?? IDLE_TIMEOUT_MS,
        )
    }

    restartIdleTimer()
    try {
        return await axios.request<unknown>({
            adapter: device.network.httpAdapter,
            baseURL: device.network.apiBaseUrl,
            allowAbsoluteUrls: false,
            url: request.url,
            method: request.method ?? 'GET',
            params: request.params,
            // Django reads a list from repeated keys without brackets.
            paramsSerializer: { indexes: null },
            data: request.body,
            headers: {
                'Accept-Language': i18n.language,
                Authorization: token && `Bearer ${token}`,
            },
            validateStatus: null,
            signal: abortController.signal,
            onUploadProgress: restartIdleTimer,
            onDownloadProgress: restartIdleTimer,
        })
    } catch (error) {
        if (isAxiosError(error)) {
            return null
        }
        throw error
    } finally {
        clearTimeout(idleTimer)
    }
}

function parseResponse(
    { status, headers, data }: AxiosResponse<unknown>,
    { responseContentType }: ApiRequest,
): ApiResult {
    if (status >= 300) {
        return { error: parseErrorResponse(status, data) }
    }
    if (status !== 200 && !data) {
        return { data: null }
    }
    const isExpectedBody = responseContentType
        ? String(headers['content-type']).startsWith(responseContentType)
        : typeof data === 'object'
    return isExpectedBody ? { data } : { error: UNREACHABLE_ERROR }
}

/** Sends one request, and reports what the outcome shows about the connection and the token. */
export async function sendRequest(
    request: ApiRequest,
    context: RequestContext,
): Promise<ApiResult> {
    const response = await fetchResponse(request, context)
    const result = response
        ? parseResponse(response, request)
        : { error: UNREACHABLE_ERROR }

    const errorStatus = result.error?.status
    context.dispatch(connectivityChanged({ isOnline: errorStatus !== null }))
    if (errorStatus === 401 && context.token !== null) {
        context.dispatch(tokenRejected(context.token))
    }
    return result
}
