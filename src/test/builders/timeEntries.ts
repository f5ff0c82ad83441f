import type {
    ClockEvent,
    EntryEvidence,
    TimeEntry,
    TimeEntryDetail,
    TimeEntrySummary,
} from '../../api/generated'

const GEOFENCE = { lat: 60, lng: 10, radius_m: 100 }

export function buildTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
    return {
        id: 'entry-1',
        user_id: 'user-1',
        user_name: 'Dan Okafor',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        shift_id: null,
        job_id: null,
        job_name: null,
        task_id: null,
        task_name: null,
        in_event_id: 'in-1',
        out_event_id: 'out-1',
        start: '2026-12-07T09:00:00Z',
        end: '2026-12-07T17:00:00Z',
        work_date: '2026-12-07',
        status: 'submitted',
        minutes: 480,
        break_minutes: 0,
        paid_minutes: 480,
        flags: [],
        flag_details: [],
        edited_by_id: null,
        edit_reason: '',
        review_comment: '',
        updated_at: '2026-12-07T17:00:01Z',
        activity_events: [],
        task_totals: [],
        ...overrides,
    }
}

export function buildOpenTimeEntry(
    overrides: Partial<TimeEntry> = {},
): TimeEntry {
    return buildTimeEntry({
        out_event_id: null,
        end: null,
        status: 'open',
        minutes: 0,
        paid_minutes: 0,
        ...overrides,
    })
}

export function buildTimeEntryDetail(
    overrides: Partial<TimeEntry> = {},
    evidence: Partial<EntryEvidence> = {},
): TimeEntryDetail {
    return {
        ...buildTimeEntry(overrides),
        evidence: {
            geofence: GEOFENCE,
            clock_events: [],
            location_samples: [],
            breaks: [],
            off_site_periods: [],
            late_minutes: 0,
            early_leave_minutes: 0,
            ...evidence,
        },
    }
}

/** A clock-in inside the geofence. */
export function buildClockEvent(
    overrides: Partial<ClockEvent> = {},
): ClockEvent {
    return {
        id: 'in-1',
        type: 'in',
        user_id: 'user-1',
        time_entry_id: 'entry-1',
        in_event_id: null,
        site_id: 'site-1',
        shift_id: null,
        job_id: null,
        task_id: null,
        photo_id: 'photo-1',
        at: '2026-12-07T09:00:00Z',
        device_time: '2026-12-07T09:00:00Z',
        received_at: '2026-12-07T09:00:00Z',
        reported_end: null,
        edit_reason: '',
        note: '',
        lat: 60.00036,
        lng: 10,
        accuracy_m: 12,
        is_mocked: false,
        geofence: GEOFENCE,
        distance_m: 40,
        inside_fence: true,
        form_version_id: null,
        form_answers: [],
        flags: [],
        flag_details: [],
        ...overrides,
    }
}

export function buildTimeEntrySummary(
    overrides: Partial<TimeEntrySummary> = {},
): TimeEntrySummary {
    return {
        paid_minutes: 0,
        approved_minutes: 0,
        submitted_minutes: 0,
        unflagged_minutes: 0,
        entry_count: 0,
        open_count: 0,
        submitted_count: 0,
        approved_count: 0,
        rejected_count: 0,
        flagged_count: 0,
        unflagged_count: 0,
        daily_totals: [],
        employee_totals: [],
        task_totals: [],
        ...overrides,
    }
}
