import { existsSync } from 'node:fs'
import path from 'node:path'

import { defineConfig } from '@playwright/test'

import {
    API_BASE_URL,
    PREVIEW_PORT,
    PREVIEW_URL,
    SERVER_PORT,
} from './e2e/support/addresses'

const MINUTE_MS = 60_000
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
    if (process.env.CHROMIUM_PATH) {
        return process.env.CHROMIUM_PATH
    }
    const executablePath = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory) =>
            CHROMIUM_NAMES.map((name) => path.join(directory, name)),
        )
        .find((candidatePath) => existsSync(candidatePath))
    if (!executablePath) {
        throw new Error(
            `None of ${CHROMIUM_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
        )
    }
    return executablePath
}

export default defineConfig({
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 4 * MINUTE_MS,
    expect: { timeout: 0.5 * MINUTE_MS },
    use: {
        baseURL: PREVIEW_URL,
        storageState: {
            cookies: [],
            origins: [
                {
                    origin: PREVIEW_URL,
                    localStorage: [
                        { name: 'preview.apiBaseUrl', value: API_BASE_URL },
                        { name: 'preview.isPanelHidden', value: 'true' },
                    ],
                },
            ],
        },
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        // No test company uses this zone, so a time shown in the phone's zone fails a test.
        timezoneId: 'Asia/Kathmandu',
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 0.75 * MINUTE_MS,
        navigationTimeout: 3 * MINUTE_MS,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            args: ['--disable-background-networking'],
        },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots' },
    ],
    webServer: [
        {
            name: 'server',
            command: 'node scripts/e2eServer.mjs',
            env: { SERVER_PORT },
            url: `${API_BASE_URL}/health`,
            reuseExistingServer: !process.env.CI,
            timeout: 5 * MINUTE_MS,
            gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
        },
        {
            name: 'preview',
            // Expo takes the word after --no-minify as its value, so the project directory must not follow it.
            command: `npx expo export --platform web --no-minify --output-dir dist dev && npx sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
            env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            url: PREVIEW_URL,
            reuseExistingServer: !process.env.CI,
            timeout: 15 * MINUTE_MS,
        },
    ],
})
