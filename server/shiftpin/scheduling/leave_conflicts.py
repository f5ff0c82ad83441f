from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftpin.companies.models import Company
from shiftpin.core.time import get_day_bounds, get_local_date
from shiftpin.leave.models import LeaveRequest
from shiftpin.scheduling.models import Shift


def get_leave_interval(leave_request: LeaveRequest, zone: ZoneInfo) -> tuple[datetime, datetime]:
    return (
        get_day_bounds(leave_request.start_date, zone)[0],
        get_day_bounds(leave_request.end_date, zone)[1],
    )


def find_shift_ids_on_leave(*, company: Company, shifts: Sequence[Shift]) -> set[UUID]:
    """Return the ids of the `shifts` that overlap a day of their user's approved leave."""
    if not shifts:
        return set()
    zone = company.zone_info
    leave_requests = (
        LeaveRequest.objects.approved()
        .overlapping(
            get_local_date(min(shift.start for shift in shifts), zone),
            get_local_date(max(shift.end for shift in shifts), zone),
        )
        .filter(company=company)
    )
    intervals_by_user_id = defaultdict(list)
    for leave_request in leave_requests:
        intervals_by_user_id[leave_request.user_id].append(get_leave_interval(leave_request, zone))

    return {
        shift.id
        for shift in shifts
        for leave_start, leave_end in intervals_by_user_id[shift.user_id]
        if leave_start < shift.end and shift.start < leave_end
    }
