import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useListLeaveRequestsQuery } from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar } from '../../components/FilterChip'
import { QueryState } from '../../components/QueryState'
import { EmployeeFilterChip } from '../../components/RecordFilterChips'
import { Screen } from '../../components/Screen'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { usePagedList } from '../../hooks/usePagedList'
import { sortByStartDate } from './leaveRequests'
import { LeaveRow } from './LeaveRow'

export default function LeaveListScreen() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const [userId, setUserId] = useState<string>()
    // Pending requests have their own query, so that one on a later page is still listed first.
    const pendingQuery = useListLeaveRequestsQuery({
        userId,
        status: 'pending',
    })
    const allQuery = usePagedList('listLeaveRequests', { userId })

    const addButton = {
        icon: 'plus',
        label: t(isAdmin ? 'leave.add' : 'leave.request'),
        onPress: () => router.navigate('/leave/new'),
    }

    return (
        <Screen title={t('leave.title')} fab={addButton}>
            {isAdmin && (
                <FilterBar>
                    <EmployeeFilterChip value={userId} onChange={setUserId} />
                </FilterBar>
            )}
            <QueryState query={pendingQuery}>
                {({ results: pendingRequests }) => (
                    <QueryState query={allQuery}>
                        {(leaveRequests) => (
                            <CardSectionList
                                sections={[
                                    {
                                        key: 'pending',
                                        title: t('leave.sections.pending'),
                                        items: sortByStartDate(pendingRequests),
                                    },
                                    {
                                        key: 'closed',
                                        title: t('leave.sections.closed'),
                                        items: leaveRequests.filter(
                                            ({ status }) =>
                                                status !== 'pending',
                                        ),
                                    },
                                ]}
                                getKey={(leaveRequest) => leaveRequest.id}
                                renderItem={(leaveRequest) => (
                                    <LeaveRow leaveRequest={leaveRequest} />
                                )}
                                emptyState={
                                    <EmptyState
                                        icon="beach"
                                        title={t('leave.empty.title')}
                                        description={t(
                                            isAdmin
                                                ? 'leave.empty.admin'
                                                : 'leave.empty.employee',
                                        )}
                                    />
                                }
                                isLoadingMore={allQuery.isFetchingNextPage}
                                onRefresh={() =>
                                    Promise.all([
                                        pendingQuery.refetch(),
                                        allQuery.refetch(),
                                    ])
                                }
                                onEndReached={allQuery.fetchNextPage}
                            />
                        )}
                    </QueryState>
                )}
            </QueryState>
        </Screen>
    )
}
