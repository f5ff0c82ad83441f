import type { QueueItemKind } from '../queueItemKind'
import { checklistQueueKinds } from './checklists'
import { clockingQueueKinds } from './clocking'
import { feedQueueKinds } from './feed'
import { incidentQueueKinds } from './incidents'
import { reportQueueKinds } from './reports'

const kinds = {
    ...clockingQueueKinds,
    ...checklistQueueKinds,
    ...feedQueueKinds,
    ...incidentQueueKinds,
    ...reportQueueKinds,
}

/** Stored with each item, so a name must not change once it has been released. */
export type QueueKindName = keyof typeof kinds

export type QueuePayloads = {
    [Name in QueueKindName]: Parameters<(typeof kinds)[Name]['describe']>[0]
}

export const QUEUE_ITEM_KINDS: {
    readonly [Name in QueueKindName]: QueueItemKind<QueuePayloads[Name]>
} = kinds
