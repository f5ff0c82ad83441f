import { afterEach, expect, it } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import { i18n } from '../../i18n/i18n'
import { createFakeDevice } from '../../test/fakeDevice'
import { renderScreen } from '../../test/renderScreen'
import SettingsScreen from './SettingsScreen'

afterEach(() => i18n.changeLanguage('en'))

async function pressButton(name: RegExp) {
    await userEvent.press(await screen.findByRole('button', { name }))
}

it('switches to Spanish at once', async () => {
    await renderScreen(<SettingsScreen />)

    await pressButton(/Language/)
    await userEvent.press(screen.getByRole('radio', { name: /Español/ }))

    expect(screen.getByText('Apariencia')).toBeOnTheScreen()
})

it('applies a chosen appearance to system dialogs too', async () => {
    const { device } = await renderScreen(<SettingsScreen />)

    await pressButton(/Appearance/)
    await userEvent.press(screen.getByRole('radio', { name: /Dark/ }))

    expect(device.system.setColorScheme).toHaveBeenLastCalledWith('dark')
})

it('offers no wallpaper colours on a phone without them', async () => {
    await renderScreen(<SettingsScreen />)

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen()
})

it('says how reminders arrive while notifications are denied', async () => {
    const device = createFakeDevice()
    device.notifications.permission = 'denied'

    await renderScreen(<SettingsScreen />, { device })

    expect(
        await screen.findByText('By email, because notifications are off.'),
    ).toBeOnTheScreen()
})

it('opens the system settings for a denied permission', async () => {
    const device = createFakeDevice()
    device.camera.permission = 'denied'
    await renderScreen(<SettingsScreen />, { device })

    await pressButton(/Camera/)

    expect(device.system.openSettings).toHaveBeenCalledTimes(1)
})

it('shows a permission that changed while the app was in the background', async () => {
    const { device } = await renderScreen(<SettingsScreen />)
    device.location.access = 'approximate'

    await act(() => device.lifecycle.setForeground(true))

    expect(
        await screen.findByText(
            'Approximate only. Clocking needs precise location.',
        ),
    ).toBeOnTheScreen()
})

it('asks for background location only after the disclosure is accepted', async () => {
    const device = createFakeDevice()
    device.location.backgroundPermission = 'undetermined'
    await renderScreen(<SettingsScreen />, { device })

    await pressButton(/Location when the app is closed/)
    expect(device.location.backgroundPermission).toBe('undetermined')
    await pressButton(/Agree and continue/)

    expect(device.location.backgroundPermission).toBe('granted')
})
