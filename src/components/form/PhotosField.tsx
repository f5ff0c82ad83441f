import { useEffect, useEffectEvent } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'

import { useAsyncAction } from '../../hooks/useAsyncAction'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import type { StoredPhoto } from '../../services/photos'
import { Button, ButtonRow } from '../Button'
import { Column } from '../layout'
import { PhotoGrid } from '../PhotoGrid'
import { FieldFrame } from './FieldFrame'
import type { PhotosValue } from './photosSchema'
import { useField, type Field, type FieldProps } from './useField'

const MAX_PHOTO_COUNT = 20

/** Holds a `photosSchema` value, whose `items` are the files for `enqueueItem`. */
export function PhotosField<Values extends FieldValues>(
    props: FieldProps<Values>,
) {
    const { t } = useTranslation()
    const { takePhoto, choosePhotos, recoverPendingPhotos } = usePhotoPicker()
    const {
        value: { items: photos, isAdding },
        errorMessage,
        onChange,
    }: Field<PhotosValue> = useField(props)
    const remainingCount = MAX_PHOTO_COUNT - photos.length

    const setPhotos = (items: StoredPhoto[]) =>
        onChange({ items, isAdding: false })
    const removePhoto = ({ id }: StoredPhoto) =>
        setPhotos(photos.filter((photo) => photo.id !== id))
    const addPhotos = useAsyncAction(
        async (getPhotos: () => Promise<StoredPhoto[]>) => {
            onChange({ items: photos, isAdding: true })
            try {
                const addedPhotos = await getPhotos()
                setPhotos([...photos, ...addedPhotos].slice(0, MAX_PHOTO_COUNT))
            } catch (error) {
                setPhotos(photos)
                throw error
            }
        },
    )

    // A restored draft has `isAdding` if Android destroyed the activity behind this field's
    // picker. Otherwise a pending result belongs to another screen, such as a licence scan.
    const addPendingPhotos = useEffectEvent(() => {
        if (isAdding) {
            addPhotos.run(recoverPendingPhotos)
        }
    })
    useEffect(() => addPendingPhotos(), [])

    return (
        <FieldFrame
            label={props.label}
            helperText={
                remainingCount > 0
                    ? props.helperText
                    : t('common.photos.limitReached', {
                          limit: MAX_PHOTO_COUNT,
                      })
            }
            errorMessage={errorMessage}
        >
            <Column $gap="sm">
                {photos.length > 0 && (
                    <PhotoGrid
                        photos={photos}
                        onRemove={isAdding ? undefined : removePhoto}
                    />
                )}
                {isAdding && (
                    <ActivityIndicator aria-label={t('common.loading')} />
                )}
                {remainingCount > 0 && (
                    <ButtonRow>
                        <Button
                            mode="outlined"
                            icon="camera-outline"
                            disabled={addPhotos.isRunning}
                            onPress={() => addPhotos.run(takePhoto)}
                        >
                            {t('common.photos.take')}
                        </Button>
                        <Button
                            mode="outlined"
                            icon="image-multiple-outline"
                            disabled={addPhotos.isRunning}
                            onPress={() =>
                                addPhotos.run(() =>
                                    choosePhotos(remainingCount),
                                )
                            }
                        >
                            {t('common.photos.choose')}
                        </Button>
                    </ButtonRow>
                )}
            </Column>
        </FieldFrame>
    )
}
