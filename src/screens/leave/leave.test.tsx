import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildLeaveRequest } from '../../test/builders/leaveRequests'
import { buildErrorResponse, buildPage, FakeApi } from '../../test/fakeApi'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import LeaveListScreen from './LeaveListScreen'
import LeaveRequestScreen from './LeaveRequestScreen'
import NewLeaveRequestScreen from './NewLeaveRequestScreen'

async function pickDate(fieldName: RegExp, date: string) {
    await userEvent.press(screen.getByRole('button', { name: fieldName }))
    await userEvent.paste(screen.getByTestId('date-time-picker'), date)
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T08:00:00Z') })
})

describe('the form', () => {
    it('moves the last day along with a later first day', async () => {
        await renderScreen(<NewLeaveRequestScreen />)

        await pickDate(/^First day/, '2026-12-14')

        expect(
            screen.getByRole('button', { name: 'Last day: Mon, Dec 14' }),
        ).toBeOnTheScreen()
    })

    it('shows an error for a last day before the first day', async () => {
        await renderScreen(<NewLeaveRequestScreen />)

        await pickDate(/^Last day/, '2026-12-06')

        expect(
            await screen.findByText(
                'The last day cannot be before the first day.',
            ),
        ).toBeOnTheScreen()
    })

    it('shows the overlap error from the server', async () => {
        const detail = 'These dates overlap another leave request (Mon 7 Dec).'
        const api = new FakeApi().on(
            'POST /leave-requests',
            buildErrorResponse(409, { detail }),
        )
        await renderScreen(<NewLeaveRequestScreen />, { api })

        await userEvent.press(
            screen.getByRole('button', { name: 'Send request' }),
        )

        expect(await screen.findByText(detail)).toBeOnTheScreen()
    })
})

describe('a request', () => {
    const params = { id: 'leave-1' }

    it('can be withdrawn while it is pending', async () => {
        const api = new FakeApi()
            .on('GET /leave-requests/leave-1', buildLeaveRequest())
            .on(
                'POST /leave-requests/leave-1/withdraw',
                buildLeaveRequest({ status: 'withdrawn' }),
            )
        await renderScreen(<LeaveRequestScreen />, { api, params })

        await pressControl('Withdraw request')
        await pressControl('Withdraw')

        expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen()
    })

    it('cannot be withdrawn once it is approved', async () => {
        const api = new FakeApi().on(
            'GET /leave-requests/leave-1',
            buildLeaveRequest({ status: 'approved' }),
        )

        await renderScreen(<LeaveRequestScreen />, { api, params })

        await screen.findByText('Approved')
        expect(
            screen.queryByRole('button', { name: 'Withdraw request' }),
        ).toBeNull()
    })

    it('can be cancelled by an admin once it is approved', async () => {
        const api = new FakeApi()
            .on(
                'GET /leave-requests/leave-1',
                buildLeaveRequest({ status: 'approved' }),
            )
            .on(
                'POST /leave-requests/leave-1/cancel',
                buildLeaveRequest({ status: 'cancelled' }),
            )
        await renderScreen(<LeaveRequestScreen />, {
            api,
            params,
            user: buildAdmin(),
        })

        await pressControl('Cancel leave')
        await pressControl('Yes, cancel it')

        expect(await screen.findByText('Leave cancelled')).toBeOnTheScreen()
    })

    it('names the admin who cancelled it', async () => {
        const api = new FakeApi().on(
            'GET /leave-requests/leave-1',
            buildLeaveRequest({
                status: 'cancelled',
                reviewer_name: 'Sam Carter',
                reviewed_at: '2026-12-07T07:00:00Z',
            }),
        )

        await renderScreen(<LeaveRequestScreen />, { api, params })

        expect(
            await screen.findByText('Cancelled by Sam Carter'),
        ).toBeOnTheScreen()
    })
})

describe('the list', () => {
    it('starts with the pending request that begins soonest', async () => {
        const api = new FakeApi().on(
            'GET /leave-requests',
            buildPage([
                buildLeaveRequest({
                    id: 'leave-2',
                    start_date: '2026-12-21',
                    end_date: '2026-12-22',
                }),
                buildLeaveRequest({
                    start_date: '2026-12-08',
                    end_date: '2026-12-09',
                }),
            ]),
        )

        await renderScreen(<LeaveListScreen />, { api })

        const [firstRow] = await screen.findAllByRole('button', {
            name: /Pending/,
        })
        expect(firstRow).toHaveTextContent(/Dec 8 – 9/)
    })

    it('shows a pending request that is not on the first page', async () => {
        const api = new FakeApi().on('GET /leave-requests', ({ params }) =>
            buildPage(params.status === 'pending' ? [buildLeaveRequest()] : []),
        )

        await renderScreen(<LeaveListScreen />, { api, user: buildAdmin() })

        expect(await screen.findByText('Dan Okafor')).toBeOnTheScreen()
    })

    it('shows the year of a request from another year', async () => {
        const leaveRequest = buildLeaveRequest({
            start_date: '2025-12-08',
            end_date: '2025-12-10',
        })
        const api = new FakeApi().on(
            'GET /leave-requests',
            buildPage([leaveRequest]),
        )

        await renderScreen(<LeaveListScreen />, { api })

        expect(await screen.findByText('Dec 8 – 10, 2025')).toBeOnTheScreen()
    })
})
