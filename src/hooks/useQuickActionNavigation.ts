import { useEffect } from 'react'

import { useDevice } from '../context/DeviceProvider'
import { useOpenDeepLink } from './useOpenDeepLink'

/** Call this in the signed-in layout, so that an action that launched the app waits for sign-in. */
export function useQuickActionNavigation(): void {
    const { quickActions } = useDevice()
    const openDeepLink = useOpenDeepLink()

    useEffect(
        () => quickActions.addListener(openDeepLink),
        [quickActions, openDeepLink],
    )
}
