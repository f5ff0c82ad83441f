import { expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { buildTimeEntryDetail } from '../../test/builders/timeEntries'
import { buildErrorResponse, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import NewEntryScreen from './NewEntryScreen'

const PREFILL = {
    site_id: 'site-1',
    in_event_id: 'in-1',
    start: '2025-12-08T09:00:40Z',
    end: '2025-12-08T17:00:39Z',
}

async function submitPrefilledEntry(reply: object) {
    const api = new FakeApi().on('POST /time-entries', reply)
    await renderScreen(<NewEntryScreen />, { api, params: PREFILL })
    await userEvent.paste(
        screen.getByLabelText('Reason'),
        'Clock-in was refused',
    )
    await userEvent.press(screen.getByRole('button', { name: 'Save' }))
    return api
}

it('sends prefilled times with their seconds', async () => {
    const api = await submitPrefilledEntry(buildTimeEntryDetail())

    await screen.findByText(/^Entry added/)
    expect(api.getRequests('POST /time-entries')).toMatchObject([
        { body: { ...PREFILL, user_id: 'user-1' } },
    ])
})

it('keeps the reason when the server refuses an overlap', async () => {
    await submitPrefilledEntry(
        buildErrorResponse(409, { detail: 'These times overlap.' }),
    )

    expect(await screen.findByText('These times overlap.')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Clock-in was refused')).toBeOnTheScreen()
})

it('shows the paid hours while the break is typed', async () => {
    await renderScreen(<NewEntryScreen />, { params: PREFILL })

    await userEvent.paste(screen.getByLabelText('Unpaid break (minutes)'), '30')

    expect(screen.getByText('7:29')).toBeOnTheScreen()
})
