import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { LeaveRequest } from '../../api/generated'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { StatusChip } from '../../components/StatusChip'
import { UserAvatar } from '../../components/UserAvatar'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import {
    useLeaveDatesFormatter,
    LEAVE_STATUS_APPEARANCE,
    LEAVE_TYPE_ICONS,
} from './leaveRequests'

interface LeaveRowProps {
    readonly leaveRequest: LeaveRequest
}

export function LeaveRow({ leaveRequest }: LeaveRowProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const formatLeaveDates = useLeaveDatesFormatter()
    const { id, user_name, type, status } = leaveRequest
    const dates = formatLeaveDates(leaveRequest)
    const typeLabel = t(`leave.types.${type}`)

    return (
        <ListRow
            title={isAdmin ? user_name : dates}
            description={isAdmin ? `${dates}\n${typeLabel}` : typeLabel}
            leading={
                isAdmin ? (
                    <UserAvatar name={user_name} />
                ) : (
                    <IconAvatar icon={LEAVE_TYPE_ICONS[type]} />
                )
            }
            trailing={
                <StatusChip
                    {...LEAVE_STATUS_APPEARANCE[status]}
                    label={t(`leave.statuses.${status}`)}
                />
            }
            onPress={() => router.navigate(`/leave/${id}`)}
        />
    )
}
