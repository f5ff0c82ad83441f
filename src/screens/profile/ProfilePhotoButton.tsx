import { useTranslation } from 'react-i18next'

import { useUpdateMeMutation, type MediaFile } from '../../api/generated'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { Sheet } from '../../components/Sheet'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useDisclosure } from '../../hooks/useDisclosure'
import { usePhotoUpload } from '../../hooks/usePhotoUpload'

export function ProfilePhotoButton() {
    const { t } = useTranslation()
    const { photo_id } = useCurrentUser()
    const showSnackbar = useSnackbar()
    const { uploadFromCamera, uploadFromLibrary } = usePhotoUpload()
    const [updateMe] = useUpdateMeMutation()
    const sheet = useDisclosure()

    const savePhotoId = async (photoId: string | null) => {
        await updateMe({
            patchedProfileRequest: { photo_id: photoId },
        }).unwrap()
        showSnackbar(
            t(photoId ? 'profile.photo.saved' : 'profile.photo.removed'),
        )
    }
    const replacePhoto = useAsyncAction(
        async (uploadPhoto: () => Promise<MediaFile | null>) => {
            sheet.close()
            const photo = await uploadPhoto()
            if (photo) {
                await savePhotoId(photo.id)
            }
        },
    )
    const removePhoto = useAsyncAction(async () => {
        sheet.close()
        await savePhotoId(null)
    })

    return (
        <>
            <Button
                icon="camera-outline"
                loading={replacePhoto.isRunning || removePhoto.isRunning}
                onPress={sheet.open}
            >
                {t(photo_id ? 'profile.photo.change' : 'profile.photo.add')}
            </Button>
            {sheet.isOpen && (
                <Sheet
                    title={t('profile.photo.title')}
                    subtitle={t('profile.photo.help')}
                    onClose={sheet.close}
                >
                    <ListCard>
                        <ListRow
                            title={t('common.photos.take')}
                            leading={<Icon source="camera-outline" />}
                            onPress={() => replacePhoto.run(uploadFromCamera)}
                        />
                        <ListRow
                            title={t('profile.photo.choose')}
                            leading={<Icon source="image-outline" />}
                            onPress={() => replacePhoto.run(uploadFromLibrary)}
                        />
                    </ListCard>
                    {photo_id !== null && (
                        <Button isDestructive onPress={() => removePhoto.run()}>
                            {t('profile.photo.remove')}
                        </Button>
                    )}
                </Sheet>
            )}
        </>
    )
}
