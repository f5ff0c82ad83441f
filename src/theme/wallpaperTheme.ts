import type { AppTheme } from './theme'

/** Material 3 colours derived from the wallpaper. Status colours are excluded on purpose. */
export interface WallpaperColors {
    readonly primary: string
    readonly onPrimary: string
    readonly primaryContainer: string
    readonly onPrimaryContainer: string
    readonly inversePrimary: string
    readonly secondary: string
    readonly onSecondary: string
    readonly secondaryContainer: string
    readonly onSecondaryContainer: string
    readonly surface: string
    readonly surfaceContainerLow: string
    readonly surfaceContainer: string
    readonly surfaceContainerHigh: string
    readonly surfaceContainerHighest: string
}

export function applyWallpaperColors(
    theme: AppTheme,
    wallpaper: WallpaperColors,
): AppTheme {
    // Android's palette also has tertiary and error colours, which a spread would copy.
    const colors = {
        ...theme.colors,
        primary: wallpaper.primary,
        onPrimary: wallpaper.onPrimary,
        primaryContainer: wallpaper.primaryContainer,
        onPrimaryContainer: wallpaper.onPrimaryContainer,
        inversePrimary: wallpaper.inversePrimary,
        secondary: wallpaper.secondary,
        onSecondary: wallpaper.onSecondary,
        secondaryContainer: wallpaper.secondaryContainer,
        onSecondaryContainer: wallpaper.onSecondaryContainer,
        background: wallpaper.surface,
        surface: wallpaper.surface,
        card: wallpaper.surfaceContainer,
        elevation: {
            level0: 'transparent',
            level1: wallpaper.surfaceContainerLow,
            level2: wallpaper.surfaceContainer,
            level3: wallpaper.surfaceContainerHigh,
            level4: wallpaper.surfaceContainerHigh,
            level5: wallpaper.surfaceContainerHighest,
        },
    }
    return { ...theme, colors }
}
