import { clockInThroughApi } from './support/clockEvents'
import { clockIn } from './support/clockFlow'
import { expect, test } from './support/fixtures'
import { setPhoneTime } from './support/phoneClock'
import { getOutput } from './support/preview'
import type { TestCompany } from './support/TestCompany'

// The worker looks for missed clock-ins once a minute.
const MISSED_CLOCK_IN_TIMEOUT_MS = 150_000

/** Creates Dan Okafor with a published shift today from 09:00 to 17:00. */
async function createMorningShift(company: TestCompany) {
    const employee = await company.createEmployee({ mobile: '+442079460123' })
    const shift = await company.createShift(
        employee,
        await company.createSite(),
        {
            start: company.getInstant('09:00'),
            end: company.getInstant('17:00'),
        },
    )
    return { employee, shift }
}

test('the dashboard counts a clock-in at 09:07 for a 09:00 shift as late', async ({
    company,
    openApp,
}) => {
    const { employee } = await createMorningShift(company)
    const adminPage = await openApp(company.admin)
    await expect(
        adminPage.getByRole('button', { name: 'Late: 0' }),
    ).toBeVisible()
    const employeePage = await openApp(employee)
    await setPhoneTime(employeePage, company.getInstant('09:07'))

    await clockIn(employeePage)

    await adminPage.getByRole('button', { name: 'Late: 1' }).click()
    await expect(
        adminPage.getByText('7 min late · in at 9:07 AM'),
    ).toBeVisible()
})

test('an admin calls a person who is not in yet', async ({
    company,
    openApp,
}) => {
    await createMorningShift(company)
    const page = await openApp(company.admin)

    await page.getByRole('button', { name: '1 not in yet' }).click()
    await page.getByRole('button', { name: 'Call Dan Okafor' }).click()

    await expect
        .poll(async () => (await getOutput(page)).openedUrls)
        .toEqual(['tel:+442079460123'])
})

test('the site filter limits the dashboard’s counts', async ({
    company,
    openApp,
}) => {
    const { employee, shift } = await createMorningShift(company)
    await clockInThroughApi(employee, { shift_id: shift.id })
    await company.createSite({ name: 'City Clinic' })
    const page = await openApp(company.admin)
    await expect(page.getByRole('button', { name: 'Working: 1' })).toBeVisible()

    await page.getByRole('button', { name: 'Site: All sites' }).click()
    await page.getByRole('radio', { name: 'City Clinic' }).click()

    await expect(page.getByRole('button', { name: 'Working: 0' })).toBeVisible()
})

test('a missed clock-in raised by the worker reaches an open admin app', async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.admin)
    await expect(page.getByText('No alerts')).toBeVisible()

    await createMorningShift(company)

    await expect(page.getByText('Dan Okafor missed clock-in')).toBeVisible({
        timeout: MISSED_CLOCK_IN_TIMEOUT_MS,
    })
})

test('opening an alert shows its entry and clears the badge', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const employee = await company.createEmployee()
    const shift = await company.createShift(employee, site)
    const event = await clockInThroughApi(employee, {
        shift_id: shift.id,
        lat: site.lat + 0.01,
    })
    const page = await openApp(company.admin)

    await page.getByRole('button', { name: 'Alerts, 1 unread' }).click()
    await page.getByRole('heading', { name: 'Today' }).waitFor()
    await page
        .getByRole('button', { name: /Dan Okafor clocked in off site/ })
        .click()

    await expect(page).toHaveURL(`/time-entries/${event.time_entry_id}`)
    await page.goBack()
    await page.goBack()
    await expect(
        page.getByRole('button', { name: 'Alerts', exact: true }),
    ).toBeInViewport()
})
