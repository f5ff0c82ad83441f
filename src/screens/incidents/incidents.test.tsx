import { expect, it } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import type { Incident } from '../../api/generated'
import { enqueueItem } from '../../services/syncQueue/enqueueItem'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import { createPhotoFile } from '../../test/builders/queueItems'
import { buildSite } from '../../test/builders/sites'
import { buildPage, FakeApi, NO_RESPONSE } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import IncidentDetailScreen from './IncidentDetailScreen'
import IncidentListScreen from './IncidentListScreen'
import NewIncidentScreen from './NewIncidentScreen'

const site = buildSite()
const incident: Incident = {
    id: 'incident-1',
    site_id: site.id,
    site_name: site.name,
    reporter_id: 'user-1',
    reporter_name: 'Dan Okafor',
    at: '2027-01-08T09:00:00Z',
    severity: 'high',
    description: 'A pallet fell.',
    photo_ids: [],
    status: 'open',
    status_changed_at: null,
    status_changed_by_name: null,
    created_at: '2027-01-08T09:05:00Z',
}

it('queues an incident without waiting for the server', async () => {
    const api = new FakeApi().on('GET /sites', buildPage([site]))
    const { store } = await renderScreen(<NewIncidentScreen />, { api })
    await userEvent.press(screen.getByRole('radio', { name: 'High' }))
    await userEvent.paste(
        screen.getByLabelText('What happened'),
        'A pallet fell.',
    )

    await userEvent.press(screen.getByRole('button', { name: 'Send report' }))

    await screen.findByText('Incident report saved.')
    expect(selectQueueItems(store.getState())).toMatchObject([
        {
            kind: 'incident',
            payload: {
                site_id: site.id,
                severity: 'high',
                description: 'A pallet fell.',
            },
        },
    ])
})

it("lists an employee's stored incidents when the server cannot be reached", async () => {
    const api = new FakeApi().on('GET /incidents', ({ params }) =>
        params.reporter_id ? buildPage([incident]) : NO_RESPONSE,
    )

    await renderScreen(<IncidentListScreen />, { api })

    expect(await screen.findByText('A pallet fell.')).toBeOnTheScreen()
})

it('gives an employee no control over the status', async () => {
    const api = new FakeApi().on('GET /incidents/incident-1', incident)

    await renderScreen(<IncidentDetailScreen />, {
        api,
        params: { id: incident.id },
    })

    await screen.findByText('A pallet fell.')
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen()
})

it("shows an unsent incident's photo from its local file", async () => {
    const { store, device } = await renderScreen(<IncidentDetailScreen />, {
        params: { id: incident.id },
    })
    const photo = createPhotoFile(device)

    await act(() =>
        store.dispatch(
            enqueueItem({
                kind: 'incident',
                payload: { ...incident, photo_ids: [photo.id] },
                label: site.name,
                files: [photo],
            }),
        ),
    )

    const image = screen.getAllByLabelText('Photo 1 of 1').at(-1)
    expect(JSON.stringify(image?.props.source)).toContain(
        device.files.getUri(photo.path),
    )
})
