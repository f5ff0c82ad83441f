import type { Page } from '@playwright/test'

import { API_BASE_URL } from '../support/addresses'
import { captureScreen } from '../support/captureScreen'
import { DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'
import { setOnline } from '../support/preview'

const EMPLOYEE_ROUTES = [
    '',
    'schedule',
    'timesheet',
    'tasks',
    'feed',
    'daily-reports',
    'incidents',
    'site-documents',
    'leave',
    'employees',
]
const ADMIN_ROUTES = [
    ...EMPLOYEE_ROUTES,
    'alerts',
    'time-entries',
    'sites',
    'forms',
    'licences',
]

async function captureRoutes(
    page: Page,
    routes: readonly string[],
    stateName: string,
) {
    for (const route of routes) {
        await page.goto(`/${route}`)
        await expect(page.getByRole('heading').first()).toBeVisible()
        await expect(
            page.getByRole('progressbar', { name: 'Loading' }),
        ).toHaveCount(0)
        await captureScreen(page, `state-${stateName}-${route || 'home'}`)
    }
}

test('lists of an empty company', async ({ company, openApp }) => {
    await captureRoutes(await openApp(company.admin), ADMIN_ROUTES, 'empty')
})

test('lists when the server fails', async ({ company, openApp }) => {
    const page = await openApp(company.admin)
    await page.route(`${API_BASE_URL}/**`, (route) =>
        route.fulfill({ status: 503 }),
    )

    await captureRoutes(page, ADMIN_ROUTES, 'error')
})

test('lists after a restart without signal', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE)
    await expect(page.getByText('Due today')).toBeVisible()
    await page.waitForLoadState('networkidle')
    await setOnline(page, false)

    await captureRoutes(page, EMPLOYEE_ROUTES, 'offline')
})
