import type { StorageAdapter } from '../../src/device/storage'

export function createFakeStorage(keyPrefix: string): StorageAdapter {
    return {
        getItem: (key) =>
            Promise.resolve(localStorage.getItem(keyPrefix + key)),
        // The executor turns a quota error into a rejection.
        setItem: (key, value) =>
            new Promise((resolve) => {
                localStorage.setItem(keyPrefix + key, value)
                resolve()
            }),
        removeItem: (key) => {
            localStorage.removeItem(keyPrefix + key)
            return Promise.resolve()
        },
        getAllKeys: () =>
            Promise.resolve(
                Object.keys(localStorage)
                    .filter((key) => key.startsWith(keyPrefix))
                    .map((key) => key.slice(keyPrefix.length)),
            ),
        multiGet: (keys) =>
            Promise.resolve(
                keys.map(
                    (key) =>
                        [key, localStorage.getItem(keyPrefix + key)] as const,
                ),
            ),
    }
}
