import type { Device } from '../../device/device'
import type { Unsubscribe } from '../../device/types'

/** Calls `listener` when the app returns to the foreground or the phone reports a network again. */
export function addResumeListener(
    device: Device,
    listener: () => void,
): Unsubscribe {
    let wasOnline = true
    const removeConnectivityListener = device.connectivity.addListener(
        (isOnline) => {
            if (isOnline && !wasOnline) {
                listener()
            }
            wasOnline = isOnline
        },
    )
    const removeForegroundListener = device.lifecycle.addForegroundListener(
        (isForeground) => {
            if (isForeground) {
                listener()
            }
        },
    )

    return () => {
        removeConnectivityListener()
        removeForegroundListener()
    }
}
