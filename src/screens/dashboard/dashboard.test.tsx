import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'

import type { Dashboard } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import {
    buildDashboard,
    buildDashboardRow,
} from '../../test/builders/dashboard'
import { FakeApi, NO_RESPONSE } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import AttendanceScreen from './AttendanceScreen'
import DashboardScreen from './DashboardScreen'

const HEALTHY_STATUS = {
    worker_running: true,
    failing_email_count: 0,
    failing_sms_count: 0,
}
const user = buildAdmin()

function createApi(dashboard: Partial<Dashboard> = {}) {
    return new FakeApi()
        .on('GET /dashboard', buildDashboard(dashboard))
        .on('GET /system-status', HEALTHY_STATUS)
        .on('GET /alerts/unread-count', { unread_count: 2 })
        .on('GET /time-entries/summary', {
            submitted_count: 24,
            unflagged_count: 21,
            flagged_count: 3,
        })
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T10:00:00Z') })
})

describe('the dashboard', () => {
    it('counts a person who was late for two shifts once', async () => {
        const api = createApi({
            late: [
                buildDashboardRow(),
                buildDashboardRow({ shift_id: 'shift-2' }),
            ],
        })

        await renderScreen(<DashboardScreen />, { api, user })

        expect(
            await screen.findByRole('button', { name: 'Late: 1' }),
        ).toBeOnTheScreen()
    })

    it('updates as time passes', async () => {
        const api = createApi()
        await renderScreen(<DashboardScreen />, { api, user })
        await screen.findByText('0 not in yet')
        api.on(
            'GET /dashboard',
            buildDashboard({ not_arrived: [buildDashboardRow()] }),
        )

        await act(() => jest.advanceTimersByTimeAsync(30_000))

        expect(await screen.findByText('1 not in yet')).toBeOnTheScreen()
    })

    it('shows the time entries that wait for review', async () => {
        await renderScreen(<DashboardScreen />, { api: createApi(), user })

        expect(
            await screen.findByText('21 clean · 3 flagged'),
        ).toBeOnTheScreen()
    })

    it('offers a retry when the review counts cannot be loaded', async () => {
        const api = createApi().on('GET /leave-requests', NO_RESPONSE)

        await renderScreen(<DashboardScreen />, { api, user })

        expect(
            await screen.findByRole('button', { name: 'Retry' }),
        ).toBeOnTheScreen()
    })

    it('shows the number of unread alerts on the bell', async () => {
        await renderScreen(<DashboardScreen />, { api: createApi(), user })

        expect(
            await screen.findByRole('button', { name: 'Alerts, 2 unread' }),
        ).toBeOnTheScreen()
    })

    it.each([
        [{ worker_running: false }, /restart its background worker/],
        [{ failing_email_count: 3 }, /3 emails could not be sent/],
        [{ failing_sms_count: 1 }, /1 text could not be sent/],
    ])('warns of the system status %j', async (status, expectedText) => {
        const api = createApi().on('GET /system-status', {
            ...HEALTHY_STATUS,
            ...status,
        })

        await renderScreen(<DashboardScreen />, { api, user })

        expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    })
})

describe('an attendance list', () => {
    it.each([
        ['late', {}, '7 min late · in at 9:07 AM'],
        [
            'early_leave',
            { minutes: 90, time_entry_end: '2026-12-07T15:30:00Z' },
            '1 h 30 min early · out at 3:30 PM',
        ],
        [
            'working',
            { time_entry_start: '2026-12-06T22:00:00Z' },
            'Since Sun, Dec 6, 10:00 PM',
        ],
        ['on_leave', { leave_end_date: '2026-12-09' }, 'Until Wed, Dec 9'],
    ])('describes a row of %s', async (status, fields, expectedText) => {
        const api = createApi({ [status]: [buildDashboardRow(fields)] })

        await renderScreen(<AttendanceScreen />, {
            api,
            user,
            params: { status },
        })

        expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    })

    it('has no call button for a person without a mobile number', async () => {
        const api = createApi({ late: [buildDashboardRow({ mobile: '' })] })

        await renderScreen(<AttendanceScreen />, {
            api,
            user,
            params: { status: 'late' },
        })

        await screen.findByText('Dan Okafor')
        expect(
            screen.queryByRole('button', { name: 'Call Dan Okafor' }),
        ).toBeNull()
    })
})
