import { expect, it, jest } from '@jest/globals'

import { selectIsOffline } from '../store/connectivity'
import { buildSite } from '../test/builders/sites'
import { createTestStore, waitForQueries } from '../test/createTestStore'
import { buildErrorResponse, buildPage, NO_RESPONSE } from '../test/fakeApi'
import { getFieldErrors } from './errors'
import { generatedApi } from './generated'

const { createSite, listSites } = generatedApi.endpoints
const FIRST_PAGE = buildPage(
    [buildSite({ id: 'site-1' })],
    'https://internal.test/sites?cursor=a%2Bb',
)

async function createIdleStore() {
    const context = createTestStore()
    await waitForQueries(context.store)
    context.api.requests.length = 0
    return context
}

it('sends the token and the language', async () => {
    const { store, api } = await createIdleStore()

    await store.dispatch(listSites.initiate({}))

    expect(api.requests[0]?.headers).toMatchObject({
        Authorization: 'Bearer test-token',
        'Accept-Language': 'en',
    })
})

it('follows `next` for a list without page_size', async () => {
    const { store, api } = await createIdleStore()
    api.on('GET /sites', ({ params }) =>
        params.cursor === 'a+b'
            ? buildPage([buildSite({ id: 'site-2' })])
            : FIRST_PAGE,
    )

    const { data } = await store.dispatch(listSites.initiate({}))

    expect(data?.results).toMatchObject([{ id: 'site-1' }, { id: 'site-2' }])
})

it('returns no partial list when a later page fails', async () => {
    const { store, api } = await createIdleStore()
    api.on('GET /sites', ({ params }) =>
        params.cursor ? NO_RESPONSE : FIRST_PAGE,
    )

    const result = await store.dispatch(listSites.initiate({}))

    expect(result.data).toBeUndefined()
})

it('returns one page for a list with page_size', async () => {
    const { store, api } = await createIdleStore()
    api.on('GET /sites', FIRST_PAGE)

    await store.dispatch(listSites.initiate({ pageSize: 1 }))

    expect(api.requests).toHaveLength(1)
})

it('refetches dependent resources after a mutation', async () => {
    const { store, api } = await createIdleStore()
    api.on('POST /sites', buildSite())

    await store.dispatch(createSite.initiate({ siteRequest: buildSite() }))
    await waitForQueries(store)

    expect(api.getRequests('GET /forms')).toHaveLength(1)
})

it('exposes the field errors of a 400', async () => {
    const { store, api } = await createIdleStore()
    api.on(
        'POST /sites',
        buildErrorResponse(400, { attr: 'radius_m', detail: 'Too small.' }),
    )

    const { error } = await store.dispatch(
        createSite.initiate({ siteRequest: buildSite() }),
    )

    expect(getFieldErrors(error)).toEqual({ radius_m: 'Too small.' })
})

it('reports offline after 15 s without progress', async () => {
    jest.useFakeTimers()
    const { store, api } = await createIdleStore()
    api.on('GET /sites', () => new Promise(jest.fn()))

    void store.dispatch(listSites.initiate({}))
    await jest.advanceTimersByTimeAsync(15_000)

    expect(selectIsOffline(store.getState())).toBe(true)
})

it('does not time out while a transfer makes progress', async () => {
    jest.useFakeTimers()
    const { store, device, api } = await createIdleStore()
    api.on('GET /sites', () => new Promise(jest.fn()))
    device.network.httpAdapter = (config) => {
        setInterval(
            () =>
                config.onUploadProgress?.({
                    loaded: 1,
                    bytes: 1,
                    lengthComputable: false,
                }),
            10_000,
        )
        return api.adapter(config)
    }

    void store.dispatch(listSites.initiate({}))
    await jest.advanceTimersByTimeAsync(60_000)

    expect(selectIsOffline(store.getState())).toBe(false)
})
