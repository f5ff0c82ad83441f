import { useTranslation } from 'react-i18next'

import type { TimeEntrySummary } from '../../api/generated'
import { SummaryCard } from '../../components/SummaryCard'
import { formatDuration } from '../../utils/duration'

export type MinuteTotals = Pick<
    TimeEntrySummary,
    'paid_minutes' | 'approved_minutes' | 'submitted_minutes'
>

interface TotalsCardProps {
    readonly totals: MinuteTotals
}

export function TotalsCard({ totals }: TotalsCardProps) {
    const { t } = useTranslation()

    return (
        <SummaryCard
            figures={[
                {
                    label: t('timesheet.total'),
                    value: formatDuration(totals.paid_minutes),
                },
                {
                    label: t('timesheet.approved'),
                    value: formatDuration(totals.approved_minutes),
                    tone: 'success',
                },
                {
                    label: t('timesheet.waiting'),
                    value: formatDuration(totals.submitted_minutes),
                },
            ]}
        />
    )
}
