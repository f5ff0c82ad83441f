import type { WallpaperColors } from '../theme/wallpaperTheme'

export interface LocaleSettings {
    /** BCP 47 tags, most preferred first. */
    readonly languageTags: readonly string[]
    readonly uses24HourClock: boolean
}

export type ColorScheme = 'light' | 'dark'

export interface SystemAdapter {
    readonly appVersion: string
    readonly getLocaleSettings: () => LocaleSettings
    /** Returns null on iOS and before Android 12. */
    readonly getWallpaperColors: (
        colorScheme: ColorScheme,
    ) => WallpaperColors | null
    /** Sets the scheme of system dialogs and the keyboard; null follows the phone. */
    readonly setColorScheme: (colorScheme: ColorScheme | null) => void
    /** Opens this app's page in the system settings. */
    readonly openSettings: () => Promise<void>
    /** Opens the location switch on Android, and this app's page on iOS. */
    readonly openLocationSettings: () => Promise<void>
    /** Opens a `tel:`, `sms:`, `mailto:` or `https:` URL. Rejects if no app handles it. */
    readonly openUrl: (url: string) => Promise<void>
}
