import { File } from 'expo-file-system'
import {
    ImageManipulator,
    SaveFormat,
    type ImageRef,
} from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import type { ImagesAdapter, ResizedImage, ResizeOptions } from '../images'

async function resizeToJpeg(
    uri: string,
    { maxEdgePx, quality }: ResizeOptions,
): Promise<ResizedImage> {
    const context = ImageManipulator.manipulate(uri)
    let sourceImage: ImageRef | undefined
    let outputImage: ImageRef | undefined
    try {
        sourceImage = await context.renderAsync()
        const { width, height } = sourceImage
        if (Math.max(width, height) > maxEdgePx) {
            context.resize(
                width > height ? { width: maxEdgePx } : { height: maxEdgePx },
            )
        }
        outputImage = await context.renderAsync()
        const jpeg = await outputImage.saveAsync({
            format: SaveFormat.JPEG,
            compress: quality,
        })
        return { ...jpeg, sizeBytes: new File(jpeg.uri).size }
    } finally {
        // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
        outputImage?.release()
        sourceImage?.release()
        context.release()
    }
}

export const nativeImages: ImagesAdapter = {
    pickFromLibrary: async (selectionLimit) => {
        const { assets } = await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: selectionLimit > 1,
            selectionLimit,
        })
        // The picker of older Android versions ignores selectionLimit.
        return assets?.slice(0, selectionLimit) ?? []
    },
    pickFromCamera: async () => {
        const { assets } = await ImagePicker.launchCameraAsync({
            mediaTypes: 'images',
        })
        return assets ?? []
    },
    getPendingImages: async () => {
        const result = await ImagePicker.getPendingResultAsync()
        return result && 'assets' in result ? (result.assets ?? []) : []
    },
    resizeToJpeg,
}
