import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TaskAssignment } from '../../api/generated'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { Toolbar } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { usePagedList } from '../../hooks/usePagedList'
import { joinDetails } from '../../utils/details'
import { AssignmentStatusChip } from './AssignmentStatusChip'
import { TemplateList } from './TemplateList'
import { useAssignmentText } from './useAssignmentText'

interface AssignmentRowProps {
    readonly assignment: TaskAssignment
}

function AssignmentRow({ assignment }: AssignmentRowProps) {
    const { schedule, audience } = useAssignmentText(assignment)
    const isRepeating = assignment.repeat_weekdays.length > 0

    return (
        <ListRow
            title={assignment.title}
            description={joinDetails(schedule, audience)}
            leading={
                <IconAvatar
                    icon={isRepeating ? 'repeat' : 'clipboard-check-outline'}
                />
            }
            trailing={<AssignmentStatusChip assignment={assignment} />}
            onPress={() => router.push(`/task-assignments/${assignment.id}`)}
        />
    )
}

function AssignmentList() {
    const { t } = useTranslation()
    const assignmentsQuery = usePagedList('listTaskAssignments', {})

    return (
        <QueryState query={assignmentsQuery}>
            {(assignments) => (
                <CardList
                    items={assignments}
                    getKey={(assignment) => assignment.id}
                    renderItem={(assignment) => (
                        <AssignmentRow assignment={assignment} />
                    )}
                    emptyState={
                        <EmptyState
                            icon="clipboard-check-outline"
                            title={t('taskAssignments.list.emptyTitle')}
                            description={t(
                                'taskAssignments.board.emptyDescription',
                            )}
                        />
                    }
                    isLoadingMore={assignmentsQuery.isFetchingNextPage}
                    onRefresh={assignmentsQuery.refetch}
                    onEndReached={assignmentsQuery.fetchNextPage}
                />
            )}
        </QueryState>
    )
}

export default function AssignmentListScreen() {
    const { t } = useTranslation()
    const [showsTemplates, setShowsTemplates] = useState(false)

    return (
        <Screen
            title={t('taskAssignments.list.title')}
            fab={{
                icon: 'plus',
                label: t('taskAssignments.assign'),
                onPress: () => router.push('/task-assignments/new'),
            }}
        >
            <Toolbar>
                <SegmentedControl
                    options={[
                        {
                            value: false,
                            label: t('taskAssignments.list.assigned'),
                        },
                        {
                            value: true,
                            label: t('taskAssignments.templates.title'),
                        },
                    ]}
                    value={showsTemplates}
                    onChange={setShowsTemplates}
                />
            </Toolbar>
            {showsTemplates ? <TemplateList /> : <AssignmentList />}
        </Screen>
    )
}
