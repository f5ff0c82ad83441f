import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type {
    GetTaskBoardApiArg,
    TaskBoard,
    TaskBoardAssignment,
    TaskItemSummary,
} from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { SummaryCard } from '../../components/SummaryCard'
import { useToday } from '../../hooks/useToday'
import { joinDetails } from '../../utils/details'
import { MyTasksLink } from '../tasks/MyTasksLink'
import { useTaskText } from '../tasks/useTaskText'
import { TaskSummaryRow } from './TaskSummaryRow'

export type BoardFilters = Omit<GetTaskBoardApiArg, 'date'>

interface TaskBoardListProps {
    readonly board: TaskBoard
    readonly filters: BoardFilters
    readonly onRefresh: () => unknown
}

interface BoardAssignmentRowProps {
    readonly row: TaskBoardAssignment
    readonly date: string
}

function BoardAssignmentRow({ row, date }: BoardAssignmentRowProps) {
    const { t } = useTranslation()
    const { finished_count, assignee_count } = row
    const progress = t('taskAssignments.peopleDone', {
        finished_count,
        count: assignee_count,
    })

    return (
        <ListRow
            title={row.title}
            description={joinDetails(progress, row.site_name)}
            leading={
                <IconAvatar
                    icon={
                        row.is_repeating ? 'repeat' : 'clipboard-check-outline'
                    }
                />
            }
            onPress={() =>
                router.push(
                    `/task-assignments/${row.assignment_id}?date=${date}`,
                )
            }
        >
            <ProgressBar
                progress={finished_count / assignee_count}
                tone="success"
                label={progress}
            />
        </ListRow>
    )
}

function BoardCounts({
    board: { date, counts },
}: Readonly<Pick<TaskBoardListProps, 'board'>>) {
    const { t } = useTranslation()
    // Nothing is still to do on a past day, and nothing can have been missed on any other.
    const openState = date < useToday() ? 'missed' : 'todo'

    return (
        <SummaryCard
            figures={[
                {
                    label: t('tasks.states.done'),
                    value: counts.done,
                    tone: 'success',
                },
                {
                    label: t(`tasks.states.${openState}`),
                    value: counts[openState],
                    tone: counts.missed > 0 ? 'warning' : undefined,
                },
                {
                    label: t('tasks.states.overdue'),
                    value: counts.overdue,
                    tone: counts.overdue > 0 ? 'error' : undefined,
                },
            ]}
        />
    )
}

export function TaskBoardList({
    board,
    filters,
    onRefresh,
}: TaskBoardListProps) {
    const { t } = useTranslation()
    const { today, describeDay } = useTaskText()
    const { date, counts, overdue_items, assignments } = board
    const dateFilters = { startDate: date, endDate: date }

    const buildListAction = (
        label: string,
        params: Record<string, string>,
    ) => ({
        label,
        onPress: () =>
            router.push({
                pathname: '/task-list',
                params: { ...filters, ...params },
            }),
    })
    const seeOverdueAction = buildListAction(t('common.seeAll'), {
        state: 'overdue',
        ...(date === today ? {} : dateFilters),
    })

    return (
        <CardSectionList<TaskItemSummary | TaskBoardAssignment>
            header={
                <>
                    <BoardCounts board={board} />
                    <MyTasksLink />
                </>
            }
            sections={[
                {
                    key: 'overdue',
                    title: t('tasks.states.overdue'),
                    action:
                        counts.overdue > overdue_items.length
                            ? seeOverdueAction
                            : undefined,
                    items: overdue_items,
                },
                {
                    key: 'due',
                    title: t('tasks.dueOn', { day: describeDay(date) }),
                    action: buildListAction(
                        t('taskAssignments.board.byPerson'),
                        dateFilters,
                    ),
                    items: assignments,
                },
            ]}
            getKey={(row) =>
                'id' in row
                    ? row.id
                    : `${row.assignment_id}/${String(row.is_repeating)}`
            }
            renderItem={(row) =>
                'id' in row ? (
                    <TaskSummaryRow taskItem={row} />
                ) : (
                    <BoardAssignmentRow row={row} date={date} />
                )
            }
            emptyState={
                <EmptyState
                    icon="clipboard-check-outline"
                    title={t('taskAssignments.board.emptyTitle')}
                    description={t('taskAssignments.board.emptyDescription')}
                />
            }
            onRefresh={onRefresh}
        />
    )
}
