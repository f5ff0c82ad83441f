import { useEffect, useEffectEvent } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAsyncAction } from '../../hooks/useAsyncAction'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import type { StoredPhoto } from '../../services/photos'
import { Button, ButtonRow } from '../Button'
import { Column } from '../layout'
import { PhotoGrid } from '../PhotoGrid'
import { FieldFrame } from './FieldFrame'
import { useField, type Field, type FieldProps } from './useField'

const MAX_PHOTO_COUNT = 20

/** Holds StoredPhoto objects, which `enqueueItem` takes as its files. */
export function PhotosField<Values extends FieldValues>(
    props: FieldProps<Values>,
) {
    const { t } = useTranslation()
    const { takePhoto, choosePhotos, recoverPendingPhotos } = usePhotoPicker()
    const {
        value: photos,
        errorMessage,
        onChange,
    }: Field<StoredPhoto[]> = useField(props)
    const remainingCount = MAX_PHOTO_COUNT - photos.length

    const addPhotos = useAsyncAction(
        async (getPhotos: () => Promise<StoredPhoto[]>) => {
            const addedPhotos = await getPhotos()
            if (addedPhotos.length > 0) {
                onChange([...photos, ...addedPhotos].slice(0, MAX_PHOTO_COUNT))
            }
        },
    )

    const addPendingPhotos = useEffectEvent(() =>
        addPhotos.run(recoverPendingPhotos),
    )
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
                        onRemove={({ id }) =>
                            onChange(photos.filter((photo) => photo.id !== id))
                        }
                    />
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
