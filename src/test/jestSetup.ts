import { afterEach, jest } from '@jest/globals'
import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'

import { runCleanups } from './cleanup'

// expo-router/testing-library sets these two mocks too, but only for modules imported after it.
jest.mock('react-native-worklets', () =>
    jest.requireActual('react-native-worklets/src/mock'),
)

jest.mock('react-native-reanimated', () =>
    jest.requireActual('react-native-reanimated/mock'),
)

jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)

jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual<{ default: object }>(
            'react-native-safe-area-context/jest/mock',
        ).default,
)

jest.mock('expo-crypto', () => {
    const crypto =
        jest.requireActual<typeof import('node:crypto')>('node:crypto')
    return { randomUUID: crypto.randomUUID, getRandomBytes: crypto.randomBytes }
})

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}))

afterEach(async () => {
    await runCleanups()
    jest.useRealTimers()
})
