import { expect, it } from '@jest/globals'
import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { selectIsSignedIn } from '../../store/session'
import { buildSession } from '../../test/builders/accounts'
import {
    buildClockInItem,
    buildClockOutItem,
} from '../../test/builders/queueItems'
import { buildErrorResponse, FakeApi, NO_RESPONSE } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { enqueueAndFlush } from '../../test/syncQueue'
import SignInScreen from './SignInScreen'

async function submitCredentials(reply: object) {
    const api = new FakeApi().on('POST /auth/login', reply)
    const view = await renderScreen(<SignInScreen />, { api, user: null })
    await userEvent.paste(screen.getByLabelText('Email'), 'dan@example.com ')
    await userEvent.paste(screen.getByLabelText('Password'), 'password')
    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }))
    return view
}

it('signs in', async () => {
    const { store } = await submitCredentials(buildSession())

    await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(true))
})

it('points to the administrator after a 401', async () => {
    await submitCredentials(buildErrorResponse(401))

    expect(
        await screen.findByText(/Ask your administrator for an account/),
    ).toBeOnTheScreen()
})

it('says when the server cannot be reached', async () => {
    await submitCredentials(NO_RESPONSE)

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen()
})

it('lets a deactivated employee share their unsent hours as text', async () => {
    const api = new FakeApi().on('POST /clock-events', buildErrorResponse(401))
    const { store, device } = await renderScreen(<SignInScreen />, { api })
    await act(() =>
        enqueueAndFlush(store, buildClockInItem(), buildClockOutItem()),
    )

    await userEvent.press(screen.getByRole('button', { name: 'View' }))
    await userEvent.press(
        await screen.findByRole('button', { name: 'Share as text' }),
    )

    expect(device.sharing.shareText).toHaveBeenCalledWith(
        [
            'Not yet sent from Shiftpin: Dan Okafor, Northside Builders',
            'Clocked in: Mon, Dec 7, 9:00\u00a0AM · Harbour Tower',
            'Clocked out: Mon, Dec 7, 5:00\u00a0PM · Harbour Tower',
        ].join('\n'),
    )
})
