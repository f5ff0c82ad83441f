import { randomUUID } from 'expo-crypto'

import { generatedApi, type DeviceRequest } from '../../api/generated'
import type { StorageAdapter } from '../../device/storage'
import { selectIsSignedIn } from '../../store/session'
import type { AppThunk } from '../../store/types'
import { createMutex } from '../../utils/mutex'

const DEVICE_TOKEN_KEY = 'deviceToken'

export type Registration = Omit<DeviceRequest, 'token'>

/** Shared by all sessions, so that an unregistration ends before the next user registers. */
export const registrationMutex = createMutex()

async function getDeviceToken(storage: StorageAdapter): Promise<string> {
    const storedToken = await storage.getItem(DEVICE_TOKEN_KEY)
    if (storedToken !== null) {
        return storedToken
    }
    const token = randomUUID()
    await storage.setItem(DEVICE_TOKEN_KEY, token)
    return token
}

/** Resolves to true when the server has stored `registration`. Call it under `registrationMutex`. */
export function registerDevice(
    registration: Registration,
): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { device }) => {
        const token = await getDeviceToken(device.storage)
        const { error } = await dispatch(
            generatedApi.endpoints.registerDevice.initiate(
                { deviceRequest: { ...registration, token } },
                { track: false },
            ),
        )
        return !error
    }
}

/**
 * Deletes a signed-out phone's registration. An offline sign-out leaves it on the server,
 * which would then send none of the reminders that the phone has cancelled.
 */
export function unregisterSignedOutDevice(): AppThunk {
    return (dispatch, getState, { device }) =>
        registrationMutex.runExclusive(async () => {
            const token = await device.storage.getItem(DEVICE_TOKEN_KEY)
            if (token === null || selectIsSignedIn(getState())) {
                return
            }
            const { error } = await dispatch(
                generatedApi.endpoints.unregisterDevice.initiate(
                    { deviceTokenRequest: { token } },
                    { track: false },
                ),
            )
            if (!error) {
                await device.storage.removeItem(DEVICE_TOKEN_KEY)
            }
        })
}
