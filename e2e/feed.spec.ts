import type { Acknowledgement } from '../src/api/generated'
import { expect, test } from './support/fixtures'
import { waitForPrintedPdf } from './support/pdf'
import {
    setNextPickedFile,
    setOnline,
    tapNotification,
} from './support/preview'
import { drawAndConfirmSignature } from './support/signatures'

const TALK = {
    kind: 'toolbox',
    title: 'Working at height',
    body: 'Check the tag before you climb.',
    requires_signature: true,
}

test('the admin sees an employee as signed, with the time, once they sign a toolbox talk', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    const post = await company.admin.api.post('/posts', TALK)
    const adminPage = await openApp(
        company.admin,
        `/posts/${post.id}/sign-offs`,
    )
    await expect(adminPage.getByText('0 of 1 signed')).toBeVisible()
    const page = await openApp(employee, '/feed')

    await page.getByRole('button', { name: TALK.title }).click()
    await page.getByRole('button', { name: 'Sign', exact: true }).click()
    await drawAndConfirmSignature(page)

    await expect(adminPage.getByText('1 of 1 signed')).toBeVisible()
    await expect(adminPage.getByText(/, \d+:\d\d\sPM$/)).toBeVisible()
    await expect(
        adminPage.getByRole('img', { name: 'Signature of Dan Okafor' }),
    ).toBeVisible()
})

test('a post is on Home until it is acknowledged', async ({
    company,
    openApp,
}) => {
    await company.admin.api.post('/posts', {
        ...TALK,
        requires_signature: false,
    })
    const page = await openApp(await company.createEmployee())
    const postRow = page.getByRole('button', { name: TALK.title })

    await postRow.click()
    await page.getByRole('button', { name: 'I have read this' }).click()
    await page.getByRole('button', { name: 'Back' }).click()

    await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible()
    await expect(postRow).toBeHidden()
})

test('a signature made offline arrives once after a restart', async ({
    company,
    openApp,
}) => {
    const employee = await company.createEmployee()
    await company.admin.api.post('/posts', TALK)
    const page = await openApp(employee, '/feed')
    await expect(page.getByText('Needs your attention')).toBeVisible()
    await setOnline(page, false)

    await page.getByRole('button', { name: TALK.title }).click()
    await page.getByRole('button', { name: 'Sign', exact: true }).click()
    await drawAndConfirmSignature(page)
    await page.reload()
    await expect(page.getByText(/Waiting to send/)).toBeVisible()
    await setOnline(page, true)

    await expect(page.getByText(/^You signed this on .*M\.$/)).toBeVisible()
    expect(
        await company.admin.api.list<Acknowledgement>('/acknowledgements'),
    ).toMatchObject([
        { user_id: employee.id, signature_id: expect.any(String) },
    ])
})

test('signatures collected offline at a talk appear on the sign-off PDF with their collector', async ({
    company,
    openApp,
}) => {
    for (const name of ['Dan Okafor', 'Priya Shah', 'Tom Berg']) {
        await company.createEmployee({ name })
    }
    const post = await company.admin.api.post('/posts', TALK)
    const page = await openApp(company.admin, `/posts/${post.id}`)
    await expect(page.getByText('0 of 3 signed')).toBeVisible()
    await setOnline(page, false)

    await page.getByRole('button', { name: 'Present this talk' }).click()
    await page.getByRole('button', { name: 'Collect signatures' }).click()
    for (const name of ['Dan Okafor', 'Priya Shah']) {
        await page.getByRole('button', { name }).click()
        await drawAndConfirmSignature(page)
    }
    await setOnline(page, true)
    await expect
        .poll(() => company.admin.api.list('/acknowledgements'))
        .toHaveLength(2)
    await page.goto(`/posts/${post.id}/sign-offs`)
    await page.getByRole('button', { name: 'Share PDF' }).click()

    const [text] = (await waitForPrintedPdf(page)).pageTexts
    expect(text).toContain(`Collected by ${company.admin.name} Priya Shah`)
    expect(text).toContain(
        `Collected by ${company.admin.name} Tom Berg Not signed`,
    )
})

test('an employee opens a published post order and its attachment from the notification', async ({
    company,
    openApp,
}) => {
    const page = await openApp(await company.createEmployee())
    const adminPage = await openApp(company.admin, '/feed')

    await adminPage.getByRole('button', { name: 'New post' }).click()
    await adminPage.getByText('Post order', { exact: true }).click()
    await adminPage.getByLabel('Title').fill('Extra patrols')
    await adminPage.getByLabel('Text').fill('Patrol the fence every hour.')
    setNextPickedFile(adminPage, {
        name: 'route.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from('Start at the gate.'),
    })
    await adminPage.getByRole('button', { name: 'Attach a file' }).click()
    await expect(adminPage.getByText('route.txt')).toBeVisible()
    await adminPage.getByRole('button', { name: 'Publish' }).click()
    await tapNotification(page, 'Post order: Extra patrols')
    await page.getByRole('button', { name: 'route.txt' }).click()

    await expect(page.getByRole('dialog', { name: 'route.txt' })).toBeVisible()
})
