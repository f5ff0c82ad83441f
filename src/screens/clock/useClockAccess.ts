import { useEffect, useState } from 'react'

import { useDevice } from '../../context/DeviceProvider'
import type { Device } from '../../device/device'

export type BlockedReason =
    'cameraDenied' | 'locationDenied' | 'approximate' | 'servicesOff'

export type ClockAccess =
    BlockedReason | 'checking' | 'needsDisclosure' | 'granted'

const ACCESS_BY_LOCATION_STATUS = {
    undetermined: 'needsDisclosure',
    denied: 'locationDenied',
    approximate: 'approximate',
    servicesOff: 'servicesOff',
} as const

async function checkAccess(
    { camera, location }: Device,
    { canPrompt }: { canPrompt: boolean },
): Promise<ClockAccess> {
    const locationAccess = await location.getAccess()
    if (locationAccess !== 'granted') {
        return ACCESS_BY_LOCATION_STATUS[locationAccess]
    }
    let cameraPermission = await camera.getPermission()
    if (cameraPermission === 'undetermined' && canPrompt) {
        cameraPermission = await camera.requestPermission()
    }
    return cameraPermission === 'granted' ? 'granted' : 'cameraDenied'
}

/** Checks location and camera access on mount, and again when the user returns from the settings. */
export function useClockAccess() {
    const device = useDevice()
    const [access, setAccess] = useState<ClockAccess>('checking')

    useEffect(() => {
        void checkAccess(device, { canPrompt: true }).then(setAccess)
        return device.lifecycle.addForegroundListener((isForeground) => {
            if (isForeground) {
                // Closing a system prompt is itself a return to the foreground, so this must not prompt.
                void checkAccess(device, { canPrompt: false }).then(setAccess)
            }
        })
    }, [device])

    return {
        access,
        requestAccess: () =>
            void checkAccess(device, { canPrompt: true }).then(setAccess),
    }
}
