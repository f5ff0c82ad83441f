import { expect, type Page } from '@playwright/test'

import { drawSignature } from './preview'

/** Draws on the open signature pad, confirms, and waits until the pad has closed. */
export async function drawAndConfirmSignature(page: Page): Promise<void> {
    const confirmButton = page.getByRole('button', { name: 'Confirm' })
    await drawSignature(page)
    await confirmButton.click()
    await expect(confirmButton).toBeHidden()
}
