import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import type { Shift } from '../../api/generated'
import { buildAdmin, buildCompany } from '../../test/builders/accounts'
import { buildShift } from '../../test/builders/shifts'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import ScheduleScreen from './ScheduleScreen'

const NIGHT_SHIFT = buildShift({
    id: 'shift-2',
    start: '2026-12-08T22:00:00Z',
    end: '2026-12-09T06:30:00Z',
})

function createApi(shifts: readonly Shift[]) {
    return new FakeApi().on('GET /shifts', buildPage(shifts))
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T08:00:00Z') })
})

describe('an employee', () => {
    it('sees the hours of the week', async () => {
        await renderScreen(<ScheduleScreen />, {
            api: createApi([buildShift(), NIGHT_SHIFT]),
        })

        expect(await screen.findByLabelText('Hours 16:30')).toBeOnTheScreen()
    })

    it('sees the day on which an overnight shift ends', async () => {
        await renderScreen(<ScheduleScreen />, {
            api: createApi([NIGHT_SHIFT]),
        })

        expect(
            await screen.findByText('10:00 PM – 6:30 AM Wed'),
        ).toBeOnTheScreen()
    })

    it('sees a shift in the week of its start in the company time zone', async () => {
        const mondayShift = buildShift({
            start: '2026-12-06T20:00:00Z',
            end: '2026-12-07T04:00:00Z',
        })

        await renderScreen(<ScheduleScreen />, {
            api: createApi([mondayShift]),
            company: buildCompany({ timezone: 'Australia/Sydney' }),
        })

        expect(await screen.findByText('7:00 AM – 3:00 PM')).toBeOnTheScreen()
    })

    it('sees next week without a network', async () => {
        const api = createApi([
            buildShift({
                start: '2026-12-14T09:00:00Z',
                end: '2026-12-14T12:00:00Z',
            }),
        ])
        await renderScreen(<ScheduleScreen />, { api })
        api.isOffline = true

        await pressControl('Next week')

        expect(await screen.findByText('9:00 AM – 12:00 PM')).toBeOnTheScreen()
    })

    it('gets an error, not an empty week, for an unstored week without a network', async () => {
        const { api } = await renderScreen(<ScheduleScreen />)
        api.isOffline = true

        await pressControl('Previous week')
        await pressControl('Previous week')

        expect(
            await screen.findByRole('button', { name: 'Retry' }),
        ).toBeOnTheScreen()
    })

    it('has no button to add a shift', async () => {
        await renderScreen(<ScheduleScreen />)

        expect(screen.queryByRole('button', { name: 'Add shift' })).toBeNull()
    })

    it.each([
        ['2026-12-16', 'Dec 14 – 20'],
        ['2026-13-45', 'Dec 7 – 13'],
    ])(
        'follows a link with the date %s to the week %s',
        async (date, expectedWeek) => {
            await renderScreen(<ScheduleScreen />, { params: { date } })

            expect(await screen.findByText(expectedWeek)).toBeOnTheScreen()
        },
    )
})

describe('an admin', () => {
    const user = buildAdmin()

    it('sees a warning on a shift during leave', async () => {
        await renderScreen(<ScheduleScreen />, {
            user,
            api: createApi([buildShift({ is_on_leave: true })]),
        })

        expect(await screen.findByText('On leave')).toBeOnTheScreen()
    })

    it('sees a licence warning only on shifts after the expiry date', async () => {
        const licence = {
            id: 'licence-1',
            user_id: 'user-1',
            expires_on: '2026-12-07',
        }
        const api = createApi([buildShift(), NIGHT_SHIFT]).on(
            'GET /licences',
            buildPage([licence]),
        )
        await renderScreen(<ScheduleScreen />, { user, api })

        await userEvent.press(screen.getByRole('radio', { name: 'Week' }))

        expect(
            await screen.findByRole('button', { name: /Licence expired/ }),
        ).toHaveTextContent(/10:00 PM/)
    })

    it('is told how many people publishing will notify', async () => {
        const drafts = [
            buildShift({ status: 'draft' }),
            { ...NIGHT_SHIFT, status: 'draft' as const },
        ]
        await renderScreen(<ScheduleScreen />, { user, api: createApi(drafts) })

        await pressControl('Publish')

        expect(
            await screen.findByText(
                '1 person will get one notification for Dec 7 – 13.',
            ),
        ).toBeOnTheScreen()
    })

    it('copies the previous week into an empty week', async () => {
        const api = createApi([]).on('POST /shifts/copy-week', {
            created_shifts: [buildShift()],
            skipped_shifts: [],
        })
        await renderScreen(<ScheduleScreen />, { user, api })

        await pressControl('Copy the week before')
        await pressControl('Copy shifts')

        await screen.findByText('1 shift copied as a draft')
        expect(api.getRequests('POST /shifts/copy-week')).toMatchObject([
            {
                body: {
                    source_start_date: '2026-11-30',
                    target_start_date: '2026-12-07',
                },
            },
        ])
    })

    it('sees why copying skipped a shift', async () => {
        const api = createApi([buildShift()]).on('POST /shifts/copy-week', {
            created_shifts: [],
            skipped_shifts: [{ ...buildShift(), reason: 'overlap' }],
        })
        await renderScreen(<ScheduleScreen />, { user, api })

        await pressControl('Copy week')
        await pressControl('Copy shifts')

        expect(
            await screen.findByText('Already has a shift at that time'),
        ).toBeOnTheScreen()
    })
})
