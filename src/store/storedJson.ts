import type { StorageAdapter } from '../device/storage'
import { parseJson } from '../utils/json'

/** Resolves to null when the value is absent or malformed, and rejects when the read fails. */
export async function readJson(
    storage: StorageAdapter,
    key: string,
): Promise<unknown> {
    return parseJson(await storage.getItem(key))
}
