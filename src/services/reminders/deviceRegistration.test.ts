import { beforeEach, describe, expect, it, jest } from '@jest/globals'

import { buildTaskReminder, TASK_TEST_TIME } from '../../test/builders/tasks'
import { createTestStore, restartApp } from '../../test/createTestStore'
import { buildPage, FakeApi, NO_CONTENT } from '../../test/fakeApi'
import { signOut } from '../session/authentication'
import { startServices } from '../session/startServices'
import { unregisterSignedOutDevice } from './deviceRegistration'

const UNREGISTER_ROUTE = 'POST /devices/unregister'

function flushPromises() {
    return jest.advanceTimersByTimeAsync(100)
}

async function createRegisteredPhone() {
    const api = new FakeApi()
        .on('GET /reminders', buildPage([buildTaskReminder()]))
        .on('POST /devices', ({ body }) => body)
        .on(UNREGISTER_ROUTE, NO_CONTENT)
    const phone = createTestStore({ api })
    startServices(phone)
    await flushPromises()
    return { ...phone, token: api.getRequests('POST /devices')[0]?.body.token }
}

async function signOutOffline() {
    const phone = await createRegisteredPhone()
    expect(phone.device.notifications.scheduled.size).toBe(1)
    phone.api.isOffline = true
    await phone.store.dispatch(signOut())
    await flushPromises()
    phone.api.isOffline = false
    return phone
}

beforeEach(() => {
    jest.useFakeTimers({ now: TASK_TEST_TIME })
})

it('keeps the registration of a signed-in phone', async () => {
    const { store, api } = await createRegisteredPhone()

    await store.dispatch(unregisterSignedOutDevice())

    expect(api.getRequests(UNREGISTER_ROUTE)).toEqual([])
})

describe('an offline sign-out', () => {
    it('cancels every local reminder', async () => {
        const { device } = await signOutOffline()

        expect(device.notifications.scheduled.size).toBe(0)
    })

    it('unregisters once when the app resumes online', async () => {
        const { device, api, token } = await signOutOffline()

        device.lifecycle.setForeground(true)
        device.lifecycle.setForeground(true)
        await flushPromises()

        expect(api.getRequests(UNREGISTER_ROUTE)).toMatchObject([
            { body: { token } },
        ])
    })

    it('unregisters after a restart', async () => {
        const { device, api, token } = await signOutOffline()

        startServices({ store: await restartApp({ device, api }), device })
        await flushPromises()

        expect(api.getRequests(UNREGISTER_ROUTE)).toMatchObject([
            { body: { token } },
        ])
    })
})
