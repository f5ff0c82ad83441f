import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField, TimeField } from '../../components/form/DateTimeField'
import { FieldRow } from '../../components/form/FieldRow'
import { SegmentedField } from '../../components/form/SegmentedField'
import {
    MultiSelectField,
    SelectField,
} from '../../components/form/SelectField'
import { WeekdaysField } from '../../components/form/WeekdaysField'
import { useEmployeeOptions, useSiteOptions } from '../../hooks/useOptions'
import type { AssignmentValues } from './assignmentValues'

interface FieldsProps {
    readonly control: Control<AssignmentValues>
}

export function AudienceFields({ control }: FieldsProps) {
    const { t } = useTranslation()
    const employeeOptions = useEmployeeOptions()
    const siteOptions = useSiteOptions(useWatch({ control, name: 'site_id' }))
    const followsRoster = useWatch({ control, name: 'audience' }) === 'roster'
    const noSiteOption = {
        value: null,
        label: t('taskAssignments.form.noSite'),
    }

    return (
        <>
            <SegmentedField
                control={control}
                name="audience"
                label={t('taskAssignments.form.audience')}
                options={[
                    {
                        value: 'people',
                        label: t('taskAssignments.form.namedPeople'),
                    },
                    {
                        value: 'roster',
                        label: t('taskAssignments.form.roster'),
                    },
                ]}
            />
            {!followsRoster && (
                <MultiSelectField
                    control={control}
                    name="assignee_ids"
                    label={t('taskAssignments.form.people')}
                    options={employeeOptions}
                />
            )}
            <SelectField<AssignmentValues, string | null>
                control={control}
                name="site_id"
                label={t('common.site')}
                helperText={
                    followsRoster
                        ? t('taskAssignments.form.rosterHelp')
                        : undefined
                }
                options={
                    followsRoster ? siteOptions : [noSiteOption, ...siteOptions]
                }
            />
        </>
    )
}

export function ScheduleFields({ control }: FieldsProps) {
    const { t } = useTranslation()
    const frequency = useWatch({ control, name: 'frequency' })

    return (
        <>
            <SegmentedField
                control={control}
                name="frequency"
                label={t('taskAssignments.form.frequency')}
                options={[
                    { value: 'once', label: t('taskAssignments.form.once') },
                    {
                        value: 'repeating',
                        label: t('taskAssignments.form.repeating'),
                    },
                ]}
            />
            {frequency === 'once' ? (
                <DateField
                    control={control}
                    name="due_on"
                    label={t('taskAssignments.form.dueDate')}
                />
            ) : (
                <>
                    <WeekdaysField
                        control={control}
                        name="repeat_weekdays"
                        label={t('taskAssignments.form.weekdays')}
                    />
                    <FieldRow>
                        <DateField
                            control={control}
                            name="due_on"
                            label={t('taskAssignments.form.startDate')}
                        />
                        <DateField
                            isOptional
                            control={control}
                            name="end_date"
                            label={t('taskAssignments.form.endDate')}
                        />
                    </FieldRow>
                </>
            )}
            <TimeField
                isOptional
                control={control}
                name="reminder_time"
                label={t('taskAssignments.form.reminderTime')}
                helperText={t(`taskAssignments.form.reminderHelp.${frequency}`)}
            />
        </>
    )
}
