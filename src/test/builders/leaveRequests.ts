import type { LeaveRequest } from '../../api/generated'

export function buildLeaveRequest(
    overrides: Partial<LeaveRequest> = {},
): LeaveRequest {
    return {
        id: 'leave-1',
        user_id: 'user-1',
        user_name: 'Dan Okafor',
        type: 'annual',
        start_date: '2026-12-07',
        end_date: '2026-12-09',
        note: '',
        status: 'pending',
        reviewer_name: null,
        reviewed_at: null,
        review_comment: '',
        created_at: '2026-12-01T10:00:00Z',
        ...overrides,
    }
}
