import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useDeleteLicenceMutation,
    useGetLicenceQuery,
    useUpdateLicenceMutation,
} from '../../api/generated'
import { IconButton } from '../../components/IconButton'
import { goBack } from '../../components/navigation/goBack'
import { RecordLoader } from '../../components/RecordLoader'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useInitialRecord } from '../../hooks/useInitialRecord'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'
import { LicenceForm } from './LicenceForm'

export default function EditLicenceScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()
    const licenceQuery = useGetLicenceQuery({ id })
    const initialLicence = useInitialRecord(licenceQuery.currentData)
    const [updateLicence] = useUpdateLicenceMutation()
    const [deleteLicence] = useDeleteLicenceMutation()

    const confirmDeletion = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('licences.deleteTitle'),
            message: t('licences.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await deleteLicence({ id }).unwrap()
            showSnackbar(t('licences.deleted'))
            goBack()
        }
    })

    return (
        <RecordLoader title={t('licences.edit')} query={licenceQuery}>
            {(licence) => (
                <LicenceForm
                    licence={licence}
                    actions={
                        <IconButton
                            icon="delete-outline"
                            label={t('licences.delete')}
                            onPress={confirmDeletion.run}
                        />
                    }
                    onSave={(request) =>
                        updateLicence({
                            id,
                            patchedLicenceRequest: omitUnchangedFields(
                                request,
                                initialLicence,
                            ),
                        }).unwrap()
                    }
                />
            )}
        </RecordLoader>
    )
}
