import type { CombinedReport } from '../../src/api/generated'
import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'
import { waitForPrintedHtml, printToPdf } from '../support/preview'
import { drawAndConfirmSignature } from '../support/signatures'
import { signInThroughApi } from '../support/TestCompany'

test('daily report screens of an employee', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/daily-reports')
    await page.getByRole('button', { name: 'Harbour Tower' }).first().click()
    await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible()
    await captureScreen(page, 'daily-report')

    await page.goto('/daily-reports/new')
    await page.getByLabel('Headcount').fill('6')
    await page
        .getByLabel('Notes')
        .fill('Boarded the corridor wall. The hoist was down for an hour.')
    await page.getByRole('button', { name: 'Add signature' }).click()
    await drawAndConfirmSignature(page)
    await captureScreen(page, 'daily-report-form')
})

test('daily report screens of an admin', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/daily-reports')
    await expect(page.getByText('Reid Plumbing').first()).toBeVisible()
    await captureScreen(page, 'daily-reports')

    await page.getByRole('button', { name: 'Combine reports' }).click()
    await expect(
        page.getByRole('button', { name: 'Combine 2 reports' }),
    ).toBeVisible()
    await captureScreen(page, 'combine')

    const [combinedReport] = await (
        await signInThroughApi(DEMO_ADMIN)
    ).api.list<CombinedReport>('/combined-reports')
    await page.goto(
        `/combined-reports?site_id=${String(combinedReport?.site_id)}&date=${String(combinedReport?.date)}`,
    )
    await expect(page.getByText('Ready to share')).toBeVisible()
    await captureScreen(page, 'combine-done')

    await page
        .getByRole('button', { name: 'Share Combined daily report' })
        .click()
    await printToPdf(
        page,
        await waitForPrintedHtml(page),
        'screenshots/combined-report.pdf',
    )
})
