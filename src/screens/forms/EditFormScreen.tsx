import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useGetFormQuery,
    useUpdateFormMutation,
    type PatchedFormRequest,
} from '../../api/generated'
import { ArchiveButton } from '../../components/ArchiveButton'
import { RecordLoader } from '../../components/RecordLoader'
import { useInitialRecord } from '../../hooks/useInitialRecord'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'
import { FormBuilder } from './FormBuilder'

export default function EditFormScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const formQuery = useGetFormQuery({ id })
    const initialForm = useInitialRecord(formQuery.currentData)
    const [updateForm] = useUpdateFormMutation()
    const saveForm = (patchedFormRequest: PatchedFormRequest) =>
        updateForm({ id, patchedFormRequest }).unwrap()
    // Archiving detaches the sites that the builder still shows, so restoring attaches them again.
    const setActive = (active: boolean) =>
        saveForm({
            active,
            site_ids: active ? initialForm?.site_ids : undefined,
        })

    return (
        <RecordLoader title={t('forms.editTitle')} query={formQuery}>
            {(clockForm) => (
                <FormBuilder
                    clockForm={clockForm}
                    onSave={(request) =>
                        saveForm(omitUnchangedFields(request, initialForm))
                    }
                >
                    <ArchiveButton
                        record={clockForm}
                        message={t('forms.archiveMessage')}
                        onChange={setActive}
                    />
                </FormBuilder>
            )}
        </RecordLoader>
    )
}
