import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import {
    pickDateTime,
    setOnline,
    tapNotification,
    waitForNotification,
} from './support/preview'
import type { TestCompany } from './support/TestCompany'

/** Creates Dan Okafor with a published shift today from 14:00 to 18:00. */
async function createRosteredEmployee(company: TestCompany, shiftFields = {}) {
    const site = await company.createSite()
    const employee = await company.createEmployee()
    const shift = await company.createShift(employee, site, {
        start: company.getInstant('14:00'),
        end: company.getInstant('18:00'),
        ...shiftFields,
    })
    return { site, employee, shift }
}

async function startNewShift(page: Page, names: readonly string[]) {
    await page.getByRole('button', { name: 'Add shift' }).click()
    await page.getByRole('button', { name: 'People', exact: true }).click()
    for (const name of names) {
        await page.getByRole('checkbox', { name }).click()
    }
    await page.getByRole('button', { name: 'Done' }).click()
    await page.getByRole('button', { name: /^Site(:|$)/ }).click()
    await page.getByRole('radio', { name: 'Harbour Tower' }).click()
}

test('a shift that overlaps another for the same employee shows a validation error', async ({
    company,
    openApp,
}) => {
    await createRosteredEmployee(company)
    const page = await openApp(company.admin, '/schedule')

    await startNewShift(page, ['Dan Okafor'])
    await page.getByRole('button', { name: 'Save shift' }).click()

    await expect(page.getByRole('alert')).toContainText(
        /overlaps another shift: Dan Okafor is at Harbour Tower on .* 14:00 – 18:00/,
    )
})

test('one form creates night shifts for several people on several days', async ({
    company,
    openApp,
}) => {
    await company.createSite()
    await company.createEmployee({ name: 'Dan Okafor' })
    await company.createEmployee({ name: 'Priya Shah' })
    const page = await openApp(company.admin, '/schedule')
    await page.getByRole('button', { name: 'Next week' }).click()
    await page.getByRole('radio', { name: /^Monday/ }).click()

    await startNewShift(page, ['Dan Okafor', 'Priya Shah'])
    await page.getByRole('checkbox', { name: /^Tuesday/ }).click()
    await page.getByRole('button', { name: /^Start/ }).click()
    await pickDateTime(page, '22:00')
    await page.getByRole('button', { name: /^End/ }).click()
    await pickDateTime(page, '06:00')
    await page.getByRole('button', { name: 'Save 4 shifts' }).click()

    await expect(page.getByText('4 draft shifts this week')).toBeVisible()
    await expect(page.getByText('10:00 PM – 6:00 AM Tue')).toHaveCount(2)
})

test('a copied week reaches the employee once it is published', async ({
    company,
    openApp,
}) => {
    const { site, employee } = await createRosteredEmployee(company)
    await company.createShift(employee, site, {
        start: company.getInstant('19:00'),
        end: company.getInstant('21:00'),
    })
    const employeePage = await openApp(employee)
    const adminPage = await openApp(company.admin, '/schedule')

    await adminPage
        .getByRole('button', { name: /Dan Okafor/ })
        .first()
        .waitFor()
    await adminPage.getByRole('button', { name: 'Copy week' }).click()
    await adminPage.getByRole('button', { name: 'Copy shifts' }).click()
    await adminPage.getByRole('button', { name: 'Publish' }).click()
    await adminPage.getByText('Publish 2 shifts?').waitFor()
    await adminPage.getByRole('button', { name: 'Publish' }).last().click()
    await tapNotification(employeePage, 'You have 2 new shifts')

    const weekButton = { name: /pick a date/ }
    await expect(employeePage.getByRole('button', weekButton)).toHaveText(
        await adminPage.getByRole('button', weekButton).innerText(),
    )
    await expect(
        employeePage.getByRole('group', { name: 'Hours 6:00' }),
    ).toBeVisible()
})

test('an employee sees the schedule and a shift after restarting offline', async ({
    company,
    openApp,
}) => {
    const { employee } = await createRosteredEmployee(company, {
        note: 'Use the east gate',
    })
    const page = await openApp(employee, '/schedule')
    const shiftRow = page.getByRole('button', { name: /2:00\sPM – 6:00\sPM/ })
    await shiftRow.waitFor()
    await page.waitForFunction(() =>
        JSON.stringify(localStorage).includes('Use the east gate'),
    )

    await setOnline(page, false)
    await page.reload()
    await shiftRow.click()

    await expect(page.getByText('Use the east gate')).toBeVisible()
    await expect(page.getByRole('img', { name: 'Map' })).toBeVisible()
})

test('reassigning a shift takes it off the first employee’s open schedule', async ({
    company,
    openApp,
}) => {
    const { employee, shift } = await createRosteredEmployee(company)
    await company.createEmployee({ name: 'Priya Shah' })
    const employeePage = await openApp(employee, '/schedule')
    await employeePage
        .getByRole('button', { name: /2:00\sPM – 6:00\sPM/ })
        .waitFor()
    const adminPage = await openApp(company.admin, `/shifts/${shift.id}`)

    await adminPage.getByRole('button', { name: 'Reassign' }).click()
    await adminPage.getByRole('radio', { name: 'Priya Shah' }).click()

    await expect(
        adminPage.getByRole('button', { name: 'Priya Shah' }),
    ).toBeVisible()
    await waitForNotification(employeePage, 'Your shift was cancelled')
    await expect(employeePage.getByText('No shifts this week')).toBeVisible()
})

test('moving a shift to another site returns to the replacement shift', async ({
    company,
    openApp,
}) => {
    await createRosteredEmployee(company)
    await company.createSite({ name: 'City Clinic' })
    const page = await openApp(company.admin, '/schedule')
    await page.getByRole('button', { name: /Dan Okafor/ }).click()

    await page.getByRole('button', { name: 'Edit shift' }).click()
    await page.getByRole('button', { name: 'Site: Harbour Tower' }).click()
    await page.getByRole('radio', { name: 'City Clinic' }).click()
    await page.getByRole('button', { name: 'Save', exact: true }).click()

    await expect(
        page.getByRole('heading', { name: 'City Clinic' }),
    ).toBeVisible()
    await page.getByRole('button', { name: 'Back' }).click()
    await expect(page.getByRole('button', { name: 'Add shift' })).toBeVisible()
})
