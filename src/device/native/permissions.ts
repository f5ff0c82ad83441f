import type { PermissionResponse } from 'expo'

import type { PermissionStatus } from '../types'

export function toPermissionStatus({
    granted,
    canAskAgain,
}: PermissionResponse): PermissionStatus {
    if (granted) return 'granted'
    return canAskAgain ? 'undetermined' : 'denied'
}

/** Android allows a second prompt, but a refusal must still read as `denied` to the caller that asked. */
export function toRequestResult({
    granted,
}: PermissionResponse): PermissionStatus {
    return granted ? 'granted' : 'denied'
}
