import { createSelector } from '@reduxjs/toolkit'

import type { RootState } from '../types'
import type { QueueKindName } from './kinds'
import type { QueueItem, SyncState } from './queueItem'

export function selectQueueItems(state: RootState): readonly QueueItem[] {
    return state.syncQueue.items
}

export function selectIsFlushing(state: RootState): boolean {
    return state.syncQueue.isFlushing
}

export function selectUnreadableCount(state: RootState): number {
    return state.syncQueue.unreadableCount
}

/** The pending and failed items. */
export const selectUnsentItems = createSelector([selectQueueItems], (items) =>
    items.filter((item) => item.syncState !== 'synced'),
)

const selectQueuedItemsByKind = createSelector(
    [selectQueueItems, (_state: RootState, kind: QueueKindName) => kind],
    (items, kind) =>
        items.filter(
            (item) => item.kind === kind && item.syncState !== 'failed',
        ),
)

/**
 * Returns the items to merge over server data: all of `kind` that have not failed.
 * The server's data can already include any of them, so a merge must compare ids.
 */
export function selectQueuedItems<Name extends QueueKindName>(
    state: RootState,
    kind: Name,
) {
    return selectQueuedItemsByKind(state, kind) as Extract<
        QueueItem,
        { kind: Name }
    >[]
}

/** Unsent items that the user sees as one. */
export interface QueueItemGroup {
    readonly firstItem: QueueItem
    readonly ids: string[]
}

/** Groups the location samples of each entry, of which a day offline adds about a hundred. */
export const selectUnsentGroups = createSelector(
    [selectUnsentItems],
    (items) => {
        const groups = new Map<string, QueueItemGroup>()
        for (const item of items) {
            const key =
                item.kind === 'locationSample'
                    ? `${item.payload.in_event_id}/${item.syncState}`
                    : item.id
            const group = groups.get(key) ?? { firstItem: item, ids: [] }
            group.ids.push(item.id)
            groups.set(key, group)
        }
        return [...groups.values()]
    },
)

export function selectGroupCount(
    state: RootState,
    syncState: SyncState,
): number {
    return selectUnsentGroups(state).filter(
        ({ firstItem }) => firstItem.syncState === syncState,
    ).length
}
