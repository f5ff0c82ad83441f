import { beforeEach, expect, it, jest } from '@jest/globals'

import { saveSession } from '../store/sessionStorage'
import { buildCompany, buildUser } from '../test/builders/accounts'
import { buildSite } from '../test/builders/sites'
import {
    buildOpenTimeEntry,
    buildTimeEntry,
} from '../test/builders/timeEntries'
import {
    createTestStore,
    TEST_TOKEN,
    waitForQueries,
} from '../test/createTestStore'
import { buildPage, FakeApi } from '../test/fakeApi'
import { createFakeDevice, type FakeDevice } from '../test/fakeDevice'
import { buildReading, getSampleTimes, toTimestamp } from '../test/workingDay'
import { registerBackgroundTasks } from './backgroundTasks'
import { trackOpenEntry } from './tracking/locationTracking'

let device: FakeDevice
let api: FakeApi

/** Starts a new process on the same phone, with no UI and an empty store. */
function startHeadless() {
    const { store } = createTestStore({ device, api, user: null })
    registerBackgroundTasks({ store, device })
    return store
}

beforeEach(async () => {
    jest.useFakeTimers({ now: toTimestamp('13:00'), advanceTimers: true })
    device = createFakeDevice()
    api = new FakeApi()
        .on('GET /sites', buildPage([buildSite()]))
        .on('GET /time-entries', buildPage([buildOpenTimeEntry()]))
        .on('POST /location-samples', { ids: [] })
    await saveSession(
        device,
        { user: buildUser(), company: buildCompany() },
        TEST_TOKEN,
    )
    const { store } = createTestStore({ device, api })
    await waitForQueries(store)
    store.dispatch(trackOpenEntry())
    device.location.isTracking = true
    device.lifecycle.setForeground(false)
})

it('uploads a sample with no UI mounted', async () => {
    startHeadless()

    await device.location.emitBackgroundReadings([buildReading('09:05')])

    expect(api.getRequests('POST /location-samples')).toMatchObject([
        {
            body: {
                samples: [
                    {
                        in_event_id: 'in-1',
                        at: '2026-12-07T09:05:00.000Z',
                        lat: 60,
                        lng: 10,
                    },
                ],
            },
        },
    ])
})

it('remembers the time of the last sample across a process restart', async () => {
    api.isOffline = true
    startHeadless()
    await device.location.emitBackgroundReadings([buildReading('09:05')])
    const store = startHeadless()

    await device.location.emitBackgroundReadings([buildReading('09:06')])

    expect(getSampleTimes(store)).toEqual(['09:05'])
})

it('tells the employee that they left the site, offline and across a process restart', async () => {
    api.isOffline = true
    startHeadless()
    await device.location.emitBackgroundReadings([buildReading('09:05', 'out')])
    startHeadless()

    await device.location.emitBackgroundReadings([buildReading('09:10', 'out')])

    expect(device.notifications.shown).toHaveLength(1)
})

it('sends waiting items on a wake-up', async () => {
    api.isOffline = true
    startHeadless()
    await device.location.emitBackgroundReadings([buildReading('09:05')])
    api.isOffline = false
    startHeadless()

    await device.lifecycle.emitWakeUp()

    expect(api.getRequests('POST /location-samples')).toHaveLength(1)
})

it('stops tracking once it learns that an admin has closed the entry', async () => {
    api.on('GET /time-entries', ({ params }) =>
        buildPage(params.status === 'open' ? [] : [buildTimeEntry()]),
    )
    startHeadless()

    await device.location.emitBackgroundReadings([buildReading('09:05')])

    expect(device.location.isTracking).toBe(false)
})

it('stops tracking when nobody is signed in', async () => {
    device.storage.items.clear()
    startHeadless()

    await device.location.emitBackgroundReadings([buildReading('09:05')])

    expect(device.location.isTracking).toBe(false)
})

it('keeps tracking when the token cannot be read', async () => {
    jest.spyOn(device.secureStorage, 'getItem').mockRejectedValue(
        new Error('Keychain locked'),
    )
    startHeadless()

    await Promise.allSettled([
        device.location.emitBackgroundReadings([buildReading('09:05')]),
    ])

    expect(device.location.isTracking).toBe(true)
})

it('finishes after 10 s when the server does not answer', async () => {
    api.on('POST /location-samples', () => new Promise(jest.fn()))
    const onFinished = jest.fn()
    startHeadless()

    void device.location
        .emitBackgroundReadings([buildReading('09:05')])
        .then(onFinished)
    await jest.advanceTimersByTimeAsync(10_000)

    expect(onFinished).toHaveBeenCalledTimes(1)
})
