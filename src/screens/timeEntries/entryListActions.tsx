import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { ButtonAction } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import type { EntryFilters } from './entryFilters'

interface ExportButtonProps {
    readonly filters: EntryFilters
}

export function ExportButton({ filters }: ExportButtonProps) {
    const { t } = useTranslation()
    const params = { start_date: filters.startDate, end_date: filters.endDate }

    return (
        <IconButton
            icon="file-export-outline"
            label={t('timesheet.export.title')}
            onPress={() => router.push({ pathname: '/payroll-export', params })}
        />
    )
}

/** Opens the form for a new entry, prefilled with the person, site and last date of `filters`. */
export function useAddEntryAction(
    filters: EntryFilters,
): Required<ButtonAction> {
    const { t } = useTranslation()
    const params = {
        user_id: filters.userId,
        site_id: filters.siteId,
        date: filters.endDate,
    }

    return {
        icon: 'plus',
        label: t('timeEntries.form.addTitle'),
        onPress: () => router.push({ pathname: '/time-entries/new', params }),
    }
}
