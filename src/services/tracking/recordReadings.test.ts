import { describe, expect, it } from '@jest/globals'

import {
    buildActivityItem,
    buildClockInItem,
    buildClockOutItem,
} from '../../test/builders/queueItems'
import {
    buildReading,
    createClockedInStore,
    getSampleTimes,
    type PositionName,
} from '../../test/workingDay'
import { enqueueItem } from '../syncQueue/enqueueItem'
import { recordReadings } from './recordReadings'

function recordTimes(...times: string[]) {
    return recordReadings(times.map((time) => buildReading(time)))
}

describe('downsampling', () => {
    it.each([
        {
            behaviour: 'keeps one reading every 5 minutes',
            times: ['09:00', '09:00:05', '09:03', '09:05', '09:06'],
            expectedTimes: ['09:00', '09:05'],
        },
        {
            behaviour: 'accepts a reading that is slightly early',
            times: ['09:00', '09:04:45'],
            expectedTimes: ['09:00', '09:04'],
        },
        {
            behaviour: 'sorts a merged batch',
            times: ['09:10', '09:05'],
            expectedTimes: ['09:05', '09:10'],
        },
        {
            behaviour: 'drops a reading from before the clock-in',
            times: ['08:59', '09:01'],
            expectedTimes: ['09:01'],
        },
    ])('$behaviour', async ({ times, expectedTimes }) => {
        const { store } = await createClockedInStore()

        await store.dispatch(recordTimes(...times))

        expect(getSampleTimes(store)).toEqual(expectedTimes)
    })

    it('records a batch once when it is delivered twice concurrently', async () => {
        const { store } = await createClockedInStore()
        const recordBatch = recordTimes('09:05', '09:20')

        await Promise.all([
            store.dispatch(recordBatch),
            store.dispatch(recordBatch),
        ])

        expect(getSampleTimes(store)).toEqual(['09:05', '09:20'])
    })

    it('keeps a coarse reading for the server to judge', async () => {
        const { store } = await createClockedInStore()

        await store.dispatch(recordReadings([buildReading('09:05', 'coarse')]))

        expect(getSampleTimes(store)).toEqual(['09:05'])
    })

    it("continues after the phone's clock has moved back", async () => {
        const { store } = await createClockedInStore()
        await store.dispatch(recordTimes('15:00'))

        await store.dispatch(recordTimes('13:00'))

        expect(getSampleTimes(store)).toEqual(['15:00', '13:00'])
    })

    it.each([
        ['during a break', buildActivityItem({ kind: 'break' })],
        ['after the clock-out', buildClockOutItem()],
    ])('records nothing %s', async (_situation, item) => {
        const { store } = await createClockedInStore()
        await store.dispatch(enqueueItem(item))

        await store.dispatch(recordTimes('17:05'))

        expect(getSampleTimes(store)).toEqual([])
    })
})

describe('left-site notification', () => {
    function recordPositions(positions: PositionName[]) {
        return recordReadings(
            positions.map((position, index) =>
                buildReading(`09:${10 + index * 5}`, position),
            ),
        )
    }

    it.each<[PositionName[], number]>([
        [['out', 'in', 'out'], 0],
        [['out', 'out', 'out', 'out'], 1],
        [['out', 'out', 'in', 'out', 'out'], 2],
        [['out', 'coarse', 'out'], 1],
        [['out', 'out', 'coarse'], 1],
    ])('for samples %j is shown %i times', async (positions, expectedCount) => {
        const { store, device } = await createClockedInStore()

        await store.dispatch(recordPositions(positions))

        expect(device.notifications.shown).toHaveLength(expectedCount)
    })

    it('names the site', async () => {
        const { store, device } = await createClockedInStore()

        await store.dispatch(recordPositions(['out', 'out']))

        expect(device.notifications.shown).toMatchObject([
            { title: 'You have left Harbour Tower' },
        ])
    })

    it('does not count an outside sample of the previous entry', async () => {
        const { store, device } = await createClockedInStore()
        await store.dispatch(recordPositions(['out']))
        await store.dispatch(enqueueItem(buildClockOutItem()))
        await store.dispatch(
            enqueueItem(
                buildClockInItem({ id: 'in-2', at: '2026-12-07T18:00:00Z' }),
            ),
        )

        await store.dispatch(recordReadings([buildReading('18:05', 'out')]))

        expect(device.notifications.shown).toEqual([])
    })
})
