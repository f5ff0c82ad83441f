import { useTranslation } from 'react-i18next'

import { useListLeaveRequestsQuery } from '../../api/generated'
import { Notice } from '../../components/Notice'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { isDateInRange, toLocalDate } from '../../utils/dates'
import { useLeaveDatesFormatter } from '../leave/leaveRequests'
import type { ShiftInterval } from './shifts'
import { useExpiredLicences } from './useExpiredLicences'

interface ShiftWarningsProps {
    readonly userIds: readonly string[]
    /** Must not be empty. */
    readonly intervals: readonly ShiftInterval[]
}

/** Warns of the approved leave and expired licences of people who would work `intervals`. */
export function ShiftWarnings({ userIds, intervals }: ShiftWarningsProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatDateWithYear } = useFormatters()
    const formatLeaveDates = useLeaveDatesFormatter()

    const starts = intervals.map(({ start }) => Date.parse(start))
    // An interval excludes its end, so one that ends at midnight does not reach the next date.
    const lastInstants = intervals.map(({ end }) => Date.parse(end) - 1)
    const workedDates = [...starts, ...lastInstants].map((instant) =>
        toLocalDate(instant, timezone),
    )

    const leaveQuery = useListLeaveRequestsQuery({
        status: 'approved',
        startDate: toLocalDate(Math.min(...starts), timezone),
        endDate: toLocalDate(Math.max(...lastInstants), timezone),
    })
    const leaveRequests = (leaveQuery.data?.results ?? []).filter(
        (leaveRequest) =>
            userIds.includes(leaveRequest.user_id) &&
            workedDates.some((date) => isDateInRange(date, leaveRequest)),
    )
    const licences = useExpiredLicences(
        toLocalDate(Math.max(...starts), timezone),
    ).filter((licence) => userIds.includes(licence.user_id))

    return (
        <>
            {leaveRequests.map((leaveRequest) => (
                <Notice
                    key={leaveRequest.id}
                    tone="warning"
                    icon="beach"
                    message={t('schedule.warnings.leaveDetail', {
                        name: leaveRequest.user_name,
                        dates: formatLeaveDates(leaveRequest),
                    })}
                />
            ))}
            {licences.map((licence) => (
                <Notice
                    key={licence.id}
                    tone="warning"
                    icon="card-account-details-outline"
                    message={t('schedule.warnings.licenceDetail', {
                        name: licence.user_name,
                        title: licence.title,
                        date: formatDateWithYear(licence.expires_on),
                    })}
                />
            ))}
        </>
    )
}
