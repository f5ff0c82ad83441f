import { expect, test } from '@playwright/test'

test.use({ viewport: { width: 1366, height: 900 } })

test('the preview panel switches between demo users', async ({ page }) => {
    await page.addInitScript(() =>
        localStorage.removeItem('preview.isPanelHidden'),
    )
    await page.goto('/')
    const app = page.getByTitle('Shiftpin', { exact: true }).contentFrame()

    await page.getByRole('button', { name: '· Employee' }).click()
    await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible()
    await page.getByRole('button', { name: '· Admin' }).click()

    await expect(app.getByRole('tab', { name: 'Dashboard' })).toBeVisible()
})
