import { Stack } from 'expo-router'

import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useQuickActionNavigation } from '../../hooks/useQuickActionNavigation'
import { useNotificationTaps } from '../../hooks/useNotificationTaps'
import { useAppSelector } from '../../store/hooks'
import { selectIsSignedIn } from '../../store/session'

// A deep link opens above the tabs, so that going back leads to them.
export const unstable_settings = { anchor: '(drawer)' }

function SignedInStack() {
    const isAdmin = useIsAdmin()
    useNotificationTaps()
    useQuickActionNavigation()

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(drawer)" />
            <Stack.Protected guard={isAdmin}>
                <Stack.Screen name="(admin)" />
            </Stack.Protected>
        </Stack>
    )
}

export default function SignedInLayout() {
    // Every screen below requires a user, so none may render between sign-out and the redirect.
    return useAppSelector(selectIsSignedIn) ? <SignedInStack /> : null
}
