import { describe, expect, it, jest } from '@jest/globals'

import { selectIsSignedIn } from '../store/session'
import { createTestStore } from '../test/createTestStore'
import type { FakeSocket } from '../test/fakeDevice/network'
import { startLiveUpdates } from './liveUpdates'

const PUSH_MESSAGE = {
    type: 'notification',
    id: 'notification-1',
    kind: 'left_site',
    title: 'Dan Okafor left the site',
    body: 'Harbour Tower',
    deep_link: '/alerts',
}
const ACKNOWLEDGEMENT = '{"type":"ack","id":"notification-1"}'

async function openConnection() {
    jest.useFakeTimers()
    const { store, device, api } = createTestStore()
    const stopLiveUpdates = startLiveUpdates({ store, device })
    const socket = device.network.sockets[0] as FakeSocket

    async function receiveMessage(message: object) {
        socket.onMessage(JSON.stringify(message))
        await jest.advanceTimersByTimeAsync(1_000)
    }

    socket.onOpen()
    await receiveMessage({ type: 'ready' })
    api.requests.length = 0
    return { store, device, api, socket, receiveMessage, stopLiveUpdates }
}

it('sends the token in the first message, not in the URL', async () => {
    const { socket } = await openConnection()

    expect(socket).toMatchObject({
        url: 'wss://api.test/ws',
        sentMessages: ['{"token":"test-token"}'],
    })
})

it('refetches the dependents of a changed resource', async () => {
    const { api, receiveMessage } = await openConnection()

    await receiveMessage({ type: 'resources_changed', resources: ['jobs'] })

    expect(api.requests.map(({ path }) => path)).toEqual([
        '/jobs',
        '/job-tasks',
    ])
})

it('refetches on foreground', async () => {
    const { api, device } = await openConnection()

    device.lifecycle.setForeground(true)
    await jest.advanceTimersByTimeAsync(1_000)

    expect(api.getRequests('GET /shifts')).toHaveLength(1)
})

describe('a push message', () => {
    it('is shown and acknowledged', async () => {
        const { device, socket, receiveMessage } = await openConnection()

        await receiveMessage(PUSH_MESSAGE)

        expect(device.notifications.shown).toMatchObject([
            { title: 'Dan Okafor left the site', deep_link: '/alerts' },
        ])
        expect(socket.sentMessages).toContain(ACKNOWLEDGEMENT)
    })

    it('is shown once when the server repeats it', async () => {
        const { device, receiveMessage } = await openConnection()

        await receiveMessage(PUSH_MESSAGE)
        await receiveMessage(PUSH_MESSAGE)

        expect(device.notifications.shown).toHaveLength(1)
    })

    it('is not acknowledged when notifications are denied', async () => {
        const { device, socket, receiveMessage } = await openConnection()
        device.notifications.permission = 'denied'

        await receiveMessage(PUSH_MESSAGE)

        expect(socket.sentMessages).not.toContain(ACKNOWLEDGEMENT)
    })
})

describe('the socket', () => {
    it('stays open while pings are answered', async () => {
        const { socket, receiveMessage } = await openConnection()

        await jest.advanceTimersByTimeAsync(25_000)
        await receiveMessage({ type: 'pong' })
        await jest.advanceTimersByTimeAsync(20_000)

        expect(socket.isClosed).toBe(false)
    })

    it('is replaced when a ping goes unanswered', async () => {
        const { device } = await openConnection()

        await jest.advanceTimersByTimeAsync(45_000)

        expect(device.network.sockets).toMatchObject([
            { isClosed: true },
            { isClosed: false },
        ])
    })

    it('is reopened after the server closes it', async () => {
        const { device, socket } = await openConnection()

        socket.onClose(1006)
        await jest.advanceTimersByTimeAsync(2_000)

        expect(device.network.sockets).toHaveLength(2)
    })

    it('ends the session on close code 4401', async () => {
        const { store, socket } = await openConnection()

        socket.onClose(4401)

        expect(selectIsSignedIn(store.getState())).toBe(false)
    })

    it('is not reopened after the service stops', async () => {
        const { device, socket, stopLiveUpdates } = await openConnection()

        stopLiveUpdates()
        socket.onClose(1000)
        await jest.advanceTimersByTimeAsync(60_000)

        expect(device.network.sockets).toMatchObject([{ isClosed: true }])
    })
})
