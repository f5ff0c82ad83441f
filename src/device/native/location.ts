import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { Platform } from 'react-native'

import { lightColors } from '../../theme/colors'
import type {
    LocationAccess,
    LocationAdapter,
    LocationReading,
    TrackingOptions,
} from '../location'
import { toPermissionStatus, toRequestResult } from './permissions'

const TASK_NAME = 'location-sampling'

// With Android's default distanceInterval, a stationary phone gets only one reading.
const READING_OPTIONS = {
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
}

interface LocationTaskData {
    readonly locations: Location.LocationObject[]
}

function toReading({
    coords,
    mocked,
    timestamp,
}: Location.LocationObject): LocationReading {
    return {
        lat: coords.latitude,
        lng: coords.longitude,
        // iOS marks invalid coordinates with a negative accuracy.
        accuracy_m:
            coords.accuracy !== null && coords.accuracy >= 0
                ? coords.accuracy
                : null,
        is_mocked: mocked ?? false,
        timestamp,
    }
}

async function getAccess(): Promise<LocationAccess> {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff'

    const permission = await Location.getForegroundPermissionsAsync()
    if (!permission.granted) return toPermissionStatus(permission)

    const isPrecise =
        permission.android?.accuracy === 'fine' ||
        permission.ios?.accuracy === 'full'
    return isPrecise ? 'granted' : 'approximate'
}

function startTracking({
    intervalMs,
    notificationTitle,
    notificationBody,
}: TrackingOptions): Promise<void> {
    const platformOptions: Location.LocationTaskOptions =
        Platform.OS === 'android'
            ? {
                  timeInterval: intervalMs,
                  foregroundService: {
                      notificationTitle,
                      notificationBody,
                      notificationColor: lightColors.primary,
                      killServiceOnDestroy: false,
                  },
              }
            : {
                  deferredUpdatesInterval: intervalMs,
                  pausesUpdatesAutomatically: false,
                  showsBackgroundLocationIndicator: true,
              }

    return Location.startLocationUpdatesAsync(TASK_NAME, {
        ...READING_OPTIONS,
        ...platformOptions,
    })
}

export const nativeLocation: LocationAdapter = {
    getAccess,
    requestAccess: async () => {
        await Location.requestForegroundPermissionsAsync()
        const access = await getAccess()
        return access === 'undetermined' ? 'denied' : access
    },
    getBackgroundPermission: async () =>
        toPermissionStatus(await Location.getBackgroundPermissionsAsync()),
    requestBackgroundPermission: async () =>
        toRequestResult(await Location.requestBackgroundPermissionsAsync()),
    watchPosition: async (onReading, onError) => {
        const subscription = await Location.watchPositionAsync(
            READING_OPTIONS,
            (location) => onReading(toReading(location)),
            (reason) => onError(new Error(reason)),
        )
        return () => subscription.remove()
    },
    startTracking,
    stopTracking: async () => {
        // Stopping a task that is not registered rejects.
        if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
            await Location.stopLocationUpdatesAsync(TASK_NAME)
        }
    },
    setBackgroundHandler: (handler) =>
        TaskManager.defineTask<LocationTaskData>(
            TASK_NAME,
            async ({ data, error }) => {
                if (error) {
                    console.warn(`Task ${TASK_NAME} failed: ${error.message}`)
                    return
                }
                await handler(data.locations.map(toReading))
            },
        ),
}
