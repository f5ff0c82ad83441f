import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { DashboardRow } from '../../api/generated'
import { IconButton } from '../../components/IconButton'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { UserAvatar } from '../../components/UserAvatar'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useEventTimeFormatter } from '../../hooks/useEventTimeFormatter'
import { useFormatters } from '../../hooks/useFormatters'
import { ATTENDANCE_APPEARANCE, type AttendanceStatus } from './attendance'

interface AttendanceRowProps {
    readonly row: DashboardRow
    readonly status: AttendanceStatus
    /** The dashboard's date; a clock time from another date shows its own. */
    readonly date: string
}

function getRowPath({
    time_entry_id,
    shift_id,
    leave_request_id,
}: DashboardRow): string {
    if (time_entry_id) {
        return `/time-entries/${time_entry_id}`
    }
    return shift_id ? `/shifts/${shift_id}` : `/leave/${leave_request_id ?? ''}`
}

function CallButton({ row }: Pick<AttendanceRowProps, 'row'>) {
    const { t } = useTranslation()
    const { system } = useDevice()
    const showSnackbar = useSnackbar()

    const startCall = () => {
        system
            .openUrl(`tel:${row.mobile}`)
            .catch(() =>
                showSnackbar(t('dashboard.callFailed', { mobile: row.mobile })),
            )
    }

    return (
        <IconButton
            icon="phone-outline"
            tone="primary"
            label={t('dashboard.call', { name: row.user_name })}
            onPress={startCall}
        />
    )
}

export function AttendanceRow({ row, status, date }: AttendanceRowProps) {
    const { t } = useTranslation()
    const { formatDate, formatMinutes, formatTimeRange } = useFormatters()
    const formatEventTime = useEventTimeFormatter(date)
    const appearance = ATTENDANCE_APPEARANCE[status]

    const clockInstant =
        status === 'early_leave' ? row.time_entry_end : row.time_entry_start
    const detail = t(`dashboard.details.${status}`, {
        duration: formatMinutes(row.minutes ?? 0),
        time: clockInstant ? formatEventTime(clockInstant) : '',
        date: row.leave_end_date ? formatDate(row.leave_end_date) : '',
    })
    const shiftTimes =
        row.shift_start &&
        row.shift_end &&
        formatTimeRange(row.shift_start, row.shift_end)

    return (
        <ListRow
            title={row.user_name}
            description={[row.site_name, shiftTimes].filter(Boolean).join('\n')}
            leading={<UserAvatar name={row.user_name} tone={appearance.tone} />}
            action={row.mobile ? <CallButton row={row} /> : undefined}
            onPress={() => router.navigate(getRowPath(row))}
        >
            <IconText {...appearance} text={detail} />
        </ListRow>
    )
}
