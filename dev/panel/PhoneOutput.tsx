import { alarms, output, shareDialog } from '../state'
import { usePreviewState } from './usePreviewState'

const MAX_LISTED_ALARMS = 3

export function PhoneNotifications() {
    const { shownNotifications } = usePreviewState(output)
    const nextAlarms = usePreviewState(alarms)
        .notifications.toSorted((first, second) =>
            first.at.localeCompare(second.at),
        )
        .slice(0, MAX_LISTED_ALARMS)

    return (
        <section>
            <h2>Notifications on the phone</h2>
            {shownNotifications.toReversed().map((notification) => (
                <button
                    key={notification.id}
                    className="item"
                    onClick={() => window.preview.tapNotification(notification)}
                >
                    <strong>{notification.title}</strong>
                    {notification.body}
                </button>
            ))}
            {shownNotifications.length === 0 && <small>None shown yet.</small>}
            {nextAlarms.map(({ id, title, at }) => (
                <small key={id}>
                    Scheduled for {new Date(at).toLocaleString()}: {title}
                </small>
            ))}
        </section>
    )
}

export function SharedItems() {
    const { sharedFiles, sharedTexts, openedUrls } = usePreviewState(output)
    const texts = [...sharedTexts, ...openedUrls]

    return (
        <section>
            <h2>Shared and opened</h2>
            {sharedFiles.map((file, index) => (
                <button
                    key={index}
                    className="item"
                    onClick={() => shareDialog.update({ file })}
                >
                    {file.name}
                </button>
            ))}
            {texts.map((text, index) => (
                <p key={index} className="item">
                    {text}
                </p>
            ))}
            {sharedFiles.length + texts.length === 0 && (
                <small>Nothing yet.</small>
            )}
        </section>
    )
}
