import Constants from 'expo-constants'
import { getCalendars, getLocales } from 'expo-localization'
import { Appearance, Linking, Platform } from 'react-native'

import type { SystemAdapter } from '../system'
import { getWallpaperColors } from './wallpaperColors'

export const nativeSystem: SystemAdapter = {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocaleSettings: () => ({
        languageTags: getLocales().map(({ languageTag }) => languageTag),
        uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    }),
    getWallpaperColors,
    setColorScheme: (colorScheme) =>
        Appearance.setColorScheme(colorScheme ?? 'auto'),
    openSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
        Platform.OS === 'android'
            ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
            : Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
}
