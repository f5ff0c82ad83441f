import { describe, expect, it } from '@jest/globals'
import { act, screen, waitFor } from '@testing-library/react-native'

import { invalidateResources } from '../../api/baseApi'
import { buildAdmin } from '../../test/builders/accounts'
import { buildEmployee } from '../../test/builders/employees'
import { buildShift } from '../../test/builders/shifts'
import { buildSite } from '../../test/builders/sites'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import { FirstRunCard } from './FirstRunCard'

function renderWithSiteAndPeople() {
    const api = new FakeApi()
        .on('GET /sites', buildPage([buildSite()]))
        .on(
            'GET /employees',
            buildPage([buildEmployee({ id: 'admin-1' }), buildEmployee()]),
        )
    return renderScreen(<FirstRunCard />, { api, user: buildAdmin() })
}

describe('FirstRunCard', () => {
    it('does not count the first admin as added people', async () => {
        const api = new FakeApi().on(
            'GET /employees',
            buildPage([buildEmployee({ id: 'admin-1' })]),
        )

        await renderScreen(<FirstRunCard />, { api, user: buildAdmin() })

        expect(await screen.findByText('0 of 3 steps done')).toBeOnTheScreen()
    })

    it('opens the screen of a step', async () => {
        const { getRoute } = await renderWithSiteAndPeople()

        await pressControl(/Publish a shift/)

        expect(getRoute().pathname).toBe('/shifts/new')
    })

    it('disappears once the last step is done', async () => {
        const { api, store } = await renderWithSiteAndPeople()
        await screen.findByText('2 of 3 steps done')

        api.on('GET /shifts', buildPage([buildShift()]))
        await act(() => store.dispatch(invalidateResources(['shifts'])))

        await waitFor(() =>
            expect(screen.queryByText('Set up your company')).toBeNull(),
        )
    })
})
