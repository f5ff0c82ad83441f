import { useTranslation } from 'react-i18next'

import type { TaskItem } from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { QueryState } from '../../components/QueryState'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useToday } from '../../hooks/useToday'
import { addCalendarDays } from '../../utils/dates'
import { TaskRow } from './TaskRow'
import { filterByState, type TaskState } from './taskState'
import { useMyTaskItems } from './useMyTaskItems'

/** `taskItems` must be in order of due date. */
function keepNextOfEachAssignment(taskItems: readonly TaskItem[]): TaskItem[] {
    const nextItems = new Map<string, TaskItem>()
    for (const taskItem of taskItems) {
        if (!nextItems.has(taskItem.assignment_id)) {
            nextItems.set(taskItem.assignment_id, taskItem)
        }
    }
    return [...nextItems.values()]
}

export function MyTaskList() {
    const { t } = useTranslation()
    const today = useToday()
    const taskItemsQuery = useMyTaskItems()
    const laterRepeats = useDisclosure()

    const buildSection = (state: TaskState, items: readonly TaskItem[]) => ({
        key: state,
        title: t(`tasks.states.${state}`),
        items,
    })

    const buildSections = (taskItems: readonly TaskItem[]) => {
        const getItems = (state: TaskState) =>
            filterByState(taskItems, state, today)
        const upcomingItems = getItems('upcoming')
        const shownItems = laterRepeats.isOpen
            ? upcomingItems
            : keepNextOfEachAssignment(upcomingItems)
        const seeAllAction = {
            label: t('common.seeAll'),
            onPress: laterRepeats.open,
        }
        // Only yesterday's missed repeats are listed: a night shift can still finish them.
        const yesterday = addCalendarDays(today, -1)
        return [
            buildSection('overdue', getItems('overdue')),
            buildSection('today', getItems('today')),
            buildSection(
                'missed',
                getItems('missed').filter(({ due_on }) => due_on === yesterday),
            ),
            {
                ...buildSection('upcoming', shownItems),
                action:
                    shownItems.length < upcomingItems.length
                        ? seeAllAction
                        : undefined,
            },
            buildSection('done', getItems('done').reverse()),
        ]
    }

    return (
        <QueryState query={taskItemsQuery}>
            {(taskItems) => (
                <CardSectionList
                    sections={buildSections(taskItems)}
                    getKey={(taskItem) => taskItem.id}
                    renderItem={(taskItem) => <TaskRow taskItem={taskItem} />}
                    emptyState={
                        <EmptyState
                            icon="clipboard-check-outline"
                            title={t('tasks.empty.title')}
                            description={t('tasks.empty.description')}
                        />
                    }
                    onRefresh={taskItemsQuery.refetch}
                />
            )}
        </QueryState>
    )
}
