import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useListShiftsQuery, type LeaveRequest } from '../../api/generated'
import { Card, ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { IconText } from '../../components/IconText'
import { SpreadRow } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'
import { StatusChip } from '../../components/StatusChip'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { DatedShiftRow } from '../schedule/DatedShiftRow'
import {
    countLeaveDays,
    useLeaveDatesFormatter,
    LEAVE_STATUS_APPEARANCE,
    LEAVE_TYPE_ICONS,
} from './leaveRequests'

interface LeaveRequestProps {
    readonly leaveRequest: LeaveRequest
}

function LeaveCard({ leaveRequest }: LeaveRequestProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const formatLeaveDates = useLeaveDatesFormatter()
    const { type, status, note, created_at } = leaveRequest

    return (
        <Card>
            <SpreadRow>
                <IconText
                    icon={LEAVE_TYPE_ICONS[type]}
                    text={t(`leave.types.${type}`)}
                />
                <StatusChip
                    {...LEAVE_STATUS_APPEARANCE[status]}
                    label={t(`leave.statuses.${status}`)}
                />
            </SpreadRow>
            <Text variant="headlineSmall">
                {formatLeaveDates(leaveRequest)}
            </Text>
            <IconText
                icon="calendar-range"
                text={t('leave.dayCount', {
                    count: countLeaveDays(leaveRequest),
                })}
            />
            <IconText
                icon="send-outline"
                text={t('leave.requestedAt', {
                    time: formatDateTime(created_at),
                })}
            />
            {note ? <IconText icon="message-text-outline" text={note} /> : null}
        </Card>
    )
}

function ReviewCard({ leaveRequest }: LeaveRequestProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const { status, reviewer_name, reviewed_at, review_comment } = leaveRequest

    if (!reviewer_name || !reviewed_at) {
        return null
    }
    return (
        <ListCard>
            <ListRow
                title={t('leave.reviewedBy', {
                    status: t(`leave.statuses.${status}`),
                    name: reviewer_name,
                })}
                description={formatDateTime(reviewed_at)}
                leading={<IconAvatar {...LEAVE_STATUS_APPEARANCE[status]} />}
            >
                {review_comment ? (
                    <Text variant="bodyMedium">{review_comment}</Text>
                ) : null}
            </ListRow>
        </ListCard>
    )
}

function AffectedShifts({ leaveRequest }: LeaveRequestProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const shiftsQuery = useListShiftsQuery({
        leaveRequestId: leaveRequest.id,
        active: true,
    })

    return (
        <>
            <SectionHeader title={t('leave.shifts.title')} />
            <QueryState query={shiftsQuery} isInline>
                {({ results: shifts }) => (
                    <>
                        <ListCard>
                            {shifts.map((shift) => (
                                <DatedShiftRow key={shift.id} shift={shift} />
                            ))}
                            {shifts.length === 0 && (
                                <ListRow
                                    title={t('leave.shifts.empty')}
                                    leading={
                                        <IconAvatar
                                            icon="calendar-check-outline"
                                            tone="success"
                                        />
                                    }
                                />
                            )}
                        </ListCard>
                        {isAdmin && shifts.length > 0 && (
                            <IconText
                                icon="information-outline"
                                text={t('leave.shifts.hint')}
                            />
                        )}
                    </>
                )}
            </QueryState>
        </>
    )
}

export function LeaveDetails({ leaveRequest }: LeaveRequestProps) {
    const isActive =
        leaveRequest.status === 'pending' || leaveRequest.status === 'approved'

    return (
        <>
            <LeaveCard leaveRequest={leaveRequest} />
            <ReviewCard leaveRequest={leaveRequest} />
            {isActive && <AffectedShifts leaveRequest={leaveRequest} />}
        </>
    )
}
