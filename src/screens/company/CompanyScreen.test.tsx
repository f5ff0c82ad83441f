import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { buildAdmin, buildCompany } from '../../test/builders/accounts'
import { FakeApi } from '../../test/fakeApi'
import { pressControl, waitForRequest } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import CompanyScreen from './CompanyScreen'

function renderCompany(company = buildCompany()) {
    const api = new FakeApi()
        .on('GET /timezones', { names: ['America/New_York'] })
        .on('PATCH /company', company)
    return renderScreen(<CompanyScreen />, { api, company, user: buildAdmin() })
}

describe('CompanyScreen', () => {
    it('saves a grace period of 0 minutes', async () => {
        const { api } = await renderCompany()

        await pressControl(/Grace before someone is late/)
        await pressControl(/\b0 minutes/, 'radio')

        const { body } = await waitForRequest(api, 'PATCH /company')
        expect(body).toEqual({ late_grace_min: 0 })
    })

    it('saves a time zone after a confirmation', async () => {
        const { api } = await renderCompany()

        await pressControl(/Time zone/)
        await pressControl(/New York/, 'radio')
        await pressControl('Change')

        const { body } = await waitForRequest(api, 'PATCH /company')
        expect(body).toEqual({ timezone: 'America/New_York' })
    })

    it('warns when the server cannot send email', async () => {
        await renderCompany(buildCompany({ is_email_configured: false }))

        expect(
            await screen.findByText(/can’t send email yet/),
        ).toBeOnTheScreen()
    })
})
