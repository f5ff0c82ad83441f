import { StatusBar } from 'expo-status-bar'
import { useEffect, type PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { ThemeProvider as StyledThemeProvider } from 'styled-components/native'

import { useAppSelector } from '../store/hooks'
import { selectPreferences } from '../store/preferences'
import { darkTheme, lightTheme } from '../theme/theme'
import { applyWallpaperColors } from '../theme/wallpaperTheme'
import { useDevice } from './DeviceProvider'

export function ThemeProvider({ children }: Readonly<PropsWithChildren>) {
    const { system } = useDevice()
    const preferences = useAppSelector(selectPreferences)
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'

    const colorScheme = preferences.colorScheme ?? systemColorScheme
    const baseTheme = colorScheme === 'dark' ? darkTheme : lightTheme
    const wallpaperColors = preferences.usesWallpaperColors
        ? system.getWallpaperColors(colorScheme)
        : null
    const theme = wallpaperColors
        ? applyWallpaperColors(baseTheme, wallpaperColors)
        : baseTheme

    useEffect(
        () => system.setColorScheme(preferences.colorScheme),
        [system, preferences.colorScheme],
    )

    return (
        <StyledThemeProvider theme={theme}>
            <PaperProvider theme={theme}>
                <StatusBar style={theme.dark ? 'light' : 'dark'} />
                {children}
            </PaperProvider>
        </StyledThemeProvider>
    )
}
