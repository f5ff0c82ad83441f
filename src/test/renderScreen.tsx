import { cleanup, render } from '@testing-library/react-native'
import {
    ExpoRoot,
    Stack,
    useGlobalSearchParams,
    usePathname,
} from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { useEffect, type ReactElement } from 'react'
import { Provider } from 'react-redux'

import { DeviceProvider } from '../context/DeviceProvider'
import { UiProviders } from '../context/UiProviders'
import { addCleanup } from './cleanup'
import {
    createTestStore,
    waitForQueries,
    type TestStoreOptions,
} from './createTestStore'

interface RenderScreenOptions extends TestStoreOptions {
    /** What `useLocalSearchParams` returns. */
    readonly params?: Record<string, string>
}

interface Route {
    readonly pathname: string
    readonly params: object
}

function RootLayout({
    onRouteChange,
}: Readonly<{ onRouteChange: (route: Route) => void }>) {
    const pathname = usePathname()
    const params = useGlobalSearchParams()
    useEffect(
        () => onRouteChange({ pathname, params }),
        [onRouteChange, pathname, params],
    )

    return <Stack screenOptions={{ headerShown: false }} />
}

/**
 * Renders `element` at `/subject` with the real store, router, translations and providers.
 * Every other path is an empty route, so `getRoute` shows where the screen navigated.
 */
export async function renderScreen(
    element: ReactElement,
    { params, ...options }: RenderScreenOptions = {},
) {
    const { store, device, api } = createTestStore(options)
    await waitForQueries(store)

    let currentRoute: Route = { pathname: '/subject', params: {} }
    function setRoute(route: Route) {
        currentRoute = route
    }
    const routes = getMockContext({
        _layout: () => <RootLayout onRouteChange={setRoute} />,
        index: () => null,
        subject: () => element,
        '[...segments]': () => null,
    })

    await render(
        <DeviceProvider device={device}>
            <Provider store={store}>
                <UiProviders>
                    <ExpoRoot
                        context={routes}
                        location={`/subject?${new URLSearchParams(params).toString()}`}
                    />
                </UiProviders>
            </Provider>
        </DeviceProvider>,
    )
    // The screen must unmount before the store is reset.
    addCleanup(cleanup)
    return { store, device, api, getRoute: () => currentRoute }
}
