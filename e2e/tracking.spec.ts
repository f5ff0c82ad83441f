import { addSeconds, subMinutes } from 'date-fns'

import { clockInThroughApi } from './support/clockEvents'
import { pressButton } from './support/clockFlow'
import { expect, test } from './support/fixtures'
import { setPhoneTime } from './support/phoneClock'
import {
    emitBackgroundReading,
    getOutput,
    pressQuickAction,
    setOnline,
    updatePhone,
    waitForNotification,
    waitForOutput,
} from './support/preview'
import type { TestCompany } from './support/TestCompany'

async function createWorkingEmployee(company: TestCompany) {
    const employee = await company.createEmployee()
    const job = await company.createJob(await company.createSite())
    const { time_entry_id } = await clockInThroughApi(employee, {
        job_id: job.id,
        at: subMinutes(Date.now(), 9),
    })
    return { employee, entryPath: `/time-entries/${time_entry_id}` }
}

test('an employee with no signal is told that they have left the site', async ({
    company,
    openApp,
}) => {
    const { employee } = await createWorkingEmployee(company)
    const page = await openApp(employee)
    await pressButton(page, 'Use this one')
    await waitForOutput(page, ({ isTracking }) => isTracking)
    await updatePhone(page, { position: 'away' })
    await emitBackgroundReading(page, subMinutes(Date.now(), 5))
    await setOnline(page, false)
    await page.reload()

    await emitBackgroundReading(page, new Date())

    expect(await waitForNotification(page, 'You have left')).toMatchObject({
        title: 'You have left Harbour Tower',
    })
})

test('a break pauses sampling, and its end sends a sample at once', async ({
    company,
    openApp,
}) => {
    const { employee, entryPath } = await createWorkingEmployee(company)
    const page = await openApp(employee)
    await pressButton(page, 'Use this one')

    await page.getByRole('button', { name: 'Start break' }).click()
    await expect
        .poll(() => getOutput(page))
        .toMatchObject({ isTracking: false })
    await setPhoneTime(page, addSeconds(Date.now(), 5))
    await page.getByRole('button', { name: 'End break' }).click()

    await expect
        .poll(() => company.admin.api.get(entryPath))
        .toMatchObject({
            evidence: { location_samples: [{ inside_fence: true }] },
        })
})

test('the launcher quick action opens the clock flow', async ({
    company,
    openApp,
}) => {
    const { employee } = await createWorkingEmployee(company)
    const page = await openApp(employee)

    await pressQuickAction(page, 'Clock out')

    await expect(page).toHaveURL('/clock')
})
