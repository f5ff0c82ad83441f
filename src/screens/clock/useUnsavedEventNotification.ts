import { useEffect, useRef } from 'react'

import { useDevice } from '../../context/DeviceProvider'
import type { NotificationsAdapter } from '../../device/notifications'
import { i18n } from '../../i18n/i18n'
import type { ClockEventFields } from '../../services/clocking'

interface EventProgress {
    /** True between the shutter and the answer to the geofence warning or the site's form. */
    readonly isAwaitingAnswer: boolean
    readonly isSaved: boolean
}

function showNotification(
    notifications: NotificationsAdapter,
    title: string,
    body: string,
): void {
    notifications
        // Without a link, a tap reopens the app at the unanswered step.
        .show({
            id: 'unsaved-clock-event',
            channel: 'alerts',
            title,
            body,
            deep_link: '',
        })
        .catch((error: unknown) =>
            console.warn(`Cannot show the notification "${title}"`, error),
        )
}

/** Notifies a user who leaves the app before the event is saved, and replaces that notification once it is. */
export function useUnsavedEventNotification(
    type: ClockEventFields['type'],
    { isAwaitingAnswer, isSaved }: EventProgress,
): void {
    const { lifecycle, notifications } = useDevice()
    const hasNotifiedRef = useRef(false)

    useEffect(() => {
        function notifyInBackground(isForeground: boolean) {
            if (isAwaitingAnswer && !isForeground) {
                hasNotifiedRef.current = true
                showNotification(
                    notifications,
                    i18n.t(`home.${type}.unsaved`),
                    i18n.t('home.openToFinish'),
                )
            }
        }
        notifyInBackground(lifecycle.isForeground())
        return lifecycle.addForegroundListener(notifyInBackground)
    }, [lifecycle, notifications, type, isAwaitingAnswer])

    useEffect(() => {
        if (isSaved && hasNotifiedRef.current) {
            showNotification(
                notifications,
                i18n.t(`home.${type}.confirmed`),
                '',
            )
        }
    }, [notifications, type, isSaved])
}
