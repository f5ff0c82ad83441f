import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
    type TimeEntry,
    useGetTimeEntryQuery,
    useUpdateTimeEntryMutation,
} from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Notice } from '../../components/Notice'
import { RecordLoader } from '../../components/RecordLoader'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useCompany } from '../../hooks/useCompany'
import { EntryFields } from './EntryFields'
import {
    buildEntrySchema,
    type EntryFormValues,
    toEditRequest,
    toFormValues,
} from './entryFormValues'

interface EditEntryFormProps {
    readonly initialEntry: TimeEntry
}

function EditEntryForm({ initialEntry }: EditEntryFormProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const showSnackbar = useSnackbar()
    const [updateEntry] = useUpdateTimeEntryMutation()
    // The edit applies to the version that the form shows, even if a refetch brings a newer one.
    const [entry] = useState(initialEntry)
    const form = useValidatedForm(
        buildEntrySchema(entry, timezone),
        toFormValues(entry, timezone),
    )
    const isOpen = entry.status === 'open'

    const saveEntry = async (values: EntryFormValues) => {
        const savedEntry = await updateEntry({
            id: entry.id,
            patchedTimeEntryEditRequest: toEditRequest(values, entry, timezone),
        }).unwrap()
        showSnackbar(
            t(
                savedEntry.updated_at === entry.updated_at
                    ? 'timeEntries.form.unchanged'
                    : 'timeEntries.form.saved',
            ),
        )
    }

    return (
        <FormScreen
            title={t('timeEntries.form.editTitle')}
            form={form}
            onSubmit={saveEntry}
        >
            {isOpen && (
                <Notice
                    tone="primary"
                    icon="timer-outline"
                    message={t('timeEntries.form.closeHint', {
                        name: entry.user_name,
                    })}
                />
            )}
            {entry.review_comment ? (
                <Notice
                    tone="warning"
                    icon="comment-alert-outline"
                    message={entry.review_comment}
                />
            ) : null}
            <EntryFields
                form={form}
                initialTimes={entry}
                entryState={isOpen ? 'open' : 'closed'}
            />
        </FormScreen>
    )
}

export default function EditEntryScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const entryQuery = useGetTimeEntryQuery({ id })

    return (
        <RecordLoader
            title={t('timeEntries.form.editTitle')}
            query={entryQuery}
        >
            {(entry) => <EditEntryForm initialEntry={entry} />}
        </RecordLoader>
    )
}
