import { afterEach, expect, it, jest } from '@jest/globals'
import { act, cleanup, render, screen } from '@testing-library/react-native'
import { ExpoRoot, usePathname } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { Text } from 'react-native'
import { Provider } from 'react-redux'

import type { Profile } from './api/generated'
import RootLayout from './app/_layout'
import { DeviceProvider } from './context/DeviceProvider'
import { UiProviders } from './context/UiProviders'
import { createNativeDevice } from './device/native/createNativeDevice'
import { buildAdmin, buildCompany, buildUser } from './test/builders/accounts'
import { addCleanup } from './test/cleanup'
import { createTestStore, waitForQueries } from './test/createTestStore'
import { createSchemaApi, EXAMPLE_ID } from './test/schemaApi'

/** The root layout without its error boundary, so that a render error fails the test. */
function ObservedLayout() {
    return (
        <>
            <Text testID="pathname">{usePathname()}</Text>
            <RootLayout />
        </>
    )
}

const routes = getMockContext({
    appDir: 'src/app',
    overrides: { _layout: ObservedLayout },
})
const routeFiles = routes.keys().filter((file) => !file.includes('_layout'))

function toPathname(routeFile: string): string {
    const segments = routeFile
        .replace('.tsx', '')
        .split('/')
        .filter((segment) => !/^(\.|index|\(.+\))$/.test(segment))
        .map((segment) => (/^[[+]/.test(segment) ? EXAMPLE_ID : segment))
    return `/${segments.join('/')}`
}

function getPermittedUsers(routeFile: string): (Profile | null)[] {
    const admin = buildAdmin({ id: EXAMPLE_ID })
    if (routeFile.includes('(admin)')) return [admin]
    return routeFile.includes('(signed-in)')
        ? [buildUser({ id: EXAMPLE_ID }), admin]
        : [null]
}

async function openRoute(pathname: string, user: Profile | null) {
    const api = createSchemaApi()
        .on('GET /me', user ?? {})
        .on('GET /company', buildCompany())
    const { store } = createTestStore({ api, user })
    await waitForQueries(store)
    await render(
        <DeviceProvider device={createNativeDevice()}>
            <Provider store={store}>
                <UiProviders>
                    <ExpoRoot context={routes} location={pathname} />
                </UiProviders>
            </Provider>
        </DeviceProvider>,
    )
    addCleanup(cleanup)
    await act(() => jest.advanceTimersByTimeAsync(100))
    await act(() => jest.advanceTimersByTimeAsync(100))
}

afterEach(() => {
    jest.restoreAllMocks()
})

const cases = routeFiles.flatMap((routeFile) =>
    getPermittedUsers(routeFile).map((user) => ({
        pathname: toPathname(routeFile),
        role: user?.role ?? 'signed-out user',
        user,
    })),
)

it.each(cases)(
    'renders $pathname for the $role without an error or warning',
    async ({ pathname, user }) => {
        jest.useFakeTimers()
        const consoleError = jest.spyOn(console, 'error').mockReturnValue()
        const consoleWarn = jest.spyOn(console, 'warn').mockReturnValue()

        await openRoute(pathname, user)

        expect(
            screen.getByTestId('pathname', { includeHiddenElements: true }),
        ).toHaveTextContent(pathname)
        expect(
            screen.queryByText('This could not be loaded'),
        ).not.toBeOnTheScreen()
        expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen()
        expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual(
            [],
        )
    },
)
