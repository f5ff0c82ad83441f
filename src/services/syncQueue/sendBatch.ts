import { z } from 'zod'

import { getErrorMessage, type ApiError } from '../../api/errors'
import { uploadFile } from '../../api/media'
import { sendRequest, type RequestContext } from '../../api/sendRequest'
import { i18n } from '../../i18n/i18n'
import {
    QUEUE_ITEM_KINDS,
    type QueueKindName,
} from '../../store/syncQueue/kinds'
import type {
    QueueFailure,
    QueueFile,
    QueueItem,
} from '../../store/syncQueue/queueItem'

export type SendOutcome =
    | { readonly type: 'accepted' }
    | { readonly type: 'retryLater' }
    | { readonly type: 'refused'; readonly failure: QueueFailure }

// A 401 also ends the session, which pauses the queue until its owner signs in again.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

const recordSchema = z.object({ id: z.string() })

function hasSameId(body: unknown, { id }: { readonly id: string }): boolean {
    return recordSchema.safeParse(body).data?.id === id
}

function isRefusalStatus(status: number): boolean {
    return (
        status >= 400 &&
        status < 500 &&
        !RETRYABLE_CLIENT_STATUSES.includes(status)
    )
}

async function isApiReachable(context: RequestContext): Promise<boolean> {
    const { data } = await sendRequest({ url: '/health' }, context)
    // The route answers 204, which has no body.
    return data === null
}

async function classifyError(
    error: ApiError,
    context: RequestContext,
): Promise<SendOutcome> {
    const { status, proxyStatus } = error
    if (status !== null && isRefusalStatus(status)) {
        return {
            type: 'refused',
            failure: { message: getErrorMessage(error), status },
        }
    }
    // A captive portal intercepts every request. A proxy that refuses only
    // this one will refuse each retry too, which would block the queue forever.
    if (
        proxyStatus !== undefined &&
        isRefusalStatus(proxyStatus) &&
        (await isApiReachable(context))
    ) {
        const message = i18n.t('sync.errors.blocked', { status: proxyStatus })
        return { type: 'refused', failure: { message, status: null } }
    }
    return { type: 'retryLater' }
}

export async function sendFile(
    file: QueueFile,
    context: RequestContext,
): Promise<SendOutcome> {
    // Android reports a missing file as a lost connection, which would block the queue forever.
    if (!context.device.files.exists(file.path)) {
        return {
            type: 'refused',
            failure: {
                message: i18n.t('sync.errors.missingFile'),
                status: null,
            },
        }
    }
    const { data, error } = await uploadFile(file, context)
    if (error) {
        return classifyError(error, context)
    }
    return { type: hasSameId(data, file) ? 'accepted' : 'retryLater' }
}

/** Sends items of one kind in one request. Their files must have been uploaded. */
export async function sendBatch<Name extends QueueKindName>(
    kindName: Name,
    items: readonly QueueItem<Name>[],
    context: RequestContext,
): Promise<SendOutcome> {
    const {
        path,
        buildBody,
        isExpectedResponse = hasSameId,
    } = QUEUE_ITEM_KINDS[kindName]
    const payloads = items.map((item) => item.payload)
    const body = buildBody ? buildBody(payloads) : payloads[0]

    const { data, error } = await sendRequest(
        { url: path, method: 'POST', body },
        context,
    )
    if (error) {
        return classifyError(error, context)
    }
    const isConfirmed = payloads.every((payload) =>
        isExpectedResponse(data, payload),
    )
    return { type: isConfirmed ? 'accepted' : 'retryLater' }
}
