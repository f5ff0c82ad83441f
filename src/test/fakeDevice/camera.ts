import type { CameraAdapter } from '../../device/camera'
import type { PermissionStatus } from '../../device/types'
import { FakeCameraView } from './views'

export interface FakeCameraAdapter extends CameraAdapter {
    permission: PermissionStatus
    CameraView: CameraAdapter['CameraView']
}

export function createFakeCamera(): FakeCameraAdapter {
    const camera: FakeCameraAdapter = {
        permission: 'granted',
        CameraView: FakeCameraView,
        getPermission: () => Promise.resolve(camera.permission),
        requestPermission: () => {
            if (camera.permission === 'undetermined') {
                camera.permission = 'granted'
            }
            return camera.getPermission()
        },
    }
    return camera
}
