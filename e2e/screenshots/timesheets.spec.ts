import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'
import { recordMorning, recordRefusedEvents } from '../support/timeEntries'

test('employee timesheet', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/timesheet')
    await page.getByRole('button', { name: 'Previous week' }).click()
    await expect(page.getByText('By job and task')).toBeVisible()
    await captureScreen(page, 'timesheet-employee')

    await page.getByRole('button', { name: 'Add entry' }).click()
    await expect(page.getByRole('textbox', { name: 'Reason' })).toBeVisible()
    await captureScreen(page, 'time-entry-new')
})

test('team timesheet', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/timesheet')
    await expect(page.getByRole('group', { name: /^Total/ })).toBeVisible()
    await captureScreen(page, 'timesheet-admin')

    await page.getByRole('radio', { name: 'Day' }).click()
    await page.getByRole('button', { name: 'Previous day' }).click()
    await expect(page.getByText('By person')).toBeVisible()
    await captureScreen(page, 'timesheet-admin-day')

    await page.getByRole('button', { name: 'Payroll export' }).click()
    await page.getByRole('checkbox', { name: 'This week' }).click()
    await expect(page.getByText('Entries in the file')).toBeVisible()
    await captureScreen(page, 'payroll-export')
})

test('entry review', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/time-entries?flagged=true')
    const entryRow = page.getByRole('button', { name: /Dan Okafor/ })
    await expect(entryRow).toBeVisible()
    await captureScreen(page, 'time-entries')

    await entryRow.click()
    await expect(
        page.getByRole('button', { name: 'Clock-out photo' }),
    ).toBeVisible()
    await captureScreen(page, 'time-entry')

    await page.getByRole('button', { name: 'Form answers and history' }).click()
    await expect(page.getByText('Status: Working → Waiting')).toBeVisible()
    await captureScreen(page, 'time-entry-history')
})

test('entry corrections', async ({ company, openApp }) => {
    const employee = await company.createEmployee()
    const job = await company.createJob(await company.createSite())
    const entryId = await recordMorning(company, employee, job)
    await recordRefusedEvents(company, employee, job)

    const page = await openApp(company.admin, '/refused-clock-events')
    await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible()
    await captureScreen(page, 'refused-clock-events')

    await page.goto(`/time-entries/${entryId}`)
    await page.getByRole('button', { name: 'Reject' }).click()
    await expect(
        page.getByRole('button', { name: 'Reject entry' }),
    ).toBeInViewport()
    await captureScreen(page, 'time-entry-reject')

    await page.goto(`/time-entries/${entryId}/edit`)
    await expect(page.getByRole('textbox', { name: 'Reason' })).toBeVisible()
    await captureScreen(page, 'time-entry-edit')
})
