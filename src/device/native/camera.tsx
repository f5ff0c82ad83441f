import { Camera, CameraView } from 'expo-camera'
import { useImperativeHandle, useRef } from 'react'
import { styled } from 'styled-components/native'

import type { CameraAdapter, CameraViewProps } from '../camera'
import { toPermissionStatus, toRequestResult } from './permissions'

const CAPTURE_QUALITY = 0.8

function NativeCameraView({ ref, facing, onReady, onError }: CameraViewProps) {
    const cameraRef = useRef<CameraView>(null)

    useImperativeHandle(ref, () => ({
        takePhoto: async () => {
            const photo = await cameraRef.current?.takePictureAsync({
                quality: CAPTURE_QUALITY,
            })
            if (!photo) throw new Error('takePictureAsync returned no photo')
            return photo
        },
    }))

    return (
        <Viewfinder
            ref={cameraRef}
            facing={facing}
            onCameraReady={onReady}
            onMountError={({ message }) => onError(new Error(message))}
        />
    )
}

export const nativeCamera: CameraAdapter = {
    getPermission: async () =>
        toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () =>
        toRequestResult(await Camera.requestCameraPermissionsAsync()),
    CameraView: NativeCameraView,
}

const Viewfinder = styled(CameraView)`
    flex: 1;
`
