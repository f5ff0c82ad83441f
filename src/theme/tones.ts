import type { AppTheme } from './theme'

const TONE_ROLES = {
    primary: ['onPrimary', 'onPrimaryContainer'],
    secondary: ['onSecondary', 'onSecondaryContainer'],
    tertiary: ['onTertiary', 'onTertiaryContainer'],
    success: ['onSuccess', 'onSuccessContainer'],
    warning: ['onWarning', 'onWarningContainer'],
    error: ['onError', 'onErrorContainer'],
} as const

/** A colour role; LOOK.md lists the states that each one marks. */
export type Tone = keyof typeof TONE_ROLES

export interface ToneColors {
    readonly color: string
    readonly onColor: string
    readonly container: string
    readonly onContainer: string
}

export function getToneColors({ colors }: AppTheme, tone: Tone): ToneColors {
    const [onColorRole, onContainerRole] = TONE_ROLES[tone]
    return {
        color: colors[tone],
        onColor: colors[onColorRole],
        container: colors[`${tone}Container`],
        onContainer: colors[onContainerRole],
    }
}
