// Mocks the native modules that jest-expo does not. The libraries' JavaScript still runs.
import { jest } from '@jest/globals'
import { NativeModules } from 'react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
)

jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)

// A build embeds these values in the native project.
jest.mock('../device/native/buildSettings', () => ({
    getBuildSettings: () => ({
        apiBaseUrl: 'https://api.test',
        platformsWithMapsKey: ['android', 'ios'],
    }),
}))

Object.assign(NativeModules, { RNCWebViewModule: {}, RNMapsAirModule: {} })
