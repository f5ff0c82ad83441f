import { AxiosError, getAdapter } from 'axios'

import type {
    NetworkAdapter,
    SocketConnection,
    SocketHandlers,
} from '../../src/device/network'
import { openWebSocket } from '../../src/device/openWebSocket'
import { settings } from '../state'

const ABNORMAL_CLOSURE_CODE = 1006

const xhrAdapter = getAdapter('xhr')

function openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    if (!settings.get().isOnline) {
        const timeout = setTimeout(() =>
            handlers.onClose(ABNORMAL_CLOSURE_CODE),
        )
        return { send: () => undefined, close: () => clearTimeout(timeout) }
    }

    const connection = openWebSocket(url, {
        ...handlers,
        onClose: (code) => {
            unsubscribe()
            handlers.onClose(code)
        },
    })
    const unsubscribe = settings.subscribe(({ isOnline }) => {
        if (!isOnline) connection.close()
    })
    return connection
}

/** The network switch blocks only the API and its socket, so the page can reload while offline. */
export const fakeNetwork: NetworkAdapter = {
    // The end-to-end tests set the address at run time, because Metro caches inlined variables.
    apiBaseUrl:
        localStorage.getItem('preview.apiBaseUrl') ??
        process.env.EXPO_PUBLIC_API_BASE_URL ??
        'http://127.0.0.1:8000',
    httpAdapter: (config) =>
        settings.get().isOnline
            ? xhrAdapter(config)
            : Promise.reject(
                  new AxiosError(
                      'Network Error',
                      AxiosError.ERR_NETWORK,
                      config,
                  ),
              ),
    openSocket,
}
