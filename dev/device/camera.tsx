import { useImperativeHandle } from 'react'

import type { CameraAdapter, CameraViewProps } from '../../src/device/camera'
import { PORTRAIT_URI, SITE_URI } from './drawings'
import { convertToJpeg } from './images'
import { getPermission, requestPermission } from './permissions'

function FakeCameraView({ ref, facing, onReady }: CameraViewProps) {
    const uri = facing === 'front' ? PORTRAIT_URI : SITE_URI
    useImperativeHandle(ref, () => ({ takePhoto: () => convertToJpeg(uri) }))
    return (
        <img
            className="fill-parent"
            src={uri}
            alt=""
            onLoad={() => onReady()}
        />
    )
}

export const fakeCamera: CameraAdapter = {
    getPermission: () => getPermission('cameraPermission'),
    requestPermission: () => requestPermission('cameraPermission'),
    CameraView: FakeCameraView,
}
