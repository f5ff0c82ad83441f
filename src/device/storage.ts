/** A read rejects, rather than returning null, when the store is unavailable. */
export interface SecureStorageAdapter {
    readonly getItem: (key: string) => Promise<string | null>
    readonly setItem: (key: string, value: string) => Promise<void>
    readonly removeItem: (key: string) => Promise<void>
}

/** Android limits a value to about 2 MB. Only a single-key write is atomic. */
export interface StorageAdapter extends SecureStorageAdapter {
    readonly getAllKeys: () => Promise<readonly string[]>
    readonly multiGet: (
        keys: readonly string[],
    ) => Promise<readonly (readonly [string, string | null])[]>
}
