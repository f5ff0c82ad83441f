import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useGetFormQuery,
    useUpdateFormMutation,
    type PatchedFormRequest,
} from '../../api/generated'
import { ArchiveButton } from '../../components/ArchiveButton'
import { RecordLoader } from '../../components/RecordLoader'
import { FormBuilder } from './FormBuilder'

export default function EditFormScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const formQuery = useGetFormQuery({ id })
    const [updateForm] = useUpdateFormMutation()
    const saveForm = (patchedFormRequest: PatchedFormRequest) =>
        updateForm({ id, patchedFormRequest }).unwrap()

    return (
        <RecordLoader title={t('forms.editTitle')} query={formQuery}>
            {(clockForm) => (
                <FormBuilder clockForm={clockForm} onSave={saveForm}>
                    <ArchiveButton
                        record={clockForm}
                        message={t('forms.archiveMessage')}
                        onChange={(active) => saveForm({ active })}
                    />
                </FormBuilder>
            )}
        </RecordLoader>
    )
}
