import { expect, it } from '@jest/globals'
import fc from 'fast-check'

import type { ChecklistEvent } from '../api/generated'
import {
    buildChecklist,
    buildChecklistEvent,
    buildChecklistItem,
    buildTaskItem,
} from '../test/builders/tasks'
import { mergeTaskItems } from './mergedTaskItems'
import type { QueueItem } from './syncQueue/queueItem'

function buildQueuedEvent(
    overrides: Partial<ChecklistEvent> = {},
): QueueItem<'checklistEvent'> {
    const payload = buildChecklistEvent(overrides)
    return {
        id: payload.id,
        kind: 'checklistEvent',
        payload,
        label: '',
        files: [],
        ownerId: 'user-1',
        sequence: 1,
        createdAt: payload.at,
        syncState: 'pending',
        failure: null,
    }
}

it('marks a task done once unsent ticks cover every item', () => {
    const [taskItem] = mergeTaskItems([buildTaskItem()], [buildQueuedEvent()])

    expect(taskItem).toMatchObject({ status: 'done', done_count: 1 })
})

it('keeps a server event that is later than the unsent one', () => {
    const latest_event = buildChecklistEvent({
        id: 'event-2',
        done: false,
        at: '2026-12-07T07:00:00Z',
    })
    const serverItem = buildTaskItem({
        checklist: [buildChecklistItem({ latest_event })],
    })

    const [taskItem] = mergeTaskItems(
        [serverItem],
        [buildQueuedEvent({ at: '2026-12-07T06:59:59.999Z' })],
    )

    expect(taskItem?.status).toBe('todo')
})

it('gives the same result for events in any order', () => {
    const eventArbitrary = fc.record({
        id: fc.uuid(),
        checklist_item_id: fc.constantFrom('item-1', 'item-2'),
        done: fc.boolean(),
        at: fc.nat(2).map((minute) => `2026-12-07T07:0${minute}:00Z`),
    })
    const twoOrdersArbitrary = fc
        .uniqueArray(eventArbitrary, { selector: ({ id }) => id })
        .chain((events) =>
            fc.tuple(
                fc.constant(events),
                fc.shuffledSubarray(events, { minLength: events.length }),
            ),
        )
    const taskItems = [buildTaskItem({ checklist: buildChecklist(2) })]

    fc.assert(
        fc.property(twoOrdersArbitrary, ([events, shuffledEvents]) => {
            expect(
                mergeTaskItems(taskItems, shuffledEvents.map(buildQueuedEvent)),
            ).toEqual(mergeTaskItems(taskItems, events.map(buildQueuedEvent)))
        }),
        { seed: 1 },
    )
})
