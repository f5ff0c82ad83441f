import type { SystemAdapter } from '../../src/device/system'
import { appendOutput } from '../state'

const WALLPAPER_COLORS = {
    light: {
        primary: '#006A6A',
        onPrimary: '#FFFFFF',
        primaryContainer: '#9CF1F0',
        onPrimaryContainer: '#002020',
        inversePrimary: '#80D5D4',
        secondary: '#4A6363',
        onSecondary: '#FFFFFF',
        secondaryContainer: '#CCE8E7',
        onSecondaryContainer: '#051F1F',
        surface: '#F4FBFA',
        surfaceContainerLow: '#EFF5F4',
        surfaceContainer: '#E9EFEE',
        surfaceContainerHigh: '#E3E9E9',
        surfaceContainerHighest: '#DDE4E3',
    },
    dark: {
        primary: '#80D5D4',
        onPrimary: '#003737',
        primaryContainer: '#004F4F',
        onPrimaryContainer: '#9CF1F0',
        inversePrimary: '#006A6A',
        secondary: '#B0CCCB',
        onSecondary: '#1B3534',
        secondaryContainer: '#324B4B',
        onSecondaryContainer: '#CCE8E7',
        surface: '#0E1514',
        surfaceContainerLow: '#161D1D',
        surfaceContainer: '#1A2121',
        surfaceContainerHigh: '#252B2B',
        surfaceContainerHighest: '#2F3636',
    },
}

function openUrl(url: string): Promise<void> {
    appendOutput('openedUrls', url)
    return Promise.resolve()
}

const { hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
}).resolvedOptions()

export const fakeSystem: SystemAdapter = {
    appVersion: '1.0.0',
    getLocaleSettings: () => ({
        languageTags: navigator.languages,
        uses24HourClock: !hour12,
    }),
    getWallpaperColors: (colorScheme) => WALLPAPER_COLORS[colorScheme],
    setColorScheme: (colorScheme) => {
        document.documentElement.style.colorScheme = colorScheme ?? 'light dark'
    },
    openSettings: () => openUrl('app-settings:'),
    openLocationSettings: () => openUrl('app-settings:location'),
    openUrl,
}
