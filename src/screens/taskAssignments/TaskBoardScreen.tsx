import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetTaskBoardQuery } from '../../api/generated'
import { FilterBar } from '../../components/FilterChip'
import {
    EmployeeFilterChip,
    SiteFilterChip,
} from '../../components/RecordFilterChips'
import { IconButton } from '../../components/IconButton'
import { Toolbar } from '../../components/layout'
import { PeriodSwitcher } from '../../components/PeriodSwitcher'
import { QueryState } from '../../components/QueryState'
import { TabScreen } from '../../components/Screen'
import { usePeriod } from '../../hooks/usePeriod'
import { TaskBoardList, type BoardFilters } from './TaskBoardList'

export default function TaskBoardScreen() {
    const { t } = useTranslation()
    const period = usePeriod('day')
    // Null hides the filter bar, so a hidden filter can never be in effect.
    const [filters, setFilters] = useState<BoardFilters | null>(null)
    const boardQuery = useGetTaskBoardQuery({ date: period.date, ...filters })

    return (
        <TabScreen
            title={t('tasks.title')}
            actions={
                <>
                    <IconButton
                        icon={
                            filters ? 'filter-variant-remove' : 'filter-variant'
                        }
                        label={t(
                            filters
                                ? 'taskAssignments.board.clearFilters'
                                : 'taskAssignments.board.filter',
                        )}
                        onPress={() => setFilters(filters ? null : {})}
                    />
                    <IconButton
                        icon="clipboard-text-multiple-outline"
                        label={t('taskAssignments.list.title')}
                        onPress={() => router.push('/task-assignments')}
                    />
                </>
            }
            fab={{
                icon: 'plus',
                label: t('taskAssignments.assign'),
                onPress: () => router.push('/task-assignments/new'),
            }}
        >
            {filters && (
                <FilterBar>
                    <SiteFilterChip
                        value={filters.siteId}
                        onChange={(siteId) =>
                            setFilters({ ...filters, siteId })
                        }
                    />
                    <EmployeeFilterChip
                        value={filters.assigneeId}
                        onChange={(assigneeId) =>
                            setFilters({ ...filters, assigneeId })
                        }
                    />
                </FilterBar>
            )}
            <Toolbar>
                <PeriodSwitcher period={period} />
            </Toolbar>
            <QueryState query={boardQuery}>
                {(board) => (
                    <TaskBoardList
                        board={board}
                        filters={filters ?? {}}
                        onRefresh={boardQuery.refetch}
                    />
                )}
            </QueryState>
        </TabScreen>
    )
}
