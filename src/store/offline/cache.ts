import { z } from 'zod'

import { baseApi } from '../../api/baseApi'
import type { StorageAdapter } from '../../device/storage'
import { selectCurrentUser } from '../session'
import { readJson } from '../storedJson'
import type { RootState } from '../types'
import { OFFLINE_QUERIES } from './offlineQueries'

const CACHE_KEY = 'offlineCache'
const FORMAT_VERSION = 1

/** Android cannot read a value above 2 MB, and the sync queue needs the rest of its 6 MB. */
export const MAX_CACHE_BYTES = 1_800_000

const cacheSchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    ownerId: z.string(),
    data: z.record(z.string(), z.array(z.unknown())),
})

/** The rows of each offline query, by query name. */
export type OfflineData = Readonly<Record<string, readonly unknown[]>>

export function hasNewOfflineData(
    state: RootState,
    previousState: RootState,
): boolean {
    return (
        state.api.queries !== previousState.api.queries &&
        OFFLINE_QUERIES.some((query) => {
            const data = query.selectData(state)
            return (
                data !== undefined && data !== query.selectData(previousState)
            )
        })
    )
}

/** Stores the offline queries in order, omitting any that would exceed MAX_CACHE_BYTES. */
export function saveOfflineCache(
    storage: StorageAdapter,
    state: RootState,
): Promise<void> {
    const data: Record<string, unknown> = {}
    let remainingBytes = MAX_CACHE_BYTES
    for (const query of OFFLINE_QUERIES) {
        const rows = query.selectData(state)
        const byteCount = new TextEncoder().encode(
            JSON.stringify(rows ?? []),
        ).length
        if (byteCount <= remainingBytes) {
            data[query.name] = rows
            remainingBytes -= byteCount
        }
    }
    const ownerId = selectCurrentUser(state).id
    return storage.setItem(
        CACHE_KEY,
        JSON.stringify({ formatVersion: FORMAT_VERSION, ownerId, data }),
    )
}

export function removeOfflineCache(storage: StorageAdapter): Promise<void> {
    return storage.removeItem(CACHE_KEY)
}

/** Deletes a cache that belongs to another user or has another format. */
export async function loadOfflineCache(
    storage: StorageAdapter,
    ownerId: string,
): Promise<OfflineData> {
    const cache = cacheSchema.safeParse(await readJson(storage, CACHE_KEY)).data
    if (cache?.ownerId === ownerId) {
        return cache.data
    }
    await removeOfflineCache(storage)
    return {}
}

export function upsertOfflineData(data: OfflineData) {
    const entries = OFFLINE_QUERIES.filter(({ name }) => name in data).map(
        ({ name }) => ({
            endpointName: name,
            arg: undefined,
            value: data[name],
        }),
    )
    // baseApi's type lists no endpoint, because all of them are injected.
    return baseApi.util.upsertQueryEntries(entries as never[])
}
