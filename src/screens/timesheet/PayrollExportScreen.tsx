import { router, useLocalSearchParams } from 'expo-router'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useGetTimeEntrySummaryQuery } from '../../api/generated'
import { FilterBar, ToggleChip } from '../../components/FilterChip'
import { DateField } from '../../components/form/DateTimeField'
import { SegmentedField } from '../../components/form/SegmentedField'
import { SubmitButton } from '../../components/form/SubmitButton'
import { SwitchField } from '../../components/form/SwitchField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { SummaryCard } from '../../components/SummaryCard'
import { useCompany } from '../../hooks/useCompany'
import { useToday } from '../../hooks/useToday'
import { i18n } from '../../i18n/i18n'
import type { DateRange } from '../../utils/dates'
import { formatDuration } from '../../utils/duration'
import { parseFilterParams, toDateFilters } from '../timeEntries/entryFilters'
import { RefusedEventsNotice } from '../timeEntries/RefusedEventsNotice'
import { getPayPeriods, PAY_PERIOD_NAMES } from './payPeriods'
import {
    describeUnapprovedCounts,
    UNAPPROVED_STATUSES,
} from './unapprovedCounts'
import { usePayrollExport } from './usePayrollExport'

const GROUPINGS = ['entry', 'employee', 'job'] as const

const schema = z
    .object({
        start_date: z.string(),
        end_date: z.string(),
        group_by: z.enum(GROUPINGS),
        include_submitted: z.boolean(),
    })
    .refine(({ start_date, end_date }) => start_date <= end_date, {
        path: ['end_date'],
        error: () => i18n.t('timesheet.export.endBeforeStart'),
    })

interface ExportPreviewProps {
    readonly range: DateRange
    readonly includesSubmitted: boolean
}

function ExportPreview({ range, includesSubmitted }: ExportPreviewProps) {
    const { t } = useTranslation()
    const summaryQuery = useGetTimeEntrySummaryQuery(toDateFilters(range), {
        refetchOnMountOrArgChange: true,
    })

    return (
        <QueryState isInline query={summaryQuery}>
            {(summary) => {
                const status = UNAPPROVED_STATUSES.find(
                    (candidate) => summary[`${candidate}_count`] > 0,
                )
                const entryCount =
                    summary.approved_count +
                    (includesSubmitted ? summary.submitted_count : 0)
                const paidMinutes = includesSubmitted
                    ? summary.paid_minutes
                    : summary.approved_minutes
                return (
                    <>
                        {status && (
                            <Notice
                                tone="warning"
                                icon="alert-outline"
                                message={t('timesheet.export.notApproved', {
                                    count:
                                        summary.entry_count -
                                        summary.approved_count,
                                    statusCounts: describeUnapprovedCounts(
                                        summary,
                                        t,
                                    ),
                                })}
                                action={{
                                    label: t('timesheet.export.review'),
                                    onPress: () =>
                                        router.push({
                                            pathname: '/time-entries',
                                            params: { ...range, status },
                                        }),
                                }}
                            />
                        )}
                        <SummaryCard
                            figures={[
                                {
                                    label: t('timesheet.export.entries'),
                                    value: entryCount,
                                },
                                {
                                    label: t('timesheet.export.paidHours'),
                                    value: formatDuration(paidMinutes),
                                },
                            ]}
                        />
                    </>
                )
            }}
        </QueryState>
    )
}

export default function PayrollExportScreen() {
    const { t } = useTranslation()
    const { startDate, endDate } = parseFilterParams(useLocalSearchParams())
    const payPeriods = getPayPeriods(useToday(), useCompany().first_weekday)
    const form = useValidatedForm(schema, {
        start_date: startDate ?? payPeriods.lastWeek.start_date,
        end_date: endDate ?? payPeriods.lastWeek.end_date,
        group_by: 'entry',
        include_submitted: false,
    })
    const { control, setValue } = form
    const [start_date, end_date, includesSubmitted] = useWatch({
        control,
        name: ['start_date', 'end_date', 'include_submitted'],
    })
    const submission = useFormSubmission(form, usePayrollExport())

    const setRange = (range: DateRange) => {
        setValue('start_date', range.start_date)
        setValue('end_date', range.end_date, { shouldValidate: true })
    }

    return (
        <Screen
            title={t('timesheet.export.title')}
            footer={
                <SubmitButton
                    label={t('timesheet.export.share')}
                    submission={submission}
                />
            }
        >
            <FilterBar>
                {PAY_PERIOD_NAMES.map((name) => (
                    <ToggleChip
                        key={name}
                        label={t(`timesheet.export.periods.${name}`)}
                        isSelected={
                            payPeriods[name].start_date === start_date &&
                            payPeriods[name].end_date === end_date
                        }
                        onChange={() => setRange(payPeriods[name])}
                    />
                ))}
            </FilterBar>
            <ScrollContent>
                <DateField
                    control={control}
                    name="start_date"
                    label={t('timesheet.export.from')}
                />
                <DateField
                    control={control}
                    name="end_date"
                    label={t('timesheet.export.to')}
                />
                <RefusedEventsNotice />
                {start_date <= end_date && (
                    <ExportPreview
                        range={{ start_date, end_date }}
                        includesSubmitted={includesSubmitted}
                    />
                )}
                <SegmentedField
                    control={control}
                    name="group_by"
                    label={t('timesheet.export.groupBy')}
                    options={GROUPINGS.map((value) => ({
                        value,
                        label: t(`timesheet.export.groupings.${value}`),
                    }))}
                />
                <SwitchField
                    control={control}
                    name="include_submitted"
                    label={t('timesheet.export.includeWaiting')}
                    helperText={t('timesheet.export.includeWaitingHint')}
                />
            </ScrollContent>
        </Screen>
    )
}
