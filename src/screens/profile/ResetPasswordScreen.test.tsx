import { describe, expect, it } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { selectToken } from '../../store/session'
import { buildCompany, buildUser } from '../../test/builders/accounts'
import { buildErrorResponse, FakeApi, NO_CONTENT } from '../../test/fakeApi'
import { fillInput, pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import ResetPasswordScreen from './ResetPasswordScreen'

async function renderWithSubmittedCode(confirmationReply: object) {
    const api = new FakeApi()
        .on('POST /auth/password-reset', NO_CONTENT)
        .on('POST /auth/password-reset/confirm', confirmationReply)
        .on('POST /auth/login', {
            token: 'new-token',
            user: buildUser(),
            company: buildCompany(),
        })
    const view = await renderScreen(<ResetPasswordScreen />, {
        api,
        user: null,
    })
    await fillInput('Email', 'dan@example.com')
    await pressControl('Send code')
    await fillInput('6-digit code', '012345')
    await fillInput('New password', 'a-new-long-password')
    await pressControl('Save and sign in')
    return view
}

describe('ResetPasswordScreen', () => {
    it('signs in after the password is set', async () => {
        const { store } = await renderWithSubmittedCode(NO_CONTENT)

        await waitFor(() =>
            expect(selectToken(store.getState())).toBe('new-token'),
        )
    })

    it('requests a new code after one is refused', async () => {
        const { api } = await renderWithSubmittedCode(
            buildErrorResponse(400, { attr: 'code', detail: 'Wrong code.' }),
        )
        await screen.findByText('Wrong code.')

        await pressControl('Send a new code')
        await screen.findByText(/New code requested/)

        expect(api.getRequests('POST /auth/password-reset')).toHaveLength(2)
    })
})
