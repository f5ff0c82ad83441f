import { expect, it, jest } from '@jest/globals'
import { act, cleanup, render, screen } from '@testing-library/react-native'
import { ExpoRoot, router, Slot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { Linking, Text } from 'react-native'
import { Provider } from 'react-redux'

import * as signedInLayout from '../app/(signed-in)/_layout'
import RootLayout from '../app/_layout'
import { DeviceProvider } from '../context/DeviceProvider'
import { UiProviders } from '../context/UiProviders'
import { addCleanup } from '../test/cleanup'
import { createTestStore, waitForQueries } from '../test/createTestStore'

// The real layouts, which call the hook, around placeholder screens.
const routes = getMockContext({
    _layout: RootLayout,
    'sign-in': () => null,
    'reset-password': () => null,
    '(signed-in)/_layout': signedInLayout,
    '(signed-in)/(admin)/_layout': () => <Slot />,
    '(signed-in)/(admin)/alerts': () => null,
    '(signed-in)/(drawer)/_layout': () => <Slot />,
    '(signed-in)/(drawer)/index': () => <Text>Home</Text>,
    '(signed-in)/(drawer)/tasks': () => <Text>Tasks</Text>,
    '(signed-in)/task-items/[id]': () => <Text>Checklist</Text>,
})

async function launchApp(launchDeepLink?: string) {
    const { store, device } = createTestStore()
    await waitForQueries(store)
    if (launchDeepLink) {
        jest.spyOn(
            device.notifications,
            'addTapListener',
        ).mockImplementationOnce((listener) => {
            listener(launchDeepLink)
            return jest.fn()
        })
    }
    await render(
        <Provider store={store}>
            <DeviceProvider device={device}>
                <UiProviders>
                    <ExpoRoot context={routes} location="/" />
                </UiProviders>
            </DeviceProvider>
        </Provider>,
    )
    addCleanup(cleanup)
    return device.notifications
}

it('opens the deep link of a tapped notification', async () => {
    const notifications = await launchApp()

    await act(() => notifications.emitTap('/task-items/task-1'))

    expect(screen.getByText('Checklist')).toBeOnTheScreen()
})

it.each([
    ['/task-items/task-1', 'Checklist'],
    ['/tasks', 'Tasks'],
])('opens %s from a cold start', async (deepLink, expectedText) => {
    await launchApp(deepLink)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('goes back to Home after a cold start', async () => {
    await launchApp('/task-items/task-1')

    await act(() => router.back())

    expect(screen.getByText('Home')).toBeOnTheScreen()
})

it.each(['', 'https://example.com', '//example.com'])(
    'ignores the deep link "%s"',
    async (deepLink) => {
        const openUrl = jest.spyOn(Linking, 'openURL')
        const notifications = await launchApp()

        await act(() => notifications.emitTap(deepLink))

        expect(openUrl).not.toHaveBeenCalled()
        expect(screen.getByText('Home')).toBeOnTheScreen()
    },
)
