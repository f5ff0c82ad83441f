import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
    type EmployeeTotal,
    useGetTimeEntrySummaryQuery,
} from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { TabScreen } from '../../components/Screen'
import { StatusChip } from '../../components/StatusChip'
import { NumericText } from '../../components/typography'
import { UserAvatar } from '../../components/UserAvatar'
import { usePeriod } from '../../hooks/usePeriod'
import { formatDuration } from '../../utils/duration'
import { EntryFilterBar } from '../timeEntries/EntryFilterBar'
import {
    type EntryFilters,
    toDateFilters,
    toFilterParams,
} from '../timeEntries/entryFilters'
import {
    ExportButton,
    useAddEntryAction,
} from '../timeEntries/entryListActions'
import { RefusedEventsNotice } from '../timeEntries/RefusedEventsNotice'
import { ReviewCard } from '../timeEntries/ReviewCard'
import { TaskTotals } from '../timeEntries/TaskTotals'
import { TotalsCard } from '../timeEntries/TotalsCard'
import { PeriodToolbar } from './PeriodToolbar'
import { describeUnapprovedCounts } from './unapprovedCounts'
import { WeekChart } from './WeekChart'

interface EmployeeRowProps {
    readonly total: EmployeeTotal
    readonly filters: EntryFilters
}

function EmployeeRow({ total, filters }: EmployeeRowProps) {
    const { t } = useTranslation()

    return (
        <ListRow
            title={total.user_name}
            description={
                describeUnapprovedCounts(total, t) || t('timesheet.allApproved')
            }
            leading={
                <UserAvatar
                    name={total.user_name}
                    tone={total.flagged_count > 0 ? 'warning' : 'secondary'}
                />
            }
            trailing={
                <>
                    <NumericText variant="titleMedium">
                        {formatDuration(total.paid_minutes)}
                    </NumericText>
                    {total.flagged_count > 0 && (
                        <StatusChip
                            tone="warning"
                            icon="flag-outline"
                            label={t('timeEntries.bulk.flaggedCount', {
                                count: total.flagged_count,
                            })}
                        />
                    )}
                </>
            }
            onPress={() =>
                router.push({
                    pathname: '/time-entries',
                    params: toFilterParams({
                        ...filters,
                        userId: total.user_id,
                    }),
                })
            }
        />
    )
}

export function TeamTimesheetScreen() {
    const { t } = useTranslation()
    const period = usePeriod('week')
    const [chipFilters, setChipFilters] = useState<EntryFilters>({})
    const filters = { ...chipFilters, ...toDateFilters(period.range) }
    const summaryQuery = useGetTimeEntrySummaryQuery(filters)
    const addEntryAction = useAddEntryAction(filters)

    return (
        <TabScreen
            title={t('timesheet.title')}
            actions={
                <>
                    <IconButton {...addEntryAction} />
                    <ExportButton filters={filters} />
                </>
            }
        >
            <PeriodToolbar period={period} />
            <EntryFilterBar filters={chipFilters} onChange={setChipFilters} />
            <QueryState query={summaryQuery}>
                {(summary) => (
                    <CardSectionList
                        header={
                            <>
                                <RefusedEventsNotice />
                                <TotalsCard totals={summary} />
                                {period.unit === 'week' &&
                                    summary.employee_totals.length > 0 && (
                                        <WeekChart
                                            period={period}
                                            dailyTotals={summary.daily_totals}
                                        />
                                    )}
                                <ReviewCard
                                    summary={summary}
                                    filters={filters}
                                />
                            </>
                        }
                        sections={[
                            {
                                key: 'people',
                                title: t('timesheet.people'),
                                items: summary.employee_totals,
                            },
                        ]}
                        getKey={(total) => total.user_id}
                        renderItem={(total) => (
                            <EmployeeRow total={total} filters={filters} />
                        )}
                        footer={<TaskTotals totals={summary.task_totals} />}
                        emptyState={
                            <EmptyState
                                icon="table-clock"
                                title={t(`timesheet.emptyTitle.${period.unit}`)}
                                description={t(
                                    'timeEntries.list.emptyDescription',
                                )}
                                action={{
                                    ...addEntryAction,
                                    label: t('timesheet.addMissingHours'),
                                }}
                            />
                        }
                        onRefresh={summaryQuery.refetch}
                    />
                )}
            </QueryState>
        </TabScreen>
    )
}
