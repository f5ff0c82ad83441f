import { expect, it } from '@jest/globals'

import { selectUnsentItems } from '../../store/syncQueue/selectors'
import {
    buildClockInItem,
    buildClockOutItem,
    createPhotoFile,
} from '../../test/builders/queueItems'
import { createTestStore } from '../../test/createTestStore'
import { FakeResponse, NO_CONTENT } from '../../test/fakeApi'
import { createClockingApi, enqueueAndFlush } from '../../test/syncQueue'

function buildHtmlResponse(status: number) {
    return new FakeResponse(status, '<html>Error</html>')
}

/** Sends a clock-in with a photo, then a clock-out without one, and returns the unsent items. */
async function flushWithResponses(responses: {
    upload: FakeResponse
    health: FakeResponse
}) {
    const api = createClockingApi()
        .on('POST /media', responses.upload)
        .on('GET /health', responses.health)
    const { store, device } = createTestStore({ api })
    await enqueueAndFlush(
        store,
        { ...buildClockInItem(), files: [createPhotoFile(device)] },
        buildClockOutItem(),
    )
    return selectUnsentItems(store.getState())
}

it.each([
    [413, /too large/],
    [403, /blocked this \(error 403\)/],
])(
    "fails only the item that gets a proxy's %i",
    async (status, expectedMessage) => {
        const unsentItems = await flushWithResponses({
            upload: buildHtmlResponse(status),
            health: NO_CONTENT,
        })

        expect(unsentItems).toMatchObject([
            {
                id: 'in-1',
                failure: { message: expect.stringMatching(expectedMessage) },
            },
        ])
    },
)

it.each([401, 408, 429])(
    "keeps the items pending after a proxy's %i",
    async (status) => {
        const unsentItems = await flushWithResponses({
            upload: buildHtmlResponse(status),
            health: NO_CONTENT,
        })

        expect(unsentItems).toMatchObject([
            { syncState: 'pending' },
            { syncState: 'pending' },
        ])
    },
)

it('keeps the items pending when a captive portal answers every request with 403', async () => {
    const unsentItems = await flushWithResponses({
        upload: buildHtmlResponse(403),
        health: buildHtmlResponse(403),
    })

    expect(unsentItems).toMatchObject([
        { syncState: 'pending' },
        { syncState: 'pending' },
    ])
})
