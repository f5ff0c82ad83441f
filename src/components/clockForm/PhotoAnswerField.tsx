import { useTranslation } from 'react-i18next'

import { useAsyncAction } from '../../hooks/useAsyncAction'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import type { StoredPhoto } from '../../services/photos'
import { Button } from '../Button'
import { FieldFrame } from '../form/FieldFrame'
import { useField, type Field, type FieldProps } from '../form/useField'
import { PhotoGrid } from '../PhotoGrid'
import type { ClockFormValues } from './answers'

/** Offers only the camera, since the photo is evidence of the moment of clocking. */
export function PhotoAnswerField(props: FieldProps<ClockFormValues>) {
    const { t } = useTranslation()
    const { takePhoto } = usePhotoPicker()
    const { value, errorMessage, onChange }: Field<StoredPhoto | null> =
        useField(props)
    const addPhoto = useAsyncAction(async () => {
        const [photo = null] = await takePhoto()
        onChange(photo)
    })

    return (
        <FieldFrame label={props.label} errorMessage={errorMessage}>
            {value ? (
                <PhotoGrid photos={[value]} onRemove={() => onChange(null)} />
            ) : (
                <Button
                    mode="outlined"
                    icon="camera-outline"
                    accessibilityLabel={`${t('common.photos.take')}: ${props.label}`}
                    loading={addPhoto.isRunning}
                    onPress={() => addPhoto.run()}
                >
                    {t('common.photos.take')}
                </Button>
            )}
        </FieldFrame>
    )
}
