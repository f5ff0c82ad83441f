import { captureScreen } from '../support/captureScreen'
import { clockInThroughApi } from '../support/clockEvents'
import { expect, test } from '../support/fixtures'
import { updatePhone } from '../support/preview'

test.use({ companyName: 'Northside Builders' })

test('settings', async ({ company, openApp }) => {
    const page = await openApp(company.admin, '/settings')
    await expect(page.getByRole('button', { name: 'Camera' })).toBeVisible()
    await captureScreen(page, 'settings')

    await page.getByRole('switch', { name: 'Use wallpaper colours' }).click()
    await updatePhone(page, {
        notificationPermission: 'denied',
        cameraPermission: 'denied',
        backgroundLocationPermission: 'undetermined',
    })
    await expect(
        page.getByRole('button', { name: 'Open settings' }),
    ).toBeVisible()
    await captureScreen(page, 'settings-denied-wallpaper')
})

test('privacy', async ({ company, openApp }) => {
    const page = await openApp(company.admin, '/privacy')
    await expect(
        page.getByRole('heading', { name: 'Your location' }),
    ).toBeVisible()
    await captureScreen(page, 'privacy')
})

test('open-source licences', async ({ company, openApp }) => {
    const page = await openApp(company.admin, '/open-source-licences')
    const firstPackage = page.getByRole('button', { name: '@babel/runtime' })
    await expect(firstPackage).toBeVisible()
    await captureScreen(page, 'open-source-licences')

    await firstPackage.click()
    await expect(page.getByText('Permission is hereby granted')).toBeVisible()
    await captureScreen(page, 'open-source-licence-text')
})

test('location disclosure and tracking problem', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    const job = await company.createJob(await company.createSite())
    await clockInThroughApi(employee, { job_id: job.id })
    const page = await openApp(employee)
    const useThisPhoneButton = page.getByRole('button', {
        name: 'Use this one',
    })
    await expect(useThisPhoneButton).toBeVisible()
    await captureScreen(page, 'home-second-phone')

    await useThisPhoneButton.click()
    await updatePhone(page, { locationAccess: 'undetermined' })
    await expect(page.getByRole('button', { name: 'Allow' })).toBeVisible()
    await captureScreen(page, 'home-tracking-problem')

    await page.getByRole('button', { name: 'Clock Out' }).click()
    await expect(
        page.getByRole('button', { name: 'Agree and continue' }),
    ).toBeVisible()
    await captureScreen(page, 'location-disclosure')
})
