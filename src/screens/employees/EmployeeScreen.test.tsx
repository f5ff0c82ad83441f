import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import type { DeactivationPreview } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import { buildEmployee } from '../../test/builders/employees'
import { FakeApi } from '../../test/fakeApi'
import { pressControl, waitForRequest } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EmployeeScreen from './EmployeeScreen'

const PREVIEW: DeactivationPreview = {
    future_shift_count: 3,
    open_time_entry: {
        id: 'entry-1',
        start: '2026-12-07T09:00:00Z',
        site_name: 'Harbour Tower',
    },
    last_synced_at: '2026-12-07T10:30:00Z',
}

function renderEmployee(employee = buildEmployee()) {
    const api = new FakeApi()
        .on('GET /employees/user-2', employee)
        .on('GET /employees/user-2/deactivation-preview', PREVIEW)
        .on('PATCH /employees/user-2', employee)
    return renderScreen(<EmployeeScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'user-2' },
    })
}

describe('EmployeeScreen', () => {
    it.each([
        'Still clocked in at Harbour Tower',
        '3 future shifts will be cancelled',
        'Phone last synced Mon, Dec 7, 10:30 AM',
    ])('shows "%s" before deactivating', async (text) => {
        await renderEmployee()

        await pressControl('Deactivate')

        expect(await screen.findByText(text)).toBeOnTheScreen()
    })

    it('reactivates a deactivated employee', async () => {
        const { api } = await renderEmployee(buildEmployee({ active: false }))

        await pressControl('Reactivate')

        const { body } = await waitForRequest(api, 'PATCH /employees/user-2')
        expect(body).toEqual({ active: true })
    })

    it('escapes the address in a mailto link', async () => {
        const { device } = await renderEmployee(
            buildEmployee({ email: 'mia?cc=x@example.com' }),
        )

        await pressControl(/Email/)

        expect(device.system.openUrl).toHaveBeenCalledWith(
            'mailto:mia%3Fcc%3Dx@example.com',
        )
    })
})
