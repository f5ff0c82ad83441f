import { beforeAll, describe, expect, it } from '@jest/globals'
import type { ExpoConfig } from 'expo/config'
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins'
import { execFileSync } from 'node:child_process'

import englishTexts from '../../../assets/locales/en.json'
import spanishTexts from '../../../assets/locales/es.json'

interface NativeProjects {
    readonly android: { readonly manifest: AndroidManifest }
    readonly ios: {
        readonly infoPlist: InfoPlist
        readonly entitlements: object
    }
}

/** Applies the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectConfig(env: Record<string, string>) {
    const output = execFileSync(
        process.execPath,
        [
            require.resolve('expo/bin/cli'),
            'config',
            '--type',
            'introspect',
            '--json',
        ],
        {
            encoding: 'utf8',
            stdio: 'pipe',
            env: {
                ...process.env,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_NO_DOTENV: '1',
                ...env,
            },
        },
    )
    const { extra, _internal } = JSON.parse(output) as ExpoConfig
    const { android, ios } = _internal?.modResults as NativeProjects
    return { extra, manifest: android.manifest.manifest, ...ios }
}

let config: ReturnType<typeof introspectConfig>

beforeAll(() => {
    config = introspectConfig({
        API_BASE_URL: 'https://api.test/',
        GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
        GOOGLE_MAPS_IOS_API_KEY: '',
    })
})

it('passes the API address to the app without a trailing slash', () => {
    expect(config.extra?.apiBaseUrl).toBe('https://api.test')
})

it('enables the map only on the platform that has a key', () => {
    expect(config.extra?.platformsWithMapsKey).toEqual(['android'])
})

describe('Android', () => {
    it('declares only the permissions that the app uses', () => {
        const permissionNames = config.manifest['uses-permission']
            ?.filter(
                ({ $: attributes }) => attributes['tools:node'] !== 'remove',
            )
            .map(({ $: attributes }) =>
                attributes['android:name'].replace('android.permission.', ''),
            )

        expect(new Set(permissionNames)).toEqual(
            new Set([
                'ACCESS_BACKGROUND_LOCATION',
                'ACCESS_COARSE_LOCATION',
                'ACCESS_FINE_LOCATION',
                'CAMERA',
                'FOREGROUND_SERVICE',
                'FOREGROUND_SERVICE_LOCATION',
                'INTERNET',
                'POST_NOTIFICATIONS',
                'RECEIVE_BOOT_COMPLETED',
                'SCHEDULE_EXACT_ALARM',
                'VIBRATE',
                'WRITE_EXTERNAL_STORAGE',
            ]),
        )
    })

    it('has the Maps key in its manifest', () => {
        expect(config.manifest.application?.[0]?.['meta-data']).toContainEqual({
            $: {
                'android:name': 'com.google.android.geo.API_KEY',
                'android:value': 'android-key',
            },
        })
    })

    it('does not enable cleartext traffic', () => {
        expect(config.manifest.application?.[0]?.$).not.toHaveProperty(
            'android:usesCleartextTraffic',
        )
    })
})

describe('iOS', () => {
    it('has the background modes for sampling and the wake-up task', () => {
        expect(config.infoPlist.UIBackgroundModes).toEqual(
            expect.arrayContaining(['location', 'processing']),
        )
    })

    it("uses the app's own permission texts", () => {
        expect(config.infoPlist).toMatchObject(englishTexts.ios)
    })

    it('has every permission text in Spanish', () => {
        expect(Object.keys(spanishTexts.ios)).toEqual(
            Object.keys(englishTexts.ios),
        )
    })

    it.each([
        'NSMicrophoneUsageDescription',
        'NSMotionUsageDescription',
        'NSFaceIDUsageDescription',
    ])('has no %s', (key) => {
        expect(config.infoPlist).not.toHaveProperty(key)
    })

    it('needs no push entitlement', () => {
        expect(config.entitlements).toEqual({})
    })

    it('allows cleartext traffic only on the local network', () => {
        expect(config.infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
        })
    })
})
