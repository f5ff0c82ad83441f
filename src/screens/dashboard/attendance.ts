import { useIsFocused } from 'expo-router'

import { useGetDashboardQuery, type Dashboard } from '../../api/generated'
import type { StatusAppearance } from '../../components/StatusChip'

const POLLING_INTERVAL_MS = 30_000

export type AttendanceStatus = Exclude<keyof Dashboard, 'date'>

export const ATTENDANCE_APPEARANCE: Record<AttendanceStatus, StatusAppearance> =
    {
        working: { tone: 'success', icon: 'account-hard-hat-outline' },
        late: { tone: 'warning', icon: 'clock-alert-outline' },
        absent: { tone: 'error', icon: 'account-off-outline' },
        early_leave: { tone: 'tertiary', icon: 'exit-run' },
        not_arrived: { tone: 'secondary', icon: 'account-clock-outline' },
        on_leave: { tone: 'secondary', icon: 'beach' },
    }

export function isAttendanceStatus(value?: string): value is AttendanceStatus {
    return (
        value !== undefined &&
        Object.keys(ATTENDANCE_APPEARANCE).includes(value)
    )
}

/** A person with two shifts can have two rows in a list, and counts once. */
export function countPeople(
    dashboard: Dashboard,
    status: AttendanceStatus,
): number {
    return new Set(dashboard[status].map((row) => row.user_id)).size
}

/** Query options for data that changes as time passes, without an event from the server. */
export function usePollingOptions() {
    return {
        pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
        refetchOnMountOrArgChange: true,
    }
}

export function useDashboard(siteId: string | undefined) {
    return useGetDashboardQuery({ siteId }, usePollingOptions())
}
