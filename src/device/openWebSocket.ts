import type { SocketConnection, SocketHandlers } from './network'

export function openWebSocket(
    url: string,
    { onOpen, onMessage, onClose }: SocketHandlers,
): SocketConnection {
    const socket = new WebSocket(url)
    socket.onopen = () => onOpen()
    socket.onmessage = (event) => onMessage(String(event.data))
    socket.onclose = (event) => onClose(event.code)
    return {
        send: (data) => {
            if (socket.readyState === WebSocket.OPEN) socket.send(data)
        },
        close: () => socket.close(),
    }
}
