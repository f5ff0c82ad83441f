import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconButton } from '../../components/IconButton'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { TabScreen } from '../../components/Screen'
import { useFormatters } from '../../hooks/useFormatters'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { type PeriodUnit, usePeriod } from '../../hooks/usePeriod'
import { jobsQuery, jobTasksQuery } from '../../store/offline/clocking'
import { joinDetails } from '../../utils/details'
import { formatDuration } from '../../utils/duration'
import { toDateFilters } from '../timeEntries/entryFilters'
import { useAddEntryAction } from '../timeEntries/entryListActions'
import { EntryStatusChip } from '../timeEntries/EntryStatusChip'
import { TaskTotals } from '../timeEntries/TaskTotals'
import { TotalsCard } from '../timeEntries/TotalsCard'
import { useEntryTimesFormatter } from '../timeEntries/useEntryTimesFormatter'
import { PeriodToolbar } from './PeriodToolbar'
import { calculateTaskTotals } from './taskTotals'
import {
    calculateDailyTotals,
    calculateTotals,
    type TimesheetEntry,
} from './timesheetTotals'
import { useMyEntries } from './useMyEntries'
import { WeekChart } from './WeekChart'

interface MyEntryRowProps {
    readonly entry: TimesheetEntry
    readonly unit: PeriodUnit
}

function MyEntryRow({ entry, unit }: MyEntryRowProps) {
    const { t } = useTranslation()
    const { formatDay } = useFormatters()
    const formatEntryTimes = useEntryTimesFormatter()
    const { serverEntry } = entry

    return (
        <ListRow
            title={joinDetails(
                unit === 'week' ? formatDay(entry.work_date) : entry.site_name,
                formatDuration(entry.paid_minutes),
            )}
            description={formatEntryTimes(entry)}
            trailing={<EntryStatusChip status={entry.status} />}
            onPress={() =>
                router.push(
                    serverEntry ? `/time-entries/${serverEntry.id}` : '/sync',
                )
            }
        >
            {serverEntry?.review_comment ? (
                <IconText
                    icon="comment-alert-outline"
                    tone="error"
                    text={serverEntry.review_comment}
                />
            ) : (
                entry.hasUnsentItems && (
                    <IconText
                        icon="cloud-upload-outline"
                        tone="warning"
                        text={t('timesheet.unsent')}
                    />
                )
            )}
        </ListRow>
    )
}

export function MyTimesheetScreen() {
    const { t } = useTranslation()
    const period = usePeriod('week')
    const entriesQuery = useMyEntries(period.range)
    const jobs = useOfflineQuery(jobsQuery).data
    const tasks = useOfflineQuery(jobTasksQuery).data
    const addEntryAction = useAddEntryAction(toDateFilters(period.range))

    return (
        <TabScreen
            title={t('timesheet.title')}
            actions={<IconButton {...addEntryAction} />}
        >
            <PeriodToolbar period={period} />
            <QueryState query={entriesQuery}>
                {(entries) => (
                    <CardList
                        header={
                            <>
                                <TotalsCard totals={calculateTotals(entries)} />
                                {period.unit === 'week' &&
                                    entries.length > 0 && (
                                        <WeekChart
                                            period={period}
                                            dailyTotals={calculateDailyTotals(
                                                entries,
                                            )}
                                        />
                                    )}
                            </>
                        }
                        items={entries}
                        getKey={(entry) =>
                            entry.in_event_id ??
                            entry.serverEntry?.id ??
                            entry.start
                        }
                        renderItem={(entry) => (
                            <MyEntryRow entry={entry} unit={period.unit} />
                        )}
                        footer={
                            <TaskTotals
                                totals={calculateTaskTotals(entries, {
                                    jobs,
                                    tasks,
                                })}
                            />
                        }
                        emptyState={
                            <EmptyState
                                icon="table-clock"
                                title={t(`timesheet.emptyTitle.${period.unit}`)}
                                description={t('timesheet.myEmptyDescription')}
                                action={{
                                    ...addEntryAction,
                                    label: t('timesheet.addMissingHours'),
                                }}
                            />
                        }
                        onRefresh={entriesQuery.refetch}
                    />
                )}
            </QueryState>
        </TabScreen>
    )
}
