import { useTranslation } from 'react-i18next'

import {
    useCreateSiteDocumentMutation,
    useDeleteSiteDocumentMutation,
    type SiteDocument,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDocumentUpload } from '../../hooks/useDocumentUpload'
import { removeExtension } from '../../utils/fileNames'

export function AddDocumentButton({ siteId }: Readonly<{ siteId: string }>) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const uploadDocument = useDocumentUpload()
    const [createSiteDocument] = useCreateSiteDocumentMutation()

    const addDocument = useAsyncAction(async () => {
        const file = await uploadDocument()
        if (file) {
            const title = removeExtension(file.file_name)
            await createSiteDocument({
                siteDocumentRequest: {
                    site_id: siteId,
                    file_id: file.file_id,
                    title,
                },
            }).unwrap()
            showSnackbar(t('documents.added', { title }))
        }
    })

    return (
        <Button
            mode="contained"
            icon="paperclip"
            loading={addDocument.isRunning}
            onPress={addDocument.run}
        >
            {t('documents.add')}
        </Button>
    )
}

export function RemoveDocumentButton({
    siteDocument,
}: Readonly<{ siteDocument: SiteDocument }>) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const requestConfirmation = useConfirmation()
    const [deleteSiteDocument] = useDeleteSiteDocumentMutation()
    const { id, title } = siteDocument

    const removeDocument = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('documents.removeTitle'),
            message: t('documents.removeMessage', { title }),
            confirmLabel: t('common.remove'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await deleteSiteDocument({ id }).unwrap()
            showSnackbar(t('documents.removed', { title }))
        }
    })

    return (
        <IconButton
            icon="delete-outline"
            label={t('documents.remove', { title })}
            onPress={removeDocument.run}
        />
    )
}
