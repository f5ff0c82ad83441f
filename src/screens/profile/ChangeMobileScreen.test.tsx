import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { buildCompany, buildUser } from '../../test/builders/accounts'
import { FakeApi, NO_CONTENT } from '../../test/fakeApi'
import {
    fillInput,
    pressControl,
    waitForRequest,
} from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import ChangeMobileScreen from './ChangeMobileScreen'

describe('ChangeMobileScreen', () => {
    it('confirms the new number with its code', async () => {
        const api = new FakeApi()
            .on('POST /me/mobile-change', NO_CONTENT)
            .on('POST /me/mobile-change/confirm', buildUser())
        await renderScreen(<ChangeMobileScreen />, { api })
        await fillInput('New mobile number', '07700 900123')
        await pressControl('Send code')

        await fillInput('6-digit code', '012345')
        await pressControl('Confirm')

        const { body } = await waitForRequest(
            api,
            'POST /me/mobile-change/confirm',
        )
        expect(body).toEqual({ code: '012345' })
    })

    it('says so when the server has no SMS gateway', async () => {
        await renderScreen(<ChangeMobileScreen />, {
            company: buildCompany({ is_sms_configured: false }),
        })

        expect(
            screen.getByText('Text messages aren’t set up'),
        ).toBeOnTheScreen()
    })
})
