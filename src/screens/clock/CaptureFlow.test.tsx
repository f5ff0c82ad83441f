import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'

import type { Site } from '../../api/generated'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import { buildForm, buildSite } from '../../test/builders/sites'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { createFakeDevice } from '../../test/fakeDevice'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import { CaptureFlow } from './CaptureFlow'

const SITE_WITH_FORM = buildSite({ form_id: 'form-1' })
const DISTANT_SITE = buildSite({ lat: 61 })

function renderClockIn(site: Site, device = createFakeDevice()) {
    const api = new FakeApi()
        .on('GET /sites', buildPage([site]))
        .on('GET /forms', buildPage([buildForm({ fields: [] })]))
    return renderScreen(
        <CaptureFlow
            siteName={site.name}
            fields={{ type: 'in', site_id: site.id, job_id: 'job-1' }}
        />,
        { api, device },
    )
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T08:55:00Z') })
})

describe('a clock-in that awaits an answer', () => {
    async function takePhoto(site: Site) {
        const view = await renderClockIn(site)
        await pressControl('Take photo')
        await screen.findByText(/^You are not clocked in yet/)
        return view
    }

    it.each([
        ['geofence warning', DISTANT_SITE],
        ["site's form", SITE_WITH_FORM],
    ])(
        'notifies a user who leaves the app at the %s',
        async (_stepName, site) => {
            const { device } = await takePhoto(site)

            await act(() => device.lifecycle.setForeground(false))

            expect(device.notifications.shown).toMatchObject([
                { title: 'You are not clocked in yet' },
            ])
        },
    )

    it('replaces that notification once it is saved', async () => {
        const { device } = await takePhoto(SITE_WITH_FORM)
        await act(() => device.lifecycle.setForeground(false))
        await act(() => device.lifecycle.setForeground(true))

        await pressControl('Finish clocking in')

        await screen.findByRole('heading', { name: 'You are clocked in' })
        expect(device.notifications.shown).toMatchObject([
            { id: 'unsaved-clock-event' },
            { id: 'unsaved-clock-event', title: 'You are clocked in' },
        ])
    })

    it('asks before leaving an untouched form', async () => {
        await takePhoto(SITE_WITH_FORM)

        await pressControl('Back')

        expect(
            await screen.findByText(
                'If you leave now, your time will not be counted.',
            ),
        ).toBeOnTheScreen()
    })

    it('leaves the form after a confirmation', async () => {
        const { getRoute } = await takePhoto(SITE_WITH_FORM)

        await pressControl('Back')
        await pressControl('Leave anyway')

        expect(getRoute().pathname).toBe('/')
    })
})

it('saves without a fix when the phone is locked after the shutter', async () => {
    const device = createFakeDevice()
    device.location.position = null
    const { store } = await renderClockIn(buildSite(), device)
    await pressControl('Take photo')

    await act(() => device.lifecycle.setForeground(false))

    await screen.findByRole('heading', { name: 'You are clocked in' })
    expect(selectQueueItems(store.getState())).toMatchObject([
        { payload: { type: 'in', lat: null } },
    ])
})

it.each([
    ['stays open', '2026-12-07T09:00:00Z', '/subject'],
    ['closes', '2026-12-08T08:55:00Z', '/'],
])(
    'the camera %s when the app resumes at %s',
    async (_outcome, resumeTime, expectedPathname) => {
        const { device, getRoute } = await renderClockIn(buildSite())
        await screen.findByRole('button', { name: 'Take photo' })
        jest.setSystemTime(Date.parse(resumeTime))

        await act(() => device.lifecycle.setForeground(true))

        expect(getRoute().pathname).toBe(expectedPathname)
    },
)
