import { useTranslation } from 'react-i18next'

import { useEmployeeOptions, useSiteOptions } from '../hooks/useOptions'
import { FilterChip } from './FilterChip'

interface RecordFilterChipProps {
    readonly value: string | undefined
    readonly onChange: (id: string | undefined) => void
}

export function SiteFilterChip(props: RecordFilterChipProps) {
    const { t } = useTranslation()
    const options = useSiteOptions(props.value)

    return (
        <FilterChip
            label={t('common.site')}
            allLabel={t('common.allSites')}
            options={options}
            {...props}
        />
    )
}

export function EmployeeFilterChip(props: RecordFilterChipProps) {
    const { t } = useTranslation()
    const options = useEmployeeOptions(props.value)

    return (
        <FilterChip
            label={t('common.person')}
            allLabel={t('common.everyone')}
            options={options}
            {...props}
        />
    )
}
