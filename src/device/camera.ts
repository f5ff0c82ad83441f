import type { ComponentType, Ref } from 'react'

import type { PermissionStatus, TemporaryImage } from './types'

export type CameraFacing = 'front' | 'back'

export interface CameraHandle {
    /** Valid only after `onReady`. */
    readonly takePhoto: () => Promise<TemporaryImage>
}

export interface CameraViewProps {
    readonly ref: Ref<CameraHandle>
    readonly facing: CameraFacing
    readonly onReady: () => void
    readonly onError: (error: Error) => void
}

export interface CameraAdapter {
    readonly getPermission: () => Promise<PermissionStatus>
    readonly requestPermission: () => Promise<PermissionStatus>
    /** Fills its parent. Unmount it to release the camera. */
    readonly CameraView: ComponentType<CameraViewProps>
}
