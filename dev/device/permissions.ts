import type { PreviewSettings } from '../controls'
import { settings } from '../state'

type PermissionName =
    | 'cameraPermission'
    | 'locationAccess'
    | 'backgroundLocationPermission'
    | 'notificationPermission'

export function getPermission<Name extends PermissionName>(
    name: Name,
): Promise<PreviewSettings[Name]> {
    return Promise.resolve(settings.get()[name])
}

/** Simulates a user who accepts every system prompt. */
export function requestPermission<Name extends PermissionName>(
    name: Name,
): Promise<PreviewSettings[Name]> {
    if (settings.get()[name] === 'undetermined') {
        settings.update({ [name]: 'granted' })
    }
    return getPermission(name)
}
