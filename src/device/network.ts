import type { AxiosAdapter } from 'axios'

export interface SocketHandlers {
    readonly onOpen: () => void
    readonly onMessage: (data: string) => void
    /** Also called when the connection attempt fails. */
    readonly onClose: (code: number) => void
}

export interface SocketConnection {
    readonly send: (data: string) => void
    readonly close: () => void
}

export interface NetworkAdapter {
    /** Has no trailing slash. */
    readonly apiBaseUrl: string
    /** The value for axios's `adapter` option. */
    readonly httpAdapter: AxiosAdapter
    readonly openSocket: (
        url: string,
        handlers: SocketHandlers,
    ) => SocketConnection
}
