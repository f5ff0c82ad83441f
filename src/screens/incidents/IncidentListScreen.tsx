import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar, FilterChip } from '../../components/FilterChip'
import { Column } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { SiteFilterChip } from '../../components/RecordFilterChips'
import { Screen } from '../../components/Screen'
import { useFormatters } from '../../hooks/useFormatters'
import { joinDetails } from '../../utils/details'
import { useIncidentOptions } from './incidentAppearance'
import { IncidentChips } from './IncidentChips'
import {
    useIncidents,
    type IncidentFilters,
    type MergedIncident,
} from './useIncidents'

interface FiltersProps {
    readonly filters: IncidentFilters
    readonly onChange: (filters: IncidentFilters) => void
}

function IncidentFilterBar({ filters, onChange }: FiltersProps) {
    const { t } = useTranslation()
    const { statusOptions, severityOptions } = useIncidentOptions()

    return (
        <FilterBar>
            <SiteFilterChip
                value={filters.siteId}
                onChange={(siteId) => onChange({ ...filters, siteId })}
            />
            <FilterChip
                label={t('incidents.status.label')}
                allLabel={t('incidents.status.all')}
                options={statusOptions}
                value={filters.status}
                onChange={(status) => onChange({ ...filters, status })}
            />
            <FilterChip
                label={t('incidents.severity.label')}
                allLabel={t('incidents.severity.all')}
                options={severityOptions}
                value={filters.severity}
                onChange={(severity) => onChange({ ...filters, severity })}
            />
        </FilterBar>
    )
}

function EmptyIncidentList({ filters, onChange }: FiltersProps) {
    const { t } = useTranslation()

    return Object.values(filters).some(Boolean) ? (
        <EmptyState
            icon="filter-variant"
            title={t('incidents.noMatches.title')}
            description={t('incidents.noMatches.description')}
            action={{
                label: t('incidents.noMatches.action'),
                onPress: () => onChange({}),
            }}
        />
    ) : (
        <EmptyState
            icon="shield-check-outline"
            title={t('incidents.empty.title')}
            description={t('incidents.empty.description')}
        />
    )
}

function IncidentRow({ incident }: Readonly<{ incident: MergedIncident }>) {
    const { formatDateTime } = useFormatters()

    return (
        <ListRow
            title={incident.site_name}
            description={joinDetails(
                formatDateTime(incident.at),
                incident.reporter_name,
            )}
            onPress={() => router.navigate(`/incidents/${incident.id}`)}
        >
            <Column $gap="sm">
                <Text variant="bodyMedium" numberOfLines={2}>
                    {incident.description}
                </Text>
                <IncidentChips incident={incident} />
            </Column>
        </ListRow>
    )
}

export default function IncidentListScreen() {
    const { t } = useTranslation()
    const [filters, setFilters] = useState<IncidentFilters>({})
    const incidentsQuery = useIncidents(filters)

    return (
        <Screen
            title={t('incidents.title')}
            fab={{
                icon: 'plus',
                label: t('incidents.report'),
                onPress: () => router.navigate('/incidents/new'),
            }}
        >
            <IncidentFilterBar filters={filters} onChange={setFilters} />
            <QueryState query={incidentsQuery}>
                {(incidents) => (
                    <CardList
                        items={incidents}
                        getKey={(incident) => incident.id}
                        renderItem={(incident) => (
                            <IncidentRow incident={incident} />
                        )}
                        emptyState={
                            <EmptyIncidentList
                                filters={filters}
                                onChange={setFilters}
                            />
                        }
                        isLoadingMore={incidentsQuery.isFetchingNextPage}
                        onRefresh={incidentsQuery.refetch}
                        onEndReached={incidentsQuery.fetchNextPage}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
