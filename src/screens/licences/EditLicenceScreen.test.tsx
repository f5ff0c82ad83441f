import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildLicence } from '../../test/builders/employees'
import { FakeApi, NO_CONTENT } from '../../test/fakeApi'
import { pressControl, waitForRequest } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EditLicenceScreen from './EditLicenceScreen'

function renderLicenceWithScan() {
    const licence = buildLicence({
        scan_id: 'scan-1',
        scan: {
            id: 'scan-1',
            url: '/media/scan-1',
            file_name: 'scan.pdf',
            content_type: 'application/pdf',
            size_bytes: 100,
        },
    })
    const api = new FakeApi()
        .on('GET /licences/licence-1', licence)
        .on('PATCH /licences/licence-1', licence)
        .on('DELETE /licences/licence-1', NO_CONTENT)
    return renderScreen(<EditLicenceScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'licence-1' },
    })
}

describe('EditLicenceScreen', () => {
    it('omits an unchanged scan, which another admin may have uploaded', async () => {
        const { api } = await renderLicenceWithScan()

        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /licences/licence-1')
        expect(body).not.toHaveProperty('scan_id')
    })

    it('sends null for a removed scan', async () => {
        const { api } = await renderLicenceWithScan()

        await pressControl('Remove scan')
        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /licences/licence-1')
        expect(body.scan_id).toBeNull()
    })

    it('deletes the licence after a confirmation', async () => {
        await renderLicenceWithScan()

        await pressControl('Delete licence')
        await pressControl('Delete')

        expect(await screen.findByText('Licence deleted')).toBeOnTheScreen()
    })
})
