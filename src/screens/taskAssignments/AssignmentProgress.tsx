import { useTranslation } from 'react-i18next'

import {
    useGetTaskCompletionQuery,
    useRemindTaskAssigneesMutation,
    type TaskAssignment,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { PeriodSwitcher } from '../../components/PeriodSwitcher'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { usePagedList } from '../../hooks/usePagedList'
import { usePeriod } from '../../hooks/usePeriod'
import { useToday } from '../../hooks/useToday'
import { canRemindAssignee } from '../tasks/taskState'
import { AssignmentActions } from './AssignmentActions'
import { AssignmentCard } from './AssignmentCard'
import { CompletionChart } from './CompletionChart'
import { AssigneeRow } from './TaskSummaryRow'

interface AssignmentProgressProps {
    readonly assignment: TaskAssignment
    readonly initialDate?: string
}

export function AssignmentProgress({
    assignment,
    initialDate,
}: AssignmentProgressProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const today = useToday()
    const period = usePeriod('day', initialDate)
    const { id } = assignment
    const isRepeating = assignment.repeat_weekdays.length > 0
    const date = isRepeating ? period.date : assignment.due_on
    const { data: completion } = useGetTaskCompletionQuery(
        { assignmentId: id },
        { skip: !isRepeating },
    )
    const summariesQuery = usePagedList('listTaskItemSummaries', {
        assignmentId: id,
        startDate: date,
        endDate: date,
    })
    const taskItems = summariesQuery.data ?? []
    const [remindAssignees] = useRemindTaskAssigneesMutation()

    const reminder = useAsyncAction(async () => {
        const { reminded_count } = await remindAssignees({
            id,
            assignmentReminderRequest: { due_on: date },
        }).unwrap()
        showSnackbar(
            t('taskAssignments.detail.reminded', { count: reminded_count }),
        )
    })

    return (
        <Screen
            title={assignment.title}
            actions={<AssignmentActions assignment={assignment} />}
            footer={
                taskItems.some((taskItem) =>
                    canRemindAssignee(taskItem, today),
                ) && (
                    <Button
                        mode="contained"
                        icon="bell-ring-outline"
                        loading={reminder.isRunning}
                        onPress={() => reminder.run()}
                    >
                        {t('taskAssignments.detail.remindAll')}
                    </Button>
                )
            }
        >
            <CardList
                header={
                    <>
                        <AssignmentCard assignment={assignment} />
                        {completion && (
                            <CompletionChart
                                days={completion.days}
                                selectedDate={date}
                            />
                        )}
                        {isRepeating && <PeriodSwitcher period={period} />}
                    </>
                }
                items={taskItems}
                getKey={(taskItem) => taskItem.id}
                renderItem={(taskItem) => <AssigneeRow taskItem={taskItem} />}
                emptyState={
                    <QueryState isInline query={summariesQuery}>
                        {() => (
                            <EmptyState
                                icon="calendar-blank-outline"
                                title={t('taskAssignments.detail.emptyTitle')}
                                description={t(
                                    'taskAssignments.detail.emptyDescription',
                                )}
                            />
                        )}
                    </QueryState>
                }
                isLoadingMore={summariesQuery.isFetchingNextPage}
                onRefresh={summariesQuery.refetch}
                onEndReached={summariesQuery.fetchNextPage}
            />
        </Screen>
    )
}
