import { expect, it, jest } from '@jest/globals'
import { getItemAsync, setItemAsync } from 'expo-secure-store'

import { getLastArgument } from '../../test/mocks'
import { nativeSecureStorage } from './secureStorage'

jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}))

it('stores a value so that a locked iPhone can read it', async () => {
    await nativeSecureStorage.setItem('token', 'secret')

    expect(getLastArgument(setItemAsync, 2)).toEqual({
        keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    })
})

it('rejects on a read error instead of reporting no value', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('Keychain locked'))

    await expect(nativeSecureStorage.getItem('token')).rejects.toThrow(
        'Keychain locked',
    )
})
