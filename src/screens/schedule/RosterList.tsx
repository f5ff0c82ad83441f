import { useTranslation } from 'react-i18next'

import type { Shift } from '../../api/generated'
import { CardSectionList, type CardSection } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { SummaryCard } from '../../components/SummaryCard'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import type { Period } from '../../hooks/usePeriod'
import { listDates, type DateRange } from '../../utils/dates'
import { formatDuration } from '../../utils/duration'
import { groupBy } from '../../utils/groupBy'
import { DraftsNotice } from './DraftsNotice'
import { RosterRow } from './RosterRow'
import { countEmployees, filterShiftsByDate, sumShiftMinutes } from './shifts'
import { useExpiredLicences } from './useExpiredLicences'
import type { ScheduleFilters } from './useWeekShifts'

interface RosterListProps {
    readonly weekShifts: readonly Shift[]
    readonly week: DateRange
    readonly period: Period
    readonly filters: ScheduleFilters
    readonly onCopyWeek: () => void
    readonly onRefresh: () => unknown
}

function groupBySite(shifts: readonly Shift[]): CardSection<Shift>[] {
    return [...groupBy(shifts, (shift) => shift.site_name)]
        .map(([siteName, items]) => ({ key: siteName, title: siteName, items }))
        .sort((first, second) => first.title.localeCompare(second.title))
}

/** Everyone's shifts: a day grouped by site, or a week grouped by day. */
export function RosterList({
    weekShifts,
    week,
    period,
    filters,
    onCopyWeek,
    onRefresh,
}: RosterListProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatLongDate } = useFormatters()
    const expiredLicences = useExpiredLicences(week.end_date)

    const isWeek = period.unit === 'week'
    const drafts = weekShifts.filter((shift) => shift.status === 'draft')
    const hasSummary = isWeek && weekShifts.length > 0
    const sections = isWeek
        ? listDates(week).map((date) => ({
              key: date,
              title: formatLongDate(date),
              items: filterShiftsByDate(weekShifts, date, timezone),
          }))
        : groupBySite(filterShiftsByDate(weekShifts, period.date, timezone))

    const header = (
        <>
            {drafts.length > 0 && (
                <DraftsNotice drafts={drafts} week={week} filters={filters} />
            )}
            {hasSummary && (
                <SummaryCard
                    figures={[
                        {
                            label: t('schedule.summary.shifts'),
                            value: weekShifts.length,
                        },
                        {
                            label: t('schedule.summary.hours'),
                            value: formatDuration(sumShiftMinutes(weekShifts)),
                        },
                        {
                            label: t('schedule.summary.people'),
                            value: countEmployees(weekShifts),
                        },
                    ]}
                />
            )}
        </>
    )

    return (
        <CardSectionList
            sections={sections.map((section) => ({
                ...section,
                detail: t('schedule.shiftCount', {
                    count: section.items.length,
                }),
            }))}
            getKey={(shift) => shift.id}
            renderItem={(shift) => (
                <RosterRow
                    shift={shift}
                    isSiteShown={isWeek}
                    expiredLicences={expiredLicences}
                />
            )}
            header={(hasSummary || drafts.length > 0) && header}
            emptyState={
                <EmptyState
                    icon="calendar-plus"
                    title={t(`schedule.empty.${period.unit}`)}
                    description={t(
                        filters.site_id || filters.user_id
                            ? 'schedule.empty.filtered'
                            : 'schedule.empty.admin',
                    )}
                    action={
                        weekShifts.length === 0
                            ? {
                                  label: t('schedule.copy.previousWeek'),
                                  icon: 'content-copy',
                                  onPress: onCopyWeek,
                              }
                            : undefined
                    }
                />
            }
            onRefresh={onRefresh}
        />
    )
}
