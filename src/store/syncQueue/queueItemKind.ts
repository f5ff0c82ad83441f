export interface QueueItemDescription {
    readonly icon: string
    /** Translated text for the Sync screen, such as "Clocked in". */
    readonly title: string
}

/** How the sync queue sends and displays one kind of write. */
export interface QueueItemKind<Payload extends { readonly id: string }> {
    /** The route to POST to. It must be idempotent on the payload's `id`. */
    readonly path: string
    readonly describe: (payload: Payload) => QueueItemDescription
    /** Called for each attempt. By default the body is the payload. */
    readonly buildBody?: (payloads: readonly Payload[]) => unknown
    /** The number of consecutive items that one request may carry. Defaults to 1. */
    readonly maxBatchSize?: number
    /** By default the response must be a record with the payload's `id`. */
    readonly isExpectedResponse?: (body: unknown, payload: Payload) => boolean
}
