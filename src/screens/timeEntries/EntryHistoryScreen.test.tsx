import { expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import type {
    EntryValues,
    FormAnswer,
    TimeEntryRevision,
} from '../../api/generated'
import {
    buildClockEvent,
    buildTimeEntryDetail,
} from '../../test/builders/timeEntries'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import EntryHistoryScreen from './EntryHistoryScreen'

const OLD_VALUES: EntryValues = {
    start: '2026-12-07T09:00:00Z',
    end: '2026-12-07T17:00:00Z',
    break_minutes: 0,
    paid_minutes: 480,
    status: 'submitted',
    site_name: 'Harbour Tower',
    job_name: null,
    task_name: null,
}

const REVISION: TimeEntryRevision = {
    id: 'revision-1',
    action: 'edited',
    author_id: 'admin-1',
    author_name: 'Ana Reyes',
    created_at: '2026-12-08T10:00:00Z',
    reason: 'Took lunch',
    old_values: OLD_VALUES,
    new_values: { ...OLD_VALUES, break_minutes: 30, paid_minutes: 450 },
}

async function renderHistory(form_answers: FormAnswer[] = []) {
    const api = new FakeApi()
        .on(
            'GET /time-entries/entry-1',
            buildTimeEntryDetail(
                {},
                { clock_events: [buildClockEvent({ form_answers })] },
            ),
        )
        .on('GET /time-entries/entry-1/revisions', buildPage([REVISION]))
    await renderScreen(<EntryHistoryScreen />, {
        api,
        params: { id: 'entry-1' },
    })
}

it('shows who made a change, when and why', async () => {
    await renderHistory()

    expect(
        await screen.findByText('Ana Reyes · Tue, Dec 8, 10:00 AM'),
    ).toBeOnTheScreen()
    expect(screen.getByText('Took lunch')).toBeOnTheScreen()
})

it('shows the old and new values of the changed fields only', async () => {
    await renderHistory()

    const changes = await screen.findAllByText(/→/)
    expect(changes.flatMap((change) => change.children)).toEqual([
        'Break: 0:00 → 0:30',
        'Paid hours: 8:00 → 7:30',
    ])
})

it.each<[FormAnswer['type'], FormAnswer['value'], string]>([
    ['yes_no', false, 'No'],
    ['number', 0, '0'],
    ['photo', null, 'Not answered'],
])('shows the %s answer %p as "%s"', async (type, value, expectedText) => {
    await renderHistory([{ key: 'answer', label: 'Question', type, value }])

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
