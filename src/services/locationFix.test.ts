import { beforeEach, expect, it, jest } from '@jest/globals'

import {
    createFakeLocation,
    type FakeLocationAdapter,
} from '../test/fakeDevice/location'
import { acquireLocationFix } from './locationFix'

let location: FakeLocationAdapter

beforeEach(() => {
    jest.useFakeTimers()
    location = createFakeLocation()
    location.position = null
})

it.each([
    { accuracy_m: 100.1 },
    { accuracy_m: null },
    { accuracy_m: -1 },
    { timestamp: 0 },
])('skips the reading %j and takes the next', async (reading) => {
    const result = acquireLocationFix(location)

    location.emitReading(reading)
    location.emitReading({ accuracy_m: 100 })

    expect(await result).toMatchObject({ accuracy_m: 100 })
})

it('accepts a fix that arrives just before the timeout', async () => {
    const result = acquireLocationFix(location)

    await jest.advanceTimersByTimeAsync(19_999)
    location.emitReading({ lat: 0 })

    expect(await result).toMatchObject({ lat: 0 })
})

it('resolves with null after 20 s', async () => {
    const result = acquireLocationFix(location)

    await jest.advanceTimersByTimeAsync(20_000)

    expect(await result).toBeNull()
})

it('resolves with null when the watcher cannot start', async () => {
    jest.spyOn(location, 'watchPosition').mockRejectedValue(
        new Error('Location services are off'),
    )

    expect(await acquireLocationFix(location)).toBeNull()
})

it('removes the watcher when the signal aborts', async () => {
    const controller = new AbortController()
    const result = acquireLocationFix(location, controller.signal)
    await jest.advanceTimersByTimeAsync(1000)

    controller.abort()
    await result

    expect(location.getWatcherCount()).toBe(0)
})

it('removes a watcher that starts after the timeout', async () => {
    const unsubscribe = jest.fn()
    jest.spyOn(location, 'watchPosition').mockReturnValue(
        new Promise((resolve) =>
            setTimeout(() => resolve(unsubscribe), 25_000),
        ),
    )

    void acquireLocationFix(location)
    await jest.advanceTimersByTimeAsync(25_000)

    expect(unsubscribe).toHaveBeenCalledTimes(1)
})
