import type { Page } from '@playwright/test'

import type { DailyReport } from '../src/api/generated'
import { expect, test } from './support/fixtures'
import { waitForPrintedPdf } from './support/pdf'
import { setOnline, waitForSharedFile } from './support/preview'
import {
    createSubcontractor,
    submitReportThroughApi,
    uploadLargePhotos,
} from './support/reports'
import { drawAndConfirmSignature } from './support/signatures'

const NOTES = 'Boarded the corridor <img src=x>'

async function fillReport(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'New report' }).click()
    await page.getByLabel('Headcount').fill('6')
    await page.getByLabel('Notes').fill(NOTES)
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(
        page.getByRole('button', { name: 'Remove photo 1' }),
    ).toBeVisible()
    await page.getByRole('button', { name: 'Add signature' }).click()
    await drawAndConfirmSignature(page)
}

test('Combine makes one PDF that holds both subcontractor reports', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const siteAndDate = { site_id: site.id, date: company.getDate() }
    await submitReportThroughApi(
        await createSubcontractor(company, 'Brightline Electrical'),
        { ...siteAndDate, notes: 'Pulled the cables.', headcount: 4 },
    )
    await submitReportThroughApi(
        await createSubcontractor(company, 'Reid Plumbing', 'Marcus Reid'),
        { ...siteAndDate, notes: 'Tested the pipes.', headcount: 3 },
    )
    const page = await openApp(company.admin, '/daily-reports')

    await page.getByRole('button', { name: 'Combine reports' }).click()
    await page.getByRole('button', { name: 'Combine 2 reports' }).click()

    const { pageTexts } = await waitForPrintedPdf(page)
    expect(pageTexts).toEqual([
        expect.stringMatching(
            /Brightline Electrical.*Reid Plumbing.*Total headcount 7/,
        ),
        expect.stringContaining('Pulled the cables.'),
        expect.stringContaining('Tested the pipes.'),
    ])
    expect((await waitForSharedFile(page)).name).toBe(
        `Combined daily report - Harbour Tower - ${siteAndDate.date}.pdf`,
    )
})

async function submitReportOffline(page: Page) {
    await expect(page.getByText('No daily reports yet')).toBeVisible()
    await setOnline(page, false)
    await fillReport(page)
    await page.getByRole('button', { name: 'Submit and share' }).click()
    return waitForSharedFile(page)
}

test('a report made offline is shared at once', async ({
    company,
    openApp,
}) => {
    await company.createSite()
    const page = await openApp(await company.createEmployee(), '/daily-reports')

    const sharedFile = await submitReportOffline(page)

    expect(sharedFile.mimeType).toBe('application/pdf')
    expect((await waitForPrintedPdf(page)).pageTexts).toEqual([
        expect.stringContaining(NOTES),
    ])
})

test('a report made offline arrives once after a restart', async ({
    company,
    openApp,
}) => {
    await company.createSite()
    const page = await openApp(await company.createEmployee(), '/daily-reports')
    await submitReportOffline(page)

    await page.reload()
    await expect(page.getByText('Waiting to send')).toBeVisible()
    await setOnline(page, true)

    await expect(page.getByText('Sent', { exact: true })).toBeVisible()
    expect(
        await company.admin.api.list<DailyReport>('/daily-reports'),
    ).toMatchObject([
        {
            notes: NOTES,
            headcount: 6,
            photo_ids: [expect.any(String)],
            pdf_id: expect.any(String),
        },
    ])
})

test('a report draft survives a restart with its photo and signature', async ({
    company,
    openApp,
}) => {
    await company.createSite()
    const page = await openApp(await company.createEmployee(), '/daily-reports')
    await fillReport(page)

    await page.reload()

    await expect(page.getByLabel('Notes')).toHaveValue(NOTES)
    await expect(
        page.getByRole('button', { name: 'Remove photo 1' }),
    ).toBeVisible()
    await expect(page.getByRole('button', { name: 'Sign again' })).toBeVisible()
})

test('discarding a report draft removes its signature', async ({
    company,
    openApp,
}) => {
    await company.createSite()
    const page = await openApp(await company.createEmployee(), '/daily-reports')
    await fillReport(page)
    await page.reload()

    await page.getByRole('button', { name: 'Discard' }).click()
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible()
    await page.getByRole('button', { name: 'Discard' }).last().click()

    await expect(
        page.getByRole('button', { name: 'Add signature' }),
    ).toBeVisible()
})

test('long notes and 20 photos continue over several pages', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const author = await company.createEmployee()
    const page = await openApp(author)
    const lines = Array.from(
        { length: 60 },
        (_, index) => `Room ${index + 1}: boarded, taped and swept.`,
    )
    const report = await submitReportThroughApi(author, {
        site_id: site.id,
        date: company.getDate(),
        notes: [...lines, 'x'.repeat(300)].join('\n'),
        photo_ids: await uploadLargePhotos(page, author, 20),
    })

    await page.goto(`/daily-reports/${report.id}`)
    await page.getByRole('button', { name: 'Share PDF' }).click()

    const text = (await waitForPrintedPdf(page)).pageTexts.join(' ')
    expect(text.match(/Room \d+: boarded/g)).toHaveLength(60)
    expect(text.match(/Photo \d+/g)).toHaveLength(20)
})

test(
    'a combined PDF of 10 reports with 5 photos each is under 10 MB',
    { tag: '@benchmark' },
    async ({ company, openApp }) => {
        test.slow()
        const site = await company.createSite()
        const page = await openApp(company.admin)
        for (let index = 0; index < 10; index++) {
            const author = await createSubcontractor(
                company,
                `Subcontractor ${index}`,
            )
            await submitReportThroughApi(author, {
                site_id: site.id,
                date: company.getDate(),
                photo_ids: await uploadLargePhotos(page, author, 5),
            })
        }

        await page.goto('/combined-reports')
        await page.getByRole('button', { name: 'Combine 10 reports' }).click()
        await expect(page.getByText('Share PDF')).toBeVisible({
            timeout: 300_000,
        })

        const { sizeBytes } = await waitForPrintedPdf(page)
        console.log(
            `Combined PDF of 10 reports with 5 photos each: ${(sizeBytes / 1e6).toFixed(1)} MB`,
        )
        expect(sizeBytes).toBeLessThan(10e6)
    },
)
