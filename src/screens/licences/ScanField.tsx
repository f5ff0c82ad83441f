import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { DocumentRow } from '../../components/DocumentRow'
import { FieldFrame } from '../../components/form/FieldFrame'
import {
    useField,
    type Field,
    type FieldProps,
} from '../../components/form/useField'
import { IconButton } from '../../components/IconButton'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDocumentUpload } from '../../hooks/useDocumentUpload'
import { usePhotoUpload } from '../../hooks/usePhotoUpload'
import { toRemoteFile, type RemoteFile } from '../../services/documentCache'

/** Holds an uploaded RemoteFile, or null. */
export function ScanField<Values extends FieldValues>(
    props: FieldProps<Values>,
) {
    const { t } = useTranslation()
    const { value, errorMessage, onChange }: Field<RemoteFile | null> =
        useField(props)
    const { uploadFromCamera } = usePhotoUpload()
    const uploadDocument = useDocumentUpload()

    const addPhoto = useAsyncAction(async () => {
        const photo = await uploadFromCamera()
        onChange(photo && toRemoteFile(photo))
    })
    const addDocument = useAsyncAction(async () =>
        onChange(await uploadDocument()),
    )

    return (
        <FieldFrame
            label={props.label}
            helperText={props.helperText}
            errorMessage={errorMessage}
        >
            {value ? (
                <ListCard>
                    <DocumentRow
                        file={value}
                        title={t('licences.viewScan')}
                        action={
                            <IconButton
                                icon="close"
                                label={t('licences.removeScan')}
                                onPress={() => onChange(null)}
                            />
                        }
                    />
                </ListCard>
            ) : (
                <ButtonRow>
                    <Button
                        mode="outlined"
                        icon="camera-outline"
                        loading={addPhoto.isRunning}
                        onPress={() => addPhoto.run()}
                    >
                        {t('common.photos.take')}
                    </Button>
                    <Button
                        mode="outlined"
                        icon="paperclip"
                        loading={addDocument.isRunning}
                        onPress={() => addDocument.run()}
                    >
                        {t('licences.chooseFile')}
                    </Button>
                </ButtonRow>
            )}
        </FieldFrame>
    )
}
