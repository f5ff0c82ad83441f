import { describe, expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildSite } from '../../test/builders/sites'
import { FakeApi } from '../../test/fakeApi'
import { FAKE_PICKED_COORDINATES } from '../../test/fakeDevice/views'
import { fillInput, pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import NewSiteScreen from './NewSiteScreen'

async function renderWithSiteName() {
    const api = new FakeApi().on('POST /sites', buildSite())
    const view = await renderScreen(<NewSiteScreen />, {
        api,
        user: buildAdmin(),
    })
    await fillInput('Site name', 'North Gate')
    return view
}

async function saveSite(api: FakeApi) {
    await pressControl('Save')
    await screen.findByText('Site saved')
    return api.getRequests('POST /sites')[0]?.body
}

describe('NewSiteScreen', () => {
    it('saves the centre picked on the map', async () => {
        const { api } = await renderWithSiteName()

        await userEvent.press(screen.getByTestId('map'))

        expect(await saveSite(api)).toMatchObject(FAKE_PICKED_COORDINATES)
    })

    it('saves the current location', async () => {
        const { api } = await renderWithSiteName()

        await pressControl('Use my location')

        expect(await saveSite(api)).toMatchObject({ lat: 60, lng: 10 })
    })

    it('shows a changed radius on the map', async () => {
        await renderWithSiteName()
        await fillInput('Coordinates', '51.5, 0')

        await pressControl('Make the circle larger')

        expect(screen.getByText(/125 m radius/)).toBeOnTheScreen()
    })

    it('offers the settings when location access is denied', async () => {
        const { device } = await renderWithSiteName()
        device.location.access = 'denied'

        await pressControl('Use my location')
        await pressControl('Open settings')

        expect(device.system.openSettings).toHaveBeenCalledTimes(1)
    })

    it('refuses a site without a centre', async () => {
        await renderWithSiteName()

        await pressControl('Save')

        expect(
            await screen.findByText(/enter a latitude and longitude/),
        ).toBeOnTheScreen()
    })
})
