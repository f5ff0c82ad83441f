import type { Shift } from '../../api/generated'

export function buildShift(overrides: Partial<Shift> = {}): Shift {
    return {
        id: 'shift-1',
        user_id: 'user-1',
        user_name: 'Dan Okafor',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        job_id: null,
        job_name: null,
        start: '2026-12-07T09:00:00Z',
        end: '2026-12-07T17:00:00Z',
        status: 'published',
        reminder_min: 60,
        note: '',
        is_on_leave: false,
        ...overrides,
    }
}
