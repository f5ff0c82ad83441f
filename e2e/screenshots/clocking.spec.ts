import { addHours, addMinutes, subHours } from 'date-fns'

import { captureScreen } from '../support/captureScreen'
import { clockInThroughApi } from '../support/clockEvents'
import { clockIn, pressButton } from '../support/clockFlow'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'
import { setPhoneTime } from '../support/phoneClock'
import { setOnline, updatePhone } from '../support/preview'

test('sign-in', async ({ openApp }) => {
    const page = await openApp()
    await expect(page.getByRole('heading', { name: 'Shiftpin' })).toBeVisible()
    await captureScreen(page, 'sign-in')
})

// The demo employee clocks offline, which leaves the demo data unchanged for other screenshots.
test('a day on the clock', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE)
    await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible()
    await captureScreen(page, 'home-clocked-out')

    await setOnline(page, false)
    await pressButton(page, 'Clock In')
    await expect(page.getByText(/^At Harbour Tower/)).toBeVisible()
    await captureScreen(page, 'clock-camera')

    await pressButton(page, 'Take photo')
    await expect(page.getByText('You are clocked in')).toBeVisible()
    await captureScreen(page, 'clock-confirmation')

    await setPhoneTime(page, addMinutes(Date.now(), 252))
    await page.goto('/')
    await expect(page.getByRole('timer')).toBeVisible()
    await captureScreen(page, 'home-clocked-in')

    await pressButton(page, 'Switch task')
    await captureScreen(page, 'home-switch-task')

    await page.getByRole('radio').first().click()
    await pressButton(page, 'Start break')
    await expect(page.getByText('On break', { exact: true })).toBeVisible()
    await captureScreen(page, 'home-on-break')

    await pressButton(page, 'View')
    await expect(page.getByText('Waiting to send')).toBeVisible()
    await captureScreen(page, 'sync-pending')

    await setPhoneTime(page, addHours(Date.now(), 23))
    await page.goto('/')
    await expect(page.getByRole('button', { name: 'Set time' })).toBeVisible()
    await captureScreen(page, 'home-missing-clock-out')

    await pressButton(page, 'Set time')
    await expect(page.getByLabel('Reason')).toBeVisible()
    await captureScreen(page, 'clock-finish-time')

    await pressButton(page, 'I am finishing now')
    await expect(page.getByText('Take your photo to clock out')).toBeVisible()
    await captureScreen(page, 'clock-out-camera')
})

test('job choice, the geofence warning and missing access', async ({
    openApp,
}) => {
    const page = await openApp(DEMO_EMPLOYEE)
    await updatePhone(page, { position: 'away' })
    await pressButton(page, 'Choose another job')
    await expect(page.getByText('Your shifts')).toBeVisible()
    await captureScreen(page, 'clock-choose-work')

    await page.goto('/clock')
    await pressButton(page, 'Take photo')
    await expect(page.getByText('You are outside the site')).toBeVisible()
    await captureScreen(page, 'clock-outside-fence')

    await page.goto('/clock?step=choose')
    await page.getByRole('button', { name: /Ward cleaning/ }).click()
    await page.getByRole('radio').first().click()
    await pressButton(page, 'Take photo')
    await pressButton(page, 'Clock in anyway')
    await expect(page.getByText(/Once you answer these/)).toBeVisible()
    await captureScreen(page, 'clock-site-form')

    await updatePhone(page, { cameraPermission: 'denied' })
    await page.goto('/clock')
    await expect(page.getByText('Camera access is off')).toBeVisible()
    await captureScreen(page, 'clock-blocked')
})

test('a refused clock-in, then an expired session', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const employee = await company.createEmployee()
    const shift = await company.createShift(employee, site)
    const page = await openApp(employee)
    await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible()
    await setOnline(page, false)
    await clockInThroughApi(employee, {
        shift_id: shift.id,
        at: subHours(Date.now(), 1),
    })
    await clockIn(page)
    await setOnline(page, true)
    await page.getByRole('button', { name: /not accepted/ }).click()
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
    await captureScreen(page, 'sync-failed')

    await company.admin.api.patch(`/employees/${employee.id}`, {
        active: false,
    })
    await expect(page.getByText(/still saved on this phone/)).toBeVisible()
    await captureScreen(page, 'sign-in-unsent-items')
})

test("an admin's clock", async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/my-clock')
    await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible()
    await captureScreen(page, 'my-clock')
})
