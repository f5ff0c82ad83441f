import { router } from 'expo-router'
import { useEffect } from 'react'

import { useDevice } from '../context/DeviceProvider'

const TAB_PATHS = ['/', '/schedule', '/timesheet', '/tasks', '/feed']

function openDeepLink(deepLink: string): void {
    const [path = ''] = deepLink.split('?')
    // The router would hand anything but an app path to the browser.
    if (!/^\/(?!\/)/.test(path)) {
        return
    }
    if (TAB_PATHS.includes(path) && router.canDismiss()) {
        // Navigating to a tab from a pushed screen would stack a second set of tabs on it.
        router.dismissTo(deepLink)
    } else {
        router.navigate(deepLink)
    }
}

/**
 * Opens the screen of a tapped notification. The signed-in layout calls it, so the tap that
 * launched the app is handled once the session and the navigator are ready.
 */
export function useNotificationTaps(): void {
    const { notifications } = useDevice()

    useEffect(() => notifications.addTapListener(openDeepLink), [notifications])
}
