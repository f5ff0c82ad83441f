import { describe, expect, it } from '@jest/globals'

import type { TimeEntry } from '../api/generated'
import type { NewQueueItem } from '../services/syncQueue/enqueueItem'
import {
    buildActivityItem,
    buildClockInItem,
    buildClockOutItem,
} from '../test/builders/queueItems'
import {
    buildOpenTimeEntry,
    buildTimeEntry,
} from '../test/builders/timeEntries'
import { createTestStore, waitForQueries } from '../test/createTestStore'
import { buildErrorResponse, buildPage, FakeApi } from '../test/fakeApi'
import { enqueueAndFlush } from '../test/syncQueue'
import { selectClockState } from './clockState'
import {
    calculatePaidMinutes,
    selectMergedTimeEntries,
} from './mergedTimeEntries'

const BREAK_END = buildActivityItem({
    id: 'break-end',
    kind: 'work',
    at: '2026-12-07T12:30:00Z',
})

async function buildState(
    unsentItems: NewQueueItem[],
    serverEntries: TimeEntry[] = [],
) {
    const { store } = createTestStore({
        api: new FakeApi().on('GET /time-entries', buildPage(serverEntries)),
    })
    await waitForQueries(store)
    await enqueueAndFlush(store, ...unsentItems)
    return store.getState()
}

async function listPaidMinutes(...unsentItems: NewQueueItem[]) {
    const entries = selectMergedTimeEntries(await buildState(unsentItems))
    return entries.map((entry) =>
        calculatePaidMinutes(entry, Date.parse('2026-12-07T13:00:00Z')),
    )
}

describe('selectClockState', () => {
    it('is open after an unsent clock-in', async () => {
        const state = await buildState([buildClockInItem()])

        expect(selectClockState(state)).toMatchObject({
            in_event_id: 'in-1',
            site_name: 'Harbour Tower',
        })
    })

    it("is null after an unsent clock-out of the server's open entry", async () => {
        const state = await buildState(
            [buildClockOutItem()],
            [buildOpenTimeEntry({ in_event_id: 'in-1' })],
        )

        expect(selectClockState(state)).toBeNull()
    })

    it('is null after a refused clock-in', async () => {
        const { store } = createTestStore({
            api: new FakeApi().on(
                'POST /clock-events',
                buildErrorResponse(409),
            ),
        })

        await enqueueAndFlush(store, buildClockInItem())

        expect(selectClockState(store.getState())).toBeNull()
    })

    it("follows the second day's clock-in while the first day is unsent", async () => {
        const state = await buildState([
            buildClockInItem(),
            buildClockOutItem(),
            buildClockInItem({ id: 'in-2', at: '2026-12-08T09:00:00Z' }),
        ])

        expect(selectClockState(state)?.in_event_id).toBe('in-2')
    })

    it('is on break after an unsent break', async () => {
        const state = await buildState([
            buildClockInItem(),
            buildActivityItem({ kind: 'break' }),
        ])

        expect(selectClockState(state)).toMatchObject({
            isOnBreak: true,
            activityStart: '2026-12-07T12:00:00Z',
        })
    })

    it('resumes the switched task after a break', async () => {
        const taskSwitch = buildActivityItem({
            id: 'switch',
            kind: 'work',
            job_id: 'job-2',
            task_id: 'task-2',
            at: '2026-12-07T10:00:00Z',
        })

        const state = await buildState([
            buildClockInItem(),
            taskSwitch,
            buildActivityItem(),
            BREAK_END,
        ])

        expect(selectClockState(state)).toMatchObject({
            isOnBreak: false,
            job_id: 'job-2',
            task_id: 'task-2',
        })
    })
})

describe('selectMergedTimeEntries', () => {
    it('counts a clock-in once when its response was lost', async () => {
        const state = await buildState(
            [buildClockInItem()],
            [buildOpenTimeEntry({ in_event_id: 'in-1' })],
        )

        expect(selectMergedTimeEntries(state)).toHaveLength(1)
    })

    it('keeps the end that an admin set before the clock-out was sent', async () => {
        const closedEntry = buildTimeEntry({
            in_event_id: 'in-1',
            end: '2026-12-07T15:00:00Z',
        })

        const state = await buildState([buildClockOutItem()], [closedEntry])

        expect(selectMergedTimeEntries(state)).toMatchObject([
            { end: '2026-12-07T15:00:00Z' },
        ])
    })

    it("dates an unsent entry in the company's time zone", async () => {
        const state = await buildState([
            buildClockInItem({ at: '2026-07-05T23:30:00Z' }),
        ])

        expect(selectMergedTimeEntries(state)).toMatchObject([
            { work_date: '2026-07-06' },
        ])
    })
})

describe('calculatePaidMinutes', () => {
    it('rounds down', async () => {
        const minutes = await listPaidMinutes(
            buildClockInItem({ at: '2026-12-07T09:00:40Z' }),
            buildClockOutItem({ at: '2026-12-07T17:00:39Z' }),
        )

        expect(minutes).toEqual([479])
    })

    it('subtracts a break', async () => {
        expect(
            await listPaidMinutes(
                buildClockInItem(),
                buildActivityItem(),
                BREAK_END,
                buildClockOutItem(),
            ),
        ).toEqual([450])
    })

    it('ends a running break at the clock-out', async () => {
        expect(
            await listPaidMinutes(
                buildClockInItem(),
                buildActivityItem(),
                buildClockOutItem(),
            ),
        ).toEqual([180])
    })

    it('counts an open entry up to now', async () => {
        expect(await listPaidMinutes(buildClockInItem())).toEqual([240])
    })

    it('ends at reported_end', async () => {
        const clockOut = buildClockOutItem({
            at: '2026-12-08T09:00:00Z',
            reported_end: '2026-12-07T16:00:00Z',
        })

        expect(await listPaidMinutes(buildClockInItem(), clockOut)).toEqual([
            420,
        ])
    })

    it('is 0 for a clock-out before the clock-in', async () => {
        expect(
            await listPaidMinutes(
                buildClockInItem(),
                buildClockOutItem({ at: '2026-12-07T08:00:00Z' }),
            ),
        ).toEqual([0])
    })
})
