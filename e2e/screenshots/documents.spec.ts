import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'

test('drawer and site documents', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN)
    await page.getByRole('button', { name: 'Open menu' }).click()
    await captureScreen(page, 'drawer')

    await page.getByRole('button', { name: 'Site documents' }).click()
    const siteRow = page.getByRole('button', {
        name: /Harbour Tower \d+ files/,
    })
    await expect(siteRow).toBeVisible()
    await captureScreen(page, 'document-sites')

    await siteRow.click()
    await expect(page.getByText('Save all for offline')).toBeVisible()
    await captureScreen(page, 'site-documents')
})

test('no documents', async ({ company, openApp }) => {
    const site = await company.createSite()
    const page = await openApp(company.admin, `/site-documents/${site.id}`)
    await expect(page.getByText('No files for this site')).toBeVisible()
    await captureScreen(page, 'site-documents-empty')
})
