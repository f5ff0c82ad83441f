import type { ExpoConfig } from 'expo/config'

import englishPermissionTexts from './assets/locales/en.json'
import { version } from './package.json'
import type { BuildSettings } from './src/device/native/buildSettings'

const BRAND_COLOR = '#135EAF'
const ADAPTIVE_ICON = {
    foregroundImage: './assets/adaptive-icon.png',
    backgroundColor: BRAND_COLOR,
}
const NOTIFICATION_ICON = './assets/notification-icon.png'

const {
    API_BASE_URL = 'http://127.0.0.1:8000',
    APPLICATION_ID = 'org.shiftpin.app',
    BUILD_NUMBER = '1',
    GOOGLE_MAPS_ANDROID_API_KEY,
    GOOGLE_MAPS_IOS_API_KEY,
} = process.env

const permissionTexts = englishPermissionTexts.ios

const buildSettings: BuildSettings = {
    apiBaseUrl: API_BASE_URL.replace(/\/$/, ''),
    platformsWithMapsKey: [
        ...(GOOGLE_MAPS_ANDROID_API_KEY ? ['android'] : []),
        ...(GOOGLE_MAPS_IOS_API_KEY ? ['ios'] : []),
    ],
}

const config: ExpoConfig = {
    name: 'Shiftpin',
    slug: 'shiftpin',
    scheme: 'shiftpin',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
    experiments: { reactCompiler: true },
    extra: buildSettings,
    android: {
        package: APPLICATION_ID,
        versionCode: Number(BUILD_NUMBER),
        adaptiveIcon: {
            ...ADAPTIVE_ICON,
            monochromeImage: ADAPTIVE_ICON.foregroundImage,
        },
        // Unsent photos and locations must not be copied to a personal cloud backup.
        allowBackup: false,
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        // The template and libraries declare these, but no feature uses them.
        // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera needs it before Android 10.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: BUILD_NUMBER,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    plugins: [
        'expo-router',
        'expo-background-task',
        ['expo-localization', { supportedLocales: ['en', 'es'] }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 128,
                backgroundColor: BRAND_COLOR,
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: permissionTexts.NSCameraUsageDescription,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission:
                    permissionTexts.NSPhotoLibraryUsageDescription,
                cameraPermission: permissionTexts.NSCameraUsageDescription,
                microphonePermission: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    permissionTexts.NSLocationWhenInUseUsageDescription,
                locationAlwaysAndWhenInUsePermission:
                    permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
                androidForegroundServiceIcon: NOTIFICATION_ICON,
            },
        ],
        [
            'expo-notifications',
            {
                icon: NOTIFICATION_ICON,
                color: BRAND_COLOR,
                enableRemoteNotifications: false,
            },
        ],
        [
            'expo-quick-actions',
            { androidIcons: { shortcut_clock: ADAPTIVE_ICON } },
        ],
        [
            'react-native-maps',
            {
                androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
                iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
            },
        ],
    ],
}

export default config
