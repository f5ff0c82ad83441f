import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { ThemeProvider as StyledThemeProvider } from 'styled-components/native'

import { darkTheme, lightTheme } from '../theme/theme'

export function ThemeProvider({ children }: Readonly<PropsWithChildren>) {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme

    return (
        <StyledThemeProvider theme={theme}>
            <PaperProvider theme={theme}>
                <StatusBar style={theme.dark ? 'light' : 'dark'} />
                {children}
            </PaperProvider>
        </StyledThemeProvider>
    )
}
