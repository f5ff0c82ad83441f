import { useEffect, useState } from 'react'

import { useDevice } from '../../context/DeviceProvider'
import type { Device } from '../../device/device'

type Permissions = Awaited<ReturnType<typeof readPermissions>>

async function readPermissions({ camera, location }: Device) {
    return {
        camera: await camera.getPermission(),
        location: await location.getAccess(),
        backgroundLocation: await location.getBackgroundPermission(),
    }
}

/** Reads the permissions again whenever the user returns from the system settings. */
export function usePermissions() {
    const device = useDevice()
    const [permissions, setPermissions] = useState<Permissions>()
    const [refreshCount, setRefreshCount] = useState(0)

    useEffect(() => {
        const loadPermissions = () =>
            void readPermissions(device).then(setPermissions)
        loadPermissions()
        return device.lifecycle.addForegroundListener(loadPermissions)
    }, [device, refreshCount])

    return {
        permissions,
        refreshPermissions: () => setRefreshCount((count) => count + 1),
    }
}
