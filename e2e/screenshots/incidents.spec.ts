import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'

test('incident list and detail', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/incidents')
    const incidentRow = page
        .getByRole('button', { name: 'High severity' })
        .first()
    await expect(incidentRow).toBeVisible()
    await captureScreen(page, 'incidents')

    await incidentRow.click()
    await expect(page.getByText('What happened')).toBeVisible()
    await captureScreen(page, 'incident')

    await page.getByRole('button', { name: 'Photo 1 of' }).click()
    await captureScreen(page, 'photo-viewer')
})

test('incident form', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/incidents/new')
    await page.getByRole('button', { name: 'Take photo' }).click()
    await page.getByRole('button', { name: 'Send report' }).click()
    await expect(page.getByText('Check the highlighted fields.')).toBeVisible()
    await captureScreen(page, 'incident-form')

    await page.getByRole('button', { name: /^Site/ }).click()
    await expect(
        page.getByRole('radio', { name: 'Harbour Tower' }),
    ).toBeInViewport()
    await captureScreen(page, 'site-picker')
})

test('no incidents', async ({ company, openApp }) => {
    const page = await openApp(company.admin, '/incidents')
    await expect(page.getByText('No incidents')).toBeVisible()
    await captureScreen(page, 'incidents-empty')
})
