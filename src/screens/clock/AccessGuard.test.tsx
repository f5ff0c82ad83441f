import { expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import { AccessGuard } from './AccessGuard'

it('shows the disclosure first when location was allowed in the system settings', async () => {
    await renderScreen(
        <AccessGuard title="Clock in">
            <Text>Camera</Text>
        </AccessGuard>,
        { hasAcceptedDisclosure: false },
    )

    await pressControl('Agree and continue')

    expect(await screen.findByText('Camera')).toBeOnTheScreen()
})
