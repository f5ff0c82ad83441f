import type { BrowserContext } from '@playwright/test'

// Chromium itself logs each refused or unreachable request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/

/**
 * Appends the context's console errors (which include missing translations),
 * uncaught exceptions and HTTP 500 responses to `errors`.
 */
export function collectErrors(context: BrowserContext, errors: string[]): void {
    context.on('console', (message) => {
        const text = message.text()
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(text)) {
            errors.push(text)
        }
    })
    context.on('weberror', (webError) => {
        const error = webError.error()
        errors.push(error.stack ?? error.message)
    })
    context.on('response', (response) => {
        if (response.status() === 500) {
            errors.push(`${response.url()} returned 500`)
        }
    })
}
