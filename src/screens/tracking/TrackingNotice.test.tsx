import { expect, it } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import type { LocationAccess } from '../../device/location'
import { enqueueItem } from '../../services/syncQueue/enqueueItem'
import {
    reconcileTracking,
    trackOpenEntry,
} from '../../services/tracking/locationTracking'
import { buildActivityItem } from '../../test/builders/queueItems'
import { buildOpenTimeEntry } from '../../test/builders/timeEntries'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import TrackingNotice from './TrackingNotice'

function renderOnSecondPhone() {
    const api = new FakeApi().on(
        'GET /time-entries',
        buildPage([buildOpenTimeEntry()]),
    )
    return renderScreen(<TrackingNotice />, { api })
}

async function renderNotice(access: LocationAccess) {
    const { store, device } = await renderOnSecondPhone()
    await act(() => store.dispatch(trackOpenEntry()))
    device.location.access = access
    await act(() => store.dispatch(reconcileTracking()))
    return { store, device }
}

it('says that the location is shared during work', async () => {
    await renderNotice('granted')

    expect(
        screen.getByText('Your location is shared until you clock out.'),
    ).toBeOnTheScreen()
})

it('says that the location is not shared during a break', async () => {
    const { store } = await renderNotice('granted')

    await act(() =>
        store.dispatch(enqueueItem(buildActivityItem({ kind: 'break' }))),
    )

    expect(
        screen.getByText('Your location is not shared during your break.'),
    ).toBeOnTheScreen()
})

it('links to the settings when location is denied', async () => {
    const { device } = await renderNotice('denied')

    await userEvent.press(screen.getByRole('button', { name: 'Settings' }))

    expect(device.system.openSettings).toHaveBeenCalledTimes(1)
})

it('starts tracking once the user accepts the disclosure', async () => {
    const { device } = await renderNotice('undetermined')

    await userEvent.press(screen.getByRole('button', { name: 'Allow' }))
    await userEvent.press(
        screen.getByRole('button', { name: 'Agree and continue' }),
    )

    expect(device.location.isTracking).toBe(true)
})

it('shows no system prompt when the user declines the disclosure', async () => {
    const { device } = await renderNotice('undetermined')

    await userEvent.press(screen.getByRole('button', { name: 'Allow' }))
    await userEvent.press(screen.getByRole('button', { name: 'Not now' }))

    expect(device.location.access).toBe('undetermined')
})

it('lets a replacement phone share the location', async () => {
    await renderOnSecondPhone()

    await userEvent.press(screen.getByRole('button', { name: 'Use this one' }))

    expect(
        screen.getByText('Your location is shared until you clock out.'),
    ).toBeOnTheScreen()
})
