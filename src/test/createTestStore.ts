import { QueryStatus } from '@reduxjs/toolkit/query'

import { baseApi } from '../api/baseApi'
import type { Company, Profile } from '../api/generated'
import { hydrateStore } from '../services/session/hydrateStore'
import { applySession } from '../services/session/openSession'
import { waitForState } from '../store/listeners'
import { signedOut } from '../store/session'
import { saveSession } from '../store/sessionStorage'
import { createStore, type AppStore } from '../store/store'
import { disclosureAccepted } from '../store/tracking'
import { buildCompany, buildUser } from './builders/accounts'
import { addCleanup } from './cleanup'
import { FakeApi } from './fakeApi'
import { createFakeDevice, type FakeDevice } from './fakeDevice'

export const TEST_TOKEN = 'test-token'

export interface TestStoreOptions {
    /** Set its handlers first: the offline queries are fetched at once. */
    readonly api?: FakeApi
    readonly device?: FakeDevice
    /** Null leaves the store signed out. */
    readonly user?: Profile | null
    readonly company?: Company
    readonly hasAcceptedDisclosure?: boolean
}

/** Returns the real store, signed in, on a fake device and API. No session service runs. */
export function createTestStore({
    api = new FakeApi(),
    device = createFakeDevice(),
    user = buildUser(),
    company = buildCompany(),
    hasAcceptedDisclosure = user !== null,
}: TestStoreOptions = {}) {
    device.network.httpAdapter = api.adapter
    const store = createStore(device)
    if (hasAcceptedDisclosure) {
        store.dispatch(disclosureAccepted())
    }
    if (user) {
        const session = { account: { user, company }, token: TEST_TOKEN }
        void saveSession(device, session.account, TEST_TOKEN)
        store.dispatch(
            applySession(session, { items: [], unreadableCount: 0 }, {}),
        )
    }
    // Timers of the session services and of RTK Query would keep Jest running.
    addCleanup(() => {
        store.dispatch(signedOut())
        store.dispatch(baseApi.util.resetApiState())
    })
    return { store, device, api }
}

export async function waitForQueries(store: AppStore): Promise<void> {
    await store.dispatch(
        waitForState((state) =>
            Object.values(state.api.queries).every(
                (query) => query?.status !== QueryStatus.pending,
            ),
        ),
    )
}

/** Returns a new store that has loaded what `device` holds, as after an app restart. */
export async function restartApp(options: {
    device: FakeDevice
    api: FakeApi
}): Promise<AppStore> {
    const { store } = createTestStore({ ...options, user: null })
    await store.dispatch(hydrateStore())
    return store
}
