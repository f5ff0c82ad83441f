import { useTranslation } from 'react-i18next'

import { SummaryCard } from '../../components/SummaryCard'
import { usePeriod } from '../../hooks/usePeriod'
import { formatDuration } from '../../utils/duration'
import { calculateTotals } from './timesheetTotals'
import { useMyEntries } from './useMyEntries'

export function HomeTotalsCard() {
    const { t } = useTranslation()
    const { date: today, range } = usePeriod('week')
    const entries = useMyEntries(range).data

    if (!entries) {
        return null
    }
    const weekTotals = calculateTotals(entries)
    const todayTotals = calculateTotals(
        entries.filter(({ work_date }) => work_date === today),
    )

    return (
        <SummaryCard
            figures={[
                {
                    label: t('common.today'),
                    value: formatDuration(todayTotals.paid_minutes),
                },
                {
                    label: t('timesheet.thisWeek'),
                    value: formatDuration(weekTotals.paid_minutes),
                },
                {
                    label: t('timesheet.approved'),
                    value: formatDuration(weekTotals.approved_minutes),
                    tone: 'success',
                },
            ]}
        />
    )
}
