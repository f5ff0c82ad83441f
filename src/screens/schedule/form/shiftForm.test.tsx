import { beforeEach, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { buildAdmin } from '../../../test/builders/accounts'
import { buildShift } from '../../../test/builders/shifts'
import { buildJob, buildSite } from '../../../test/builders/sites'
import { buildPage, FakeApi } from '../../../test/fakeApi'
import { renderScreen } from '../../../test/renderScreen'
import EditShiftScreen from './EditShiftScreen'
import NewShiftScreen from './NewShiftScreen'
import { calculateShiftInterval } from './shiftForm'

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T08:00:00Z') })
})

it('keeps the local end time of a night shift when the clocks go back', () => {
    const interval = calculateShiftInterval(
        '2026-10-24',
        { start_time: '22:00', end_time: '06:00' },
        'Europe/London',
    )

    expect(interval).toEqual({
        start: '2026-10-24T21:00:00.000Z',
        end: '2026-10-25T06:00:00.000Z',
    })
})

it('says that an end time before the start time is on the next day', async () => {
    await renderScreen(<NewShiftScreen />, { user: buildAdmin() })

    await userEvent.press(screen.getByRole('button', { name: /^End/ }))
    await userEvent.paste(screen.getByTestId('date-time-picker'), '06:00')

    expect(
        await screen.findByText('This shift ends the next day.'),
    ).toBeOnTheScreen()
})

it('requires at least one person', async () => {
    await renderScreen(<NewShiftScreen />, { user: buildAdmin() })

    await userEvent.press(screen.getByRole('button', { name: 'Save shift' }))

    expect(await screen.findByText('Choose at least one.')).toBeOnTheScreen()
})

it('drops the job when the site changes', async () => {
    const api = new FakeApi()
        .on(
            'GET /sites',
            buildPage([
                buildSite(),
                buildSite({ id: 'site-2', name: 'City Clinic' }),
            ]),
        )
        .on('GET /jobs', buildPage([buildJob()]))
        .on('GET /shifts/shift-1', buildShift({ job_id: 'job-1' }))
        .on('PATCH /shifts/shift-1', buildShift())
    await renderScreen(<EditShiftScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'shift-1' },
    })

    await userEvent.press(
        await screen.findByRole('button', { name: 'Site: Harbour Tower' }),
    )
    await userEvent.press(
        await screen.findByRole('radio', { name: /City Clinic/ }),
    )
    await userEvent.press(screen.getByRole('button', { name: 'Save' }))

    await screen.findByText('Shift saved')
    expect(api.getRequests('PATCH /shifts/shift-1')).toMatchObject([
        { body: { site_id: 'site-2', job_id: null } },
    ])
})

it('sends only the times when only the end time was changed', async () => {
    const api = new FakeApi()
        .on('GET /shifts/shift-1', buildShift())
        .on('PATCH /shifts/shift-1', buildShift())
    await renderScreen(<EditShiftScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'shift-1' },
    })

    await userEvent.press(await screen.findByRole('button', { name: /^End/ }))
    await userEvent.paste(screen.getByTestId('date-time-picker'), '02:00')
    await userEvent.press(screen.getByRole('button', { name: 'Save' }))

    await screen.findByText('Shift saved')
    expect(api.getRequests('PATCH /shifts/shift-1')[0]?.body).toEqual({
        start: '2026-12-07T09:00:00.000Z',
        end: '2026-12-08T02:00:00.000Z',
    })
})
