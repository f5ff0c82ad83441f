import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { ListFilters } from '../../api/lists'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { UserAvatar } from '../../components/UserAvatar'
import { usePagedList } from '../../hooks/usePagedList'
import { describeEmployee } from './describeEmployee'

interface EmployeeListProps {
    readonly filters: ListFilters<'listEmployees'>
    readonly header?: ReactNode
}

export function EmployeeList({ filters, header }: EmployeeListProps) {
    const { t } = useTranslation()
    const query = usePagedList('listEmployees', filters)

    return (
        <QueryState query={query}>
            {(employees) => (
                <CardList
                    items={employees}
                    getKey={(employee) => employee.id}
                    renderItem={(employee) => (
                        <ListRow
                            title={employee.name}
                            description={describeEmployee(employee, t)}
                            leading={
                                <UserAvatar
                                    name={employee.name}
                                    photoId={employee.photo_id}
                                />
                            }
                            onPress={() =>
                                router.navigate(`/employees/${employee.id}`)
                            }
                        />
                    )}
                    header={header}
                    emptyState={
                        <EmptyState
                            icon="account-search-outline"
                            title={t('employees.empty.title')}
                            description={t('employees.empty.description')}
                        />
                    }
                    isLoadingMore={query.isFetchingNextPage}
                    onRefresh={query.refetch}
                    onEndReached={query.fetchNextPage}
                />
            )}
        </QueryState>
    )
}
