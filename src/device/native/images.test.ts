import { expect, it, jest } from '@jest/globals'
import { ImageManipulator } from 'expo-image-manipulator'
import {
    getPendingResultAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker'

import { asMock } from '../../test/mocks'
import { nativeImages } from './images'

jest.mock('expo-image-picker')
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}))

async function resizeImage(width: number, height: number) {
    const image = {
        width,
        height,
        release: jest.fn(),
        saveAsync: jest
            .fn()
            .mockReturnValue({ uri: 'file:///mock/cache/output.jpg' }),
    }
    const context = {
        renderAsync: () => image,
        resize: jest.fn(),
        release: jest.fn(),
    }
    asMock(jest.mocked(ImageManipulator.manipulate)).mockReturnValue(context)
    await nativeImages.resizeToJpeg('file:///photo.heic', {
        maxEdgePx: 960,
        quality: 0.7,
    })
    return { image, context }
}

it.each([
    [4000, 3000, { width: 960 }],
    [3000, 4000, { height: 960 }],
])(
    'limits the longer edge of a %i by %i image',
    async (width, height, expectedSize) => {
        const { context } = await resizeImage(width, height)

        expect(context.resize).toHaveBeenCalledWith(expectedSize)
    },
)

it('does not enlarge a small image', async () => {
    const { context } = await resizeImage(640, 480)

    expect(context.resize).not.toHaveBeenCalled()
})

it('converts even a small image to JPEG', async () => {
    const { image } = await resizeImage(640, 480)

    expect(image.saveAsync).toHaveBeenCalledWith({
        format: 'jpeg',
        compress: 0.7,
    })
})

it('returns no images when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
        canceled: true,
        assets: null,
    })

    expect(await nativeImages.pickFromLibrary(5)).toEqual([])
})

it('enforces the selection limit when the picker ignores it', async () => {
    asMock(launchImageLibraryAsync).mockReturnValue({ assets: [{}, {}, {}] })

    expect(await nativeImages.pickFromLibrary(2)).toHaveLength(2)
})

it('recovers the images of a picker whose activity was destroyed', async () => {
    asMock(getPendingResultAsync).mockReturnValue({
        assets: [{ uri: 'file:///pending.jpg' }],
    })

    expect(await nativeImages.getPendingImages()).toEqual([
        { uri: 'file:///pending.jpg' },
    ])
})
