import { expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { renderScreen } from '../../test/renderScreen'
import { CurrentLocationButton } from './CurrentLocationButton'

it('finds the location after the first-use disclosure is accepted', async () => {
    const onLocate = jest.fn()
    const { device } = await renderScreen(
        <CurrentLocationButton onLocate={onLocate} />,
    )
    device.location.access = 'undetermined'

    await userEvent.press(screen.getByRole('button'))
    await userEvent.press(
        await screen.findByRole('button', { name: 'Agree and continue' }),
    )

    expect(onLocate).toHaveBeenCalledWith(
        expect.objectContaining({ lat: 60, lng: 10 }),
    )
})
