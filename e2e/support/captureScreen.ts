import AxeBuilder from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'

const OUTPUT_DIRECTORY = 'screenshots'
const CAPTURE_TIMEOUT_MS = 90_000
const SMALL_VIEWPORT = { width: 320, height: 640 }
const DEFAULT_VIEWPORT = { width: 390, height: 844 }

const ACCESSIBILITY_RULES = [
    'aria-command-name',
    'aria-input-field-name',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'image-alt',
    'label',
    'link-name',
]

/** Waits until fonts have loaded and the DOM has stopped changing. */
async function waitForStableDom(page: Page): Promise<void> {
    await page.evaluate(async () => {
        const stableFrameTarget = 10
        // A spinner or a timer never stops changing the DOM.
        const frameLimit = 120

        await document.fonts.ready
        let stableFrameCount = 0
        const observer = new MutationObserver(() => {
            stableFrameCount = 0
        })
        observer.observe(document.body, {
            attributes: true,
            childList: true,
            subtree: true,
        })
        for (
            let frameIndex = 0;
            frameIndex < frameLimit && stableFrameCount < stableFrameTarget;
            frameIndex++
        ) {
            await new Promise(requestAnimationFrame)
            stableFrameCount++
        }
        observer.disconnect()
    })
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(ACCESSIBILITY_RULES)
        .analyze()
    return violations.flatMap((violation) =>
        violation.nodes.map(
            (node) =>
                `${violation.id}: ${node.html} ${node.failureSummary ?? ''}`,
        ),
    )
}

/**
 * Writes screenshots/<name>-<light|dark>-<390|320>.png, and fails the test on
 * an unlabelled control or low contrast. Wait for the screen's content first.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
    test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS)
    // A pointer left over a control would show its hover state, which a phone lacks.
    await page.mouse.move(0, 0)

    // The defaults come last, so that the test continues with them.
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme })
        for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
            await page.setViewportSize(viewport)
            await waitForStableDom(page)
            await page.screenshot({
                path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`,
                animations: 'disabled',
            })
        }
        const violations = await findAccessibilityViolations(page)
        expect.soft(violations, `${name} in ${colorScheme}`).toEqual([])
    }
}
