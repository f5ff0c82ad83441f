import { Platform, type KeyboardTypeOptions } from 'react-native'

/** The decimal pad of iOS has no minus sign. */
export const SIGNED_DECIMAL_KEYBOARD: KeyboardTypeOptions =
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

export const EMAIL_INPUT_PROPS = {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
} as const
