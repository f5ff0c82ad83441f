import axios from 'axios'
import { useEffect, useState } from 'react'

import { fakeNetwork } from '../device/network'

const POLL_INTERVAL_MS = 3000
const MAX_LISTED_MESSAGES = 20
const CHANNEL_LABELS = { push: 'Push', email: 'Email', sms: 'Text' }

interface ServerMessage {
    readonly channel: keyof typeof CHANNEL_LABELS
    readonly recipient: string
    readonly title: string
    readonly body: string
    readonly sent_at: string
}

/** Resolves with null when the server cannot be reached. */
function fetchMessages(): Promise<ServerMessage[] | null> {
    return axios
        .get<{ results: ServerMessage[] }>(
            `${fakeNetwork.apiBaseUrl}/dev/messages`,
        )
        .then(
            ({ data }) => data.results.slice(0, MAX_LISTED_MESSAGES),
            () => null,
        )
}

export function ServerMessages() {
    const [messages, setMessages] = useState<ServerMessage[] | null>([])

    useEffect(() => {
        const refreshMessages = () => void fetchMessages().then(setMessages)
        refreshMessages()
        const interval = setInterval(refreshMessages, POLL_INTERVAL_MS)
        return () => clearInterval(interval)
    }, [])

    return (
        <section>
            <h2>Sent by the server</h2>
            {messages?.map(({ channel, recipient, title, body, sent_at }) => (
                <p key={`${sent_at} ${channel} ${recipient}`} className="item">
                    <small>
                        {CHANNEL_LABELS[channel]}
                        {channel !== 'push' && ` to ${recipient}`} at{' '}
                        {new Date(sent_at).toLocaleTimeString()}
                    </small>
                    <strong>{title}</strong>
                    {body.replace(`${title}\n`, '')}
                </p>
            ))}
            {messages?.length === 0 && <small>Nothing yet.</small>}
            {!messages && (
                <p role="alert">{fakeNetwork.apiBaseUrl} cannot be reached.</p>
            )}
        </section>
    )
}
