import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import { setNextPickedFile, setOnline } from './support/preview'

const TEXT_FILE = {
    name: 'Gate codes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('North gate: ask the office'),
}

async function addFile(page: Page, file: typeof TEXT_FILE) {
    setNextPickedFile(page, file)
    await page.getByRole('button', { name: 'Add file' }).click()
}

test("a site's saved documents open offline after a restart", async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    await addFile(
        await openApp(company.admin, `/site-documents/${site.id}`),
        TEXT_FILE,
    )
    const page = await openApp(
        await company.createEmployee(),
        `/site-documents/${site.id}`,
    )
    await page.getByRole('button', { name: 'Save all for offline' }).click()
    await expect(page.getByText('1 of 1 on this phone')).toBeVisible()

    await setOnline(page, false)
    await page.reload()
    await page.getByRole('button', { name: 'Gate codes' }).click()

    await expect(page.getByRole('dialog', { name: 'Gate codes' })).toBeVisible()
})

test('a file of a refused type gets a clear error', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const page = await openApp(company.admin, `/site-documents/${site.id}`)

    await addFile(page, {
        name: 'page.html',
        mimeType: 'text/html',
        buffer: Buffer.from('<html></html>'),
    })

    await expect(
        page.getByText('Choose a photo, or a PDF, text or Office file.'),
    ).toBeVisible()
})

test('an admin removes a document after confirming', async ({
    company,
    openApp,
}) => {
    const site = await company.createSite()
    const page = await openApp(company.admin, `/site-documents/${site.id}`)
    await addFile(page, TEXT_FILE)

    await page.getByRole('button', { name: 'Remove Gate codes' }).click()
    await page
        .getByRole('alertdialog')
        .getByRole('button', { name: 'Remove' })
        .click()

    await expect(page.getByText('No files for this site')).toBeVisible()
})
