import * as SecureStore from 'expo-secure-store'

import type { SecureStorageAdapter } from '../storage'

// The background location task reads the token while the phone is locked.
const OPTIONS = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const nativeSecureStorage: SecureStorageAdapter = {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
