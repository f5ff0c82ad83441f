import type { Page } from '@playwright/test'

import type { ApiRecord } from './support/ApiClient'
import { clockInThroughApi, clockOutThroughApi } from './support/clockEvents'
import { test as baseTest, expect } from './support/fixtures'
import {
    pickDateTime,
    setOnline,
    tapNotification,
    waitForSharedFile,
} from './support/preview'
import type { TestUser } from './support/TestCompany'
import { recordMorning, recordRefusedEvents } from './support/timeEntries'

interface Fixtures {
    readonly job: ApiRecord
    readonly employee: TestUser
    /** The route, in the app and in the API, of the employee's submitted entry of 4 hours. */
    readonly entryPath: string
}

const test = baseTest.extend<Fixtures>({
    job: async ({ company }, provide) =>
        provide(await company.createJob(await company.createSite())),
    employee: async ({ company }, provide) =>
        provide(await company.createEmployee()),
    entryPath: async ({ company, employee, job }, provide) =>
        provide(`/time-entries/${await recordMorning(company, employee, job)}`),
})

function getButton(page: Page, name: string) {
    return page.getByRole('button', { name, exact: true })
}

async function pickTime(page: Page, fieldName: string, time: string) {
    await page.getByRole('button', { name: fieldName }).click()
    await pickDateTime(page, time)
}

async function saveWithReason(page: Page, reason: string) {
    await page.getByRole('textbox', { name: 'Reason' }).fill(reason)
    await getButton(page, 'Save').click()
}

test('a rejection is refused without a comment and accepted with one', async ({
    company,
    entryPath,
    openApp,
}) => {
    const page = await openApp(company.admin, entryPath)

    await getButton(page, 'Reject').click()
    await getButton(page, 'Reject entry').click()
    await expect(page.getByText('This is required.')).toBeVisible()
    expect(await company.admin.api.get(entryPath)).toMatchObject({
        status: 'submitted',
    })

    await page
        .getByRole('textbox', { name: 'Comment' })
        .fill('You left at 10:30')
    await getButton(page, 'Reject entry').click()
    await expect(page.getByText('Rejected', { exact: true })).toBeVisible()
})

test('an approved entry has no edit control for the employee', async ({
    company,
    employee,
    entryPath,
    openApp,
}) => {
    const page = await openApp(employee, '/timesheet')
    await page.getByRole('button', { name: /7:00\sAM – 11:00\sAM/ }).click()
    await expect(getButton(page, 'Edit entry')).toBeVisible()

    await company.admin.api.post(`${entryPath}/approve`)

    await expect(
        page.getByText('Approved', { exact: true }).last(),
    ).toBeVisible()
    await expect(
        page.getByRole('button', { name: /Edit|Correct|Reopen/ }),
    ).toHaveCount(0)
})

test('an employee corrects a rejected entry from its notification', async ({
    company,
    employee,
    entryPath,
    openApp,
}) => {
    const page = await openApp(employee)
    await company.admin.api.post(`${entryPath}/reject`, {
        review_comment: 'You left at 10:30',
    })

    await tapNotification(page, 'You left at 10:30')
    await getButton(page, 'Correct entry').click()
    await pickTime(page, 'End time', '10:30')
    await saveWithReason(page, 'Clocked out from the van')

    await expect(page.getByText('As clocked: 7:00 AM – 11:00 AM')).toBeVisible()
    await getButton(page, 'Form answers and history').click()
    await expect(page.getByText('End: 11:00 AM → 10:30 AM')).toBeVisible()
})

test('an employee adds missing hours', async ({
    company,
    employee,
    openApp,
}) => {
    await company.createSite()
    const page = await openApp(employee, '/timesheet')

    await getButton(page, 'Add missing hours').click()
    await pickTime(page, 'Start time', '06:00')
    await pickTime(page, 'End time', '11:30')
    await page.getByRole('button', { name: 'Site' }).click()
    await page.getByRole('radio', { name: 'Harbour Tower' }).click()
    await saveWithReason(page, 'My phone was flat')

    await expect(page.getByRole('group', { name: 'Total 5:30' })).toBeVisible()
})

