import { addMinutes, subHours } from 'date-fns'

import type { TimeEntry, TimeEntryDetail } from '../src/api/generated'
import { clockInThroughApi } from './support/clockEvents'
import { clockIn, clockOut, pressButton } from './support/clockFlow'
import { test as baseTest, expect } from './support/fixtures'
import { setPhoneTime } from './support/phoneClock'
import {
    emitBackgroundReading,
    movePhone,
    pickDateTime,
    setOnline,
    updatePhone,
    waitForNotification,
    waitForOutput,
} from './support/preview'
import {
    SITE_CENTRE,
    type NamedRecord,
    type TestUser,
} from './support/TestCompany'

const test = baseTest.extend<{ site: NamedRecord; employee: TestUser }>({
    site: async ({ company }, provide) => {
        await provide(await company.createSite({ radius_m: 100 }))
    },
    // Has a published shift that starts now.
    employee: async ({ company, site }, provide) => {
        const employee = await company.createEmployee()
        await company.createShift(employee, site)
        await provide(employee)
    },
    page: async ({ employee, openApp }, provide) => {
        const page = await openApp(employee)
        await expect(
            page.getByRole('button', { name: 'Clock In' }),
        ).toBeVisible()
        await movePhone(page, SITE_CENTRE, 40)
        await provide(page)
    },
})

function listEntries(user: TestUser) {
    return user.api.list<TimeEntry>('/time-entries')
}

async function waitForOnlyEntry(user: TestUser) {
    await expect.poll(() => listEntries(user)).toHaveLength(1)
    const [entry] = await listEntries(user)
    return user.api.get<TimeEntryDetail>(`/time-entries/${String(entry?.id)}`)
}

test('a clock-in 40 m from the site opens an entry inside the fence, with a photo that the admin sees', async ({
    page,
    company,
    openApp,
}) => {
    await clockIn(page)

    const entry = await waitForOnlyEntry(company.admin)
    expect(entry).toMatchObject({
        status: 'open',
        evidence: { clock_events: [{ inside_fence: true }] },
    })
    const adminPage = await openApp(company.admin, `/time-entries/${entry.id}`)
    const photo = adminPage.getByAltText(/photo/i).first()
    await expect(photo).toBeVisible()
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0)
})

test('a clock-in 500 m from the site warns, is flagged and notifies the admin', async ({
    page,
    company,
    openApp,
}) => {
    const adminPage = await openApp(company.admin)
    await movePhone(page, SITE_CENTRE, 500)

    await pressButton(page, 'Clock In')
    await pressButton(page, 'Take photo')
    await expect(page.getByText('About 500 m from Harbour Tower')).toBeVisible()
    await pressButton(page, 'Clock in anyway')

    const entry = await waitForOnlyEntry(company.admin)
    expect(entry.flags).toEqual(['outside_fence'])
    expect(await waitForNotification(adminPage, 'Dan Okafor')).toMatchObject({
        deep_link: `/time-entries/${entry.id}`,
    })
})

test('two readings outside the fence, 5 minutes apart, raise one left-site alert', async ({
    page,
    company,
}) => {
    const start = addMinutes(Date.now(), -15)
    await clockIn(page, start)
    await movePhone(page, SITE_CENTRE, 500)

    for (const minutes of [7, 12]) {
        await setPhoneTime(page, addMinutes(start, minutes))
        await emitBackgroundReading(page, addMinutes(start, minutes))
    }

    await expect
        .poll(() => company.admin.api.list('/alerts?kind=left_site'))
        .toHaveLength(1)
})

test('denied camera access blocks the clock flow and links to the settings', async ({
    page,
}) => {
    await updatePhone(page, { cameraPermission: 'denied' })

    await pressButton(page, 'Clock In')

    await expect(
        page.getByRole('heading', { name: 'Camera access is off' }),
    ).toBeVisible()
    await expect(
        page.getByRole('button', { name: 'Open settings' }),
    ).toBeVisible()
    await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden()
})

test('a clock-in and clock-out made offline sync on reconnect with the correct minutes', async ({
    page,
    company,
    employee,
}) => {
    await setOnline(page, false)
    await clockIn(page, company.getInstant('13:00'))
    await clockOut(page, company.getInstant('17:05:30'))

    await setOnline(page, true)

    await expect
        .poll(() => listEntries(employee))
        .toMatchObject([{ status: 'submitted', minutes: 245 }])
    await expect(
        page.getByRole('button', { name: 'Everything is sent' }),
    ).toBeVisible()
})

test('offline clock events and a break survive app restarts', async ({
    page,
    company,
    employee,
}) => {
    await setOnline(page, false)
    await page.reload()
    await clockIn(page, company.getInstant('13:00'))
    await setPhoneTime(page, company.getInstant('15:00'))
    await pressButton(page, 'Start break')
    await expect(page.getByText('Break started')).toBeVisible()
    await page.reload()
    await expect(page.getByRole('timer')).toBeVisible()
    await setPhoneTime(page, company.getInstant('15:30:30'))
    await pressButton(page, 'End break')
    await clockOut(page, company.getInstant('17:05:30'))
    await page.reload()
    await expect(page.getByText(/items saved on this phone/)).toBeVisible()

    await setOnline(page, true)

    await expect
        .poll(() => listEntries(employee))
        .toMatchObject([{ minutes: 245, paid_minutes: 215 }])
})

test("a forgotten clock-out is reported offline, and today's clock-in follows", async ({
    page,
    company,
    site,
    employee,
}) => {
    const job = await company.createJob(site)
    await clockInThroughApi(employee, {
        job_id: job.id,
        at: company.getInstant('09:00', -1),
    })
    await pressButton(page, 'Set time')
    await setOnline(page, false)

    await page.getByRole('button', { name: /Finish time/ }).click()
    await pickDateTime(page, '17:00')
    await page.getByLabel('Reason').fill('Flat battery')
    await pressButton(page, 'Continue')
    await pressButton(page, 'Take photo')
    await pressButton(page, 'Done')
    await clockIn(page)
    await setOnline(page, true)

    await expect
        .poll(() => listEntries(employee))
        .toMatchObject([
            { status: 'open' },
            { status: 'submitted', minutes: 480 },
        ])
})

test("a clock-in that the server refuses stays on the Sync screen with the server's message", async ({
    page,
    company,
    site,
    employee,
}) => {
    await setOnline(page, false)
    const job = await company.createJob(site)
    await clockInThroughApi(employee, {
        job_id: job.id,
        at: subHours(Date.now(), 1),
    })
    await clockIn(page)

    await setOnline(page, true)
    await page.getByRole('button', { name: /not accepted/ }).click()

    await expect(page.getByText(/already clocked in/)).toBeVisible()
    await expect(
        page.getByRole('button', { name: 'Add hours by hand' }),
    ).toBeVisible()
})

test('Home returns to clocked out, and sampling stops, when an admin closes the entry', async ({
    page,
    company,
}) => {
    await clockIn(page)
    await waitForOutput(page, ({ isTracking }) => isTracking)
    const entry = await waitForOnlyEntry(company.admin)

    await company.admin.api.patch(`/time-entries/${entry.id}`, {
        end: new Date(),
        edit_reason: 'Sent home',
    })

    await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible()
    await waitForOutput(page, ({ isTracking }) => !isTracking)
})
