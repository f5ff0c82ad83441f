import type { FrameLocator, Page } from '@playwright/test'

const WIDE_VIEWPORT = { width: 1366, height: 900 }

/** Loads `path` in the phone frame, beside the panel that other tests hide. Returns the app's frame. */
export async function openWithPanel(
    page: Page,
    path = '/',
): Promise<FrameLocator> {
    await page.addInitScript(() =>
        localStorage.removeItem('preview.isPanelHidden'),
    )
    await page.setViewportSize(WIDE_VIEWPORT)
    await page.goto(path)
    return page.getByTitle('Shiftpin', { exact: true }).contentFrame()
}
