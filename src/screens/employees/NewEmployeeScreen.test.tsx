import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildEmployee } from '../../test/builders/employees'
import { buildErrorResponse, FakeApi } from '../../test/fakeApi'
import {
    fillInput,
    pressControl,
    waitForRequest,
} from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import NewEmployeeScreen from './NewEmployeeScreen'

async function renderFilledForm(reply: object = buildEmployee()) {
    const api = new FakeApi().on('POST /employees', reply)
    const view = await renderScreen(<NewEmployeeScreen />, {
        api,
        user: buildAdmin(),
    })
    await fillInput('Name', 'Mia Lopez')
    await fillInput('Email', 'mia@example.com ')
    return view
}

describe('NewEmployeeScreen', () => {
    it('omits an empty password, so that the server sends an invitation', async () => {
        const { api } = await renderFilledForm()

        await pressControl('Save')

        const { body } = await waitForRequest(api, 'POST /employees')
        expect(body).not.toHaveProperty('password')
    })

    it('refuses a short password', async () => {
        await renderFilledForm()
        await fillInput('First password (optional)', 'short')

        await pressControl('Save')

        expect(
            await screen.findByText('Use at least 8 characters.'),
        ).toBeOnTheScreen()
    })

    it('keeps the input after a server error', async () => {
        await renderFilledForm(
            buildErrorResponse(400, {
                attr: 'email',
                detail: 'Already in use.',
            }),
        )

        await pressControl('Save')
        await screen.findByText('Already in use.')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia Lopez')
    })
})
