import { describe, expect, it } from '@jest/globals'

import { buildAdmin } from '../../test/builders/accounts'
import { buildJob, buildJobTask, buildSite } from '../../test/builders/sites'
import { buildPage, FakeApi } from '../../test/fakeApi'
import {
    fillInput,
    pressControl,
    waitForRequest,
} from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import SiteScreen from './SiteScreen'

function renderSite(site = buildSite()) {
    const api = new FakeApi()
        .on('GET /sites/site-1', site)
        .on('GET /jobs', buildPage([buildJob()]))
        .on('PATCH /sites/site-1', site)
        .on('PATCH /jobs/job-1', buildJob())
        .on('POST /job-tasks', buildJobTask())
    return renderScreen(<SiteScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'site-1' },
    })
}

describe('SiteScreen', () => {
    it('adds a task to a job', async () => {
        const { api } = await renderSite()

        await pressControl('Add task to Level 4 fit-out')
        await fillInput('Task name', 'Framing')
        await pressControl('Save')

        const { body } = await waitForRequest(api, 'POST /job-tasks')
        expect(body).toEqual({ job_id: 'job-1', name: 'Framing' })
    })

    it('renames a job', async () => {
        const { api } = await renderSite()

        await pressControl(/^\W*Level 4 fit-out/)
        await fillInput('Job name', 'Level 5')
        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /jobs/job-1')
        expect(body).toEqual({ name: 'Level 5' })
    })

    it('does not archive when the confirmation is cancelled', async () => {
        const { api } = await renderSite()

        await pressControl('Archive')
        await pressControl('Cancel')

        expect(api.getRequests('PATCH /sites/site-1')).toEqual([])
    })

    it('restores an archived site', async () => {
        const { api } = await renderSite(buildSite({ active: false }))

        await pressControl('Restore')

        const { body } = await waitForRequest(api, 'PATCH /sites/site-1')
        expect(body).toEqual({ active: true })
    })
})
