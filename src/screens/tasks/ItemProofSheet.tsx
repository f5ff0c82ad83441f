import { useState } from 'react'
import { useController, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button, ButtonRow } from '../../components/Button'
import { FieldFrame } from '../../components/form/FieldFrame'
import { SubmitButton } from '../../components/form/SubmitButton'
import { TextField } from '../../components/form/TextField'
import { useDiscardConfirmation } from '../../components/form/useDiscardConfirmation'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Fill, Row } from '../../components/layout'
import { PhotoThumbnail } from '../../components/PhotoGrid'
import { Sheet } from '../../components/Sheet'
import { useDevice } from '../../context/DeviceProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import { i18n } from '../../i18n/i18n'
import type { StoredPhoto } from '../../services/photos'
import type { MergedChecklistItem } from '../../store/mergedTaskItems'
import { useRecordEvent } from './useChecklistActions'

const MAX_NOTE_LENGTH = 1000
const PHOTO_SIZE = 104

interface ItemProofSheetProps {
    readonly item: MergedChecklistItem
    readonly onClose: () => void
}

function buildProofSchema(requiresPhoto: boolean) {
    return z.object({
        note: z.string().trim().max(MAX_NOTE_LENGTH),
        photo_id: z
            .string()
            .nullable()
            .refine((photoId) => photoId !== null || !requiresPhoto, {
                error: () => i18n.t('tasks.item.photoMissing'),
            }),
    })
}

/** Ticks an item with a note or a photo, or changes those of a ticked item. */
export function ItemProofSheet({ item, onClose }: ItemProofSheetProps) {
    const { t } = useTranslation()
    const { files } = useDevice()
    const requestConfirmation = useDiscardConfirmation()
    const recordEvent = useRecordEvent()
    const { takePhoto } = usePhotoPicker()
    const [newPhoto, setNewPhoto] = useState<StoredPhoto>()
    const form = useValidatedForm(buildProofSchema(item.requires_photo), {
        note: item.latest_event?.note ?? '',
        photo_id: item.latest_event?.photo_id ?? null,
    })
    const {
        field: { value: photoId, onChange: setPhotoId },
        fieldState: { error: photoError },
    } = useController({ control: form.control, name: 'photo_id' })
    const { isDirty } = useFormState({ control: form.control })

    const replacePhoto = async (photo?: StoredPhoto) => {
        setNewPhoto(photo)
        setPhotoId(photo?.id ?? null)
        if (newPhoto) {
            await files.remove(newPhoto.path)
        }
    }

    const photoRemoval = useAsyncAction(() => replacePhoto())

    const dismissal = useAsyncAction(async () => {
        if (!isDirty || (await requestConfirmation())) {
            onClose()
            await replacePhoto()
        }
    })

    const camera = useAsyncAction(async () => {
        const [photo] = await takePhoto()
        if (photo) {
            await replacePhoto(photo)
        }
    })

    const submission = useFormSubmission(form, async (values) => {
        await recordEvent(item, { ...values, done: true, newPhoto })
        onClose()
    })

    // A sheet that was dragged down opens again only when it mounts anew.
    if (dismissal.isRunning) {
        return null
    }
    return (
        <Sheet
            title={t('tasks.item.proofTitle')}
            subtitle={item.text}
            onClose={submission.isSubmitting ? onClose : dismissal.run}
        >
            <TextField
                multiline
                control={form.control}
                name="note"
                label={t('tasks.item.note')}
            />
            <FieldFrame errorMessage={photoError?.message}>
                <Row $gap="md">
                    {photoId !== null && (
                        <PhotoThumbnail
                            photo={
                                newPhoto ?? {
                                    id: photoId,
                                    path: item.photoPath,
                                }
                            }
                            label={t('tasks.item.photoOf', { text: item.text })}
                            width={PHOTO_SIZE}
                        />
                    )}
                    <Fill>
                        <ButtonRow>
                            <Button
                                mode="outlined"
                                icon="camera-outline"
                                loading={camera.isRunning}
                                onPress={() => camera.run()}
                            >
                                {t(
                                    photoId
                                        ? 'tasks.item.retakePhoto'
                                        : 'common.photos.take',
                                )}
                            </Button>
                            {photoId !== null && !item.requires_photo && (
                                <Button
                                    isDestructive
                                    onPress={photoRemoval.run}
                                >
                                    {t('tasks.item.removePhoto')}
                                </Button>
                            )}
                        </ButtonRow>
                    </Fill>
                </Row>
            </FieldFrame>
            <SubmitButton
                label={t(item.done ? 'common.save' : 'tasks.item.saveAndTick')}
                submission={submission}
            />
        </Sheet>
    )
}
