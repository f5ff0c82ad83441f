import { expect, test } from './support/fixtures'
import { getOutput, updatePhone } from './support/preview'

test("the app starts in the phone's language", async ({ openApp }) => {
    const page = await openApp(undefined, '/', { locale: 'es-MX' })

    await expect(page.getByLabel('Contraseña', { exact: true })).toBeVisible()
})

test('a chosen language survives a restart and reaches the server', async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.admin, '/settings')

    await page.getByRole('button', { name: 'Language' }).click()
    await page.getByRole('radio', { name: 'Español' }).click()
    await page.reload()

    await expect(page.getByRole('button', { name: 'Apariencia' })).toBeVisible()
    await expect
        .poll(() => company.admin.api.get('/me'))
        .toMatchObject({ language: 'es' })
})

test('Settings links to the system settings while notifications are denied', async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.admin, '/settings')
    await updatePhone(page, { notificationPermission: 'denied' })

    await page.getByRole('button', { name: 'Open settings' }).click()

    expect((await getOutput(page)).openedUrls).toEqual(['app-settings:'])
})
