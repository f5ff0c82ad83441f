import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import type { TimeEntry } from '../../api/generated'
import { buildAdmin, buildCompany } from '../../test/builders/accounts'
import {
    buildActivityItem,
    buildClockInItem,
    buildClockOutItem,
} from '../../test/builders/queueItems'
import { buildJob } from '../../test/builders/sites'
import {
    buildOpenTimeEntry,
    buildTimeEntry,
    buildTimeEntrySummary,
} from '../../test/builders/timeEntries'
import { buildPage, FakeApi, type FakeRequest } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { enqueueAndFlush } from '../../test/syncQueue'
import { HomeTotalsCard } from './HomeTotalsCard'
import TimesheetScreen from './TimesheetScreen'

const THURSDAY_MORNING = '2026-12-10T11:00:00Z'

function buildEntryOn(work_date: string, overrides: Partial<TimeEntry> = {}) {
    return buildTimeEntry({
        id: work_date,
        in_event_id: null,
        work_date,
        ...overrides,
    })
}

function buildApi(...entries: TimeEntry[]) {
    return new FakeApi().on('GET /time-entries', buildPage(entries))
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(THURSDAY_MORNING) })
})

describe('for an employee', () => {
    it('totals the week without rejected entries', async () => {
        const api = buildApi(
            buildEntryOn('2026-12-07', {
                status: 'approved',
                paid_minutes: 450,
            }),
            buildEntryOn('2026-12-08'),
            buildEntryOn('2026-12-09', { status: 'rejected' }),
        )

        await renderScreen(<TimesheetScreen />, { api })

        expect(screen.getByLabelText('Total 15:30')).toBeOnTheScreen()
        expect(screen.getByLabelText('Approved 7:30')).toBeOnTheScreen()
    })

    it.each([
        [0, 'Total 0:00'],
        [6, 'Total 8:00'],
    ])(
        'assigns last Sunday to a week by first_weekday %d',
        async (first_weekday, expectedLabel) => {
            await renderScreen(<TimesheetScreen />, {
                api: buildApi(buildEntryOn('2026-12-06')),
                company: buildCompany({ first_weekday }),
            })

            expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
        },
    )

    it('includes an entry that is still on the phone', async () => {
        const { api, store } = await renderScreen(<TimesheetScreen />)
        api.isOffline = true

        await act(() =>
            enqueueAndFlush(
                store,
                buildClockInItem(),
                buildActivityItem({ at: '2026-12-07T16:30:00Z' }),
                buildClockOutItem(),
            ),
        )

        expect(screen.getByLabelText('Total 7:30')).toBeOnTheScreen()
        expect(screen.getByText('Saved on this phone')).toBeOnTheScreen()
    })

    it('shows one day when its bar is pressed', async () => {
        await renderScreen(<TimesheetScreen />, {
            api: buildApi(
                buildEntryOn('2026-12-07'),
                buildEntryOn('2026-12-08', { paid_minutes: 90 }),
            ),
        })

        await userEvent.press(
            screen.getByRole('button', { name: /^Tuesday, Dec 8/ }),
        )

        expect(screen.getByLabelText('Total 1:30')).toBeOnTheScreen()
    })

    it('sums a task across entries', async () => {
        const task_totals = [
            {
                job_id: 'job-1',
                job_name: 'Fit-out',
                task_id: 'task-1',
                task_name: 'Framing',
                paid_minutes: 100,
            },
        ]

        await renderScreen(<TimesheetScreen />, {
            api: buildApi(
                buildEntryOn('2026-12-07', { task_totals }),
                buildEntryOn('2026-12-08', { task_totals }),
            ),
        })

        expect(screen.getByText('3:20')).toBeOnTheScreen()
    })

    it('lists the job of an entry that is still on the phone', async () => {
        const api = new FakeApi().on('GET /jobs', buildPage([buildJob()]))
        const { store } = await renderScreen(<TimesheetScreen />, { api })
        api.isOffline = true

        await act(() =>
            enqueueAndFlush(
                store,
                buildClockInItem({ job_id: 'job-1' }),
                buildClockOutItem(),
            ),
        )

        expect(screen.getByText('Level 4 fit-out')).toBeOnTheScreen()
    })

    it("fetches a week that is older than the phone's copy", async () => {
        const api = new FakeApi().on(
            'GET /time-entries',
            ({ params }: FakeRequest) =>
                buildPage(
                    params.start_date === '2026-11-02'
                        ? [buildEntryOn('2026-11-02')]
                        : [],
                ),
        )
        await renderScreen(<TimesheetScreen />, { api })

        for (let weekCount = 0; weekCount < 5; weekCount++) {
            await userEvent.press(
                screen.getByRole('button', { name: 'Previous week' }),
            )
        }

        expect(await screen.findByLabelText('Total 8:00')).toBeOnTheScreen()
    })

    it("counts an open entry up to now in Home's totals", async () => {
        const api = buildApi(
            buildEntryOn('2026-12-07'),
            buildOpenTimeEntry({
                work_date: '2026-12-10',
                start: '2026-12-10T06:48:00Z',
            }),
        )

        await renderScreen(<HomeTotalsCard />, { api })

        expect(screen.getByLabelText('Today 4:12')).toBeOnTheScreen()
        expect(screen.getByLabelText('This week 12:12')).toBeOnTheScreen()
    })
})

describe('for an admin', () => {
    it("opens a person's entries with the same week and filters", async () => {
        const employeeTotal = {
            ...buildTimeEntrySummary(),
            user_id: 'user-1',
            user_name: 'Dan Okafor',
        }
        const api = new FakeApi().on(
            'GET /time-entries/summary',
            buildTimeEntrySummary({ employee_totals: [employeeTotal] }),
        )
        const { getRoute } = await renderScreen(<TimesheetScreen />, {
            api,
            user: buildAdmin(),
        })

        await userEvent.press(screen.getByRole('checkbox', { name: 'Flagged' }))
        await userEvent.press(await screen.findByText('Dan Okafor'))

        expect(getRoute()).toMatchObject({
            pathname: '/time-entries',
            params: {
                user_id: 'user-1',
                start_date: '2026-12-07',
                end_date: '2026-12-13',
                flagged: 'true',
            },
        })
    })
})
