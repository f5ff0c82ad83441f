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


def find_leave_starts(*, company: Company, shifts: Sequence[Shift]) -> dict[UUID, datetime]:
    """Map the id of each shift that overlaps approved leave to the start of that leave."""
    if not shifts:
        return {}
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

    leave_start_by_shift_id = {}
    for shift in shifts:
        leave_starts = [
            leave_start
            for leave_start, leave_end in intervals_by_user_id[shift.user_id]
            if leave_start < shift.end and shift.start < leave_end
        ]
        if leave_starts:
            leave_start_by_shift_id[shift.id] = min(leave_starts)
    return leave_start_by_shift_id
