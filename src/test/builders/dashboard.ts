import type { Alert, Dashboard, DashboardRow } from '../../api/generated'

export function buildDashboardRow(
    overrides: Partial<DashboardRow> = {},
): DashboardRow {
    return {
        user_id: 'user-1',
        user_name: 'Dan Okafor',
        mobile: '+442079460123',
        site_name: 'Harbour Tower',
        shift_id: 'shift-1',
        shift_start: '2026-12-07T09:00:00Z',
        shift_end: '2026-12-07T17:00:00Z',
        time_entry_id: 'entry-1',
        time_entry_start: '2026-12-07T09:07:00Z',
        time_entry_end: null,
        leave_request_id: null,
        leave_end_date: null,
        minutes: 7,
        ...overrides,
    }
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
    return {
        date: '2026-12-07',
        working: [],
        late: [],
        absent: [],
        early_leave: [],
        not_arrived: [],
        on_leave: [],
        ...overrides,
    }
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
    return {
        id: 'alert-1',
        kind: 'left_site',
        at: '2026-12-07T14:31:00Z',
        read: false,
        resolved: false,
        distance_m: null,
        clock_event_type: null,
        user_id: 'user-1',
        user_name: 'Dan Okafor',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        shift_id: null,
        time_entry_id: 'entry-1',
        ...overrides,
    }
}
