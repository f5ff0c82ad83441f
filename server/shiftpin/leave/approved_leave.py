from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from shiftpin.leave.models import LeaveRequest


def get_approved_leave_dates(
    *, company_id: UUID, start_date: date, end_date: date, user_ids: Iterable[UUID] | None = None
) -> set[tuple[UUID, date]]:
    """Return each (user_id, date) of approved leave from `start_date` to `end_date`, inclusive."""
    leave_requests = (
        LeaveRequest.objects.approved()
        .overlapping(start_date, end_date)
        .filter(company_id=company_id)
    )
    if user_ids is not None:
        leave_requests = leave_requests.filter(user_id__in=list(user_ids))

    leave_dates = set()
    for leave_request in leave_requests.only("user_id", "start_date", "end_date"):
        first_date = max(leave_request.start_date, start_date)
        last_date = min(leave_request.end_date, end_date)
        for day_offset in range((last_date - first_date).days + 1):
            leave_dates.add((leave_request.user_id, first_date + timedelta(days=day_offset)))
    return leave_dates
