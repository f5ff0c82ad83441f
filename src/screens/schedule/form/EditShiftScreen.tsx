import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
    useGetShiftQuery,
    useUpdateShiftMutation,
    type Shift,
} from '../../../api/generated'
import { DateField } from '../../../components/form/DateTimeField'
import { FormScreen } from '../../../components/form/FormScreen'
import { SelectField } from '../../../components/form/SelectField'
import { useValidatedForm } from '../../../components/form/useValidatedForm'
import { Notice } from '../../../components/Notice'
import { RecordLoader } from '../../../components/RecordLoader'
import { useSnackbar } from '../../../context/SnackbarProvider'
import { useCompany } from '../../../hooks/useCompany'
import { useEmployeeOptions } from '../../../hooks/useOptions'
import { toLocalDate, toLocalTime } from '../../../utils/dates'
import { omitUnchangedFields } from '../../../utils/omitUnchangedFields'
import { ShiftFields } from './ShiftFields'
import { calculateShiftInterval, shiftFieldsSchema } from './shiftForm'

const editShiftSchema = shiftFieldsSchema.extend({
    user_id: z.string(),
    date: z.string(),
})

interface EditShiftFormProps {
    readonly shift: Shift
}

function EditShiftForm({ shift }: EditShiftFormProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const showSnackbar = useSnackbar()
    const employeeOptions = useEmployeeOptions(shift.user_id)
    const [updateShift] = useUpdateShiftMutation()

    const [initialValues] = useState({
        user_id: shift.user_id,
        date: toLocalDate(shift.start, timezone),
        start_time: toLocalTime(shift.start, timezone),
        end_time: toLocalTime(shift.end, timezone),
        site_id: shift.site_id,
        job_id: shift.job_id,
        reminder_min: shift.reminder_min,
        note: shift.note,
    })
    const form = useValidatedForm(editShiftSchema, initialValues)
    const [userId, selectedDate] = useWatch({
        control: form.control,
        name: ['user_id', 'date'],
    })

    const saveShift = async (values: z.infer<typeof editShiftSchema>) => {
        const { date, start_time, end_time, ...fields } = omitUnchangedFields(
            values,
            initialValues,
        )
        const interval =
            date || start_time || end_time
                ? calculateShiftInterval(values.date, values, timezone)
                : {}
        const savedShift = await updateShift({
            id: shift.id,
            patchedShiftRequest: { ...fields, ...interval },
        }).unwrap()
        showSnackbar(t('schedule.form.saved'))
        return savedShift
    }

    return (
        <FormScreen
            title={t('schedule.editShift')}
            form={form}
            onSubmit={saveShift}
            // A new person or site replaces a published shift with one that has a new id.
            onSuccess={(savedShift) =>
                router.dismissTo(`/shifts/${savedShift.id}`)
            }
        >
            {shift.status === 'published' && (
                <Notice
                    tone="primary"
                    icon="bell-ring-outline"
                    message={t('schedule.form.changeNotice', {
                        name: shift.user_name,
                    })}
                />
            )}
            <SelectField
                control={form.control}
                name="user_id"
                label={t('common.person')}
                options={employeeOptions}
            />
            <DateField
                control={form.control}
                name="date"
                label={t('schedule.form.date')}
            />
            <FormProvider {...form}>
                <ShiftFields userIds={[userId]} dates={[selectedDate]} />
            </FormProvider>
        </FormScreen>
    )
}

export default function EditShiftScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const shiftQuery = useGetShiftQuery({ id })

    return (
        <RecordLoader title={t('schedule.editShift')} query={shiftQuery}>
            {(shift) => <EditShiftForm shift={shift} />}
        </RecordLoader>
    )
}
