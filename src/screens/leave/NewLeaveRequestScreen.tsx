import { router } from 'expo-router'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useCreateLeaveRequestMutation } from '../../api/generated'
import { DateField } from '../../components/form/DateTimeField'
import { FormScreen } from '../../components/form/FormScreen'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useEmployeeOptions } from '../../hooks/useOptions'
import { useToday } from '../../hooks/useToday'
import { i18n } from '../../i18n/i18n'
import { countLeaveDays, LEAVE_TYPES } from './leaveRequests'

const leaveRequestSchema = z
    .object({
        user_id: z.string().min(1),
        type: z.enum(LEAVE_TYPES),
        start_date: z.string(),
        end_date: z.string(),
        note: z.string().max(1000),
    })
    .refine((values) => values.end_date >= values.start_date, {
        path: ['end_date'],
        error: () => i18n.t('leave.form.endBeforeStart'),
    })

export default function NewLeaveRequestScreen() {
    const { t } = useTranslation()
    const user = useCurrentUser()
    const isAdmin = useIsAdmin()
    const today = useToday()
    const showSnackbar = useSnackbar()
    const employeeOptions = useEmployeeOptions()
    const [createLeaveRequest] = useCreateLeaveRequestMutation()

    const form = useValidatedForm(leaveRequestSchema, {
        user_id: isAdmin ? '' : user.id,
        type: 'annual',
        start_date: today,
        end_date: today,
        note: '',
    })
    const { control } = form
    const [start_date, end_date] = useWatch({
        control,
        name: ['start_date', 'end_date'],
    })
    const dayCount = countLeaveDays({ start_date, end_date })

    const extendEndDate = (startDate: string) => {
        if (end_date < startDate) {
            form.setValue('end_date', startDate, { shouldValidate: true })
        }
    }

    const sendRequest = async (values: z.infer<typeof leaveRequestSchema>) => {
        const leaveRequest = await createLeaveRequest({
            leaveRequestRequest: values,
        }).unwrap()
        showSnackbar(t(isAdmin ? 'leave.form.added' : 'leave.form.sent'))
        return leaveRequest
    }

    return (
        <FormScreen
            title={t(isAdmin ? 'leave.add' : 'leave.request')}
            form={form}
            submitLabel={t(isAdmin ? 'common.save' : 'leave.form.submit')}
            onSubmit={sendRequest}
            onSuccess={({ id }) => router.replace(`/leave/${id}`)}
        >
            {isAdmin && (
                <SelectField
                    control={control}
                    name="user_id"
                    label={t('common.person')}
                    options={employeeOptions}
                />
            )}
            <SelectField
                control={control}
                name="type"
                label={t('leave.form.type')}
                options={LEAVE_TYPES.map((value) => ({
                    value,
                    label: t(`leave.types.${value}`),
                }))}
            />
            <DateField
                control={control}
                name="start_date"
                label={t('leave.firstDay')}
                onPick={extendEndDate}
            />
            <DateField
                control={control}
                name="end_date"
                label={t('leave.lastDay')}
                helperText={
                    dayCount > 0
                        ? t('leave.dayCount', { count: dayCount })
                        : undefined
                }
                onPick={() => void form.trigger('end_date')}
            />
            <TextField
                control={control}
                name="note"
                label={t('leave.form.note')}
                multiline
            />
        </FormScreen>
    )
}
