import { captureScreen } from '../support/captureScreen'
import { DEMO_ADMIN, DEMO_EMPLOYEE } from '../support/demoLogins'
import { expect, test } from '../support/fixtures'
import { drawSignature } from '../support/preview'

test('feed screens of an employee', async ({ openApp }) => {
    const page = await openApp(DEMO_EMPLOYEE, '/feed')
    await expect(page.getByText('Needs your attention')).toBeVisible()
    await captureScreen(page, 'feed')

    await page.getByRole('button', { name: 'Working at height' }).click()
    await expect(page.getByText('Attachments')).toBeVisible()
    await captureScreen(page, 'post')

    await page.getByRole('button', { name: 'Sign', exact: true }).click()
    await drawSignature(page)
    await captureScreen(page, 'signature')
})

test('feed screens of an admin', async ({ openApp }) => {
    const page = await openApp(DEMO_ADMIN, '/feed')
    await expect(page.getByText('Latest')).toBeVisible()
    await captureScreen(page, 'feed-admin')

    await page.getByRole('button', { name: 'Working at height' }).click()
    await expect(page.getByText(/ of \d+ signed/)).toBeVisible()
    await captureScreen(page, 'post-admin')

    await page.getByRole('button', { name: 'Sign-off sheet' }).click()
    await expect(page.getByText('Not signed')).toBeVisible()
    await captureScreen(page, 'sign-offs')

    await page.goBack()
    await page.getByRole('button', { name: 'Present this talk' }).click()
    await expect(page.getByText('Collect signatures')).toBeVisible()
    await captureScreen(page, 'present-talk')

    await page.getByRole('button', { name: 'Collect signatures' }).click()
    await expect(page.getByText('Not signed')).toBeVisible()
    await captureScreen(page, 'present-attendees')

    await page.goto('/posts/new')
    await expect(page.getByLabel('Title')).toBeVisible()
    await captureScreen(page, 'post-form')
})

test('feed screens of a new company', async ({ company, openApp }) => {
    const page = await openApp(company.admin, '/feed')
    await expect(page.getByText('Nothing posted yet')).toBeVisible()
    await captureScreen(page, 'feed-empty')

    const post = await company.admin.api.post('/posts', {
        kind: 'news',
        title: 'Welcome',
        body: 'We clock in with Shiftpin from Monday.',
    })
    await page.goto(`/posts/${post.id}/edit`)
    await expect(page.getByLabel('Title')).toBeVisible()
    await captureScreen(page, 'post-edit')
})
