import { beforeEach, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import type { Alert } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import { buildAlert } from '../../test/builders/dashboard'
import { buildPage, FakeApi, NO_CONTENT } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import AlertsScreen from './AlertsScreen'

const MISSED_CLOCK_IN: Partial<Alert> = {
    kind: 'missed_clock',
    shift_id: 'shift-1',
    time_entry_id: null,
}

function renderAlerts(fields: Partial<Alert> = {}) {
    const api = new FakeApi()
        .on('GET /alerts', buildPage([buildAlert(fields)]))
        .on('GET /alerts/unread-count', { unread_count: 1 })
        .on('POST /alerts/alert-1/read', NO_CONTENT)
        .on('POST /alerts/read-all', NO_CONTENT)
    return renderScreen(<AlertsScreen />, { api, user: buildAdmin() })
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T15:00:00Z') })
})

it.each<[string, Partial<Alert>]>([
    ['Dan Okafor left the site', { kind: 'left_site' }],
    [
        'Dan Okafor clocked out off site',
        { kind: 'outside_fence', clock_event_type: 'out' },
    ],
    [
        '500 m from Harbour Tower · 2:31 PM',
        { kind: 'outside_fence', distance_m: 500 },
    ],
    ['Dan Okafor missed clock-in', MISSED_CLOCK_IN],
    ['Dan Okafor missed clock-out', { kind: 'missed_clock' }],
    ['Resolved', { ...MISSED_CLOCK_IN, resolved: true }],
])('shows "%s"', async (expectedText, fields) => {
    await renderAlerts(fields)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('opens the shift of a missed clock-in', async () => {
    const { getRoute } = await renderAlerts(MISSED_CLOCK_IN)

    await userEvent.press(
        await screen.findByRole('button', { name: /Dan Okafor/ }),
    )

    expect(getRoute().pathname).toBe('/shifts/shift-1')
})

it('marks an opened alert as read', async () => {
    const { api } = await renderAlerts()

    await userEvent.press(
        await screen.findByRole('button', { name: /Dan Okafor/ }),
    )

    expect(api.getRequests('POST /alerts/alert-1/read')).toHaveLength(1)
})

it('marks all alerts as read', async () => {
    await renderAlerts()

    await userEvent.press(
        await screen.findByRole('button', { name: 'Mark all as read' }),
    )

    expect(
        await screen.findByText('All alerts marked as read'),
    ).toBeOnTheScreen()
})
