import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { DateField, TimeField } from '../../components/form/DateTimeField'
import { FieldRow } from '../../components/form/FieldRow'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { ListRow } from '../../components/ListRow'
import { NumericText } from '../../components/typography'
import { useCompany } from '../../hooks/useCompany'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { toOptions, useSiteOptions } from '../../hooks/useOptions'
import { useToday } from '../../hooks/useToday'
import { jobsQuery, jobTasksQuery } from '../../store/offline/clocking'
import { addCalendarDays, countDaysBetween } from '../../utils/dates'
import { formatDuration } from '../../utils/duration'
import {
    type EntryFormValues,
    type InitialTimes,
    previewPaidMinutes,
} from './entryFormValues'

interface FormProps {
    readonly form: UseFormReturn<EntryFormValues>
}

interface PaidHoursPreviewProps extends FormProps {
    readonly initialTimes: InitialTimes
}

interface EntryFieldsProps extends PaidHoursPreviewProps {
    readonly entryState: 'new' | 'open' | 'closed'
}

function SiteAndJobFields({ form: { control, setValue } }: FormProps) {
    const { t } = useTranslation()
    const [siteId, jobId, taskId] = useWatch({
        control,
        name: ['site_id', 'job_id', 'task_id'],
    })
    const siteOptions = useSiteOptions(siteId)
    const jobOptions = toOptions(
        useOfflineQuery(jobsQuery).data?.filter(
            ({ site_id }) => site_id === siteId,
        ),
        jobId,
    )
    const taskOptions = toOptions(
        useOfflineQuery(jobTasksQuery).data?.filter(
            ({ job_id }) => job_id === jobId,
        ),
        taskId,
    )

    return (
        <>
            <SelectField
                control={control}
                name="site_id"
                label={t('common.site')}
                options={siteOptions}
                onPick={() => {
                    setValue('job_id', null)
                    setValue('task_id', null)
                }}
            />
            {jobOptions.length > 0 && (
                <SelectField
                    control={control}
                    name="job_id"
                    label={t('timeEntries.form.job')}
                    options={[
                        { value: null, label: t('timeEntries.form.noJob') },
                        ...jobOptions,
                    ]}
                    onPick={() => setValue('task_id', null)}
                />
            )}
            {taskOptions.length > 0 && (
                <SelectField
                    control={control}
                    name="task_id"
                    label={t('timeEntries.form.task')}
                    options={[
                        { value: null, label: t('timeEntries.form.noTask') },
                        ...taskOptions,
                    ]}
                />
            )}
        </>
    )
}

function PaidHoursPreview({ form, initialTimes }: PaidHoursPreviewProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const paidMinutes = useWatch({
        control: form.control,
        compute: (values) => previewPaidMinutes(values, initialTimes, timezone),
    })

    return (
        <ListCard>
            <ListRow
                title={t('timeEntries.history.fields.paid_minutes')}
                trailing={
                    <NumericText variant="titleLarge">
                        {paidMinutes === null
                            ? '–'
                            : formatDuration(paidMinutes)}
                    </NumericText>
                }
            />
        </ListCard>
    )
}

export function EntryFields({
    form,
    initialTimes,
    entryState,
}: EntryFieldsProps) {
    const { t } = useTranslation()
    const today = useToday()
    const { control, setValue } = form
    const [startDate, endDate] = useWatch({
        control,
        name: ['start_date', 'end_date'],
    })

    const moveEndDate = (newStartDate: string) =>
        setValue(
            'end_date',
            addCalendarDays(newStartDate, countDaysBetween(startDate, endDate)),
        )

    return (
        <>
            <FieldRow>
                <DateField
                    control={control}
                    name="start_date"
                    label={t('timeEntries.form.startDate')}
                    maximumDate={today}
                    onPick={entryState === 'new' ? moveEndDate : undefined}
                />
                <TimeField
                    control={control}
                    name="start"
                    label={t('timeEntries.form.startTime')}
                />
            </FieldRow>
            <FieldRow>
                <DateField
                    control={control}
                    name="end_date"
                    label={t('timeEntries.form.endDate')}
                    maximumDate={today}
                />
                <TimeField
                    control={control}
                    name="end"
                    label={t('timeEntries.form.endTime')}
                />
            </FieldRow>
            <TextField
                control={control}
                name="break_minutes"
                label={t('timeEntries.form.breakMinutes')}
                helperText={
                    entryState === 'open'
                        ? t('timeEntries.form.recordedBreaksHint')
                        : undefined
                }
                keyboardType="number-pad"
            />
            <PaidHoursPreview form={form} initialTimes={initialTimes} />
            <SiteAndJobFields form={form} />
            <TextField
                multiline
                control={control}
                name="edit_reason"
                label={t('timeEntries.form.reason')}
                helperText={t('timeEntries.form.reasonHint')}
            />
        </>
    )
}
