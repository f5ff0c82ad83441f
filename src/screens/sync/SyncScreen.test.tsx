import assert from 'node:assert'

import { describe, expect, it } from '@jest/globals'
import { act, screen, userEvent, within } from '@testing-library/react-native'

import type { TimeEntry } from '../../api/generated'
import type { NewQueueItem } from '../../services/syncQueue/enqueueItem'
import {
    buildActivityItem,
    buildClockInItem,
    buildClockOutItem,
} from '../../test/builders/queueItems'
import {
    buildOpenTimeEntry,
    buildTimeEntry,
} from '../../test/builders/timeEntries'
import { buildErrorResponse, buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { echoRecord, enqueueAndFlush } from '../../test/syncQueue'
import SyncScreen from './SyncScreen'

async function renderWithRefusedItems(...items: NewQueueItem[]) {
    const refusal = buildErrorResponse(409, {
        detail: 'You are already clocked in.',
    })
    const api = new FakeApi()
        .on('POST /clock-events', refusal)
        .on('POST /activity-events', refusal)
    const view = await renderScreen(<SyncScreen />, { api })
    await act(() => enqueueAndFlush(view.store, ...items))
    api.requests.length = 0
    return view
}

async function answerDiscardDialog(name: string) {
    await userEvent.press(screen.getByRole('button', { name: 'Discard' }))
    await userEvent.press(
        within(screen.getByLabelText('Discard this item?')).getByRole(
            'button',
            { name },
        ),
    )
}

it("shows a failed item with the server's message", async () => {
    await renderWithRefusedItems(buildClockInItem())

    expect(
        screen.getByText('Mon, Dec 7, 9:00 AM · Harbour Tower'),
    ).toBeOnTheScreen()
    expect(screen.getByText('You are already clocked in.')).toBeOnTheScreen()
})

it('resends failed items in order on Retry', async () => {
    const { api } = await renderWithRefusedItems(
        buildClockInItem(),
        buildClockOutItem(),
    )
    api.on('POST /clock-events', echoRecord)

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }))

    await screen.findByText('Sent.')
    expect(
        api.getRequests('POST /clock-events').map(({ body }) => body.id),
    ).toEqual(['in-1', 'out-1'])
})

it('discards an item after a confirmation', async () => {
    await renderWithRefusedItems(buildClockInItem())

    await answerDiscardDialog('Discard')

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen()
})

it('keeps an item when the confirmation is cancelled', async () => {
    await renderWithRefusedItems(buildClockInItem())

    await answerDiscardDialog('Cancel')

    expect(screen.getByText('Clocked in')).toBeOnTheScreen()
})

it('prefills a manual entry from the refused events', async () => {
    const { getRoute } = await renderWithRefusedItems(
        buildClockInItem(),
        buildActivityItem({ at: '2026-12-07T16:30:00Z' }),
        buildClockOutItem(),
    )

    const [clockInButton] = screen.getAllByRole('button', {
        name: 'Add hours by hand',
    })
    assert(clockInButton)
    await userEvent.press(clockInButton)

    expect(getRoute()).toMatchObject({
        pathname: '/time-entries/new',
        params: {
            site_id: 'site-1',
            start: '2026-12-07T09:00:00Z',
            end: '2026-12-07T17:00:00Z',
            break_minutes: '30',
            in_event_id: 'in-1',
        },
    })
})

describe('a failed clock-out whose clock-in was accepted', () => {
    async function renderWithEntry(entry: TimeEntry) {
        const api = new FakeApi()
            .on('GET /time-entries', buildPage([entry]))
            .on('POST /clock-events', buildErrorResponse(400))
        const view = await renderScreen(<SyncScreen />, { api })
        await act(() => enqueueAndFlush(view.store, buildClockOutItem()))
        return view
    }

    it('says that the user is still clocked in', async () => {
        await renderWithEntry(buildOpenTimeEntry({ in_event_id: 'in-1' }))

        expect(screen.getByText(/^You are still clocked in/)).toBeOnTheScreen()
    })

    it('links to the entry once it is closed', async () => {
        const { getRoute } = await renderWithEntry(
            buildTimeEntry({ id: 'entry-1', in_event_id: 'in-1' }),
        )

        await userEvent.press(
            screen.getByRole('button', { name: 'Check my hours' }),
        )

        expect(getRoute().pathname).toBe('/time-entries/entry-1')
    })
})
