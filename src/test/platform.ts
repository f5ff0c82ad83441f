import { jest } from '@jest/globals'
import { Platform } from 'react-native'

import { addCleanup } from './cleanup'

/** Sets `Platform.OS` for the current test. */
export function setPlatform(platform: 'android' | 'ios'): void {
    const property = jest.replaceProperty(Platform, 'OS', platform)
    addCleanup(() => property.restore())
}
