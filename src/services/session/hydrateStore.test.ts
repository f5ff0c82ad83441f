import { expect, it, jest } from '@jest/globals'

import { tokenRejected } from '../../api/actions'
import { draftSaved, selectDraft } from '../../store/drafts'
import { MAX_CACHE_BYTES } from '../../store/offline/cache'
import {
    jobsQuery,
    myShiftsQuery,
    sitesQuery,
} from '../../store/offline/clocking'
import { selectExpiredUser, selectIsSignedIn } from '../../store/session'
import { buildShift } from '../../test/builders/shifts'
import { buildJob, buildSite } from '../../test/builders/sites'
import {
    createTestStore,
    restartApp,
    TEST_TOKEN,
    waitForQueries,
} from '../../test/createTestStore'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { hydrateStore } from './hydrateStore'

/** Returns a phone that signed in through `api` and then lost its connection. */
async function createOfflinePhone(api = new FakeApi()) {
    const context = createTestStore({ api })
    await waitForQueries(context.store)
    api.isOffline = true
    return context
}

it('restores the session without a network', async () => {
    const store = await restartApp(await createOfflinePhone())

    expect(selectIsSignedIn(store.getState())).toBe(true)
})

it('keeps cached shifts after days offline and a failed refetch', async () => {
    jest.useFakeTimers({ now: Date.parse('2026-12-01T09:00:00Z') })
    const phone = await createOfflinePhone(
        new FakeApi().on('GET /shifts', buildPage([buildShift()])),
    )
    jest.setSystemTime(Date.parse('2026-12-07T09:00:00Z'))

    const store = await restartApp(phone)
    await store.dispatch(myShiftsQuery.refetch())
    await jest.advanceTimersByTimeAsync(10 * 60_000)

    expect(myShiftsQuery.selectData(store.getState())).toMatchObject([
        { id: 'shift-1' },
    ])
})

it('omits only the query that exceeds the cache size limit', async () => {
    const api = new FakeApi()
        .on(
            'GET /sites',
            buildPage([buildSite({ name: 'x'.repeat(MAX_CACHE_BYTES) })]),
        )
        .on('GET /jobs', buildPage([buildJob()]))

    const store = await restartApp(await createOfflinePhone(api))

    expect(sitesQuery.selectData(store.getState())).toBeUndefined()
    expect(jobsQuery.selectData(store.getState())).toHaveLength(1)
})

it('restores form drafts', async () => {
    const phone = await createOfflinePhone()
    phone.store.dispatch(draftSaved({ key: 'user-1/incident', json: '{}' }))

    const store = await restartApp(phone)

    expect(selectDraft(store.getState(), 'user-1/incident')).toBe('{}')
})

it('still asks for a sign-in after a 401 and a restart', async () => {
    const phone = await createOfflinePhone()
    phone.store.dispatch(tokenRejected(TEST_TOKEN))

    const store = await restartApp(phone)

    expect(selectExpiredUser(store.getState())?.id).toBe('user-1')
})

it('deletes a token that outlived a reinstall', async () => {
    const phone = await createOfflinePhone()
    phone.device.storage.items.clear()

    await restartApp(phone)

    expect(phone.device.secureStorage.items.size).toBe(0)
})

it('keeps the session after a secure storage read error', async () => {
    const { device, api } = await createOfflinePhone()
    jest.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(
        new Error('locked'),
    )
    const { store } = createTestStore({ device, api, user: null })
    await expect(store.dispatch(hydrateStore())).rejects.toThrow('locked')

    await store.dispatch(hydrateStore())

    expect(selectIsSignedIn(store.getState())).toBe(true)
})
