import * as BackgroundTask from 'expo-background-task'
import * as SplashScreen from 'expo-splash-screen'
import * as TaskManager from 'expo-task-manager'
import { AppState } from 'react-native'

import type { LifecycleAdapter } from '../lifecycle'

const TASK_NAME = 'wake-up'
const MINIMUM_INTERVAL_MINUTES = 15

function setWakeUpHandler(handler: () => Promise<void>): void {
    TaskManager.defineTask(TASK_NAME, async () => {
        await handler()
        return BackgroundTask.BackgroundTaskResult.Success
    })
    BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
    }).catch((error: unknown) =>
        console.warn(`Registering task ${TASK_NAME} failed`, error),
    )
}

export const nativeLifecycle: LifecycleAdapter = {
    // iOS reports `inactive` while a system prompt covers the app.
    isForeground: () => AppState.currentState !== 'background',
    addForegroundListener: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state !== 'inactive') listener(state === 'active')
        })
        return () => subscription.remove()
    },
    hideSplash: () => SplashScreen.hide(),
    setWakeUpHandler,
}
