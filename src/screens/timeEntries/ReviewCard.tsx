import { useTranslation } from 'react-i18next'

import type { TimeEntrySummary } from '../../api/generated'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/details'
import { CardButtons } from './CardButtons'
import type { EntryFilters } from './entryFilters'
import { useBulkApproval } from './useBulkApproval'
import { useReviewStart } from './useReviewMode'

interface ReviewCardProps {
    readonly summary: TimeEntrySummary
    readonly filters: EntryFilters
}

/** The waiting entries among those that match `filters`, with the ways to decide on them. */
export function ReviewCard({ summary, filters }: ReviewCardProps) {
    const { t } = useTranslation()
    const bulkApproval = useBulkApproval(filters)
    const reviewStart = useReviewStart()
    const { submitted_count, unflagged_count, flagged_count } = summary
    const hasFlagged = flagged_count > 0

    if (submitted_count === 0) {
        return null
    }
    return (
        <ListCard>
            <ListRow
                title={t('timeEntries.bulk.waitingCount', {
                    count: submitted_count,
                })}
                description={joinDetails(
                    t('timeEntries.bulk.cleanCount', {
                        count: unflagged_count,
                    }),
                    t('timeEntries.bulk.flaggedCount', {
                        count: flagged_count,
                    }),
                )}
                leading={<IconAvatar icon="table-clock" />}
            />
            <CardButtons>
                {unflagged_count > 0 && (
                    <Button
                        mode="contained"
                        icon="check-all"
                        loading={bulkApproval.isRunning}
                        onPress={() => bulkApproval.run()}
                    >
                        {t('timeEntries.bulk.approveAll')}
                    </Button>
                )}
                <Button
                    mode="contained-tonal"
                    icon={hasFlagged ? 'flag-outline' : 'eye-outline'}
                    loading={reviewStart.isRunning}
                    onPress={() =>
                        reviewStart.run({ ...filters, flagged: hasFlagged })
                    }
                >
                    {t(
                        hasFlagged
                            ? 'timeEntries.review.startFlagged'
                            : 'timeEntries.review.startAll',
                    )}
                </Button>
            </CardButtons>
        </ListCard>
    )
}
