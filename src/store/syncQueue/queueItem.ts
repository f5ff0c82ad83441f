import type { UploadFile } from '../../api/media'
import {
    QUEUE_ITEM_KINDS,
    type QueueKindName,
    type QueuePayloads,
} from './kinds'
import type { QueueItemDescription } from './queueItemKind'

export interface QueueFile extends UploadFile {
    readonly isUploaded: boolean
}

/**
 * A `synced` item has been accepted by the server. It is no longer sent or listed,
 * but screens go on merging it until the cached data includes its effect.
 */
export type SyncState = 'pending' | 'failed' | 'synced'

export interface QueueFailure {
    /** Why the item failed, in the user's words. */
    readonly message: string
    /** Null when the item failed without reaching the API. */
    readonly status: number | null
}

export type QueueItem<Name extends QueueKindName = QueueKindName> = {
    [Kind in Name]: {
        /** Equal to `payload.id`. */
        readonly id: string
        readonly kind: Kind
        readonly payload: QueuePayloads[Kind]
        /** What the item is about, such as a site's name. Shown on the Sync screen. */
        readonly label: string
        readonly files: readonly QueueFile[]
        readonly ownerId: string
        /** The order of creation. Unlike `createdAt`, it does not depend on the phone's clock. */
        readonly sequence: number
        readonly createdAt: string
        readonly syncState: SyncState
        readonly failure: QueueFailure | null
    }
}[Name]

export function describeQueueItem<Name extends QueueKindName>(
    item: QueueItem<Name>,
): QueueItemDescription {
    return QUEUE_ITEM_KINDS[item.kind].describe(item.payload)
}
