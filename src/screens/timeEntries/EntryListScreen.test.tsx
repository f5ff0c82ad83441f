import { describe, expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import type { BulkApprovalRequest } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import {
    buildTimeEntry,
    buildTimeEntrySummary,
} from '../../test/builders/timeEntries'
import { buildPage, FakeApi, type FakeRequest } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import EntryListScreen from './EntryListScreen'

const BULK_ROUTE = 'POST /time-entries/bulk-approve'
const FLAGGED_ENTRY = buildTimeEntry({ id: 'flagged', flags: ['edited'] })

function getRequestedIds({ body }: FakeRequest) {
    return (body as BulkApprovalRequest).entries.map(({ id }) => id)
}

async function startBulkApproval(unflaggedCount: number, params = {}) {
    const unflaggedEntries = Array.from(
        { length: unflaggedCount },
        (_, index) =>
            buildTimeEntry({ id: `entry-${index}`, paid_minutes: 50 }),
    )
    const api = new FakeApi()
        .on('GET /time-entries', (request: FakeRequest) =>
            buildPage(
                request.params.flagged === 'false'
                    ? unflaggedEntries
                    : [FLAGGED_ENTRY],
            ),
        )
        .on(
            'GET /time-entries/summary',
            buildTimeEntrySummary({
                submitted_count: unflaggedCount + 1,
                unflagged_count: unflaggedCount,
                flagged_count: 1,
            }),
        )
        .on(BULK_ROUTE, (request: FakeRequest) => ({
            approved_ids: getRequestedIds(request),
            skipped_entries: [],
        }))
    const { getRoute } = await renderScreen(<EntryListScreen />, {
        api,
        user: buildAdmin(),
        params: { status: 'submitted', ...params },
    })
    await userEvent.press(
        await screen.findByRole('button', {
            name: 'Approve all clean entries',
        }),
    )
    return { api, getRoute }
}

async function confirmApproval() {
    await userEvent.press(
        await screen.findByRole('button', { name: 'Approve' }),
    )
    await screen.findByText(/^Approved \d/)
}

describe('approving all clean entries', () => {
    it('shows the count and hours before it approves anything', async () => {
        const { api } = await startBulkApproval(6)

        expect(
            await screen.findByText('Approve 6 clean entries?'),
        ).toBeOnTheScreen()
        expect(screen.getByText(/^5:00 paid hours/)).toBeOnTheScreen()
        expect(api.getRequests(BULK_ROUTE)).toEqual([])
    })

    it('leaves flagged entries alone', async () => {
        const { api } = await startBulkApproval(2)

        await confirmApproval()

        expect(api.getRequests(BULK_ROUTE).map(getRequestedIds)).toEqual([
            ['entry-0', 'entry-1'],
        ])
    })

    it('sends at most 2,000 entries in one request', async () => {
        const { api } = await startBulkApproval(2001)

        await confirmApproval()

        expect(
            api
                .getRequests(BULK_ROUTE)
                .map((request) => getRequestedIds(request).length),
        ).toEqual([2000, 1])
    })

    it('offers the export of the whole listed period', async () => {
        const range = { start_date: '2026-11-30', end_date: '2026-12-13' }
        const { getRoute } = await startBulkApproval(2, range)
        await confirmApproval()

        await userEvent.press(screen.getByRole('button', { name: 'Export' }))

        expect(getRoute()).toMatchObject({
            pathname: '/payroll-export',
            params: range,
        })
    })

    it('says how many entries were skipped', async () => {
        const { api } = await startBulkApproval(2)
        api.on(BULK_ROUTE, {
            approved_ids: ['entry-0'],
            skipped_entries: [{ id: 'entry-1' }],
        })

        await confirmApproval()

        expect(
            screen.getByText(
                'Approved 1 entry. 1 had changed and was skipped.',
            ),
        ).toBeOnTheScreen()
    })
})
