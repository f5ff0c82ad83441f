import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildEmployee } from '../../test/builders/employees'
import { buildPage, FakeApi, type FakeRequest } from '../../test/fakeApi'
import { fillInput, pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EmployeeListScreen from './EmployeeListScreen'

describe('EmployeeListScreen', () => {
    it('shows the results of a server-side search', async () => {
        const api = new FakeApi().on(
            'GET /employees',
            ({ params }: FakeRequest) =>
                buildPage(params.search === 'mia' ? [buildEmployee()] : []),
        )
        await renderScreen(<EmployeeListScreen />, { api })

        await fillInput('Search people', ' mia ')

        expect(await screen.findByText('Mia Lopez')).toBeOnTheScreen()
    })

    it('lists deactivated employees under their filter', async () => {
        const api = new FakeApi().on(
            'GET /employees',
            ({ params }: FakeRequest) =>
                buildPage(params.active === 'false' ? [buildEmployee()] : []),
        )
        await renderScreen(<EmployeeListScreen />, { api, user: buildAdmin() })

        await pressControl('Deactivated', 'checkbox')

        expect(await screen.findByText('Mia Lopez')).toBeOnTheScreen()
    })

    it('offers an employee no admin actions', async () => {
        const api = new FakeApi().on(
            'GET /employees',
            buildPage([buildEmployee()]),
        )

        await renderScreen(<EmployeeListScreen />, { api })
        await screen.findByText('Mia Lopez')

        expect(
            screen.queryAllByText(/Add employee|Import|Deactivated/),
        ).toEqual([])
    })
})
