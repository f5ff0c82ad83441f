import type { Device } from '../../device/device'
import { i18n } from '../../i18n/i18n'
import type { QueueFailure, QueueItem } from '../../store/syncQueue/queueItem'

/** A refused clock event reverts the clock state, which no screen shows while the app is in the background. */
export function notifyOfRefusal(
    { lifecycle, notifications }: Device,
    item: QueueItem,
    failure: QueueFailure,
): void {
    if (item.kind !== 'clockEvent' || lifecycle.isForeground()) {
        return
    }
    notifications
        .show({
            id: 'refused-clock-event',
            channel: 'alerts',
            title: i18n.t(`sync.refused.${item.payload.type}`),
            body: failure.message,
            deep_link: '/sync',
        })
        .catch((error: unknown) =>
            console.warn(
                `Cannot show the refusal of clock event ${item.id}`,
                error,
            ),
        )
}
