import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'

test('employee tasks', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/tasks')
    await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible()
    await captureScreen(page, 'tasks')

    await page
        .getByRole('button', { name: 'Site opening checks' })
        .first()
        .click()
    await expect(page.getByText('Photo required')).toBeVisible()
    await captureScreen(page, 'task-checklist')

    await page
        .getByRole('button', { name: 'Note and photo: Check scaffold tags' })
        .click()
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport()
    await captureScreen(page, 'task-item-proof')
})

test('task board', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/tasks')
    await expect(page.getByText('Fire door round')).toBeVisible()
    await captureScreen(page, 'task-board')

    await page.getByRole('button', { name: 'Filter', exact: true }).click()
    await page.getByRole('button', { name: 'Previous day' }).click()
    await expect(page.getByText('Missed')).toBeVisible()
    await captureScreen(page, 'task-board-past')

    await page.getByRole('button', { name: 'By person' }).click()
    await expect(
        page.getByRole('heading', { name: 'Tasks by person' }),
    ).toBeVisible()
    await expect(
        page.getByRole('button', { name: 'Remind Dan Okafor' }),
    ).toBeVisible()
    await captureScreen(page, 'tasks-by-person')
})

test('task assignment', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/tasks')
    await page.getByRole('button', { name: 'Site opening checks' }).click()
    await expect(page.getByText('Last 14 days')).toBeVisible()
    await captureScreen(page, 'task-assignment')

    await page.getByRole('button', { name: /^Dan Okafor/ }).click()
    await expect(page.getByText('Send a reminder now')).toBeVisible()
    await captureScreen(page, 'task-review')

    await page.getByText('Test the emergency lights').click()
    await expect(page.getByText('Ticked by Dan Okafor')).toBeInViewport()
    await captureScreen(page, 'task-item-history')
})

test('assignment list, templates and form', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/task-assignments')
    await expect(page.getByText('Van stock count')).toBeVisible()
    await captureScreen(page, 'task-assignments')

    await page.getByText('Templates', { exact: true }).click()
    await expect(page.getByText('Night patrol')).toBeVisible()
    await captureScreen(page, 'task-templates')

    await page.getByText('Site closing checks').click()
    await page.getByText('Repeats', { exact: true }).click()
    await captureScreen(page, 'task-form')

    await page
        .getByRole('button', { name: 'Save as a template' })
        .scrollIntoViewIfNeeded()
    await captureScreen(page, 'task-form-checklist')
})

test('assignment edit', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/task-assignments')
    await page.getByText('Ward cleaning round').click()
    await page.getByRole('button', { name: 'Edit' }).click()
    await expect(page.getByLabel('Title')).toBeVisible()
    await captureScreen(page, 'task-edit')
})

test("an admin's own tasks", async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/my-tasks')
    await expect(page.getByText('No tasks for you')).toBeVisible()
    await captureScreen(page, 'tasks-empty')
})

test('task board of an admin who has a task', async ({ company, openApp }) => {
    await company.admin.api.post('/task-assignments', {
        title: 'Lock the gates',
        due_on: company.getDate(),
        assignee_ids: [company.admin.id],
    })
    const page = await openApp(company.admin, '/tasks')
    await expect(page.getByText('1 task to do')).toBeVisible()
    await captureScreen(page, 'task-board-own-tasks')
})
