import { ExpoRoot } from 'expo-router'
import { useEffect, useState } from 'react'
import { Provider } from 'react-redux'

import { DeviceProvider } from './context/DeviceProvider'
import { UiProviders } from './context/UiProviders'
import type { Device } from './device/device'
import { StartupErrorScreen } from './screens/signIn/StartupErrorScreen'
import { hydrateStore } from './services/session/hydrateStore'
import { startServices } from './services/session/startServices'
import type { AppStore } from './store/store'

const routes = require.context('./app')

type StartupStatus = 'loading' | 'ready' | 'failed'

interface AppRootProps {
    readonly device: Device
    readonly store: AppStore
}

async function startApp({
    device,
    store,
}: AppRootProps): Promise<StartupStatus> {
    try {
        await store.dispatch(hydrateStore())
    } catch (error) {
        console.warn('Cannot read the stored session', error)
        return 'failed'
    }
    startServices({ device, store })
    return 'ready'
}

export function AppRoot({ device, store }: AppRootProps) {
    const [status, setStatus] = useState<StartupStatus>('loading')

    useEffect(() => {
        if (status === 'loading') {
            void startApp({ device, store }).then(setStatus)
        } else {
            device.lifecycle.hideSplash()
        }
    }, [device, store, status])

    if (status === 'loading') {
        return null
    }
    return (
        <DeviceProvider device={device}>
            <Provider store={store}>
                <UiProviders>
                    {status === 'ready' ? (
                        <ExpoRoot context={routes} />
                    ) : (
                        <StartupErrorScreen
                            onRetry={() => setStatus('loading')}
                        />
                    )}
                </UiProviders>
            </Provider>
        </DeviceProvider>
    )
}
