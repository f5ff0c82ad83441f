import {
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics'

import type { HapticKind, HapticsAdapter } from '../haptics'

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    selection: () => selectionAsync(),
}

export const nativeHaptics: HapticsAdapter = {
    play: (kind) => {
        EFFECTS[kind]().catch((error: unknown) =>
            console.warn(`Haptic effect "${kind}" failed`, error),
        )
    },
}
