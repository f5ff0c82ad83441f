import { getAdapter } from 'axios'

import type { NetworkAdapter } from '../network'
import { openWebSocket } from '../openWebSocket'
import { getBuildSettings } from './buildSettings'

export function createNativeNetwork(): NetworkAdapter {
    const { apiBaseUrl } = getBuildSettings()
    if (!__DEV__ && !apiBaseUrl.startsWith('https://')) {
        throw new Error(
            `API_BASE_URL must start with https:// in a release build, got "${apiBaseUrl}"`,
        )
    }

    return {
        apiBaseUrl,
        // Expo's fetch throws on a form part that refers to a file by its URI.
        httpAdapter: (config) => getAdapter('xhr')(config),
        openSocket: openWebSocket,
    }
}
