import { expect, it, jest } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import { createFakeDevice, FAKE_PICKED_COORDINATES } from '../test/fakeDevice'
import { renderScreen } from '../test/renderScreen'
import SiteMap from './SiteMap'

const SITE = { lat: 51.48, lng: 0, radius_m: 100 }
const PIN = {
    id: 'in',
    label: 'In',
    tone: 'success',
    lat: 51.4803,
    lng: 0.0001,
} as const

it("shows the geofence's coordinates and radius as text", async () => {
    await renderScreen(<SiteMap geofence={SITE} />)

    expect(
        screen.getByText('51.48000, 0.00000 · 100 m radius'),
    ).toBeOnTheScreen()
})

it('reports a picked point', async () => {
    const onPick = jest.fn()
    await renderScreen(<SiteMap geofence={null} onPick={onPick} />)

    await userEvent.press(screen.getByTestId('map'))

    expect(onPick).toHaveBeenCalledWith(FAKE_PICKED_COORDINATES)
})

it('lists the pins as text in a build without a Maps key', async () => {
    const device = createFakeDevice()
    device.maps.MapView = null

    await renderScreen(<SiteMap geofence={SITE} pins={[PIN]} />, { device })

    expect(screen.getByText('In: 51.48030, 0.00010')).toBeOnTheScreen()
})

it('lists the pins as text when no tiles load within 8 s', async () => {
    jest.useFakeTimers({ advanceTimers: true })
    const device = createFakeDevice()
    device.maps.MapView = jest.fn(() => null)
    await renderScreen(<SiteMap geofence={SITE} pins={[PIN]} />, { device })

    await act(() => jest.advanceTimersByTime(8000))

    expect(screen.getByText('In: 51.48030, 0.00010')).toBeOnTheScreen()
})
