import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useCreateTimeEntryMutation } from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import { SelectField } from '../../components/form/SelectField'
import type { FieldProps } from '../../components/form/useField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useCompany } from '../../hooks/useCompany'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useEmployeeOptions } from '../../hooks/useOptions'
import { useToday } from '../../hooks/useToday'
import { EntryFields } from './EntryFields'
import {
    buildEntrySchema,
    type EntryFormValues,
    resolveEnd,
    resolveStart,
    toTimeValues,
} from './entryFormValues'

const instantSchema = z.iso.datetime({ offset: true })

const prefillSchema = z
    .object({
        user_id: z.string(),
        site_id: z.string(),
        job_id: z.string(),
        task_id: z.string(),
        in_event_id: z.string(),
        date: z.iso.date(),
        start: instantSchema,
        end: instantSchema,
        break_minutes: z.string(),
    })
    .partial()
    .catch({})

function EmployeeField(
    props: FieldProps<EntryFormValues> & { readonly currentId?: string },
) {
    return (
        <SelectField {...props} options={useEmployeeOptions(props.currentId)} />
    )
}

export default function NewEntryScreen() {
    const { t } = useTranslation()
    const prefill = prefillSchema.parse(useLocalSearchParams())
    const { timezone } = useCompany()
    const currentUser = useCurrentUser()
    const isAdmin = useIsAdmin()
    const today = useToday()
    const showSnackbar = useSnackbar()
    const [createEntry] = useCreateTimeEntryMutation()
    const defaultUserId = isAdmin ? '' : currentUser.id
    const defaultDate =
        prefill.date && prefill.date < today ? prefill.date : today

    const form = useValidatedForm(buildEntrySchema(prefill, timezone), {
        user_id: prefill.user_id ?? defaultUserId,
        site_id: prefill.site_id ?? '',
        job_id: prefill.job_id ?? null,
        task_id: prefill.task_id ?? null,
        ...toTimeValues(prefill, defaultDate, timezone),
        break_minutes: prefill.break_minutes ?? '',
        edit_reason: '',
    })

    const addEntry = async (values: EntryFormValues) => {
        const { user_id, site_id, job_id, task_id, edit_reason } = values
        await createEntry({
            newTimeEntryRequest: {
                user_id,
                site_id,
                job_id,
                task_id,
                edit_reason,
                start: resolveStart(values, prefill, timezone),
                end: resolveEnd(values, prefill, timezone),
                break_minutes: Number(values.break_minutes),
                in_event_id: prefill.in_event_id,
            },
        }).unwrap()
        showSnackbar(t('timeEntries.form.added'))
    }

    return (
        <FormScreen
            title={t('timeEntries.form.addTitle')}
            form={form}
            onSubmit={addEntry}
        >
            {isAdmin && (
                <EmployeeField
                    control={form.control}
                    name="user_id"
                    label={t('common.person')}
                    currentId={prefill.user_id}
                />
            )}
            <EntryFields form={form} initialTimes={prefill} entryState="new" />
        </FormScreen>
    )
}
