import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TimeField } from '../../../components/form/DateTimeField'
import { FieldFrame } from '../../../components/form/FieldFrame'
import { FieldRow } from '../../../components/form/FieldRow'
import { SelectField } from '../../../components/form/SelectField'
import { TextField } from '../../../components/form/TextField'
import { Notice } from '../../../components/Notice'
import { useCompany } from '../../../hooks/useCompany'
import { useFormatters } from '../../../hooks/useFormatters'
import { useOfflineQuery } from '../../../hooks/useOfflineQuery'
import { toOptions, useSiteOptions } from '../../../hooks/useOptions'
import { jobsQuery } from '../../../store/offline/clocking'
import { formatReminder, sumShiftMinutes } from '../shifts'
import { ShiftWarnings } from '../ShiftWarnings'
import {
    calculateShiftInterval,
    endsOnNextDay,
    type ShiftFieldValues,
} from './shiftForm'

const REMINDER_CHOICES_MIN = [null, 15, 30, 60, 120, 720, 1440]

interface ShiftFieldsProps {
    readonly userIds: readonly string[]
    readonly dates: readonly string[]
}

/** The fields of `shiftFieldsSchema`, for the form in the nearest FormProvider. */
export function ShiftFields({ userIds, dates }: ShiftFieldsProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatMinutes } = useFormatters()
    const { control, setValue } = useFormContext<ShiftFieldValues>()
    const [siteId, jobId, reminderMin, start_time, end_time] = useWatch({
        control,
        name: ['site_id', 'job_id', 'reminder_min', 'start_time', 'end_time'],
    })
    const siteOptions = useSiteOptions(siteId)
    const siteJobs = useOfflineQuery(jobsQuery).data?.filter(
        (job) => job.site_id === siteId,
    )

    const jobOptions = toOptions(siteJobs, jobId)
    const reminderOptions = [
        ...new Set([...REMINDER_CHOICES_MIN, reminderMin]),
    ].map((value) => ({ value, label: formatReminder(value, t) }))
    const times = { start_time, end_time }
    const intervals = dates.map((date) =>
        calculateShiftInterval(date, times, timezone),
    )
    const duration = formatMinutes(sumShiftMinutes(intervals.slice(0, 1)))

    return (
        <>
            <FieldFrame
                helperText={
                    intervals.length > 0
                        ? t('schedule.duration', { duration })
                        : undefined
                }
            >
                <FieldRow>
                    <TimeField
                        control={control}
                        name="start_time"
                        label={t('schedule.form.start')}
                    />
                    <TimeField
                        control={control}
                        name="end_time"
                        label={t('schedule.form.end')}
                    />
                </FieldRow>
            </FieldFrame>
            {endsOnNextDay(times) && (
                <Notice
                    tone="secondary"
                    icon="weather-night"
                    message={t('schedule.form.endsNextDay')}
                />
            )}
            {intervals.length > 0 && (
                <ShiftWarnings userIds={userIds} intervals={intervals} />
            )}
            <SelectField
                control={control}
                name="site_id"
                label={t('common.site')}
                options={siteOptions}
                onPick={() => setValue('job_id', null)}
            />
            {jobOptions.length > 0 && (
                <SelectField<ShiftFieldValues, string | null>
                    control={control}
                    name="job_id"
                    label={t('schedule.form.job')}
                    options={[
                        { value: null, label: t('schedule.form.noJob') },
                        ...jobOptions,
                    ]}
                />
            )}
            <SelectField
                control={control}
                name="reminder_min"
                label={t('schedule.reminder.label')}
                options={reminderOptions}
            />
            <TextField
                control={control}
                name="note"
                label={t('schedule.form.note')}
                multiline
            />
        </>
    )
}
