from django.utils.functional import Promise
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.models import Role, User
from shiftpin.core.time import format_day
from shiftpin.leave.models import LeaveRequest
from shiftpin.notifications.outbox import NotificationDraft, create_notifications

TITLE_BY_STATUS: dict[str, Promise] = {
    LeaveRequest.Status.PENDING: _("%(name)s asked for leave"),
    LeaveRequest.Status.WITHDRAWN: _("%(name)s withdrew a leave request"),
    LeaveRequest.Status.APPROVED: _("Your leave was approved"),
    LeaveRequest.Status.DECLINED: _("Your leave was declined"),
    LeaveRequest.Status.CANCELLED: _("Your leave was cancelled"),
}


def format_leave_dates(leave_request: LeaveRequest) -> str | Promise:
    start_text = format_day(leave_request.start_date)
    if leave_request.start_date == leave_request.end_date:
        return start_text
    return format_lazy("{} – {}", start_text, format_day(leave_request.end_date))


def build_status_draft(leave_request: LeaveRequest, *, recipient: User) -> NotificationDraft:
    # The leave type stays out of the text: a lock screen should not reveal sick leave.
    return NotificationDraft(
        recipient=recipient,
        kind=f"leave_{leave_request.status}",
        title=TITLE_BY_STATUS[leave_request.status],
        body=format_leave_dates(leave_request),
        params={"name": leave_request.user.name},
        deep_link=f"/leave/{leave_request.id}",
    )


def notify_admins(leave_request: LeaveRequest, *, actor: User) -> None:
    admins = User.objects.filter(company_id=leave_request.company_id, role=Role.ADMIN)
    create_notifications(
        build_status_draft(leave_request, recipient=admin) for admin in admins if admin != actor
    )


def notify_employee(leave_request: LeaveRequest) -> None:
    create_notifications([build_status_draft(leave_request, recipient=leave_request.user)])
