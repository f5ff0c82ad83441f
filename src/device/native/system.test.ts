import { expect, it, jest } from '@jest/globals'
import { Linking } from 'react-native'

import { setPlatform } from '../../test/platform'
import { nativeSystem } from './system'

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }],
    getCalendars: () => [{ uses24hourClock: true }],
}))

it("reads the phone's languages and clock format", () => {
    expect(nativeSystem.getLocaleSettings()).toEqual({
        languageTags: ['es-MX', 'en-US'],
        uses24HourClock: true,
    })
})

it('opens the location switch on Android', async () => {
    setPlatform('android')

    await nativeSystem.openLocationSettings()

    expect(Linking.sendIntent).toHaveBeenCalledWith(
        'android.settings.LOCATION_SOURCE_SETTINGS',
    )
})
