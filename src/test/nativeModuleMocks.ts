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

jest.unmock('@gorhom/bottom-sheet')

// The bottom sheet needs a shared value from makeMutable, whose mock returns its argument.
jest.mock('react-native-reanimated/mock', () => {
    const reanimated = jest.requireActual<{ useSharedValue: unknown }>(
        'react-native-reanimated/mock',
    )
    return { ...reanimated, makeMutable: reanimated.useSharedValue }
})

// A build embeds these values in the native project.
jest.mock('../device/native/buildSettings', () => ({
    getBuildSettings: () => ({
        apiBaseUrl: 'https://api.test',
        platformsWithMapsKey: ['android', 'ios'],
    }),
}))

Object.assign(NativeModules, { RNCWebViewModule: {}, RNMapsAirModule: {} })

const mockGetPermission = () =>
    Promise.resolve({
        status: 'granted',
        granted: true,
        android: { accuracy: 'fine' },
        ios: { accuracy: 'full' },
    })

Object.assign(globalThis.expo.modules, {
    // jest-expo simulates Expo Go, but the app runs as its own build.
    ExpoGo: false,
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {},
    ExpoNotificationPermissionsModule: {
        getPermissionsAsync: mockGetPermission,
        getExactAlarmPermissionsAsync: mockGetPermission,
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    NotificationsServerRegistrationModule: {
        getRegistrationInfoAsync: () => Promise.resolve(null),
    },
    ExpoUI: {
        ...globalThis.expo.modules.ExpoUI,
        getMaterialColors: () => ({}),
    } as object,
    ExpoCamera: { getCameraPermissionsAsync: mockGetPermission },
})

// The package's own native mock resolves these with undefined.
jest.mock('expo-location', () => ({
    ...jest.requireActual<object>('expo-location'),
    hasServicesEnabledAsync: () => Promise.resolve(true),
    getForegroundPermissionsAsync: mockGetPermission,
    getBackgroundPermissionsAsync: mockGetPermission,
    watchPositionAsync: (
        _options: object,
        onLocation: (location: object) => void,
    ) => {
        onLocation({
            coords: { latitude: 60, longitude: 10, accuracy: 10 },
            timestamp: Date.now(),
        })
        return Promise.resolve({ remove: () => undefined })
    },
}))
