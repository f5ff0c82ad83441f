import { describe, expect, it } from '@jest/globals'
import { act } from '@testing-library/react-native'

import { invalidateResources } from '../../api/baseApi'
import { buildAdmin } from '../../test/builders/accounts'
import { buildEmployee } from '../../test/builders/employees'
import { waitForQueries } from '../../test/createTestStore'
import { FakeApi } from '../../test/fakeApi'
import {
    fillInput,
    pressControl,
    waitForRequest,
} from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EditEmployeeScreen from './EditEmployeeScreen'

function renderForm() {
    const employee = buildEmployee({ role: 'admin', employee_number: '007' })
    const api = new FakeApi()
        .on('GET /employees/user-2', employee)
        .on('PATCH /employees/user-2', employee)
    return renderScreen(<EditEmployeeScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'user-2' },
    })
}

describe('EditEmployeeScreen', () => {
    it('does not revert a role that changed while the form was open', async () => {
        const { api, store } = await renderForm()
        await fillInput('Name', 'Mia Reid')
        api.on('GET /employees/user-2', buildEmployee({ role: 'employee' }))
        await act(async () => {
            store.dispatch(invalidateResources(['employees']))
            await waitForQueries(store)
        })

        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /employees/user-2')
        expect(body).toEqual({ name: 'Mia Reid' })
    })

    it('sends a cleared field', async () => {
        const { api } = await renderForm()
        await fillInput('Employee number (optional)', '')

        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /employees/user-2')
        expect(body).toEqual({ employee_number: '' })
    })
})
