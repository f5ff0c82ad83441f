import { router } from 'expo-router'
import { useEffect } from 'react'

import { useDevice } from '../context/DeviceProvider'

/** Call this in the signed-in layout, so that an action that launched the app waits for sign-in. */
export function useQuickActionNavigation(): void {
    const { quickActions } = useDevice()
    useEffect(
        () => quickActions.addListener((deepLink) => router.navigate(deepLink)),
        [quickActions],
    )
}
