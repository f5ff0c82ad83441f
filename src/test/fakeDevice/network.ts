import { AxiosError, type AxiosAdapter } from 'axios'

import type { NetworkAdapter, SocketHandlers } from '../../device/network'

/** Calling a handler simulates the server's side of the connection. */
export interface FakeSocket extends SocketHandlers {
    readonly url: string
    readonly sentMessages: string[]
    isClosed: boolean
}

export interface FakeNetworkAdapter extends NetworkAdapter {
    /** Rejects every request with a network error until a test replaces it. */
    httpAdapter: AxiosAdapter
    apiBaseUrl: string
    readonly sockets: FakeSocket[]
}

export function createFakeNetwork(): FakeNetworkAdapter {
    const sockets: FakeSocket[] = []
    return {
        apiBaseUrl: 'https://api.test',
        httpAdapter: (config) =>
            Promise.reject(
                new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
            ),
        sockets,
        openSocket: (url, handlers) => {
            const socket: FakeSocket = {
                ...handlers,
                url,
                sentMessages: [],
                isClosed: false,
            }
            sockets.push(socket)
            return {
                send: (data) => socket.sentMessages.push(data),
                close: () => {
                    socket.isClosed = true
                },
            }
        },
    }
}
