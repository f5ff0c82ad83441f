import type { TimeEntry } from '../../api/generated'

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
