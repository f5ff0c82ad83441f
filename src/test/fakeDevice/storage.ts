import type { StorageAdapter } from '../../device/storage'

export interface FakeStorageAdapter extends StorageAdapter {
    readonly items: Map<string, string>
}

export function createFakeStorage(): FakeStorageAdapter {
    const items = new Map<string, string>()
    return {
        items,
        getItem: (key) => Promise.resolve(items.get(key) ?? null),
        setItem: (key, value) => {
            items.set(key, value)
            return Promise.resolve()
        },
        removeItem: (key) => {
            items.delete(key)
            return Promise.resolve()
        },
        getAllKeys: () => Promise.resolve([...items.keys()]),
        multiGet: (keys) =>
            Promise.resolve(
                keys.map((key) => [key, items.get(key) ?? null] as const),
            ),
    }
}
