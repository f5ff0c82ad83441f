import { useUploadFileMutation } from '../api/media'
import { useDevice } from '../context/DeviceProvider'
import type { StoredPhoto } from '../services/photos'
import { usePhotoPicker } from './usePhotoPicker'

/** Each function uploads one photo and resolves with it, or with null on cancellation. */
export function usePhotoUpload() {
    const { files } = useDevice()
    const { takePhoto, choosePhotos } = usePhotoPicker()
    const [uploadFile] = useUploadFileMutation()

    const uploadFirstPhoto = ([photo]: readonly StoredPhoto[]) =>
        photo
            ? uploadFile(photo)
                  .unwrap()
                  .finally(() => files.remove(photo.path))
            : null

    return {
        uploadFromCamera: async () => uploadFirstPhoto(await takePhoto()),
        uploadFromLibrary: async () => uploadFirstPhoto(await choosePhotos(1)),
    }
}
