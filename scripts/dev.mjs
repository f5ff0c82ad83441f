// Starts the API server, the worker, Metro for the development build, and the browser preview.
import {
    buildServerCommands,
    prepareDatabase,
    requireServerPackages,
    runCommands,
} from './processes.mjs'

const {
    DEV_HOST,
    NODE_OPTIONS = '',
    SERVER_PORT = '8000',
    METRO_PORT = '8081',
    PREVIEW_PORT = '8082',
} = process.env

const host = DEV_HOST || '127.0.0.1'
const apiBaseUrl = `http://${host}:${SERVER_PORT}`
const polyfillUrl = import.meta.resolve('./node20Polyfill.mjs')

const expoEnv = {
    API_BASE_URL: apiBaseUrl,
    EXPO_PUBLIC_API_BASE_URL: apiBaseUrl,
    BROWSER: 'none',
    NODE_OPTIONS: `${NODE_OPTIONS} --import=${polyfillUrl}`,
    // These three let Expo start without internet access; the last stops a DevTools download.
    // Offline, Metro warns about manifest assets: only the manifest's icon URLs are omitted.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
}

requireServerPackages()
prepareDatabase()

console.log(`
Shiftpin is starting. Press Ctrl-C to stop it.

    Browser preview     http://localhost:${PREVIEW_PORT}
    API server          ${apiBaseUrl}
    Metro, for a phone  http://${host}:${METRO_PORT}
`)

await runCommands([
    ...buildServerCommands({
        uvicornArguments: `--host ${host} --port ${SERVER_PORT} --reload`,
    }),
    {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT} --host ${DEV_HOST ? 'lan' : 'localhost'}`,
        // Setting the hostname disables Metro's Host header check, so loopback leaves it unset.
        env: { ...expoEnv, REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
    },
    {
        name: 'preview',
        command: `expo start dev --web --port ${PREVIEW_PORT} --host localhost`,
        env: expoEnv,
    },
])
