import {
    test as baseTest,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Page,
} from '@playwright/test'

import { collectErrors } from './consoleErrors'
import { TestCompany, type Credentials } from './TestCompany'

interface Fixtures {
    readonly companyName: string
    /** A new, empty company with one admin. */
    readonly company: TestCompany
    /**
     * Opens the app in a new browser context, which stands for one phone.
     * Without `user`, the app stays signed out.
     */
    readonly openApp: (
        user?: Credentials,
        path?: string,
        contextOptions?: BrowserContextOptions,
    ) => Promise<Page>
}

/** Signs in on the sign-in screen and waits until it has closed. */
export async function signIn(page: Page, user: Credentials): Promise<void> {
    const passwordInput = page.getByLabel('Password', { exact: true })
    await page.getByLabel('Email', { exact: true }).fill(user.email)
    await passwordInput.fill(user.password)
    await page.getByRole('button', { name: 'Sign in', exact: true }).click()
    await expect(passwordInput).toBeHidden()
}

export const test = baseTest.extend<Fixtures>({
    companyName: ['Acme Security', { option: true }],

    company: async ({ companyName }, provide) => {
        await provide(await TestCompany.create(companyName))
    },

    openApp: async ({ browser }, provide) => {
        const contexts: BrowserContext[] = []
        const errors: string[] = []

        await provide(async (user, path = '/', contextOptions = {}) => {
            const context = await browser.newContext(contextOptions)
            contexts.push(context)
            collectErrors(context, errors)

            const page = await context.newPage()
            await page.goto('/')
            if (user) {
                await signIn(page, user)
            }
            if (path !== '/') {
                await page.goto(path)
            }
            return page
        })

        await Promise.all(contexts.map((context) => context.close()))
        expect(errors, 'errors in the browser console').toEqual([])
    },
})

export { expect }