test('an employee reads their timesheet after an offline restart', async ({
    company,
    employee,
    job,
    openApp,
}) => {
    await recordMorning(company, employee, job)
    const page = await openApp(employee, '/timesheet')
    const total = page.getByRole('group', { name: 'Total 4:00' })
    await expect(total).toBeVisible()

    await setOnline(page, false)
    await page.reload()

    await expect(total).toBeVisible()
})

test('an admin closes a forgotten entry', async ({
    company,
    employee,
    job,
    openApp,
}) => {
    const inEvent = await clockInThroughApi(employee, {
        job_id: job.id,
        at: company.getInstant('07:00', -1),
    })
    const page = await openApp(
        company.admin,
        `/time-entries/${inEvent.time_entry_id}`,
    )

    await getButton(page, 'Close entry').click()
    await pickTime(page, 'End time', '15:30')
    await saveWithReason(page, 'Forgot to clock out')

    await expect(page.getByLabel('Paid hours 8:30')).toBeVisible()
})

test('an admin adds an entry from a refused clock-in', async ({
    company,
    employee,
    job,
    openApp,
}) => {
    await recordMorning(company, employee, job)
    await recordRefusedEvents(company, employee, job)
    const page = await openApp(company.admin, '/timesheet')

    await getButton(page, 'View').click()
    await expect(getButton(page, 'Clock-in photo')).toBeVisible()
    await getButton(page, 'Add entry').click()
    await pickTime(page, 'Start time', '11:00')
    await saveWithReason(page, 'Second visit')

    await expect(page.getByText('No refused clock-ins')).toBeVisible()
    expect(await employee.api.get('/time-entries/summary')).toMatchObject({
        paid_minutes: 285,
    })
})

test('review mode moves to the next entry after each decision', async ({
    company,
    employee,
    job,
    openApp,
}) => {
    await recordMorning(company, employee, job)
    const otherEmployee = await company.createEmployee({ name: 'Mia Lopez' })
    await clockOutThroughApi(
        otherEmployee,
        await clockInThroughApi(otherEmployee, {
            job_id: job.id,
            is_mocked: true,
        }),
    )
    const page = await openApp(company.admin, '/time-entries?status=submitted')

    await getButton(page, 'Review flagged entries').click()
    for (const name of ['Mia Lopez', 'Dan Okafor']) {
        await expect(page.getByRole('heading', { name })).toBeVisible()
        await getButton(page, 'Approve').click()
    }

    await expect(
        page.getByRole('heading', { name: 'Nothing to review' }),
    ).toBeVisible()
})

test('approving all clean entries and sharing the export takes five taps from the dashboard', async ({
    company,
    employee,
    job,
    openApp,
}) => {
    await recordMorning(company, employee, job)
    const otherEmployee = await company.createEmployee({ name: '=Zoë Núñez' })
    await clockOutThroughApi(
        otherEmployee,
        await clockInThroughApi(otherEmployee, { job_id: job.id }),
    )
    const page = await openApp(company.admin)

    await page.getByRole('button', { name: /2 time entries/ }).click()
    await getButton(page, 'Approve all clean entries').click()
    await getButton(page, 'Approve').click()
    await getButton(page, 'Export').click()
    await expect(
        page.getByText('1 entry in these dates is not approved'),
    ).toBeVisible()
    await getButton(page, 'Share CSV').click()

    const { buffer } = await waitForSharedFile(page)
    expect(buffer.toString().split('\r\n')).toEqual([
        expect.stringMatching(/^\uFEFFemployee_number,/),
        expect.stringContaining(`,'=Zoë Núñez,${company.getDate()},`),
        '',
    ])
})
