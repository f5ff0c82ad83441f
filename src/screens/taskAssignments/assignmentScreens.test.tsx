import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import type { TaskAssignment, TaskBoard } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import {
    buildAssignment,
    buildTaskItem,
    TASK_TEST_TIME,
} from '../../test/builders/tasks'
import { buildErrorResponse, buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import AssignmentScreen from './AssignmentScreen'
import { parseChecklistLines } from './assignmentValues'
import CopyAssignmentScreen from './CopyAssignmentScreen'
import EditAssignmentScreen from './EditAssignmentScreen'
import NewAssignmentScreen from './NewAssignmentScreen'
import { TaskBoardList } from './TaskBoardList'

const ASSIGNMENT_PATH = '/task-assignments/assignment-1'

function buildApi(overrides: Partial<TaskAssignment> = {}) {
    const assignment = buildAssignment(overrides)
    return new FakeApi()
        .on(`GET ${ASSIGNMENT_PATH}`, assignment)
        .on(`PATCH ${ASSIGNMENT_PATH}`, assignment)
}

function renderAsAdmin(element: ReactElement, api?: FakeApi) {
    return renderScreen(element, {
        api,
        user: buildAdmin(),
        params: { id: 'assignment-1' },
    })
}

async function pressButton(name: string | RegExp) {
    await userEvent.press(await screen.findByRole('button', { name }))
}

beforeEach(() => {
    jest.useFakeTimers({ now: TASK_TEST_TIME })
})

describe('assignment form', () => {
    async function saveChecklist(api: FakeApi) {
        await pressButton('Save')
        return api.getRequests(`PATCH ${ASSIGNMENT_PATH}`)[0]?.body.checklist
    }

    it('turns pasted lines into items', async () => {
        await renderAsAdmin(<NewAssignmentScreen />)

        await userEvent.paste(
            screen.getByLabelText('Add an item'),
            '- Gates\n- Alarm',
        )

        expect(screen.getByText('2 items')).toBeOnTheScreen()
        expect(screen.getByDisplayValue('Alarm')).toBeOnTheScreen()
    })

    it.each([
        ['Move Item 2 up', 'Alarm\nGates'],
        ['Remove Item 1', 'Alarm'],
    ])('saves the result of "%s"', async (buttonName, expectedLines) => {
        const api = buildApi({ checklist: parseChecklistLines('Gates\nAlarm') })
        await renderAsAdmin(<EditAssignmentScreen />, api)

        await pressButton(buttonName)

        expect(await saveChecklist(api)).toEqual(
            parseChecklistLines(expectedLines),
        )
    })

    it('marks an item as requiring a photo', async () => {
        const api = buildApi({ checklist: parseChecklistLines('Gates') })
        await renderAsAdmin(<EditAssignmentScreen />, api)

        await userEvent.press(
            await screen.findByRole('checkbox', { name: 'Photo required' }),
        )

        expect(await saveChecklist(api)).toEqual([
            { text: 'Gates', requires_photo: true },
        ])
    })

    it('sends only the changed fields of an edit', async () => {
        const api = buildApi({ reminder_time: '07:15:00' })
        await renderAsAdmin(<EditAssignmentScreen />, api)
        await userEvent.paste(
            await screen.findByLabelText('Title'),
            'Closing checks',
        )

        await pressButton('Save')

        expect(api.getRequests(`PATCH ${ASSIGNMENT_PATH}`)[0]?.body).toEqual({
            title: 'Closing checks',
        })
    })

    it('reuses its id for a retry after a lost response', async () => {
        const { api } = await renderAsAdmin(
            <CopyAssignmentScreen />,
            buildApi(),
        )
        await pressButton('Assign')

        await pressButton('Assign')

        const [firstRequest, retryRequest] = api.getRequests(
            'POST /task-assignments',
        )
        expect(firstRequest?.body.id).toEqual(expect.any(String))
        expect(retryRequest?.body.id).toBe(firstRequest?.body.id)
    })

    it('omits deactivated people from a copy', async () => {
        const api = buildApi({
            assignee_ids: ['user-1', 'user-2'],
            assignees: [
                { id: 'user-1', name: 'Dan Okafor', active: true },
                { id: 'user-2', name: 'Tom Berg', active: false },
            ],
        })
        await renderAsAdmin(<CopyAssignmentScreen />, api)

        await pressButton('Assign')

        expect(api.getRequests('POST /task-assignments')).toMatchObject([
            { body: { assignee_ids: ['user-1'] } },
        ])
    })

    it('keeps its content when the server refuses it', async () => {
        const api = buildApi().on(
            `PATCH ${ASSIGNMENT_PATH}`,
            buildErrorResponse(400, {
                attr: 'due_on',
                detail: 'This task is already due.',
            }),
        )
        await renderAsAdmin(<EditAssignmentScreen />, api)
        await userEvent.paste(
            await screen.findByLabelText('Title'),
            'Closing checks',
        )

        await pressButton('Save')

        expect(
            await screen.findByText('This task is already due.'),
        ).toBeOnTheScreen()
        expect(screen.getByLabelText('Title')).toHaveDisplayValue(
            'Closing checks',
        )
    })

    it('starts from a template', async () => {
        const template = buildAssignment({
            title: 'Night patrol',
            checklist: parseChecklistLines('Fire exits'),
        })
        await renderAsAdmin(
            <NewAssignmentScreen />,
            buildApi().on('GET /task-templates', buildPage([template])),
        )

        await pressButton('Start from a template')
        await userEvent.press(screen.getByText('Night patrol'))

        expect(screen.getByLabelText('Title')).toHaveDisplayValue(
            'Night patrol',
        )
        expect(screen.getByDisplayValue('Fire exits')).toBeOnTheScreen()
    })
})

describe('AssignmentScreen', () => {
    it('charts the completion of a repeating task', async () => {
        const api = buildApi({ repeat_weekdays: [0, 6] }).on(
            'GET /task-items/completion',
            {
                days: [
                    {
                        due_on: '2026-12-06',
                        assignee_count: 2,
                        finished_count: 2,
                    },
                    {
                        due_on: '2026-12-07',
                        assignee_count: 2,
                        finished_count: 1,
                    },
                ],
            },
        )

        await renderAsAdmin(<AssignmentScreen />, api)

        expect(await screen.findByText('75% done')).toBeOnTheScreen()
        expect(
            screen.getByLabelText('Mon, Dec 7: 1 of 2 people done'),
        ).toBeOnTheScreen()
    })

    it('does not stop the task when the confirmation is cancelled', async () => {
        const { api } = await renderAsAdmin(<AssignmentScreen />, buildApi())

        await pressButton('More actions')
        await pressButton(/Stop task/)
        await pressButton('Cancel')

        expect(api.getRequests(`POST ${ASSIGNMENT_PATH}/stop`)).toEqual([])
    })

    it('offers no reminder for a missed repeat', async () => {
        const api = buildApi({ repeat_weekdays: [6] }).on(
            'GET /task-item-summaries',
            buildPage([
                buildTaskItem({ due_on: '2026-12-06', is_repeating: true }),
            ]),
        )

        await renderAsAdmin(<AssignmentScreen />, api)

        expect(await screen.findByText('Missed')).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: /Remind/ })).toBeNull()
    })

    it('offers no edit for a stopped task', async () => {
        await renderAsAdmin(
            <AssignmentScreen />,
            buildApi({ stopped_at: '2026-12-07T06:00:00Z' }),
        )

        expect(await screen.findByText('Stopped')).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull()
    })
})

