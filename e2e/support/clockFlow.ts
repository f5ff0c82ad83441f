import { expect, type Page } from '@playwright/test'

import { setPhoneTime } from './phoneClock'

export function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click()
}

async function takePhotoAndClose(
    page: Page,
    at?: Date | string,
): Promise<void> {
    await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled()
    if (at) {
        await setPhoneTime(page, at)
    }
    await pressButton(page, 'Take photo')
    await pressButton(page, 'Done')
}

/** Clocks in to the preselected shift from Home. `at` sets the phone's clock just before the shutter. */
export async function clockIn(page: Page, at?: Date | string): Promise<void> {
    await pressButton(page, 'Clock In')
    await takePhotoAndClose(page, at)
    await expect(page.getByRole('timer')).toBeVisible()
}

export async function clockOut(page: Page, at?: Date | string): Promise<void> {
    await pressButton(page, 'Clock Out')
    await takePhotoAndClose(page, at)
    await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible()
}
