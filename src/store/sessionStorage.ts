import type { Device } from '../device/device'
import type { StorageAdapter } from '../device/storage'
import type { Account, Session } from './session'
import { readJson } from './storedJson'

const ACCOUNT_KEY = 'account'
const TOKEN_KEY = 'token'

export function saveAccount(storage: StorageAdapter, account: Account | null) {
    return storage.setItem(ACCOUNT_KEY, JSON.stringify(account))
}

export function saveToken({ secureStorage }: Device, token: string) {
    return secureStorage.setItem(TOKEN_KEY, token)
}

export function removeToken({ secureStorage }: Device) {
    return secureStorage.removeItem(TOKEN_KEY)
}

export async function saveSession(
    device: Device,
    account: Account,
    token: string,
) {
    // In this order, an interrupted write never pairs one user's token with another's account.
    await removeToken(device)
    await saveAccount(device.storage, account)
    await saveToken(device, token)
}

export async function removeSession(device: Device) {
    await Promise.all([
        removeToken(device),
        device.storage.removeItem(ACCOUNT_KEY),
    ])
}

/** Rejects on a read error, which must not be mistaken for a signed-out phone. */
export async function loadSession(device: Device): Promise<Session | null> {
    const account = (await readJson(
        device.storage,
        ACCOUNT_KEY,
    )) as Account | null
    if (account === null) {
        // iOS keeps secure storage across a reinstall.
        await removeToken(device)
        return null
    }
    return { account, token: await device.secureStorage.getItem(TOKEN_KEY) }
}
