import { expect, it, jest } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { buildSite } from '../test/builders/sites'
import { buildTimeEntry } from '../test/builders/timeEntries'
import { buildPage, FakeApi } from '../test/fakeApi'
import { renderScreen } from '../test/renderScreen'
import { useDefaultSiteId } from './useDefaultSiteId'

function DefaultSiteId() {
    return <Text>{useDefaultSiteId() || 'none'}</Text>
}

it.each([
    ['today', '2026-12-07', 'site-2'],
    ['yesterday', '2026-12-06', 'none'],
])(
    'with an entry from %s (%s) defaults to %s',
    async (_day, workDate, expected) => {
        jest.useFakeTimers({ now: Date.parse('2026-12-07T18:00:00Z') })
        const api = new FakeApi()
            .on(
                'GET /sites',
                buildPage([buildSite(), buildSite({ id: 'site-2' })]),
            )
            .on(
                'GET /time-entries',
                buildPage([
                    buildTimeEntry({ site_id: 'site-2', work_date: workDate }),
                ]),
            )

        await renderScreen(<DefaultSiteId />, { api })

        expect(screen.getByText(expected)).toBeOnTheScreen()
    },
)
