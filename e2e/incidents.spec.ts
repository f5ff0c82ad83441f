import { expect, test } from './support/fixtures'
import { setOnline } from './support/preview'

test('an incident reported offline arrives once after a restart and a reconnect', async ({
    company,
    openApp,
}) => {
    await company.createSite()
    const page = await openApp(await company.createEmployee(), '/incidents')
    await page.getByRole('button', { name: 'Report incident' }).click()
    await expect(
        page.getByRole('button', { name: 'Site: Harbour Tower' }),
    ).toBeVisible()
    await setOnline(page, false)

    await page.getByLabel('What happened').fill('A pallet fell from level 2.')
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(
        page.getByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeVisible()
    await page.getByRole('button', { name: 'Send report' }).click()
    await expect(
        page.getByText('Waiting to send', { exact: true }),
    ).toBeVisible()
    await page.reload()
    await expect(
        page.getByText('Waiting to send', { exact: true }),
    ).toBeVisible()
    await setOnline(page, true)

    await expect(page.getByText('Open', { exact: true })).toBeVisible()
    expect(await company.admin.api.list('/incidents')).toMatchObject([
        {
            description: 'A pallet fell from level 2.',
            photo_ids: [expect.any(String)],
        },
    ])
})

test('an incident draft survives a restart', async ({ company, openApp }) => {
    const page = await openApp(await company.createEmployee(), '/incidents/new')
    await page.getByLabel('What happened').fill('Half written')

    await page.reload()

    await expect(page.getByLabel('What happened')).toHaveValue('Half written')
})

test('the reporter sees the status that an admin sets', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const employee = await company.createEmployee()
    const incident = await employee.api.post('/incidents', {
        id: crypto.randomUUID(),
        site_id: site.id,
        at: company.getInstant('09:00'),
        severity: 'medium',
        description: 'The gate lock is broken.',
    })
    const employeePage = await openApp(employee, `/incidents/${incident.id}`)
    const adminPage = await openApp(company.admin, `/incidents/${incident.id}`)

    await adminPage.getByRole('radio', { name: 'Investigating' }).click()

    await expect(
        employeePage.getByText('Investigating', { exact: true }).first(),
    ).toBeVisible()
})
