import type { Page } from '@playwright/test'

import { ApiClient } from './support/ApiClient'
import { clockInThroughApi } from './support/clockEvents'
import { pressButton } from './support/clockFlow'
import { chooseCsvFile } from './support/employeeImport'
import { expect, signIn, test } from './support/fixtures'
import { pickDateTime } from './support/preview'
import { generateEmail } from './support/TestCompany'

const NEW_PASSWORD = 'a-new-long-password'

function fillField(page: Page, name: string, value: string) {
    return page.getByRole('textbox', { name, exact: true }).fill(value)
}

async function findSentCode(recipient: string): Promise<string> {
    const messages = await new ApiClient().list<{ body: string }>(
        `/dev/messages?recipient=${encodeURIComponent(recipient)}`,
    )
    return (
        /code is (\d{6})/.exec(messages.map(({ body }) => body).join())?.[1] ??
        ''
    )
}

async function fillSentCode(page: Page, recipient: string) {
    await expect.poll(() => findSentCode(recipient)).not.toBe('')
    await fillField(page, '6-digit code', await findSentCode(recipient))
}

async function addSiteWithJob(page: Page) {
    await page.getByRole('button', { name: /Add a site/ }).click()
    await fillField(page, 'Site name', 'North Gate')
    await fillField(page, 'Coordinates', '51.5, -0.1')
    await pressButton(page, 'Save')
    await pressButton(page, 'Add job')
    await fillField(page, 'Job name', 'Gatehouse')
    await pressButton(page, 'Save')
    await expect(page.getByRole('dialog')).toBeHidden()
    await pressButton(page, 'Back')
}

async function addFormWithNumberQuestion(page: Page) {
    await page.goto('/forms')
    await pressButton(page, 'New form')
    await fillField(page, 'Form name', 'Gate check')
    await pressButton(page, 'Sites')
    await page.getByRole('checkbox', { name: 'North Gate' }).click()
    await pressButton(page, 'Done')
    await fillField(page, 'Question', 'Radio number')
    await pressButton(page, 'Answer: Text')
    await page.getByRole('radio', { name: 'Number' }).click()
    await page.getByRole('switch', { name: 'Required' }).click()
    await pressButton(page, 'Save')
    await expect(page.getByText('1 question · North Gate')).toBeVisible()
    await pressButton(page, 'Back')
}

async function importEmployee(page: Page, email: string) {
    await page.getByRole('button', { name: /Add people/ }).click()
    await pressButton(page, 'Import from a spreadsheet')
    await chooseCsvFile(page, ['Name;Email', `Mia Lopez;${email}`])
    await pressButton(page, 'Import 1 person')
    await expect(page.getByRole('button', { name: 'Mia Lopez' })).toBeVisible()
}

async function setPasswordFromCode(page: Page, email: string) {
    await pressButton(page, 'Set or reset password')
    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible()
    await fillField(page, 'Email', email)
    await pressButton(page, 'Send code')
    await fillSentCode(page, email)
    await fillField(page, 'New password', NEW_PASSWORD)
    await pressButton(page, 'Save and sign in')
}

test('an imported employee of a new company sets a password and clocks in with the site’s form', async ({
    company,
    openApp,
}) => {
    const email = generateEmail()
    const adminPage = await openApp(company.admin)
    await addSiteWithJob(adminPage)
    await addFormWithNumberQuestion(adminPage)
    await importEmployee(adminPage, email)
    const page = await openApp()
    await setPasswordFromCode(page, email)

    await pressButton(page, 'Clock In')
    await page.getByRole('button', { name: /Gatehouse/ }).click()
    await pressButton(page, 'Take photo')
    await fillField(page, 'Radio number', '12,5')
    await pressButton(page, 'Finish clocking in')
    await pressButton(page, 'Done')

    await expect
        .poll(() => company.admin.api.list('/time-entries'))
        .toHaveLength(1)
    const [entry] = await company.admin.api.list('/time-entries')
    expect(
        await company.admin.api.get(`/time-entries/${entry?.id ?? ''}`),
    ).toMatchObject({
        user_name: 'Mia Lopez',
        evidence: {
            clock_events: [
                { form_answers: [{ label: 'Radio number', value: 12.5 }] },
            ],
        },
    })
})

test('dragging the radius slider past its end selects 2,000 m', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const page = await openApp(company.admin, `/sites/${site.id}/edit`)

    await page.getByRole('slider', { name: 'Radius' }).hover()
    await page.mouse.down()
    await page.getByRole('button', { name: 'Make the circle larger' }).hover()
    await page.mouse.up()

    await expect(page.getByText(/2,?000 m radius/)).toBeVisible()
})

test('deactivation warns about an open entry and signs the employee out', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    const shift = await company.createShift(
        employee,
        await company.createSite(),
    )
    await clockInThroughApi(employee, { shift_id: shift.id })
    const employeePage = await openApp(employee)
    const page = await openApp(company.admin, `/employees/${employee.id}`)

    await pressButton(page, 'Deactivate')
    await expect(
        page.getByText('Still clocked in at Harbour Tower'),
    ).toBeVisible()
    await pressButton(page, 'Deactivate now')

    await expect(
        employeePage.getByRole('button', { name: 'Sign in', exact: true }),
    ).toBeVisible()
})

test('an employee sees the licence and scan that an admin added', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    const employeePage = await openApp(employee, '/profile')
    const page = await openApp(company.admin, `/employees/${employee.id}`)

    await pressButton(page, 'Add licence')
    await fillField(page, 'Licence or certificate', 'First aid')
    await pressButton(page, 'Expiry date')
    await pickDateTime(page, company.getDate(10))
    await pressButton(page, 'Take photo')
    await expect(page.getByText('View scan')).toBeVisible()
    await pressButton(page, 'Save')

    await expect(employeePage.getByText('Expiring')).toBeVisible()
    await expect(employeePage.getByText('Scan of First aid')).toBeVisible()
})

test('an employee confirms a new email address and signs in with it', async ({
    company,
    openApp,
}) => {
    const email = generateEmail()
    const employee = await company.createEmployee()
    const page = await openApp(employee, '/profile')

    await page.getByRole('button', { name: /^Email/ }).click()
    await fillField(page, 'New email', email)
    await fillField(page, 'Current password', employee.password)
    await pressButton(page, 'Send code')
    await fillSentCode(page, email)
    await pressButton(page, 'Confirm')

    await expect(page.getByRole('button', { name: email })).toBeVisible()
    await signIn(await openApp(), { email, password: employee.password })
})

test('a password change keeps this phone signed in and signs out another', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    const otherPage = await openApp(employee)
    const page = await openApp(employee, '/profile')

    await pressButton(page, 'Change password')
    await fillField(page, 'Current password', employee.password)
    await fillField(page, 'New password', NEW_PASSWORD)
    await pressButton(page, 'Save')
    await expect(page.getByText('Password saved')).toBeVisible()
    await page.goto('/employees')

    await expect(page.getByText('Alex Admin')).toBeVisible()
    await expect(
        otherPage.getByRole('button', { name: 'Sign in', exact: true }),
    ).toBeVisible()
})
