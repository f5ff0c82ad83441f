import { describe, expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import type { FlagDetail } from '../../api/generated'
import { buildAdmin, buildUser } from '../../test/builders/accounts'
import {
    buildClockEvent,
    buildTimeEntry,
    buildTimeEntryDetail,
} from '../../test/builders/timeEntries'
import { buildErrorResponse, buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import EntryScreen from './EntryScreen'

const APPROVE_ROUTE = 'POST /time-entries/entry-1/approve'

async function renderEntry({
    entry = buildTimeEntryDetail(),
    user = buildAdmin(),
    params = {},
} = {}) {
    const api = new FakeApi()
        .on('GET /time-entries/entry-1', entry)
        .on(APPROVE_ROUTE, entry)
    await renderScreen(<EntryScreen />, {
        api,
        user,
        params: { id: entry.id, ...params },
    })
    await screen.findByText('Form answers and history')
    return { api }
}

function pressButton(name: string) {
    return userEvent.press(screen.getByRole('button', { name }))
}

describe('evidence', () => {
    it.each<[FlagDetail, string]>([
        [{ flag: 'clock_skew', value: -9 }, 'Phone clock was 9 min behind'],
        [{ flag: 'clock_skew', value: 65 }, 'Phone clock was 1 h 5 min ahead'],
        [{ flag: 'left_site', value: 0 }, 'Left the site'],
        [{ flag: 'late_sync', value: 180 }, 'Sent 3 h late'],
        [{ flag: 'outside_fence', value: 500 }, 'Clocked 500 m from the site'],
    ])('shows %j as a sentence', async (detail, expectedSentence) => {
        await renderEntry({
            entry: buildTimeEntryDetail({ flag_details: [detail] }),
        })

        expect(screen.getByText(expectedSentence)).toBeOnTheScreen()
    })

    it('lists what happened in time order', async () => {
        const entry = buildTimeEntryDetail(
            {},
            {
                clock_events: [
                    buildClockEvent(),
                    buildClockEvent({
                        id: 'out-1',
                        type: 'out',
                        at: '2026-12-07T17:00:00Z',
                    }),
                ],
                breaks: [
                    {
                        start: '2026-12-07T12:00:00Z',
                        end: '2026-12-07T12:30:00Z',
                    },
                ],
                off_site_periods: [
                    {
                        start: '2026-12-07T14:20:00Z',
                        end: '2026-12-07T14:45:00Z',
                        max_distance_m: 310,
                    },
                ],
            },
        )

        await renderEntry({ entry })

        expect(
            screen
                .getAllByText(/^(Clocked|Break|Off site) /)
                .flatMap((row) => row.children),
        ).toEqual([
            'Clocked in 9:00\u00a0AM',
            'Break 12:00\u00a0PM – 12:30\u00a0PM',
            'Off site 2:20\u00a0PM – 2:45\u00a0PM',
            'Clocked out 5:00\u00a0PM',
        ])
    })

    it('shows the cached entry when its details cannot be loaded', async () => {
        const cachedEntry = buildTimeEntry({
            status: 'rejected',
            review_comment: 'Wrong site',
        })
        const api = new FakeApi().on(
            'GET /time-entries',
            buildPage([cachedEntry]),
        )

        await renderScreen(<EntryScreen />, { api, params: { id: 'entry-1' } })

        await screen.findByText('This could not be loaded')
        expect(screen.getByText('Wrong site')).toBeOnTheScreen()
    })
})

describe('decisions', () => {
    it('approves the version on the screen', async () => {
        const { api } = await renderEntry()

        await pressButton('Approve')

        await screen.findByText('Approved the hours of Dan Okafor')
        expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([
            { body: { expected_updated_at: '2026-12-07T17:00:01Z' } },
        ])
    })

    it('shows why an approval was refused', async () => {
        const { api } = await renderEntry()
        api.on(
            APPROVE_ROUTE,
            buildErrorResponse(409, { detail: 'This entry has changed.' }),
        )

        await pressButton('Approve')

        expect(
            await screen.findByText('This entry has changed.'),
        ).toBeOnTheScreen()
    })

    it('refuses to reopen an entry without a reason', async () => {
        const { api } = await renderEntry({
            entry: buildTimeEntryDetail({ status: 'approved' }),
        })

        await pressButton('Reopen')
        await pressButton('Reopen entry')

        expect(await screen.findByText('This is required.')).toBeOnTheScreen()
        expect(api.getRequests('POST /time-entries/entry-1/reopen')).toEqual([])
    })

    it('offers an employee no decision', async () => {
        await renderEntry({ user: buildUser() })

        expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull()
    })

    it('moves past a skipped entry in review mode', async () => {
        const { api } = await renderEntry({ params: { mode: 'review' } })
        const nextEntry = buildTimeEntryDetail({
            id: 'entry-2',
            user_name: 'Mia Lopez',
        })
        api.on(
            'GET /time-entries',
            buildPage([buildTimeEntry(), nextEntry]),
        ).on('GET /time-entries/entry-2', nextEntry)

        await pressButton('Skip this entry')

        expect(await screen.findByText('Mia Lopez')).toBeOnTheScreen()
    })
})
