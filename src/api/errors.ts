import { z } from 'zod'

import { i18n } from '../i18n/i18n'

const errorBodySchema = z.object({
    errors: z.array(
        z.object({
            code: z.string(),
            detail: z.string(),
            attr: z.string().nullable(),
        }),
    ),
})

const apiErrorSchema = errorBodySchema.extend({
    status: z.number().nullable(),
    /** The status of a response whose body is not the API's: a captive portal's or a reverse proxy's. */
    proxyStatus: z.number().optional(),
})

/** `status` is null when the API did not answer: no response, a timeout or a captive portal. */
export type ApiError = z.infer<typeof apiErrorSchema>

export const UNREACHABLE_ERROR: ApiError = { status: null, errors: [] }

export function parseErrorResponse(status: number, body: unknown): ApiError {
    const errorBody = errorBodySchema.safeParse(body).data
    if (errorBody) {
        return { status, errors: errorBody.errors }
    }
    if (status === 413) {
        const detail = i18n.t('sync.errors.tooLarge')
        return {
            status,
            errors: [{ code: 'request_too_large', detail, attr: null }],
        }
    }
    // A reverse proxy reports an outage in HTML. Any other foreign body can be a captive
    // portal's, whose 401 or 403 must neither end the session nor fail a queue item.
    return status >= 500
        ? { status, errors: [] }
        : { ...UNREACHABLE_ERROR, proxyStatus: status }
}

export function isApiError(error: unknown): error is ApiError {
    return apiErrorSchema.safeParse(error).success
}

export function isUnreachableError(error: unknown): boolean {
    return isApiError(error) && error.status === null
}

export function hasErrorStatus(error: unknown, status: number): boolean {
    return isApiError(error) && error.status === status
}

export function hasErrorCode(error: unknown, code: string): boolean {
    return isApiError(error) && error.errors.some((item) => item.code === code)
}

/** Returns translated text for the user. `error` may be any thrown value. */
export function getErrorMessage(error: unknown): string {
    if (!isApiError(error)) {
        return i18n.t('sync.errors.unexpected')
    }
    if (error.status === null) {
        return i18n.t('sync.errors.unreachable')
    }
    if (error.status >= 500 || error.errors.length === 0) {
        return i18n.t('sync.errors.server')
    }
    return [...new Set(error.errors.map((item) => item.detail))].join(' ')
}

/** Returns the first message for each request field, keyed by `attr`. */
export function getFieldErrors(error: unknown): Record<string, string> {
    const fieldErrors: Record<string, string> = {}
    for (const { attr, detail } of isApiError(error) ? error.errors : []) {
        if (attr !== null && attr !== 'non_field_errors') {
            fieldErrors[attr] ??= detail
        }
    }
    return fieldErrors
}
