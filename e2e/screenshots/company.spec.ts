import type { Page } from '@playwright/test'

import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { chooseCsvFile } from '../support/employeeImport'
import { expect, test } from '../support/fixtures'
import { generateEmail } from '../support/TestCompany'

async function captureWithText(page: Page, text: string, name: string) {
    await expect(
        page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible()
    await captureScreen(page, name)
}

test('first run', async ({ company, openApp }) => {
    await company.createSite()
    const page = await openApp(company.admin)
    await captureWithText(page, '1 of 3 steps done', 'first-run')

    await page.getByRole('button', { name: 'Add a site' }).click()
    await captureWithText(page, 'Use my location', 'site-new')
})

test('company settings', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/company')
    await captureWithText(page, 'Time zone', 'company')
})

test('employees', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/employees')
    await captureWithText(page, '1 expired', 'employees')

    await page.getByRole('button', { name: 'Ben Walsh' }).click()
    await captureWithText(page, 'Forklift operator', 'employee')

    await page.getByRole('button', { name: 'Deactivate' }).click()
    await captureWithText(page, 'Phone last synced', 'employee-deactivation')

    await page.goto('/employees/new')
    await captureWithText(page, 'Add employee', 'employee-new')
})

test('employee import', async ({ openApp }) => {
    const header = 'Name,Email,Mobile,Role'
    const page = await openApp(DEMO_ADMIN, '/employees/import')
    await captureWithText(page, 'Template', 'employee-import')

    await chooseCsvFile(page, [
        header,
        'Lena Fox,lena@,,',
        'Omar Aziz,omar@example.com,0770,',
    ])
    await captureWithText(page, 'To fix', 'employee-import-errors')

    await chooseCsvFile(page, [
        header,
        'Lena Fox,lena@example.com,,Admin',
        'Omar Aziz,omar@example.com,,',
        `Dan Okafor,${DEMO_EMPLOYEE.email},07700 900123,`,
    ])
    await captureWithText(page, 'Import 3 people', 'employee-import-preview')
})

test('licences', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/licences')
    await captureWithText(page, 'Forklift operator', 'licences')

    await page.getByRole('button', { name: 'Forklift operator' }).click()
    await captureWithText(page, 'Choose file', 'licence-edit')
})

test('sites and jobs', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/sites')
    await captureWithText(page, '100 m radius', 'sites')

    await page.getByRole('button', { name: 'Harbour Tower' }).click()
    await captureWithText(page, 'Framing', 'site')

    await page.getByRole('button', { name: 'Framing' }).click()
    await captureWithText(page, 'Edit task', 'job-task-edit')

    await page.getByRole('button', { name: 'Close' }).click()
    await page.getByRole('button', { name: 'Edit site' }).click()
    await captureWithText(page, 'Use my location', 'site-edit')
})

test('form builder', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/forms')
    await captureWithText(page, '5 questions', 'forms')

    await page.getByRole('button', { name: 'Clinic entry check' }).click()
    await captureWithText(page, 'Question 1', 'form-builder')

    await page.getByRole('button', { name: 'Preview' }).click()
    await captureWithText(page, 'Check answers', 'form-preview')
})

test('team and profile', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/employees')
    await captureWithText(page, 'Aisha Khan', 'team')

    await page.goto('/profile')
    await captureWithText(page, 'CSCS skilled worker card', 'profile')

    await page.goto('/profile/password')
    await captureWithText(page, 'You stay signed in', 'profile-password')

    await page.goto('/profile/email')
    await captureWithText(page, 'Send code', 'profile-email')

    await page.goto('/profile/mobile')
    await captureWithText(page, 'Send code', 'profile-mobile')
})

test('password reset', async ({ openApp }) => {
    const page = await openApp(undefined, '/reset-password')
    await captureWithText(page, 'Send code', 'reset-password')

    await page.getByRole('textbox', { name: 'Email' }).fill(generateEmail())
    await page.getByRole('button', { name: 'Send code' }).click()
    await captureWithText(page, 'Send a new code', 'reset-password-code')
})
