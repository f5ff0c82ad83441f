import { DefaultTheme as paperTheme, type MD3Theme } from 'react-native-paper'
import 'styled-components/native'

import { darkColors, lightColors, type ThemeColors } from './colors'

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
const radius = { chip: 8, card: 16, clockCard: 24 }

export const MIN_TOUCH_SIZE = 48

/** Lets the last row scroll clear of a floating button and the system's home bar. */
export const SCROLL_END_PADDING = 120

export type Spacing = keyof typeof spacing

export interface AppTheme extends MD3Theme {
    colors: ThemeColors
    spacing: typeof spacing
    radius: typeof radius
}

declare module 'styled-components/native' {
    interface DefaultTheme extends AppTheme {
        colors: ThemeColors
    }
}

// Paper's Babel plugin cannot map MD3LightTheme or MD3DarkTheme, so importing one bundles all of Paper.
export const lightTheme: AppTheme = {
    ...paperTheme,
    colors: lightColors,
    spacing,
    radius,
}

export const darkTheme: AppTheme = {
    ...lightTheme,
    dark: true,
    mode: 'adaptive',
    colors: darkColors,
}
