import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import type { AppStore } from '../../store/store'
import { selectQueueItems } from '../../store/syncQueue/selectors'
import { buildShift } from '../../test/builders/shifts'
import {
    buildForm,
    buildJob,
    buildJobTask,
    buildSite,
} from '../../test/builders/sites'
import { buildOpenTimeEntry } from '../../test/builders/timeEntries'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { createFakeDevice, type FakeDevice } from '../../test/fakeDevice'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import ClockScreen from './ClockScreen'

const POSITION_500_M_NORTH = { lat: 60.004497, lng: 10 }

/** Writes get no response, so every event stays in the queue. */
function createApi() {
    return new FakeApi()
        .on('GET /shifts', buildPage([buildShift()]))
        .on('GET /sites', buildPage([buildSite()]))
        .on('GET /jobs', buildPage([buildJob()]))
        .on('GET /job-tasks', buildPage([buildJobTask()]))
}

function createDevice(location: Partial<FakeDevice['location']>) {
    const device = createFakeDevice()
    Object.assign(device.location, location)
    return device
}

async function waitForSavedEvent(store: AppStore) {
    await screen.findByRole('heading', { name: /^You are clocked/ })
    return selectQueueItems(store.getState())[0]?.payload
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-12-07T08:55:00Z') })
})

describe('clocking in', () => {
    it('takes only the shutter when one shift is due', async () => {
        const { store } = await renderScreen(<ClockScreen />, {
            api: createApi(),
        })

        await pressControl('Take photo')

        expect(await waitForSavedEvent(store)).toMatchObject({
            type: 'in',
            shift_id: 'shift-1',
            lat: 60,
            lng: 10,
            accuracy_m: 10,
        })
    })

    it('asks for a job and task when no shift is due', async () => {
        const { store } = await renderScreen(<ClockScreen />, {
            api: createApi().on('GET /shifts', buildPage([])),
        })

        await pressControl(/Level 4 fit-out/)
        await pressControl(/Framing/, 'radio')
        await pressControl('Take photo')

        expect(await waitForSavedEvent(store)).toMatchObject({
            job_id: 'job-1',
            task_id: 'task-1',
        })
    })

    it("saves the answers to the site's form with its version", async () => {
        const fields = [
            {
                key: 'gate',
                label: 'Gate number',
                type: 'number' as const,
                required: true,
                choices: [],
            },
        ]
        const api = createApi()
            .on('GET /sites', buildPage([buildSite({ form_id: 'form-1' })]))
            .on('GET /forms', buildPage([buildForm({ fields })]))
        const { store } = await renderScreen(<ClockScreen />, { api })

        await pressControl('Take photo')
        await userEvent.type(await screen.findByLabelText(/Gate number/), '0')
        await pressControl('Finish clocking in')

        expect(await waitForSavedEvent(store)).toMatchObject({
            form_version_id: 'form-version-1',
            form_answers: { gate: 0 },
        })
    })

    it('says that nothing was saved when the storage write fails', async () => {
        const { device } = await renderScreen(<ClockScreen />, {
            api: createApi(),
        })
        jest.spyOn(console, 'warn').mockReturnValue()
        jest.spyOn(device.storage, 'setItem').mockRejectedValue(
            new Error('disk full'),
        )

        await pressControl('Take photo')

        expect(
            await screen.findByText(/You are not clocked in/),
        ).toBeOnTheScreen()
    })
})

describe('the location fix', () => {
    it("is left empty after 20 s, and the event keeps the shutter's time", async () => {
        const { store } = await renderScreen(<ClockScreen />, {
            api: createApi(),
            device: createDevice({ position: null }),
        })

        await pressControl('Take photo')
        await act(() => jest.advanceTimersByTimeAsync(20_000))

        expect(await waitForSavedEvent(store)).toMatchObject({
            lat: null,
            lng: null,
            at: expect.stringContaining('T08:55:0'),
        })
    })

    it('is taken again when the camera was open for over a minute', async () => {
        const { device } = await renderScreen(<ClockScreen />, {
            api: createApi(),
        })
        await screen.findByText('At Harbour Tower · within 10 m')
        await act(() => jest.advanceTimersByTimeAsync(61_000))
        device.location.position = POSITION_500_M_NORTH

        await pressControl('Take photo')

        expect(
            await screen.findByText('You are outside the site'),
        ).toBeOnTheScreen()
    })
})

