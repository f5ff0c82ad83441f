import type { Page } from '@playwright/test'

import { captureScreen } from '../support/captureScreen'
import { clockInThroughApi } from '../support/clockEvents'
import { expect, test } from '../support/fixtures'
import type { TestCompany, TestUser } from '../support/TestCompany'
import { recordMorning } from '../support/timeEntries'

const EMPLOYEE_TABS = [
    { name: 'home', path: '/', expectedText: 'Fichar salida' },
    { name: 'schedule', path: '/schedule', expectedText: 'Torre del Puerto' },
    { name: 'timesheet', path: '/timesheet', expectedText: 'Torre del Puerto' },
    { name: 'tasks', path: '/tasks', expectedText: 'Cerrar los accesos' },
    { name: 'feed', path: '/feed', expectedText: 'Trabajo en altura' },
]

// The language is saved in the user's profile, so these tests avoid the shared demo accounts.
test.use({ companyName: 'Construcciones Norte' })

/** Returns a clocked-in employee who has a shift, earlier hours, a task and a talk to sign. */
async function createWorkingEmployee(company: TestCompany): Promise<TestUser> {
    const employee = await company.createEmployee({ name: 'Lucía Fernández' })
    const site = await company.createSite({ name: 'Torre del Puerto' })
    const job = await company.createJob(site, { name: 'Acabados' })
    const shift = await company.createShift(employee, site, { job_id: job.id })
    await recordMorning(company, employee, job)
    await clockInThroughApi(employee, { shift_id: shift.id })
    await company.admin.api.post('/task-assignments', {
        title: 'Cerrar los accesos',
        due_on: company.getDate(),
        assignee_ids: [employee.id],
    })
    await company.admin.api.post('/posts', {
        kind: 'toolbox',
        title: 'Trabajo en altura',
        body: 'Revisa la etiqueta del andamio antes de subir.',
        requires_signature: true,
    })
    return employee
}

async function chooseSpanish(settingsPage: Page): Promise<void> {
    await settingsPage.getByRole('button', { name: 'Language' }).click()
    await settingsPage.getByRole('radio', { name: 'Español' }).click()
    await expect(
        settingsPage.getByRole('button', { name: 'Apariencia' }),
    ).toBeVisible()
}

test('employee tabs in Spanish', async ({ company, openApp }) => {
    const page = await openApp(
        await createWorkingEmployee(company),
        '/settings',
    )
    await chooseSpanish(page)

    for (const { name, path, expectedText } of EMPLOYEE_TABS) {
        await page.goto(path)
        await expect(page.getByText(expectedText).first()).toBeVisible()
        await captureScreen(page, `spanish-${name}`)
    }
})

test('dashboard in Spanish', async ({ company, openApp }) => {
    await createWorkingEmployee(company)
    const page = await openApp(company.admin, '/settings')
    await chooseSpanish(page)

    await page.goto('/')
    await expect(page.getByText('1 registro')).toBeVisible()
    await captureScreen(page, 'spanish-dashboard')
})
