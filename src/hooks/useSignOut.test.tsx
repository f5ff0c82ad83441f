import { expect, it } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import { Button } from '../components/Button'
import { buildClockOutItem } from '../test/builders/queueItems'
import { renderScreen } from '../test/renderScreen'
import { createClockingApi, enqueueAndFlush } from '../test/syncQueue'
import { useSignOut } from './useSignOut'

function SignOutButton() {
    return <Button onPress={useSignOut().run}>Sign out</Button>
}

async function renderWithUnsentItem() {
    const { store, api } = await renderScreen(<SignOutButton />, {
        api: createClockingApi(),
    })
    api.isOffline = true
    await act(() => enqueueAndFlush(store, buildClockOutItem()))
    return { api }
}

it('sends unsent items before it asks for confirmation', async () => {
    const { api } = await renderWithUnsentItem()
    api.isOffline = false

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }))

    await screen.findByText('Sign out?')
    expect(api.getRequests('POST /clock-events')).toHaveLength(1)
})

it('warns about items that could not be sent', async () => {
    await renderWithUnsentItem()

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }))

    expect(
        await screen.findByText(/1 item has not been sent/),
    ).toBeOnTheScreen()
})