describe('outside the geofence', () => {
    async function takePhotoOutside() {
        const view = await renderScreen(<ClockScreen />, {
            api: createApi(),
            device: createDevice({ position: POSITION_500_M_NORTH }),
        })
        await pressControl('Take photo')
        await screen.findByText('About 500 m from Harbour Tower')
        return view
    }

    it('saves nothing until the warning is confirmed', async () => {
        const { store } = await takePhotoOutside()

        expect(selectQueueItems(store.getState())).toEqual([])
    })

    it('saves the event with its note', async () => {
        const { store } = await takePhotoOutside()

        await userEvent.type(
            screen.getByLabelText('Add a note (optional)'),
            'At the depot',
        )
        await pressControl('Clock in anyway')

        expect(await waitForSavedEvent(store)).toMatchObject({
            ...POSITION_500_M_NORTH,
            note: 'At the depot',
        })
    })

    it('takes a new fix and photo when asked to check again', async () => {
        const { store, device } = await takePhotoOutside()
        device.location.position = { lat: 60, lng: 10 }

        await pressControl('Check my location again')
        await pressControl('Take photo')

        expect(await waitForSavedEvent(store)).toMatchObject({
            lat: 60,
            lng: 10,
        })
    })
})

describe('missing access', () => {
    it.each([
        ['denied', 'Location access is off'],
        ['approximate', 'Precise location is off'],
        ['servicesOff', 'Location is switched off'],
    ] as const)(
        'blocks the flow when location is %s',
        async (access, expectedTitle) => {
            await renderScreen(<ClockScreen />, {
                api: createApi(),
                device: createDevice({ access }),
            })

            expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
            expect(
                screen.queryByRole('button', { name: 'Take photo' }),
            ).not.toBeOnTheScreen()
        },
    )

    it('links to the settings when the camera is denied', async () => {
        const device = createFakeDevice()
        device.camera.permission = 'denied'
        await renderScreen(<ClockScreen />, { api: createApi(), device })

        await pressControl('Open settings')

        expect(device.system.openSettings).toHaveBeenCalledTimes(1)
    })

    it('opens the camera on return from the settings', async () => {
        const { device } = await renderScreen(<ClockScreen />, {
            api: createApi(),
            device: createDevice({ access: 'denied' }),
        })
        await screen.findByText('Location access is off')

        device.location.access = 'granted'
        await act(() => device.lifecycle.setForeground(true))

        expect(await screen.findByTestId('front-camera')).toBeOnTheScreen()
    })
})

describe('clocking out', () => {
    function renderClockedIn(now: string) {
        jest.setSystemTime(Date.parse(now))
        const entry = buildOpenTimeEntry({
            in_event_id: 'in-1',
            shift_id: 'shift-1',
            start: '2026-12-07T09:00:00Z',
        })
        return renderScreen(<ClockScreen />, {
            api: createApi().on('GET /time-entries', buildPage([entry])),
        })
    }

    it('names the clock-in', async () => {
        const { store } = await renderClockedIn('2026-12-07T17:05:00Z')

        await pressControl('Take photo')

        expect(await waitForSavedEvent(store)).toMatchObject({
            type: 'out',
            in_event_id: 'in-1',
        })
    })

    it('confirms the time worked', async () => {
        await renderClockedIn('2026-12-07T17:05:00Z')

        await pressControl('Take photo')

        expect(await screen.findByText('You worked 8:05')).toBeOnTheScreen()
    })

    it("reports the shift's end and a reason after 16 hours, with no geofence warning", async () => {
        const { store, device } = await renderClockedIn('2026-12-08T08:00:00Z')
        device.location.position = POSITION_500_M_NORTH

        await userEvent.type(screen.getByLabelText('Reason'), 'Flat battery')
        await pressControl('Continue')
        await pressControl('Take photo')

        expect(await waitForSavedEvent(store)).toMatchObject({
            reported_end: '2026-12-07T17:00:00.000Z',
            edit_reason: 'Flat battery',
        })
    })

    it('reports no earlier end for someone who is finishing now', async () => {
        const { store } = await renderClockedIn('2026-12-08T08:00:00Z')

        await pressControl('I am finishing now')
        await pressControl('Take photo')

        expect(await waitForSavedEvent(store)).not.toHaveProperty(
            'reported_end',
        )
    })
})
