import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useGetTimeEntrySummaryQuery,
    useListLeaveRequestsQuery,
    useListRefusedClockEventsQuery,
} from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'

interface PendingReviewsProps {
    readonly siteId: string | undefined
}

/** Combines three queries, so that "Nothing to review" never stands for a failed request. */
function useReviewCounts(siteId: string | undefined) {
    const summaryQuery = useGetTimeEntrySummaryQuery({
        status: 'submitted',
        siteId,
    })
    const refusedQuery = useListRefusedClockEventsQuery({})
    const leaveQuery = useListLeaveRequestsQuery({ status: 'pending' })
    const queries = [summaryQuery, refusedQuery, leaveQuery]

    return {
        data: summaryQuery.currentData &&
            refusedQuery.data &&
            leaveQuery.data && {
                summary: summaryQuery.currentData,
                refusedCount: refusedQuery.data.results.length,
                leaveCount: leaveQuery.data.results.length,
            },
        error: queries.find((query) => query.error)?.error,
        isFetching: queries.some((query) => query.isFetching),
        refetch: () => Promise.all(queries.map((query) => query.refetch())),
    }
}

export function PendingReviews({ siteId }: PendingReviewsProps) {
    const { t } = useTranslation()
    const countsQuery = useReviewCounts(siteId)

    const openTimeEntries = () =>
        router.navigate({
            pathname: '/time-entries',
            params: { status: 'submitted', site_id: siteId },
        })

    return (
        <>
            <SectionHeader title={t('dashboard.review.title')} />
            <QueryState query={countsQuery} isInline>
                {({ summary, refusedCount, leaveCount }) => (
                    <ListCard>
                        {summary.submitted_count > 0 && (
                            <ListRow
                                title={t('dashboard.review.timeEntries', {
                                    count: summary.submitted_count,
                                })}
                                description={t('dashboard.review.flagCounts', {
                                    unflagged: summary.unflagged_count,
                                    flagged: summary.flagged_count,
                                })}
                                leading={<IconAvatar icon="timetable" />}
                                onPress={openTimeEntries}
                            />
                        )}
                        {refusedCount > 0 && (
                            <ListRow
                                title={t('dashboard.review.refusedEvents', {
                                    count: refusedCount,
                                })}
                                leading={
                                    <IconAvatar
                                        icon="clock-remove-outline"
                                        tone="warning"
                                    />
                                }
                                onPress={() =>
                                    router.navigate('/refused-clock-events')
                                }
                            />
                        )}
                        {leaveCount > 0 && (
                            <ListRow
                                title={t('dashboard.review.leaveRequests', {
                                    count: leaveCount,
                                })}
                                leading={<IconAvatar icon="beach" />}
                                onPress={() => router.navigate('/leave')}
                            />
                        )}
                        {summary.submitted_count + refusedCount + leaveCount ===
                            0 && (
                            <ListRow
                                title={t('dashboard.review.empty')}
                                leading={
                                    <IconAvatar icon="check" tone="success" />
                                }
                            />
                        )}
                    </ListCard>
                )}
            </QueryState>
        </>
    )
}
