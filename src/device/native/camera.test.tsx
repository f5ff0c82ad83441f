import { expect, it, jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { Camera, CameraView, type CameraViewProps } from 'expo-camera'

import { asMock, getLastArgument } from '../../test/mocks'
import { nativeCamera } from './camera'

jest.mock('expo-camera', () => ({
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: jest.fn(() => null),
}))

function getViewProps() {
    return getLastArgument(CameraView) as CameraViewProps
}

it('opens the requested camera', async () => {
    await render(
        <nativeCamera.CameraView
            ref={null}
            facing="front"
            onReady={jest.fn()}
            onError={jest.fn()}
        />,
    )

    expect(getViewProps().facing).toBe('front')
})

it('reports a camera that fails to start', async () => {
    const onError = jest.fn()
    await render(
        <nativeCamera.CameraView
            ref={null}
            facing="front"
            onReady={jest.fn()}
            onError={onError}
        />,
    )

    getViewProps().onMountError?.({ message: 'Camera in use' })

    expect(onError).toHaveBeenCalledWith(new Error('Camera in use'))
})

it('reports a refused prompt as denied', async () => {
    asMock(Camera.requestCameraPermissionsAsync).mockReturnValue({
        granted: false,
        canAskAgain: true,
    })

    expect(await nativeCamera.requestPermission()).toBe('denied')
})
