import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildLicence } from '../../test/builders/employees'
import { buildPage, FakeApi, type FakeRequest } from '../../test/fakeApi'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import LicenceListScreen from './LicenceListScreen'

describe('LicenceListScreen', () => {
    it('filters by status', async () => {
        const api = new FakeApi().on(
            'GET /licences',
            ({ params }: FakeRequest) =>
                buildPage(
                    params.status === 'expired'
                        ? [buildLicence({ status: 'expired' })]
                        : [],
                ),
        )
        await renderScreen(<LicenceListScreen />, { api, user: buildAdmin() })

        await pressControl('Expired', 'checkbox')

        expect(
            await screen.findByText(/Expired Jun 30, 2027/),
        ).toBeOnTheScreen()
    })
})
