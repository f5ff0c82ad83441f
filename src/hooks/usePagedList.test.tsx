import { expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { Button } from '../components/Button'
import { buildJob } from '../test/builders/sites'
import { buildPage, FakeApi } from '../test/fakeApi'
import { renderScreen } from '../test/renderScreen'
import { usePagedList } from './usePagedList'

function JobNames() {
    const { data, fetchNextPage } = usePagedList('listJobs', {
        siteId: 'site-1',
    })

    return (
        <Button onPress={fetchNextPage}>
            {data?.map((job) => job.name).join(', ') ?? 'Loading'}
        </Button>
    )
}

it('loads one further page at a time, with the filters as query parameters', async () => {
    const api = new FakeApi().on(
        'GET /jobs',
        ({ params: { site_id, cursor = '1' } }) =>
            site_id === 'site-1'
                ? buildPage(
                      [buildJob({ name: `Job ${cursor}` })],
                      `https://api.test/jobs?site_id=site-1&page_size=50&cursor=${Number(cursor) + 1}`,
                  )
                : buildPage([]),
    )
    await renderScreen(<JobNames />, { api })

    await userEvent.press(await screen.findByText('Job 1'))

    expect(await screen.findByText('Job 1, Job 2')).toBeOnTheScreen()
})
