import Constants from 'expo-constants'

/** The `extra` object of app.config.ts. */
export interface BuildSettings {
    readonly apiBaseUrl: string
    readonly platformsWithMapsKey: readonly string[]
}

export function getBuildSettings(): BuildSettings {
    return Constants.expoConfig?.extra as BuildSettings
}
