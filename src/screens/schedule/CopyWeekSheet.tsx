import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useCopyWeekMutation, type CopyWeekResult } from '../../api/generated'
import { DateTimeDialog } from '../../components/DateTimeDialog'
import { PickerInput } from '../../components/form/PickerInput'
import { SubmitButton } from '../../components/form/SubmitButton'
import {
    useField,
    type Field,
    type FieldProps,
} from '../../components/form/useField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Notice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useCompany } from '../../hooks/useCompany'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useFormatters } from '../../hooks/useFormatters'
import { i18n } from '../../i18n/i18n'
import {
    addCalendarDays,
    DAYS_PER_WEEK,
    getWeekRange,
    type DateRange,
} from '../../utils/dates'
import { SkippedShiftsSheet } from './SkippedShiftsSheet'
import type { ScheduleFilters } from './useWeekShifts'

const copyWeekSchema = z
    .object({ source_start_date: z.string(), target_start_date: z.string() })
    .refine((values) => values.source_start_date !== values.target_start_date, {
        path: ['target_start_date'],
        error: () => i18n.t('schedule.copy.sameWeek'),
    })

interface CopyWeekSheetProps {
    readonly week: DateRange
    /** An empty `week` is offered as the target, any other as the source. */
    readonly isWeekEmpty: boolean
    readonly filters: ScheduleFilters
    readonly onCopied: (targetStartDate: string) => void
    readonly onClose: () => void
}

/** Holds the first date of a week. */
function WeekField(props: FieldProps<z.infer<typeof copyWeekSchema>>) {
    const { first_weekday } = useCompany()
    const { formatDateRange } = useFormatters()
    const field: Field<string> = useField(props)
    const dialog = useDisclosure()

    const pickDate = (date: string) => {
        dialog.close()
        field.onChange(getWeekRange(date, first_weekday).start_date)
    }

    return (
        <>
            <PickerInput
                label={props.label}
                text={formatDateRange(getWeekRange(field.value, first_weekday))}
                icon="calendar-week"
                errorMessage={field.errorMessage}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <DateTimeDialog
                    mode="date"
                    title={props.label}
                    value={field.value}
                    onConfirm={pickDate}
                    onCancel={dialog.close}
                />
            )}
        </>
    )
}

export function CopyWeekSheet({
    week,
    isWeekEmpty,
    filters,
    onCopied,
    onClose,
}: CopyWeekSheetProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [copyWeek] = useCopyWeekMutation()
    const [partialResult, setPartialResult] = useState<CopyWeekResult>()

    const sourceStartDate = addCalendarDays(
        week.start_date,
        isWeekEmpty ? -DAYS_PER_WEEK : 0,
    )
    const form = useValidatedForm(copyWeekSchema, {
        source_start_date: sourceStartDate,
        target_start_date: addCalendarDays(sourceStartDate, DAYS_PER_WEEK),
    })
    const submission = useFormSubmission(form, async (values) => {
        const result = await copyWeek({
            copyWeekRequest: { ...values, ...filters },
        }).unwrap()
        if (result.created_shifts.length + result.skipped_shifts.length === 0) {
            form.setError('source_start_date', {
                message: t('schedule.copy.emptySource'),
            })
            return
        }
        onCopied(values.target_start_date)
        if (result.skipped_shifts.length > 0) {
            setPartialResult(result)
        } else {
            showSnackbar(
                t('schedule.copy.done', {
                    count: result.created_shifts.length,
                }),
            )
            onClose()
        }
    })

    if (partialResult) {
        return <SkippedShiftsSheet result={partialResult} onClose={onClose} />
    }
    return (
        <Sheet
            title={t('schedule.copy.title')}
            subtitle={t('schedule.copy.description')}
            onClose={onClose}
        >
            <WeekField
                control={form.control}
                name="source_start_date"
                label={t('schedule.copy.source')}
            />
            <WeekField
                control={form.control}
                name="target_start_date"
                label={t('schedule.copy.target')}
            />
            {filters.site_id || filters.user_id ? (
                <Notice
                    tone="secondary"
                    icon="filter-variant"
                    message={t('schedule.copy.filtered')}
                />
            ) : null}
            <SubmitButton
                label={t('schedule.copy.action')}
                submission={submission}
            />
        </Sheet>
    )
}
