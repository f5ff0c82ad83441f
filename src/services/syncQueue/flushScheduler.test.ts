import { expect, it, jest } from '@jest/globals'

import { buildClockInItem } from '../../test/builders/queueItems'
import { createTestStore } from '../../test/createTestStore'
import { enqueueAndFlush } from '../../test/syncQueue'
import { startFlushScheduler } from './flushScheduler'

/** Starts the scheduler with one item that never gets a response. */
async function startWithUnsentItem() {
    jest.useFakeTimers()
    const { store, device, api } = createTestStore()
    await enqueueAndFlush(store, buildClockInItem())
    const stopScheduler = startFlushScheduler({ store, device })
    await jest.advanceTimersByTimeAsync(0)

    async function countAttemptsDuring(durationMs: number) {
        api.requests.length = 0
        await jest.advanceTimersByTimeAsync(durationMs)
        return api.getRequests('POST /clock-events').length
    }
    return { device, stopScheduler, countAttemptsDuring }
}

it('retries within 2 s of the first failure', async () => {
    const { countAttemptsDuring } = await startWithUnsentItem()

    expect(await countAttemptsDuring(2_000)).toBe(1)
})

it('backs off to one attempt every 2.5 to 5 minutes', async () => {
    const { countAttemptsDuring } = await startWithUnsentItem()
    await jest.advanceTimersByTimeAsync(15 * 60_000)

    const attemptCount = await countAttemptsDuring(60 * 60_000)

    expect(attemptCount).toBeGreaterThanOrEqual(12)
    expect(attemptCount).toBeLessThanOrEqual(24)
})

it('retries at once on reconnect', async () => {
    const { device, countAttemptsDuring } = await startWithUnsentItem()

    device.connectivity.setOnline(false)
    device.connectivity.setOnline(true)

    expect(await countAttemptsDuring(0)).toBe(1)
})

it('retries at once on foreground', async () => {
    const { device, countAttemptsDuring } = await startWithUnsentItem()

    device.lifecycle.setForeground(true)

    expect(await countAttemptsDuring(0)).toBe(1)
})

it('stops retrying when the session ends', async () => {
    const { stopScheduler, countAttemptsDuring } = await startWithUnsentItem()

    stopScheduler()

    expect(await countAttemptsDuring(10 * 60_000)).toBe(0)
})
