import { z } from 'zod'

import type { NetworkAdapter, SocketConnection } from '../device/network'
import { calculateBackoffMs } from '../utils/backoff'
import { parseJson } from '../utils/json'

const PING_INTERVAL_MS = 25_000
const REPLY_TIMEOUT_MS = 15_000
const MAX_RECONNECT_DELAY_MS = 60_000
const TOKEN_REJECTED_CLOSE_CODE = 4401

// OpenAPI does not describe WebSocket messages, so these are parsed instead of generated.
const messageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('pong') }),
    z.object({
        type: z.literal('resources_changed'),
        resources: z.array(z.string()),
    }),
    z.object({
        type: z.literal('notification'),
        id: z.string(),
        kind: z.string(),
        title: z.string(),
        body: z.string(),
        deep_link: z.string(),
    }),
])

export type LiveMessage = z.infer<typeof messageSchema>

export interface LiveConnectionHandlers {
    readonly onMessage: (message: LiveMessage) => void
    readonly onDisconnect: () => void
    readonly onTokenRejected: (token: string) => void
}

/** An authenticated WebSocket that detects a dead connection and reconnects until it is closed. */
export class LiveConnection {
    private socket: SocketConnection | null = null
    private isAuthenticated = false
    private failureCount = 0
    private pingTimer?: ReturnType<typeof setInterval>
    private replyTimer?: ReturnType<typeof setTimeout>
    private reconnectTimer?: ReturnType<typeof setTimeout>

    constructor(
        private readonly network: NetworkAdapter,
        private readonly getToken: () => string,
        private readonly handlers: LiveConnectionHandlers,
    ) {}

    /** Opens a socket at once, replacing the current one. */
    connect(): void {
        this.close()
        const token = this.getToken()
        const url = `${this.network.apiBaseUrl.replace(/^http/, 'ws')}/ws`
        // A replaced socket can still deliver events, which are ignored.
        const socket = this.network.openSocket(url, {
            onOpen: () => {
                if (socket === this.socket) {
                    this.sendMessage({ token })
                }
            },
            onMessage: (data) => {
                if (socket === this.socket) {
                    this.handleMessage(data)
                }
            },
            onClose: (code) => {
                if (socket === this.socket) {
                    this.handleClose(code, token)
                }
            },
        })
        this.socket = socket
        this.startReplyTimer()
    }

    close(): void {
        clearInterval(this.pingTimer)
        clearTimeout(this.replyTimer)
        clearTimeout(this.reconnectTimer)
        this.isAuthenticated = false
        const { socket } = this
        this.socket = null
        socket?.close()
    }

    /** Does nothing unless the socket is authenticated; the server then sends the notification again. */
    acknowledgeNotification(id: string): void {
        if (this.isAuthenticated) {
            this.sendMessage({ type: 'ack', id })
        }
    }

    private sendMessage(message: object): void {
        this.socket?.send(JSON.stringify(message))
    }

    private startReplyTimer(): void {
        this.replyTimer = setTimeout(
            () => this.scheduleReconnect(),
            REPLY_TIMEOUT_MS,
        )
    }

    private handleMessage(data: string): void {
        clearTimeout(this.replyTimer)
        // A newer server may send types that this version does not know.
        const message = messageSchema.safeParse(parseJson(data)).data
        if (message?.type === 'ready') {
            this.isAuthenticated = true
            this.failureCount = 0
            this.pingTimer = setInterval(() => {
                this.sendMessage({ type: 'ping' })
                this.startReplyTimer()
            }, PING_INTERVAL_MS)
        }
        if (message) {
            this.handlers.onMessage(message)
        }
    }

    private handleClose(code: number, token: string): void {
        if (code === TOKEN_REJECTED_CLOSE_CODE) {
            this.close()
            this.handlers.onDisconnect()
            this.handlers.onTokenRejected(token)
        } else {
            this.scheduleReconnect()
        }
    }

    private scheduleReconnect(): void {
        this.close()
        const delayMs = calculateBackoffMs(
            this.failureCount,
            MAX_RECONNECT_DELAY_MS,
        )
        this.failureCount += 1
        this.reconnectTimer = setTimeout(() => this.connect(), delayMs)
        this.handlers.onDisconnect()
    }
}
