import { describe, expect, it } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildSite } from '../../test/builders/sites'
import { FakeApi } from '../../test/fakeApi'
import { pressControl, waitForRequest } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EditSiteScreen from './EditSiteScreen'

function renderForm() {
    const api = new FakeApi()
        .on('GET /sites/site-1', buildSite())
        .on('PATCH /sites/site-1', buildSite())
    return renderScreen(<EditSiteScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'site-1' },
    })
}

async function moveSlider(radiusM: number) {
    return fireEvent(
        await screen.findByLabelText('Radius'),
        'valueChange',
        radiusM,
    )
}

describe('EditSiteScreen', () => {
    it('updates the map while the slider moves', async () => {
        await renderForm()

        await moveSlider(450)

        expect(screen.getByText(/450 m radius/)).toBeOnTheScreen()
    })

    it('sends only the changed fields', async () => {
        const { api } = await renderForm()
        await moveSlider(450)

        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /sites/site-1')
        expect(body).toEqual({ radius_m: 450 })
    })
})