describe('TaskBoardList', () => {
    function renderBoard(overrides: Partial<TaskBoard>, api?: FakeApi) {
        const counts = { done: 5, todo: 0, overdue: 9, missed: 2 }
        const board = {
            date: '2026-12-07',
            counts,
            overdue_items: [],
            assignments: [],
            ...overrides,
        }
        return renderAsAdmin(
            <TaskBoardList
                board={board}
                filters={{ siteId: 'site-1' }}
                onRefresh={jest.fn()}
            />,
            api,
        )
    }

    it('counts missed tasks on a past day', async () => {
        await renderBoard({ date: '2026-12-06' })

        expect(screen.getByLabelText('Missed 2')).toBeOnTheScreen()
    })

    it("opens the admin's own tasks", async () => {
        const api = new FakeApi().on(
            'GET /task-items',
            buildPage([buildTaskItem()]),
        )
        const { getRoute } = await renderBoard({}, api)

        await pressButton(/My tasks/)

        expect(getRoute()).toMatchObject({ pathname: '/my-tasks' })
    })

    it('opens all overdue tasks with the current filter', async () => {
        const { getRoute } = await renderBoard({
            overdue_items: [buildTaskItem({ due_on: '2026-12-06' })],
        })

        await pressButton('See all')

        expect(getRoute()).toMatchObject({
            pathname: '/task-list',
            params: { state: 'overdue', siteId: 'site-1' },
        })
    })
})
