import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { ListTaskItemSummariesApiArg } from '../../api/generated'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { usePagedList } from '../../hooks/usePagedList'
import { useTaskText } from '../tasks/useTaskText'
import { DayTaskRow, TaskSummaryRow } from './TaskSummaryRow'

type Filters = Omit<ListTaskItemSummariesApiArg, 'cursor' | 'pageSize'>

export default function TaskSummaryListScreen() {
    const { t } = useTranslation()
    const filters = useLocalSearchParams<Filters>()
    const summariesQuery = usePagedList('listTaskItemSummaries', filters)
    const { describeDay } = useTaskText()
    const { startDate: date } = filters
    const ItemRow = date ? DayTaskRow : TaskSummaryRow

    return (
        <Screen
            title={t(
                filters.state === 'overdue'
                    ? 'taskAssignments.summaries.overdueTitle'
                    : 'taskAssignments.summaries.title',
            )}
        >
            <QueryState query={summariesQuery}>
                {(taskItems) => (
                    <CardList
                        header={
                            date ? (
                                <SectionHeader
                                    title={t('tasks.dueOn', {
                                        day: describeDay(date),
                                    })}
                                />
                            ) : undefined
                        }
                        items={taskItems}
                        getKey={(taskItem) => taskItem.id}
                        renderItem={(taskItem) => (
                            <ItemRow taskItem={taskItem} />
                        )}
                        emptyState={
                            <EmptyState
                                icon="check-all"
                                tone="success"
                                title={t(
                                    'taskAssignments.summaries.emptyTitle',
                                )}
                                description={t(
                                    'taskAssignments.summaries.emptyDescription',
                                )}
                            />
                        }
                        isLoadingMore={summariesQuery.isFetchingNextPage}
                        onRefresh={summariesQuery.refetch}
                        onEndReached={summariesQuery.fetchNextPage}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
