import type { Page } from '@playwright/test'

import { clockInThroughApi } from './support/clockEvents'
import { expect, test } from './support/fixtures'
import {
    getScheduledNotifications,
    setOnline,
    tapNotification,
    waitForNotification,
} from './support/preview'
import type { TestCompany, TestUser } from './support/TestCompany'

function assignTask(
    company: TestCompany,
    assignees: TestUser[],
    fields: object = {},
) {
    return company.admin.api.post('/task-assignments', {
        title: 'Lock the gates',
        due_on: company.getDate(),
        assignee_ids: assignees.map(({ id }) => id),
        ...fields,
    })
}

function clickButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).click()
}

async function getScheduledTimes(page: Page) {
    return (await getScheduledNotifications(page)).map(({ at }) => at)
}

test('a checklist ticked offline with a photo survives a restart and reaches the open board', async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    await company.createEmployee({ name: 'Priya Shah' })
    const adminPage = await openApp(company.admin, '/tasks')

    await test.step('the admin assigns a daily checklist to two people', async () => {
        await clickButton(adminPage, 'Assign task')
        await adminPage.getByLabel('Title').fill('Opening checks')
        await clickButton(adminPage, /^People/)
        await adminPage.getByRole('checkbox', { name: 'Dan Okafor' }).click()
        await adminPage.getByRole('checkbox', { name: 'Priya Shah' }).click()
        await clickButton(adminPage, 'Done')
        await adminPage.getByText('Repeats', { exact: true }).click()
        await adminPage.getByRole('checkbox', { name: 'Saturday' }).click()
        await adminPage.getByRole('checkbox', { name: 'Sunday' }).click()
        await adminPage
            .getByLabel('Add an item')
            .fill('Unlock the gates\nCheck scaffold tags')
        await adminPage
            .getByRole('group', { name: 'Item 2' })
            .getByRole('checkbox', { name: 'Photo required' })
            .click()
        await clickButton(adminPage, 'Assign')
        await expect(adminPage.getByText('0 of 2 people done')).toBeVisible()
    })

    const page = await openApp(dan)
    await test.step('Dan ticks both items offline and restarts the app', async () => {
        await clickButton(page, /^Opening checks/)
        await setOnline(page, false)
        await page.getByRole('checkbox', { name: 'Unlock the gates' }).click()
        await clickButton(page, 'Take photo: Check scaffold tags')
        await expect(page.getByText('2 of 2 done')).toBeVisible()
        await page.reload()
        await expect(
            page.getByText(/photo added · waiting to send/),
        ).toBeVisible()
    })

    await setOnline(page, true)

    await adminPage.getByText('1 of 2 people done').click()
    await clickButton(adminPage, /^Dan Okafor/)
    const photo = adminPage
        .getByRole('img', { name: 'Photo: Check scaffold tags' })
        .last()
    await expect(photo).toBeVisible()
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0)
})

test("a phone in another time zone schedules the reminder at the company's time", async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    await assignTask(company, [dan], { reminder_time: '18:30' })

    const page = await openApp(dan)

    await expect
        .poll(() => getScheduledTimes(page))
        .toContain(new Date(company.getInstant('18:30')).toISOString())
})

test('finishing a task offline cancels its reminders', async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    await assignTask(company, [dan], { reminder_time: '18:30' })
    const page = await openApp(dan)
    await expect.poll(() => getScheduledTimes(page)).toHaveLength(7)
    await clickButton(page, /^Lock the gates/)
    await setOnline(page, false)

    await page.getByRole('checkbox', { name: 'Lock the gates' }).click()

    await expect.poll(() => getScheduledTimes(page)).toEqual([])
})

test("tapping an admin's reminder opens the overdue task", async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    await assignTask(company, [dan], { due_on: company.getDate(-1) })
    const page = await openApp(dan)
    const adminPage = await openApp(company.admin, '/tasks')

    await clickButton(adminPage, 'Remind Dan Okafor')
    await tapNotification(page, 'Overdue since')

    await expect(
        page.getByRole('checkbox', { name: 'Lock the gates' }),
    ).toBeVisible()
})

test('a notification for a tab opens it from a pushed screen', async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    const page = await openApp(dan, '/sync')
    await assignTask(company, [dan], {
        due_on: company.getDate(30),
        repeat_weekdays: [0],
    })

    await tapNotification(page, 'New task: Lock the gates')

    await expect(page.getByText('No tasks for you')).toBeVisible()
})

test('a person added to the roster gets the task of the site', async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    const site = await company.createSite()
    await assignTask(company, [], { site_id: site.id })
    const page = await openApp(dan)

    await company.createShift(dan, site)

    // The worker follows the roster every 30 seconds.
    await expect(
        page.getByRole('button', { name: /^Lock the gates/ }),
    ).toBeVisible({ timeout: 90_000 })
    await waitForNotification(page, 'New task: Lock the gates')
})

test("stopping a task removes it from the assignee's open list", async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    const assignment = await assignTask(company, [dan])
    const page = await openApp(dan, '/tasks')
    await expect(
        page.getByRole('button', { name: /^Lock the gates/ }),
    ).toBeVisible()
    const adminPage = await openApp(
        company.admin,
        `/task-assignments/${assignment.id}`,
    )

    await clickButton(adminPage, 'More actions')
    await clickButton(adminPage, 'Stop task')
    await adminPage
        .getByRole('alertdialog')
        .getByRole('button', { name: 'Stop task' })
        .click()

    await expect(page.getByText('No tasks for you')).toBeVisible()
})

test('open checklist items prompt at clock-out without blocking it', async ({
    company,
    openApp,
}) => {
    const dan = await company.createEmployee()
    const shift = await company.createShift(dan, await company.createSite())
    await clockInThroughApi(dan, { shift_id: shift.id })
    await assignTask(company, [dan])
    const page = await openApp(dan)

    await clickButton(page, 'Clock Out')
    await expect(page.getByText('1 checklist item is still open')).toBeVisible()
    await clickButton(page, 'Take photo')

    await expect
        .poll(() => dan.api.list('/time-entries'))
        .toMatchObject([{ status: 'submitted' }])
})
