import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'
import { pickDateTime } from '../support/preview'

test('dashboard and alerts', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN)
    await expect(page.getByText('2 leave requests')).toBeVisible()
    await captureScreen(page, 'dashboard')

    await page.getByRole('button', { name: /^Working/ }).click()
    await expect(page.getByRole('heading', { name: 'Working' })).toBeVisible()
    await captureScreen(page, 'attendance-working')

    await page.getByRole('button', { name: 'Back' }).click()
    await page.getByRole('button', { name: /^Late/ }).click()
    await expect(
        page.getByRole('heading', { name: 'Late', exact: true }),
    ).toBeVisible()
    await captureScreen(page, 'attendance-late')

    await page.getByRole('button', { name: 'Back' }).click()
    await page.getByRole('button', { name: 'See all' }).click()
    await expect(
        page.getByRole('button', { name: /left the site/ }).first(),
    ).toBeVisible()
    await captureScreen(page, 'alerts')
})

test('schedule of an admin', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/schedule')
    await page.getByRole('button', { name: 'Next week' }).click()
    await page.getByRole('radio', { name: /^Monday/ }).click()
    await expect(page.getByText(/draft shifts this week/)).toBeVisible()
    await captureScreen(page, 'schedule-admin-day')

    await page.getByRole('radio', { name: 'Week' }).click()
    await page.getByRole('button', { name: 'Filter' }).click()
    await captureScreen(page, 'schedule-admin-week')

    await page.getByRole('button', { name: 'Copy week' }).click()
    await expect(
        page.getByRole('button', { name: 'Copy shifts' }),
    ).toBeInViewport()
    await captureScreen(page, 'schedule-copy-week')
})

test('shift of an admin', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/schedule')
    await page.getByRole('button', { name: 'Next week' }).click()
    await page.getByRole('radio', { name: /^Monday/ }).click()
    await page.getByRole('button', { name: /Priya Shah/ }).click()
    await expect(page.getByRole('button', { name: 'Reassign' })).toBeVisible()
    await captureScreen(page, 'shift-admin')

    await page.getByRole('button', { name: 'Edit shift' }).click()
    await page.getByRole('button', { name: /^Start/ }).click()
    await pickDateTime(page, '22:00')
    await expect(page.getByText('This shift ends the next day.')).toBeVisible()
    await captureScreen(page, 'shift-edit')
})

test('new shift', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/shifts/new')
    await expect(page.getByRole('button', { name: 'Save shift' })).toBeVisible()
    await captureScreen(page, 'shift-new')
})

test('schedule of an employee', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/schedule')
    const shiftRow = page.getByRole('button', { name: /Harbour Tower/ }).last()
    await expect(shiftRow).toBeVisible()
    await captureScreen(page, 'schedule-employee')

    await shiftRow.click()
    await expect(page.getByRole('img', { name: 'Map' })).toBeVisible()
    await captureScreen(page, 'shift-employee')
})

test('leave of an admin', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/leave')
    await expect(page.getByText('Waiting for an answer')).toBeVisible()
    await captureScreen(page, 'leave-admin')

    await page.getByRole('button', { name: /Ben Walsh/ }).click()
    await expect(page.getByText(/Leave does not remove shifts/)).toBeVisible()
    await captureScreen(page, 'leave-review')
})

test('leave of an employee', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/leave')
    await expect(page.getByText('Waiting for an answer')).toBeVisible()
    await captureScreen(page, 'leave-employee')

    await page.getByRole('button', { name: 'Request leave' }).click()
    await expect(
        page.getByRole('button', { name: 'Send request' }),
    ).toBeVisible()
    await captureScreen(page, 'leave-new')
})

test('new company', async ({ company, openApp }) => {
    const page = await openApp(company.admin)
    await expect(page.getByText('Nothing to review')).toBeVisible()
    await captureScreen(page, 'dashboard-empty')

    await page.goto('/schedule')
    await expect(page.getByText('No shifts on this day')).toBeVisible()
    await captureScreen(page, 'schedule-empty')
})
