import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import type { NewQueueItem } from '../../services/syncQueue/enqueueItem'
import {
    buildActivityItem,
    buildClockInItem,
    buildSampleItem,
} from '../../test/builders/queueItems'
import { buildShift } from '../../test/builders/shifts'
import { buildJob, buildJobTask, buildSite } from '../../test/builders/sites'
import { buildPage, FakeApi, NO_RESPONSE } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { enqueueAndFlush } from '../../test/syncQueue'
import HomeScreen from './HomeScreen'

const CLOCK_IN = buildClockInItem({ shift_id: 'shift-1' })

async function renderOfflineHome(now: string, ...unsentItems: NewQueueItem[]) {
    jest.setSystemTime(Date.parse(now))
    const api = new FakeApi()
        .on('GET /shifts', buildPage([buildShift()]))
        .on('GET /sites', buildPage([buildSite()]))
        .on(
            'GET /jobs',
            buildPage([
                buildJob(),
                buildJob({
                    id: 'job-2',
                    site_id: 'site-2',
                    name: 'Night patrol',
                }),
            ]),
        )
        .on('GET /job-tasks', buildPage([buildJobTask()]))
    const view = await renderScreen(<HomeScreen />, { api })
    api.isOffline = true
    await act(() => enqueueAndFlush(view.store, ...unsentItems))
    return view
}

beforeEach(() => {
    jest.useFakeTimers()
})

describe('clocked out', () => {
    it('shows the next shift', async () => {
        await renderOfflineHome('2026-12-07T08:55:00Z')

        expect(
            screen.getByText('Next shift · starts in 5 min'),
        ).toBeOnTheScreen()
        expect(screen.getByText('9:00 AM – 5:00 PM')).toBeOnTheScreen()
    })

    it('opens the clock flow', async () => {
        const { getRoute } = await renderOfflineHome('2026-12-07T08:55:00Z')

        await userEvent.press(screen.getByRole('button', { name: 'Clock In' }))

        expect(getRoute().pathname).toBe('/clock')
    })

    it('offers Retry instead of Clock In until the entries have loaded once', async () => {
        await renderScreen(<HomeScreen />, {
            api: new FakeApi().on('GET /time-entries', NO_RESPONSE),
        })

        expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: 'Clock In' }),
        ).not.toBeOnTheScreen()
    })
})

describe('clocked in with no signal', () => {
    it('runs the timer', async () => {
        await renderOfflineHome('2026-12-07T13:12:35Z', CLOCK_IN)

        await act(() => jest.advanceTimersByTimeAsync(1_000))

        expect(screen.getByRole('timer')).toHaveTextContent('4:12:36')
    })

    it("counts an entry's samples as one saved item", async () => {
        await renderOfflineHome(
            '2026-12-07T10:00:00Z',
            CLOCK_IN,
            buildSampleItem(),
            buildSampleItem({ id: 'sample-2' }),
        )

        expect(
            screen.getByText('No signal. 2 items saved on this phone.'),
        ).toBeOnTheScreen()
    })

    it('shows that the clock-in was on site', async () => {
        await renderOfflineHome('2026-12-07T09:01:00Z', CLOCK_IN)

        expect(screen.getByText('On site')).toBeOnTheScreen()
    })

    it('starts a break with one tap', async () => {
        await renderOfflineHome('2026-12-07T12:00:00Z', CLOCK_IN)

        await userEvent.press(
            screen.getByRole('button', { name: 'Start break' }),
        )

        expect(
            await screen.findByText('Unpaid break since 12:00 PM'),
        ).toBeOnTheScreen()
    })

    it('leaves a finished break out of the timer', async () => {
        await renderOfflineHome(
            '2026-12-07T12:30:00Z',
            CLOCK_IN,
            buildActivityItem({ at: '2026-12-07T12:00:00Z' }),
        )

        await userEvent.press(screen.getByRole('button', { name: 'End break' }))

        expect(
            await screen.findByRole('timer', { name: 'Worked 3:00' }),
        ).toBeOnTheScreen()
    })

    it('does not start another break on a double tap of End break', async () => {
        await renderOfflineHome(
            '2026-12-07T12:30:00Z',
            CLOCK_IN,
            buildActivityItem(),
        )

        await userEvent.press(screen.getByRole('button', { name: 'End break' }))
        await userEvent.press(
            await screen.findByRole('button', { name: 'Start break' }),
        )

        expect(screen.queryByText('On break')).not.toBeOnTheScreen()
    })

    it('does not end the break on a double tap of Start break', async () => {
        await renderOfflineHome('2026-12-07T12:00:00Z', CLOCK_IN)

        await userEvent.press(
            screen.getByRole('button', { name: 'Start break' }),
        )
        await userEvent.press(
            await screen.findByRole('button', { name: 'End break' }),
        )

        expect(screen.getByText('On break')).toBeOnTheScreen()
    })

    it('switches task', async () => {
        await renderOfflineHome('2026-12-07T10:00:00Z', CLOCK_IN)

        await userEvent.press(
            screen.getByRole('button', { name: 'Switch task' }),
        )
        await userEvent.press(
            await screen.findByRole('radio', { name: /Framing/ }),
        )

        expect(
            await screen.findByText(
                'Harbour Tower · Level 4 fit-out · Framing',
            ),
        ).toBeOnTheScreen()
    })

    it("does not offer another site's job", async () => {
        await renderOfflineHome('2026-12-07T10:00:00Z', CLOCK_IN)

        await userEvent.press(
            screen.getByRole('button', { name: 'Switch task' }),
        )

        await screen.findByText('Framing')
        expect(screen.queryByText('Night patrol')).not.toBeOnTheScreen()
    })

    it('asks for the finish time after 16 hours', async () => {
        await renderOfflineHome('2026-12-08T01:01:00Z', CLOCK_IN)

        expect(screen.getByText(/^When did you finish\?/)).toBeOnTheScreen()
    })
})
