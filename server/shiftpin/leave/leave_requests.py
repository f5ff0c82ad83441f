from datetime import date

from django.utils import timezone
from django.utils.translation import gettext as _

from shiftpin.companies.models import User
from shiftpin.companies.users import lock_user
from shiftpin.core.errors import ConflictError
from shiftpin.core.transactions import write_transaction
from shiftpin.leave.models import LeaveRequest
from shiftpin.leave.notifications import format_leave_dates, notify_admins, notify_employee
from shiftpin.notifications.live_updates import publish_resource_change

Status = LeaveRequest.Status


def publish_leave_change(leave_request: LeaveRequest) -> None:
    publish_resource_change(
        company_id=leave_request.company_id,
        resources=["leave-requests", "shifts", "dashboard", "reminders", "task-items"],
        user_ids=[leave_request.user_id],
    )


@write_transaction()
def create_leave_request(
    *,
    creator: User,
    user: User,
    leave_type: LeaveRequest.Type,
    start_date: date,
    end_date: date,
    note: str,
) -> LeaveRequest:
    lock_user(user.id)
    other_request = (
        LeaveRequest.objects.active().overlapping(start_date, end_date).filter(user=user).first()
    )
    if other_request:
        raise ConflictError(
            _("These dates overlap another leave request (%(dates)s).")
            % {"dates": format_leave_dates(other_request)},
            code="leave_overlap",
        )

    leave_request = LeaveRequest.objects.create(
        company_id=user.company_id,
        user=user,
        type=leave_type,
        start_date=start_date,
        end_date=end_date,
        note=note,
    )
    notify_admins(leave_request, actor=creator)
    publish_leave_change(leave_request)
    return leave_request


def set_status(leave_request: LeaveRequest, status: LeaveRequest.Status) -> None:
    """Set `status` on the instance if the stored status allows it; needs a transaction."""
    lock_user(leave_request.user_id)
    leave_request.refresh_from_db(fields=["status"])
    if status == Status.CANCELLED:
        if leave_request.status != Status.APPROVED:
            raise ConflictError(
                _("Only approved leave can be cancelled."), code="leave_not_approved"
            )
    elif leave_request.status != Status.PENDING:
        raise ConflictError(
            _("This request has already been answered or withdrawn."), code="leave_not_pending"
        )
    leave_request.status = status


@write_transaction()
def review_leave_request(
    *, leave_request: LeaveRequest, reviewer: User, status: LeaveRequest.Status, review_comment: str
) -> None:
    set_status(leave_request, status)
    leave_request.reviewer = reviewer
    leave_request.reviewed_at = timezone.now()
    leave_request.review_comment = review_comment
    leave_request.save()
    if reviewer != leave_request.user:
        notify_employee(leave_request)
    publish_leave_change(leave_request)


@write_transaction()
def withdraw_leave_request(*, leave_request: LeaveRequest) -> None:
    set_status(leave_request, Status.WITHDRAWN)
    leave_request.save()
    notify_admins(leave_request, actor=leave_request.user)
    publish_leave_change(leave_request)
