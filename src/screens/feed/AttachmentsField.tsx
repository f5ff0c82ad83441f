import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { DocumentRow } from '../../components/DocumentRow'
import { FieldFrame } from '../../components/form/FieldFrame'
import { IconButton } from '../../components/IconButton'
import { Column } from '../../components/layout'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDocumentUpload } from '../../hooks/useDocumentUpload'
import type { RemoteFile } from '../../services/documentCache'
import { MAX_ATTACHMENT_COUNT, type PostValues } from './postSchema'

export function AttachmentsField({
    form,
}: Readonly<{ form: UseFormReturn<PostValues> }>) {
    const { t } = useTranslation()
    const uploadDocument = useDocumentUpload()
    const { control } = form
    const attachments = useWatch({ control, name: 'attachments' })
    const { errors } = useFormState({ control })

    const setAttachments = (files: RemoteFile[]) =>
        form.setValue('attachments', files, { shouldDirty: true })
    const attachFile = useAsyncAction(async () => {
        form.setValue('isUploading', true)
        const file = await uploadDocument().finally(() =>
            form.setValue('isUploading', false, { shouldValidate: true }),
        )
        if (file) {
            setAttachments([...form.getValues('attachments'), file])
        }
    })
    const removeFile = (fileId: string) =>
        setAttachments(attachments.filter(({ file_id }) => file_id !== fileId))

    return (
        <FieldFrame
            label={t('feed.attachments')}
            errorMessage={errors.isUploading?.message}
        >
            <Column $gap="sm">
                {attachments.length > 0 && (
                    <ListCard>
                        {attachments.map((file) => (
                            <DocumentRow
                                key={file.file_id}
                                file={file}
                                action={
                                    <IconButton
                                        icon="close"
                                        label={t('feed.form.removeAttachment', {
                                            name: file.file_name,
                                        })}
                                        onPress={() => removeFile(file.file_id)}
                                    />
                                }
                            />
                        ))}
                    </ListCard>
                )}
                <Button
                    mode="outlined"
                    icon="paperclip"
                    disabled={attachments.length >= MAX_ATTACHMENT_COUNT}
                    loading={attachFile.isRunning}
                    onPress={() => attachFile.run()}
                >
                    {t('feed.form.attach')}
                </Button>
            </Column>
        </FieldFrame>
    )
}
