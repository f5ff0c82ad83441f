import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import * as Location from 'expo-location'
import { defineTask } from 'expo-task-manager'

import { asMock, getLastArgument } from '../../test/mocks'
import { setPlatform } from '../../test/platform'
import type { BackgroundReadingsHandler } from '../location'
import { nativeLocation } from './location'

jest.mock('expo-location')
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

const TRACKING_OPTIONS = {
    intervalMs: 300_000,
    notificationTitle: 'Title',
    notificationBody: 'Body',
}

beforeEach(() => {
    jest.clearAllMocks()
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true)
})

describe('access', () => {
    it.each([
        ['granted', { granted: true, android: { accuracy: 'fine' } }],
        ['granted', { granted: true, ios: { accuracy: 'full' } }],
        ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
        ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
        ['undetermined', { granted: false, canAskAgain: true }],
        ['denied', { granted: false, canAskAgain: false }],
    ])('is %s for the permission %j', async (expectedAccess, permission) => {
        asMock(Location.getForegroundPermissionsAsync).mockReturnValue(
            permission,
        )

        expect(await nativeLocation.getAccess()).toBe(expectedAccess)
    })

    it('is servicesOff while location is switched off', async () => {
        jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false)

        expect(await nativeLocation.getAccess()).toBe('servicesOff')
    })

    it('is denied after a refused prompt that Android could show again', async () => {
        asMock(Location.getForegroundPermissionsAsync).mockReturnValue({
            granted: false,
            canAskAgain: true,
        })

        expect(await nativeLocation.requestAccess()).toBe('denied')
    })
})

it('watches with high accuracy, no minimum displacement and an error callback', async () => {
    await nativeLocation.watchPosition(jest.fn(), jest.fn())

    expect(Location.watchPositionAsync).toHaveBeenCalledWith(
        { accuracy: Location.Accuracy.High, distanceInterval: 0 },
        expect.any(Function),
        expect.any(Function),
    )
})

describe('tracking', () => {
    it('uses a foreground service and a time interval on Android', async () => {
        setPlatform('android')

        await nativeLocation.startTracking(TRACKING_OPTIONS)

        expect(
            getLastArgument(Location.startLocationUpdatesAsync, 1),
        ).toMatchObject({
            timeInterval: 300_000,
            distanceInterval: 0,
            foregroundService: {
                notificationTitle: 'Title',
                killServiceOnDestroy: false,
            },
        })
    })

    it('defers updates without pausing them on iOS', async () => {
        setPlatform('ios')

        await nativeLocation.startTracking(TRACKING_OPTIONS)

        expect(
            getLastArgument(Location.startLocationUpdatesAsync, 1),
        ).toMatchObject({
            deferredUpdatesInterval: 300_000,
            distanceInterval: 0,
            pausesUpdatesAutomatically: false,
        })
    })

    it.each([
        { isRegistered: true, expectedCallCount: 1 },
        { isRegistered: false, expectedCallCount: 0 },
    ])(
        'stops only a registered task (isRegistered: $isRegistered)',
        async ({ isRegistered, expectedCallCount }) => {
            jest.mocked(
                Location.hasStartedLocationUpdatesAsync,
            ).mockResolvedValue(isRegistered)

            await nativeLocation.stopTracking()

            expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
                expectedCallCount,
            )
        },
    )
})

describe('background task', () => {
    async function runTask(body: object) {
        const handler = jest.fn<BackgroundReadingsHandler>()
        nativeLocation.setBackgroundHandler(handler)
        await asMock(getLastArgument(defineTask, 1))(body)
        return handler
    }

    it('converts each location to a reading', async () => {
        const coords = { latitude: 60, longitude: 0, accuracy: 8 }

        const handler = await runTask({
            data: { locations: [{ coords, mocked: true, timestamp: 5 }] },
        })

        expect(handler).toHaveBeenCalledWith([
            { lat: 60, lng: 0, accuracy_m: 8, is_mocked: true, timestamp: 5 },
        ])
    })

    it('reports a negative accuracy as null', async () => {
        const handler = await runTask({
            data: { locations: [{ coords: { accuracy: -1 } }] },
        })

        expect(getLastArgument(handler)).toMatchObject([{ accuracy_m: null }])
    })

    it('skips the handler when the system reports an error', async () => {
        jest.spyOn(console, 'warn').mockReturnValueOnce()

        const handler = await runTask({ error: { message: 'kCLErrorDomain' } })

        expect(handler).not.toHaveBeenCalled()
    })
})
