import { useLocalSearchParams } from 'expo-router'
import { FormProvider, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useBulkCreateShiftsMutation } from '../../../api/generated'
import { FormScreen } from '../../../components/form/FormScreen'
import { MultiSelectField } from '../../../components/form/SelectField'
import { SwitchField } from '../../../components/form/SwitchField'
import { useValidatedForm } from '../../../components/form/useValidatedForm'
import { useSnackbar } from '../../../context/SnackbarProvider'
import { useDefaultSiteId } from '../../../hooks/useDefaultSiteId'
import { useEmployeeOptions } from '../../../hooks/useOptions'
import { useToday } from '../../../hooks/useToday'
import { DatesField } from './DatesField'
import { ShiftFields } from './ShiftFields'
import { shiftFieldsSchema } from './shiftForm'

const newShiftSchema = shiftFieldsSchema.extend({
    user_ids: z.array(z.string()).min(1),
    dates: z.array(z.string()).min(1),
    isPublished: z.boolean(),
})

export default function NewShiftScreen() {
    const { t } = useTranslation()
    const params = useLocalSearchParams<{
        date?: string
        site_id?: string
        user_id?: string
    }>()
    const showSnackbar = useSnackbar()
    const today = useToday()
    const defaultSiteId = useDefaultSiteId()
    const employeeOptions = useEmployeeOptions(params.user_id)
    const [bulkCreateShifts] = useBulkCreateShiftsMutation()

    const form = useValidatedForm(newShiftSchema, {
        user_ids: params.user_id ? [params.user_id] : [],
        dates: [z.iso.date().catch(today).parse(params.date)],
        start_time: '09:00',
        end_time: '17:00',
        site_id: params.site_id ?? defaultSiteId,
        job_id: null,
        reminder_min: 60,
        note: '',
        isPublished: false,
    })
    const [userIds, dates] = useWatch({
        control: form.control,
        name: ['user_ids', 'dates'],
    })

    const createShifts = async ({
        isPublished,
        ...fields
    }: z.infer<typeof newShiftSchema>) => {
        const { created_shifts } = await bulkCreateShifts({
            shiftBatchRequest: {
                ...fields,
                status: isPublished ? 'published' : 'draft',
            },
        }).unwrap()
        showSnackbar(
            t(
                isPublished
                    ? 'schedule.publish.done'
                    : 'schedule.form.draftsAdded',
                { count: created_shifts.length },
            ),
        )
    }

    return (
        <FormScreen
            title={t('schedule.addShift')}
            form={form}
            submitLabel={t('schedule.form.submit', {
                count: Math.max(userIds.length * dates.length, 1),
            })}
            onSubmit={createShifts}
        >
            <MultiSelectField
                control={form.control}
                name="user_ids"
                label={t('schedule.form.people')}
                options={employeeOptions}
            />
            <DatesField
                control={form.control}
                name="dates"
                label={t('schedule.form.days')}
            />
            <FormProvider {...form}>
                <ShiftFields userIds={userIds} dates={dates} />
            </FormProvider>
            <SwitchField
                control={form.control}
                name="isPublished"
                label={t('schedule.form.publishNow')}
                helperText={t('schedule.form.publishHelp')}
            />
        </FormScreen>
    )
}
