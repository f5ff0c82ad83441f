import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { useTheme } from 'styled-components/native'

import { useAppSelector } from '../store/hooks'
import { selectIsSignedIn } from '../store/session'

export { default as ErrorBoundary } from '../screens/errors/CrashScreen'

export default function RootLayout() {
    const { dark, colors } = useTheme()
    const isSignedIn = useAppSelector(selectIsSignedIn)
    const baseTheme = dark ? DarkTheme : DefaultTheme
    const navigationColors = {
        ...baseTheme.colors,
        background: colors.background,
        card: colors.surface,
    }

    return (
        <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
            <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="sign-in" />
                    <Stack.Screen name="reset-password" />
                </Stack.Protected>
            </Stack>
        </ThemeProvider>
    )
}
