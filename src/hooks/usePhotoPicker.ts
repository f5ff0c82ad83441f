import { useTranslation } from 'react-i18next'

import { useDevice } from '../context/DeviceProvider'
import { useSnackbar } from '../context/SnackbarProvider'
import type { TemporaryImage } from '../device/types'
import { preparePhoto, type StoredPhoto } from '../services/photos'

/** Each function resolves with resized photos in the document directory, or none on cancellation. */
export function usePhotoPicker() {
    const { t } = useTranslation()
    const device = useDevice()
    const showSnackbar = useSnackbar()

    const storeImages = async (images: readonly TemporaryImage[]) => {
        const photos: StoredPhoto[] = []
        // Sequential, because each full-resolution image is decoded into memory.
        for (const image of images) {
            photos.push(await preparePhoto(device, image, 'attachment'))
        }
        return photos
    }

    const takePhoto = async () => {
        if ((await device.camera.requestPermission()) !== 'granted') {
            showSnackbar(t('common.photos.cameraDenied'), {
                label: t('common.photos.openSettings'),
                onPress: () => void device.system.openSettings(),
            })
            return []
        }
        return storeImages(await device.images.pickFromCamera())
    }

    const choosePhotos = async (maxCount: number) =>
        storeImages(await device.images.pickFromLibrary(maxCount))

    const recoverPendingPhotos = async () =>
        storeImages(await device.images.getPendingImages())

    return { takePhoto, choosePhotos, recoverPendingPhotos }
}
