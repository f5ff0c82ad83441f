import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Licence } from '../../api/generated'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar, ToggleChip } from '../../components/FilterChip'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { usePagedList } from '../../hooks/usePagedList'
import { LicenceRow } from './LicenceRow'

const STATUSES = ['expired', 'expiring', 'valid'] as const

export default function LicenceListScreen() {
    const { t } = useTranslation()
    const [selectedStatus, setSelectedStatus] = useState<Licence['status']>()
    const query = usePagedList('listLicences', {
        status: selectedStatus,
        userActive: true,
    })

    return (
        <Screen
            title={t('licences.title')}
            fab={{
                icon: 'plus',
                label: t('licences.add'),
                onPress: () => router.navigate('/licences/new'),
            }}
        >
            <FilterBar>
                {STATUSES.map((status) => (
                    <ToggleChip
                        key={status}
                        label={t(`licences.statuses.${status}`)}
                        isSelected={status === selectedStatus}
                        onChange={(isSelected) =>
                            setSelectedStatus(isSelected ? status : undefined)
                        }
                    />
                ))}
            </FilterBar>
            <QueryState query={query}>
                {(licences) => (
                    <CardList
                        items={licences}
                        getKey={(licence) => licence.id}
                        renderItem={(licence) => (
                            <LicenceRow
                                licence={licence}
                                subtitle={licence.user_name}
                            />
                        )}
                        emptyState={
                            <EmptyState
                                icon="card-account-details-outline"
                                title={t('licences.empty.title')}
                                description={t(
                                    selectedStatus
                                        ? 'licences.empty.filtered'
                                        : 'licences.empty.description',
                                )}
                            />
                        }
                        isLoadingMore={query.isFetchingNextPage}
                        onRefresh={query.refetch}
                        onEndReached={query.fetchNextPage}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
