import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
    type TimeEntry,
    useGetTimeEntrySummaryQuery,
} from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { WrappingRow } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { useFormatters } from '../../hooks/useFormatters'
import { usePagedList } from '../../hooks/usePagedList'
import { joinDetails } from '../../utils/details'
import { formatDuration } from '../../utils/duration'
import { groupBy } from '../../utils/groupBy'
import { EntryFilterBar } from './EntryFilterBar'
import { parseFilterParams } from './entryFilters'
import { ExportButton, useAddEntryAction } from './entryListActions'
import { EntryStatusChip } from './EntryStatusChip'
import { FlagChips } from './FlagChips'
import { RefusedEventsNotice } from './RefusedEventsNotice'
import { ReviewCard } from './ReviewCard'
import { TotalsCard } from './TotalsCard'
import { useEntryTimesFormatter } from './useEntryTimesFormatter'

interface EntryRowProps {
    readonly entry: TimeEntry
}

function EntryRow({ entry }: EntryRowProps) {
    const formatEntryTimes = useEntryTimesFormatter()

    return (
        <ListRow
            title={joinDetails(
                entry.user_name,
                entry.end && formatDuration(entry.paid_minutes),
            )}
            description={`${formatEntryTimes(entry)}\n${entry.site_name}`}
            trailing={<EntryStatusChip status={entry.status} />}
            onPress={() => router.push(`/time-entries/${entry.id}`)}
        >
            {entry.flags.length > 0 && (
                <WrappingRow $gap="xs">
                    <FlagChips flag_details={entry.flag_details} />
                </WrappingRow>
            )}
        </ListRow>
    )
}

export default function EntryListScreen() {
    const { t } = useTranslation()
    const { formatLongDate, formatDateRange } = useFormatters()
    const [filters, setFilters] = useState(
        parseFilterParams(useLocalSearchParams()),
    )
    const { startDate, endDate } = filters
    const range =
        startDate && endDate
            ? { start_date: startDate, end_date: endDate }
            : null
    const entriesQuery = usePagedList('listTimeEntries', filters)
    // Without dates only the review counts are shown, so the server need not total its whole history.
    const summaryQuery = useGetTimeEntrySummaryQuery(
        range ? filters : { ...filters, status: 'submitted' },
    )
    const summary = summaryQuery.currentData
    const includesWaiting = (filters.status ?? 'submitted') === 'submitted'

    return (
        <Screen
            title={t('timeEntries.list.title')}
            actions={<ExportButton filters={filters} />}
            fab={useAddEntryAction(filters)}
        >
            <EntryFilterBar filters={filters} onChange={setFilters} />
            <QueryState query={entriesQuery}>
                {(entries) => (
                    <CardSectionList
                        header={
                            <>
                                <RefusedEventsNotice />
                                {range && startDate !== endDate && (
                                    <SectionHeader
                                        title={formatDateRange(range)}
                                    />
                                )}
                                {summary && range && (
                                    <TotalsCard totals={summary} />
                                )}
                                {summary && includesWaiting && (
                                    <ReviewCard
                                        summary={summary}
                                        filters={filters}
                                    />
                                )}
                            </>
                        }
                        sections={[
                            ...groupBy(entries, (entry) => entry.work_date),
                        ].map(([date, items]) => ({
                            key: date,
                            title: formatLongDate(date),
                            items,
                        }))}
                        getKey={(entry) => entry.id}
                        renderItem={(entry) => <EntryRow entry={entry} />}
                        emptyState={
                            filters.status === 'submitted' ? (
                                <EmptyState
                                    icon="check-all"
                                    tone="success"
                                    title={t('timeEntries.list.reviewedTitle')}
                                    description={t(
                                        'timeEntries.list.reviewedDescription',
                                    )}
                                />
                            ) : (
                                <EmptyState
                                    icon="table-clock"
                                    title={t('timeEntries.list.emptyTitle')}
                                    description={t(
                                        'timeEntries.list.emptyDescription',
                                    )}
                                />
                            )
                        }
                        isLoadingMore={entriesQuery.isFetchingNextPage}
                        onRefresh={() =>
                            Promise.all([
                                entriesQuery.refetch(),
                                summaryQuery.refetch(),
                            ])
                        }
                        onEndReached={entriesQuery.fetchNextPage}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
