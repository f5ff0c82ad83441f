import { useEffect, useState } from 'react'

import { useDevice } from '../../context/DeviceProvider'
import type { Device } from '../../device/device'
import { useAppSelector } from '../../store/hooks'
import { selectTracking } from '../../store/tracking'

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
    const hasAcceptedDisclosure = useAppSelector(
        (state) => selectTracking(state).hasAcceptedDisclosure,
    )
    const [access, setAccess] = useState<ClockAccess>(
        hasAcceptedDisclosure ? 'checking' : 'needsDisclosure',
    )

    // On Android, closing a system prompt is itself a return to the foreground.
    const isPrompting = access === 'checking' || access === 'needsDisclosure'

    useEffect(() => {
        if (access === 'checking') {
            void checkAccess(device, { canPrompt: true }).then(setAccess)
        }
    }, [device, access])

    useEffect(
        () =>
            device.lifecycle.addForegroundListener((isForeground) => {
                if (isForeground && !isPrompting) {
                    void checkAccess(device, { canPrompt: false }).then(
                        setAccess,
                    )
                }
            }),
        [device, isPrompting],
    )

    return { access, requestAccess: () => setAccess('checking') }
}
