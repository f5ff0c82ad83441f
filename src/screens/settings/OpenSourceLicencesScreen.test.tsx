import { expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import packages from '../../../assets/open-source-licences.json'
import { dependencies } from '../../../package.json'
import { renderScreen } from '../../test/renderScreen'
import OpenSourceLicencesScreen from './OpenSourceLicencesScreen'

it('lists every dependency, once `npm run generate:licences` has run', () => {
    expect(packages.map(({ name }) => name)).toEqual(
        expect.arrayContaining(Object.keys(dependencies)),
    )
})

it("shows a package's licence text", async () => {
    await renderScreen(<OpenSourceLicencesScreen />)

    await userEvent.press(
        await screen.findByRole('button', { name: /@babel\/runtime/ }),
    )

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen()
})
