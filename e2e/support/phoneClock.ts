import type { Page } from '@playwright/test'

function offsetClock(offsetMs: number): void {
    const getTime = () =>
        Math.round(performance.timeOrigin + performance.now() + offsetMs)
    Date.now = getTime
    globalThis.Date = new Proxy(Date, {
        construct: (target, values, newTarget) =>
            Reflect.construct(
                target,
                values.length > 0 ? values : [getTime()],
                newTarget,
            ) as Date,
    })
}

/**
 * Sets the phone's clock, which keeps running and survives a reload. Playwright's
 * `page.clock` cannot be used: its Date breaks subclasses, and so every time zone.
 */
export async function setPhoneTime(
    page: Page,
    instant: Date | string,
): Promise<void> {
    const offsetMs = new Date(instant).getTime() - Date.now()
    await page.addInitScript(offsetClock, offsetMs)
    await page.evaluate(offsetClock, offsetMs)
}
