import { expect, type Page } from '@playwright/test'

import type {
    ExactPosition,
    PreviewOutput,
    PreviewSettings,
    ScheduledNotification,
} from '../../dev/controls'
import {
    METRES_PER_DEGREE_LAT,
    type Coordinates,
} from '../../src/utils/geofence'

export interface FileContent {
    readonly name: string
    readonly mimeType: string
    readonly buffer: Buffer
}

async function waitForControls(page: Page): Promise<void> {
    await expect.poll(() => page.evaluate(() => 'preview' in window)).toBe(true)
}

/** Changes the position, the network switch or a permission. The change survives a reload. */
export async function updatePhone(
    page: Page,
    changes: Partial<PreviewSettings>,
): Promise<void> {
    await waitForControls(page)
    await page.evaluate(
        (value) => window.preview.updateSettings(value),
        changes,
    )
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
    return updatePhone(page, { isOnline })
}

/** Moves the phone to `distanceM` north of `origin`. */
export function movePhone(
    page: Page,
    origin: Coordinates,
    distanceM: number,
    overrides: Partial<ExactPosition> = {},
): Promise<void> {
    const lat = origin.lat + distanceM / METRES_PER_DEGREE_LAT
    return updatePhone(page, {
        position: { lat, lng: origin.lng, ...overrides },
    })
}

export async function getOutput(page: Page): Promise<PreviewOutput> {
    await waitForControls(page)
    return page.evaluate(() => window.preview.getOutput())
}

/** Waits until `select` returns a truthy value, and returns it. */
export async function waitForOutput<Value>(
    page: Page,
    select: (output: PreviewOutput) => Value | undefined,
): Promise<Value> {
    await expect.poll(async () => select(await getOutput(page))).toBeTruthy()
    return select(await getOutput(page)) as Value
}

/** Delivers the current position to the background task, which keeps one reading every 5 minutes. */
export async function emitBackgroundReading(
    page: Page,
    at: Date,
): Promise<void> {
    await waitForOutput(page, ({ isTracking }) => isTracking)
    await page.evaluate(
        (timestamp) => window.preview.emitBackgroundReading(timestamp),
        at.getTime(),
    )
}

/** Answers the next document picker with `file`. */
export function setNextPickedFile(page: Page, file: FileContent): void {
    page.once('filechooser', (chooser) => chooser.setFiles(file))
}

export async function waitForSharedFile(page: Page): Promise<FileContent> {
    const { name, mimeType, url } = await waitForOutput(
        page,
        ({ sharedFiles }) => sharedFiles.at(-1),
    )
    const bytes = await page.evaluate(async (blobUrl) => {
        const response = await fetch(blobUrl)
        return new Uint8Array(await response.arrayBuffer())
    }, url)
    return { name, mimeType, buffer: Buffer.from(bytes) }
}

export function waitForPrintedHtml(page: Page): Promise<string> {
    return waitForOutput(page, ({ printedHtml }) => printedHtml.at(-1))
}

/** Prints `html` with Chromium, as Android's WebView does, and also writes it to `path` if given. */
export async function printToPdf(
    page: Page,
    html: string,
    path?: string,
): Promise<Buffer> {
    const printPage = await page.context().newPage()
    await printPage.setContent(html)
    const pdf = await printPage.pdf({
        path,
        format: 'A4',
        preferCSSPageSize: true,
        printBackground: true,
    })
    await printPage.close()
    return pdf
}

export async function getScheduledNotifications(
    page: Page,
): Promise<readonly ScheduledNotification[]> {
    await waitForControls(page)
    return page.evaluate(() => window.preview.getScheduledNotifications())
}

/** Waits for a shown notification whose title or body contains `text`. */
export function waitForNotification(page: Page, text: string) {
    return waitForOutput(page, ({ shownNotifications }) =>
        shownNotifications.find(
            ({ title, body }) => title.includes(text) || body.includes(text),
        ),
    )
}

export async function tapNotification(page: Page, text: string): Promise<void> {
    const notification = await waitForNotification(page, text)
    await page.evaluate(
        (value) => window.preview.tapNotification(value),
        notification,
    )
}

export async function pressQuickAction(
    page: Page,
    title: string,
): Promise<void> {
    const action = await waitForOutput(page, ({ quickActions }) =>
        quickActions.find((quickAction) => quickAction.title === title),
    )
    await page.evaluate(
        (value) => window.preview.pressQuickAction(value),
        action,
    )
}

/** Confirms `value` (`yyyy-MM-dd` or `HH:mm`) in the open date or time picker. */
export async function pickDateTime(page: Page, value: string): Promise<void> {
    const input = page.locator('.date-time-input')
    await input.fill(value)
    await page
        .getByRole('dialog')
        .filter({ has: input })
        .getByRole('button')
        .last()
        .click()
    await expect(input).toBeHidden()
}

export async function drawSignature(page: Page): Promise<void> {
    const pad = page.locator('.signature-pad:visible')
    await pad.hover({ position: { x: 30, y: 90 } })
    await page.mouse.down()
    for (const [index, y] of [30, 100, 50, 90, 60, 80, 55].entries()) {
        await pad.hover({ position: { x: 55 + index * 25, y } })
    }
    await page.mouse.up()
}
