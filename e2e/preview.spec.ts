import { clockIn, pressButton } from './support/clockFlow'
import { DEMO_EMPLOYEE } from './support/demoLogins'
import { expect, test } from './support/fixtures'
import { openWithPanel } from './support/panel'

test('the preview panel switches between demo users', async ({ openApp }) => {
    const page = await openApp()
    const app = await openWithPanel(page)
    await page.getByRole('button', { name: '· Employee' }).click()
    await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible()

    await page.getByRole('button', { name: '· Admin' }).click()

    await expect(app.getByRole('tab', { name: 'Dashboard' })).toBeVisible()
})

test('two samples from the preview panel, away from the site, raise a left-site alert', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    await company.createShift(employee, await company.createSite())
    const page = await openApp(employee)
    await clockIn(page)
    await openWithPanel(page)

    await pressButton(page, '500 m away')
    await pressButton(page, 'Emit background sample')
    await pressButton(page, 'Emit background sample')

    await expect
        .poll(() => company.admin.api.list('/alerts?kind=left_site'))
        .toHaveLength(1)
})

test('the preview shows a shared report', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE)
    const app = await openWithPanel(page, '/daily-reports')
    await app.getByRole('button', { name: 'Harbour Tower' }).first().click()

    await app.getByRole('button', { name: 'Share PDF' }).click()

    const sharedFile = page
        .getByRole('dialog', { name: 'Shared file' })
        .frameLocator('iframe')
    await expect(sharedFile.locator('body')).toContainText('Harbour Tower')
})
