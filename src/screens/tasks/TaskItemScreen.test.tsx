import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'
import { router } from 'expo-router'

import type { ChecklistItem } from '../../api/generated'
import { ListRow } from '../../components/ListRow'
import { selectQueuedChecklistEvents } from '../../store/mergedTaskItems'
import { buildAdmin } from '../../test/builders/accounts'
import {
    buildChecklist,
    buildChecklistEvent,
    buildChecklistItem,
    buildTaskItem,
    TASK_TEST_TIME,
} from '../../test/builders/tasks'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import TaskItemScreen from './TaskItemScreen'

// The real component, wrapped so that its renders can be counted.
jest.mock('../../components/ListRow', () => ({
    ListRow: jest.fn(
        jest.requireActual<typeof import('../../components/ListRow')>(
            '../../components/ListRow',
        ).ListRow,
    ),
}))

const params = { id: 'task-1' }

async function renderChecklist(checklist: ChecklistItem[]) {
    const api = new FakeApi().on(
        'GET /task-items',
        buildPage([buildTaskItem({ checklist })]),
    )
    const { store, device } = await renderScreen(<TaskItemScreen />, {
        api,
        params,
    })
    api.isOffline = true
    return {
        device,
        getLastEvent: () =>
            selectQueuedChecklistEvents(store.getState()).at(-1),
    }
}

function pressCheckbox(name = /Unlock the gates/) {
    return userEvent.press(screen.getByRole('checkbox', { name }))
}

function pressButton(name: string | RegExp) {
    return userEvent.press(screen.getByRole('button', { name }))
}

beforeEach(() => {
    jest.useFakeTimers({ now: TASK_TEST_TIME })
})

describe('as the assignee', () => {
    it('shows a tick at once while offline', async () => {
        await renderChecklist([buildChecklistItem()])

        await pressCheckbox()

        expect(screen.getByRole('checkbox')).toBeChecked()
        expect(screen.getByText('7:02 AM · waiting to send')).toBeOnTheScreen()
    })

    it('leaves the item unticked when the queue cannot store the tick', async () => {
        const { device } = await renderChecklist([buildChecklistItem()])
        jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(
            new Error('Disk full'),
        )

        await pressCheckbox()

        expect(screen.getByRole('checkbox')).not.toBeChecked()
    })

    it('renders only the ticked row of 200', async () => {
        await renderChecklist(buildChecklist(200))
        await pressCheckbox(/Item 1$/)
        jest.mocked(ListRow).mockClear()

        await pressCheckbox(/Item 2$/)

        expect(
            jest.mocked(ListRow).mock.calls.map(([{ title }]) => title),
        ).toEqual(['Item 2'])
    })

    it('queues the required photo with its tick', async () => {
        const { getLastEvent } = await renderChecklist([
            buildChecklistItem({ requires_photo: true }),
        ])

        await pressCheckbox()

        expect(getLastEvent()?.files).toMatchObject([
            { id: getLastEvent()?.payload.photo_id },
        ])
    })

    it('does not tick when the required photo is cancelled', async () => {
        const { device } = await renderChecklist([
            buildChecklistItem({ requires_photo: true }),
        ])
        jest.mocked(device.images.pickFromCamera).mockResolvedValue([])

        await pressCheckbox()

        expect(screen.getByRole('checkbox')).not.toBeChecked()
    })

    it('ticks with a note', async () => {
        const { getLastEvent } = await renderChecklist([buildChecklistItem()])

        await pressButton('Note and photo: Unlock the gates')
        await userEvent.paste(
            screen.getByLabelText('Note (optional)'),
            'Chain is loose',
        )
        await pressButton('Save and tick')

        expect(getLastEvent()?.payload).toMatchObject({
            done: true,
            note: 'Chain is loose',
        })
    })

    it('keeps a typed note when its discard is declined', async () => {
        await renderChecklist([buildChecklistItem()])
        await pressButton('Note and photo: Unlock the gates')
        await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Rusty')

        await pressButton('Close')
        await pressButton('Keep editing')

        expect(screen.getByDisplayValue('Rusty')).toBeOnTheScreen()
    })

    it('completes a tick whose camera outlived the screen', async () => {
        const { device } = await renderChecklist([
            buildChecklistItem({ requires_photo: true }),
        ])
        const pendingImages = await device.images.pickFromCamera()
        jest.mocked(device.images.getPendingImages).mockResolvedValue(
            pendingImages,
        )
        jest.mocked(device.images.pickFromCamera).mockReturnValue(
            new Promise(jest.fn()),
        )
        await pressCheckbox()

        await act(() => router.replace('/'))
        await act(() => router.push('/subject?id=task-1'))

        expect(await screen.findByText(/photo added/)).toBeOnTheScreen()
    })

    it('restores the note and photo when an untick is undone', async () => {
        const latest_event = buildChecklistEvent({
            note: 'Chain is loose',
            photo_id: 'photo-1',
        })
        const { getLastEvent } = await renderChecklist([
            buildChecklistItem({ latest_event }),
        ])

        await pressCheckbox()
        await pressButton('Undo')

        expect(getLastEvent()?.payload).toMatchObject({
            done: true,
            note: 'Chain is loose',
            photo_id: 'photo-1',
        })
    })

    it("unticks an item whose tick is ahead of the phone's clock", async () => {
        const latest_event = buildChecklistEvent({ at: '2026-12-07T12:00:00Z' })
        await renderChecklist([buildChecklistItem({ latest_event })])

        await pressCheckbox()

        expect(screen.getByRole('checkbox')).not.toBeChecked()
    })
})

describe('as an admin', () => {
    function renderOtherPersonsTask() {
        const latest_event = buildChecklistEvent()
        const checklist = [
            buildChecklistItem({ latest_event }),
            buildChecklistItem({ id: 'item-2', text: 'Test the alarm' }),
        ]
        const api = new FakeApi()
            .on(
                'GET /task-items/task-1',
                buildTaskItem({ checklist, assignee_id: 'user-9' }),
            )
            .on('GET /checklist-events', buildPage([latest_event]))
            .on('POST /task-items/task-1/remind', { reminded_count: 1 })
        return renderScreen(<TaskItemScreen />, {
            api,
            params,
            user: buildAdmin(),
        })
    }

    it('offers no checkbox', async () => {
        await renderOtherPersonsTask()

        expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen()
        expect(screen.queryByRole('checkbox')).toBeNull()
    })

    it('shows who ticked an item and when', async () => {
        await renderOtherPersonsTask()

        await userEvent.press(await screen.findByText('Unlock the gates'))

        expect(
            await screen.findByText('Ticked by Dan Okafor'),
        ).toBeOnTheScreen()
        expect(screen.getByText('Mon, Dec 7, 6:50 AM')).toBeOnTheScreen()
    })

    it('sends a reminder', async () => {
        await renderOtherPersonsTask()

        await userEvent.press(await screen.findByText('Send a reminder now'))

        expect(
            await screen.findByText('Reminder sent to Dan Okafor'),
        ).toBeOnTheScreen()
    })
})
