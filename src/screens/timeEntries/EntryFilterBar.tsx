import { useTranslation } from 'react-i18next'

import { FilterBar, FilterChip, ToggleChip } from '../../components/FilterChip'
import {
    EmployeeFilterChip,
    SiteFilterChip,
} from '../../components/RecordFilterChips'
import { ENTRY_STATUSES, type EntryFilters } from './entryFilters'

interface EntryFilterBarProps {
    readonly filters: EntryFilters
    readonly onChange: (filters: EntryFilters) => void
}

export function EntryFilterBar({ filters, onChange }: EntryFilterBarProps) {
    const { t } = useTranslation()

    return (
        <FilterBar>
            <EmployeeFilterChip
                value={filters.userId}
                onChange={(userId) => onChange({ ...filters, userId })}
            />
            <SiteFilterChip
                value={filters.siteId}
                onChange={(siteId) => onChange({ ...filters, siteId })}
            />
            <FilterChip
                label={t('timeEntries.list.status')}
                allLabel={t('timeEntries.list.anyStatus')}
                options={ENTRY_STATUSES.map((value) => ({
                    value,
                    label: t(`timeEntries.status.${value}`),
                }))}
                value={filters.status}
                onChange={(status) => onChange({ ...filters, status })}
            />
            <ToggleChip
                label={t('timeEntries.list.flagged')}
                isSelected={filters.flagged === true}
                onChange={(isSelected) =>
                    onChange({ ...filters, flagged: isSelected || undefined })
                }
            />
        </FilterBar>
    )
}
