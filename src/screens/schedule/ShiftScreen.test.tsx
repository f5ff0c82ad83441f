import { beforeEach, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildLeaveRequest } from '../../test/builders/leaveRequests'
import { buildShift } from '../../test/builders/shifts'
import {
    buildErrorResponse,
    buildPage,
    FakeApi,
    NO_RESPONSE,
} from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import ShiftScreen from './ShiftScreen'

const params = { id: 'shift-1' }

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T08:00:00Z') })
})

it('shows the stored shift when the server cannot be reached', async () => {
    const api = new FakeApi()
        .on('GET /shifts', buildPage([buildShift()]))
        .on('GET /shifts/shift-1', NO_RESPONSE)

    await renderScreen(<ShiftScreen />, { api, params })

    expect(await screen.findByText('9:00 AM – 5:00 PM')).toBeOnTheScreen()
})

it('does not show a stored shift that the server has cancelled', async () => {
    const api = new FakeApi()
        .on('GET /shifts', buildPage([buildShift()]))
        .on(
            'GET /shifts/shift-1',
            buildErrorResponse(404, { code: 'not_found' }),
        )

    await renderScreen(<ShiftScreen />, { api, params })

    expect(
        await screen.findByText('This shift is no longer on the schedule'),
    ).toBeOnTheScreen()
})

it('warns an admin of leave that starts during a night shift', async () => {
    const leaveRequest = buildLeaveRequest({
        status: 'approved',
        start_date: '2026-12-08',
    })
    const api = new FakeApi()
        .on(
            'GET /shifts/shift-1',
            buildShift({
                start: '2026-12-07T22:00:00Z',
                end: '2026-12-08T06:00:00Z',
            }),
        )
        .on('GET /leave-requests', buildPage([leaveRequest]))

    await renderScreen(<ShiftScreen />, { api, params, user: buildAdmin() })

    expect(
        await screen.findByText('Dan Okafor is on leave: Dec 8 – 9.'),
    ).toBeOnTheScreen()
})

it('asks before cancelling a published shift', async () => {
    const api = new FakeApi().on('GET /shifts/shift-1', buildShift())
    await renderScreen(<ShiftScreen />, { api, params, user: buildAdmin() })

    await userEvent.press(
        await screen.findByRole('button', { name: 'Cancel shift' }),
    )

    expect(
        await screen.findByText(
            'Dan Okafor will be told that it is cancelled.',
        ),
    ).toBeOnTheScreen()
    expect(api.getRequests('DELETE /shifts/shift-1')).toEqual([])
})

it('offers no edit for a cancelled shift', async () => {
    const api = new FakeApi().on(
        'GET /shifts/shift-1',
        buildShift({ status: 'cancelled' }),
    )

    await renderScreen(<ShiftScreen />, { api, params, user: buildAdmin() })

    await screen.findByText('Cancelled')
    expect(screen.queryByRole('button', { name: 'Edit shift' })).toBeNull()
})
