import { expect, test } from './support/fixtures'
import { tapNotification } from './support/preview'

test('an employee sees leave as approved once the admin approves it', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    const adminPage = await openApp(company.admin)
    const employeePage = await openApp(employee, '/leave')
    await employeePage.getByRole('button', { name: 'Request leave' }).click()
    await employeePage.getByRole('button', { name: 'Send request' }).click()

    await tapNotification(adminPage, 'Dan Okafor asked for leave')
    await adminPage.getByRole('button', { name: 'Approve' }).click()

    await expect(employeePage.getByText('Approved by Alex Admin')).toBeVisible()
})

test('an admin declines leave with a reason after seeing the shift that it affects', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    await company.createShift(employee, await company.createSite())
    await employee.api.post('/leave-requests', {
        type: 'annual',
        start_date: company.getDate(),
        end_date: company.getDate(2),
    })
    const page = await openApp(company.admin)
    await page.getByRole('button', { name: '1 leave request' }).click()
    await page.getByRole('button', { name: /Dan Okafor/ }).click()
    await expect(
        page.getByRole('button', { name: /Harbour Tower/ }),
    ).toBeVisible()

    await page.getByRole('button', { name: 'Decline' }).click()
    await page
        .getByRole('textbox', { name: 'Reason (optional)' })
        .fill('No cover')
    await page.getByRole('button', { name: 'Decline request' }).click()

    await expect(page.getByText('Declined by Alex Admin')).toBeVisible()
    expect(await employee.api.list('/leave-requests')).toMatchObject([
        { status: 'declined', review_comment: 'No cover' },
    ])
})
