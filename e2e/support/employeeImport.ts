import type { Page } from '@playwright/test'

import { setNextPickedFile } from './preview'

export async function chooseCsvFile(
    page: Page,
    lines: readonly string[],
): Promise<void> {
    setNextPickedFile(page, {
        name: 'staff.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(lines.join('\r\n')),
    })
    await page.getByRole('button', { name: /^Choose .* file$/ }).click()
}
