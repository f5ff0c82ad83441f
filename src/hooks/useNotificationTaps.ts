import { useEffect } from 'react'

import { useDevice } from '../context/DeviceProvider'
import { useOpenDeepLink } from './useOpenDeepLink'

/** Call this in the signed-in layout, so that a tap that launched the app waits for sign-in. */
export function useNotificationTaps(): void {
    const { notifications } = useDevice()
    const openDeepLink = useOpenDeepLink()

    useEffect(
        () => notifications.addTapListener(openDeepLink),
        [notifications, openDeepLink],
    )
}
