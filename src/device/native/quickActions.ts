import * as QuickActions from 'expo-quick-actions'
import { Platform } from 'react-native'

import type { QuickActionsAdapter } from '../quickActions'

export function createNativeQuickActions(): QuickActionsAdapter {
    // app.config.ts declares the Android icon.
    const icon = Platform.OS === 'android' ? 'shortcut_clock' : 'time'
    let launchAction = QuickActions.initial

    return {
        setActions: (actions) =>
            QuickActions.setItems(
                actions.map(({ id, title, deep_link }) => ({
                    id,
                    title,
                    icon,
                    params: { deep_link },
                })),
            ),
        addListener: (listener) => {
            function handleAction({ params }: QuickActions.Action) {
                if (typeof params?.deep_link === 'string')
                    listener(params.deep_link)
            }

            if (launchAction) handleAction(launchAction)
            launchAction = undefined

            const subscription = QuickActions.addListener(handleAction)
            return () => subscription.remove()
        },
    }
}
