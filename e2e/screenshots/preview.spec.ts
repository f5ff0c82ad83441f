import { expect, test } from '../support/fixtures'
import { openWithPanel } from '../support/panel'

test('the preview in a wide window', async ({ page }) => {
    const app = await openWithPanel(page)
    await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible()
    await page.screenshot({ path: 'screenshots/preview-signed-out.png' })

    await page.getByRole('button', { name: '· Employee' }).click()
    await expect(
        app.getByRole('button', { name: 'Clock In', exact: true }),
    ).toBeVisible()
    await page.screenshot({ path: 'screenshots/preview.png' })
})
