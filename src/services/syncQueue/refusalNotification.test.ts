import { expect, it } from '@jest/globals'

import { buildClockInItem } from '../../test/builders/queueItems'
import { createTestStore } from '../../test/createTestStore'
import { buildErrorResponse, FakeApi } from '../../test/fakeApi'
import { enqueueAndFlush } from '../../test/syncQueue'

function createStoreWithRefusingApi() {
    return createTestStore({
        api: new FakeApi().on('POST /clock-events', buildErrorResponse(409)),
    })
}

it('notifies the user of a clock-in that is refused in the background', async () => {
    const { store, device } = createStoreWithRefusingApi()
    device.lifecycle.setForeground(false)

    await enqueueAndFlush(store, buildClockInItem())

    expect(device.notifications.shown).toMatchObject([
        { title: 'Your clock-in was not accepted', deep_link: '/sync' },
    ])
})

it('shows no notification in the foreground', async () => {
    const { store, device } = createStoreWithRefusingApi()

    await enqueueAndFlush(store, buildClockInItem())

    expect(device.notifications.shown).toEqual([])
})
