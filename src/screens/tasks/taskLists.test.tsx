import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import type { TaskItem } from '../../api/generated'
import {
    buildChecklist,
    buildTaskItem,
    buildTaskReminder,
    TASK_TEST_TIME,
} from '../../test/builders/tasks'
import { buildOpenTimeEntry } from '../../test/builders/timeEntries'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { createFakeDevice } from '../../test/fakeDevice'
import { renderScreen } from '../../test/renderScreen'
import { DueTodaySection } from './DueTodaySection'
import { MyTaskList } from './MyTaskList'
import { OpenTasksPrompt } from './OpenTasksPrompt'

function buildApi(...taskFields: Partial<TaskItem>[]) {
    const taskItems = taskFields.map((fields, index) =>
        buildTaskItem({ id: `task-${index}`, ...fields }),
    )
    return new FakeApi().on('GET /task-items', buildPage(taskItems))
}

beforeEach(() => {
    jest.useFakeTimers({ now: TASK_TEST_TIME })
})

describe('MyTaskList', () => {
    it.each<[string, Partial<TaskItem>]>([
        ['Overdue', { due_on: '2026-12-01' }],
        ['Today', {}],
        ['Missed', { due_on: '2026-12-06', is_repeating: true }],
        ['Upcoming', { due_on: '2026-12-08' }],
        ['Done', { status: 'done' }],
    ])('lists under %s a task with %j', async (heading, fields) => {
        await renderScreen(<MyTaskList />, { api: buildApi(fields) })

        expect(screen.getByRole('heading')).toHaveTextContent(heading)
    })

    it('omits repeats that were missed before yesterday', async () => {
        await renderScreen(<MyTaskList />, {
            api: buildApi({ due_on: '2026-12-05', is_repeating: true }),
        })

        expect(screen.getByText('No tasks for you')).toBeOnTheScreen()
    })

    it('lists later repeats only after See all', async () => {
        await renderScreen(<MyTaskList />, {
            api: buildApi({ due_on: '2026-12-08' }, { due_on: '2026-12-09' }),
        })
        expect(screen.getAllByText('Opening checks')).toHaveLength(1)

        await userEvent.press(screen.getByRole('button', { name: 'See all' }))

        expect(screen.getAllByText('Opening checks')).toHaveLength(2)
    })
})

describe('DueTodaySection', () => {
    function createUnaskedDevice() {
        const device = createFakeDevice()
        device.notifications.permission = 'undetermined'
        return device
    }

    it("shows today's progress and reminder time", async () => {
        const api = buildApi({
            checklist: buildChecklist(6),
            reminder_time: '07:15:00',
        })

        await renderScreen(<DueTodaySection />, { api })

        expect(screen.getByText('0 of 6 · reminder 7:15 AM')).toBeOnTheScreen()
    })

    it('shows an overdue task', async () => {
        await renderScreen(<DueTodaySection />, {
            api: buildApi({ due_on: '2026-12-06' }),
        })

        expect(screen.getByText('Overdue since yesterday')).toBeOnTheScreen()
    })

    it('is hidden when nothing is due', async () => {
        await renderScreen(<DueTodaySection />, {
            api: buildApi({ due_on: '2026-12-08' }),
        })

        expect(screen.queryByText('Due today')).toBeNull()
    })

    it('requests the notification permission once there is a reminder', async () => {
        const api = buildApi().on(
            'GET /reminders',
            buildPage([buildTaskReminder()]),
        )
        const { device } = await renderScreen(<DueTodaySection />, {
            api,
            device: createUnaskedDevice(),
        })

        await userEvent.press(
            await screen.findByRole('button', { name: 'Turn on' }),
        )

        expect(device.notifications.permission).toBe('granted')
        expect(screen.queryByText('Turn on')).toBeNull()
    })

    it('does not offer the notification permission without a reminder', async () => {
        await renderScreen(<DueTodaySection />, {
            device: createUnaskedDevice(),
        })

        expect(screen.queryByText('Turn on')).toBeNull()
    })
})

describe('OpenTasksPrompt', () => {
    it("counts only today's open items", async () => {
        const api = buildApi(
            { checklist: buildChecklist(2) },
            { due_on: '2026-12-08' },
        )

        await renderScreen(<OpenTasksPrompt />, { api })

        expect(
            screen.getByText(/^2 checklist items are still open/),
        ).toBeOnTheScreen()
    })

    it('counts the items of the day on which a night shift started', async () => {
        const api = buildApi(
            { due_on: '2026-12-06', checklist: buildChecklist(3) },
            {},
        ).on(
            'GET /time-entries',
            buildPage([
                buildOpenTimeEntry({
                    start: '2026-12-06T22:00:00Z',
                    work_date: '2026-12-06',
                }),
            ]),
        )

        await renderScreen(<OpenTasksPrompt />, { api })

        expect(
            screen.getByText(/^3 checklist items are still open/),
        ).toBeOnTheScreen()
    })
})
