import { beforeEach, expect, it, jest } from '@jest/globals'
import fc from 'fast-check'

import { selectMergedTimeEntries } from '../../store/mergedTimeEntries'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import {
    buildActivityItem,
    buildClockInItem,
    buildSampleItem,
    createPhotoFile,
} from '../../test/builders/queueItems'
import {
    NETWORK_FAULTS,
    SimulatedPhone,
    SimulatedServer,
} from '../../test/queueSimulation'
import type { NewQueueItem } from './enqueueItem'
import { retryFailedItems } from './failedItems'
import { flushSyncQueue } from './flushSyncQueue'

const RUN_OPTIONS = { seed: 20_261_207, numRuns: 100 }

const ACTIONS = [
    'clockIn',
    'refusedClockIn',
    'activity',
    'sample',
    'flush',
    'retry',
    'restart',
    'signIn',
] as const

const scenarioArbitrary = fc.record({
    steps: fc.array(
        fc.record({
            action: fc.constantFrom(...ACTIONS),
            // How far a running flush gets before the next action interrupts it.
            microtaskCount: fc.nat(200),
        }),
        { minLength: 5, maxLength: 25 },
    ),
    networkFaults: fc.array(
        fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }),
        { maxLength: 30, size: 'max' },
    ),
    writeFailures: fc.array(fc.constantFrom(false, false, false, true), {
        maxLength: 40,
        size: 'max',
    }),
})

type Scenario =
    typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never

async function waitForMicrotasks(count: number) {
    for (let index = 0; index < count; index++) {
        await Promise.resolve()
    }
}

async function runScenario({ steps, networkFaults, writeFailures }: Scenario) {
    const server = new SimulatedServer()
    const phone = new SimulatedPhone(server)
    await phone.signInIfNeeded()
    server.faults = [...networkFaults]
    phone.writeFailures = [...writeFailures]
    const confirmedItems: NewQueueItem[] = []

    async function enqueueItem(item: NewQueueItem) {
        if (await phone.enqueueItem(item)) {
            confirmedItems.push(item)
        }
    }
    function enqueueClockIn(id: string) {
        const photo = createPhotoFile(phone.device, `photo-${id}`)
        return enqueueItem({
            ...buildClockInItem({ id, photo_id: photo.id }),
            files: [photo],
        })
    }
    const handlers = {
        clockIn: enqueueClockIn,
        refusedClockIn: (id: string) => {
            server.refusedIds.add(id)
            return enqueueClockIn(id)
        },
        activity: (id: string) => enqueueItem(buildActivityItem({ id })),
        sample: (id: string) => enqueueItem(buildSampleItem({ id })),
        flush: () => void phone.store.dispatch(flushSyncQueue()),
        retry: () => void phone.store.dispatch(retryFailedItems()),
        restart: () => phone.restartApp(),
        signIn: () => phone.signInIfNeeded(),
    }

    for (const [index, { action, microtaskCount }] of steps.entries()) {
        await handlers[action](`item-${index}`)
        await waitForMicrotasks(microtaskCount)
    }
    const isRefused = (item: NewQueueItem) =>
        server.refusedIds.has(item.payload.id)
    return {
        server,
        phone,
        validItems: confirmedItems.filter((item) => !isRefused(item)),
        refusedItems: confirmedItems.filter(isRefused),
    }
}

async function flushWithoutFaults(
    server: SimulatedServer,
    phone: SimulatedPhone,
) {
    server.faults = []
    phone.writeFailures = []
    // A 401 that is already on its way can still end the session during the first flush.
    await phone.store.dispatch(flushSyncQueue())
    await phone.signInIfNeeded()
    await phone.store.dispatch(flushSyncQueue())
}

function listIds(items: readonly NewQueueItem[]) {
    return items.map((item) => item.payload.id)
}

beforeEach(() => {
    jest.useFakeTimers()
    jest.spyOn(console, 'warn').mockReturnValue()
})

it('delivers every confirmed item once and in order, or shows it as failed', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { server, phone, validItems, refusedItems } =
            await runScenario(scenario)

        await flushWithoutFaults(server, phone)

        expect([...server.storedIds]).toEqual(listIds(validItems))
        expect(selectQueueItems(phone.store.getState())).toMatchObject(
            listIds(refusedItems).map((id) => ({ id, syncState: 'failed' })),
        )
    })

    await fc.assert(property, RUN_OPTIONS)
})

it('shows every confirmed clock-in exactly once, wherever a flush was interrupted', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { phone, validItems, refusedItems } = await runScenario(scenario)

        const shownIds = selectMergedTimeEntries(phone.store.getState())
            .map((entry) => String(entry.in_event_id))
            .filter((id) => !listIds(refusedItems).includes(id))

        expect(shownIds).toEqual(
            listIds(validItems.filter((item) => item.kind === 'clockEvent')),
        )
    })

    await fc.assert(property, RUN_OPTIONS)
})
