import { useTranslation } from 'react-i18next'

import type { Shift } from '../../api/generated'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { SummaryCard } from '../../components/SummaryCard'
import { useCompany } from '../../hooks/useCompany'
import type { Period } from '../../hooks/usePeriod'
import { DAYS_PER_WEEK, toLocalDate } from '../../utils/dates'
import { formatDuration } from '../../utils/duration'
import { DatedShiftRow } from './DatedShiftRow'
import { filterShiftsByDates, sumShiftMinutes } from './shifts'

interface MyShiftListProps {
    readonly weekShifts: readonly Shift[]
    readonly period: Period
    readonly onRefresh: () => unknown
}

export function MyShiftList({
    weekShifts,
    period,
    onRefresh,
}: MyShiftListProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()

    const shifts = filterShiftsByDates(weekShifts, period.range, timezone)
    const workDates = new Set(
        shifts.map((shift) => toLocalDate(shift.start, timezone)),
    )

    return (
        <CardList
            items={shifts}
            getKey={(shift) => shift.id}
            renderItem={(shift) => <DatedShiftRow shift={shift} />}
            header={
                period.unit === 'week' &&
                shifts.length > 0 && (
                    <SummaryCard
                        figures={[
                            {
                                label: t('schedule.summary.shifts'),
                                value: shifts.length,
                            },
                            {
                                label: t('schedule.summary.hours'),
                                value: formatDuration(sumShiftMinutes(shifts)),
                            },
                            {
                                label: t('schedule.summary.daysOff'),
                                value: DAYS_PER_WEEK - workDates.size,
                            },
                        ]}
                    />
                )
            }
            emptyState={
                <EmptyState
                    icon="calendar-blank-outline"
                    title={t(`schedule.empty.${period.unit}`)}
                    description={t('schedule.empty.employee')}
                />
            }
            onRefresh={onRefresh}
        />
    )
}
