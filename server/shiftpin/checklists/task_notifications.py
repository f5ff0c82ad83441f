from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone
from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _

from shiftpin.checklists.models import TaskAssignment, TaskItem, TaskItemQuerySet
from shiftpin.companies.models import Company, User
from shiftpin.core.errors import ConflictError
from shiftpin.core.time import format_day, get_local_today
from shiftpin.leave.approved_leave import get_approved_leave_dates
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.notifications.outbox import Fallback, NotificationDraft, create_notifications

MAX_OVERDUE_FOR_SMS = timedelta(days=7)
MAX_LISTED_TITLE_COUNT = 5


def publish_task_changes(*, company_id: UUID, user_ids: Iterable[UUID] | None = None) -> None:
    publish_resource_change(
        company_id=company_id,
        resources=["task-items", "task-item-summaries", "reminders"],
        user_ids=user_ids,
    )


def get_task_link(*, recipient: User, task_item: TaskItem | None = None) -> str:
    if task_item:
        return f"/task-items/{task_item.id}"
    # An admin's Tasks tab is the board, so their own list has a separate route.
    return "/my-tasks" if recipient.is_admin else "/tasks"


def build_assignment_draft(
    *, assignment: TaskAssignment, recipient: User, first_task_item: TaskItem | None = None
) -> NotificationDraft:
    due_on = first_task_item.due_on if first_task_item else assignment.due_on
    return NotificationDraft(
        recipient=recipient,
        kind="task_assigned",
        title=_("New task: %(title)s"),
        body=_("Repeats from %(day)s.") if assignment.is_repeating else _("Due %(day)s."),
        params={"title": assignment.title, "day": format_day(due_on)},
        deep_link=get_task_link(recipient=recipient, task_item=first_task_item),
        unique_key=f"task_assigned:{assignment.id}",
    )


def describe_due_date(*, due_on: date, reminder_date: date) -> Promise:
    if due_on < reminder_date:
        return _("Overdue since %(day)s.")
    return _("Due today.") if due_on == reminder_date else _("Due %(day)s.")


def build_reminder_draft(
    *, task_items: Sequence[TaskItem], reminder_date: date
) -> NotificationDraft:
    """Build the one notification that `task_items`, all of one assignee, share."""
    first_item = task_items[0]
    allows_sms = any(reminder_date - item.due_on <= MAX_OVERDUE_FOR_SMS for item in task_items)
    draft = NotificationDraft(
        recipient=first_item.assignee,
        kind="task_reminder",
        title=first_item.title,
        body=describe_due_date(due_on=first_item.due_on, reminder_date=reminder_date),
        params={"day": format_day(first_item.due_on), "task_count": len(task_items)},
        deep_link=get_task_link(recipient=first_item.assignee, task_item=first_item),
        fallback=Fallback.SMS_AND_EMAIL if allows_sms else Fallback.EMAIL,
    )
    if len(task_items) == 1:
        return draft
    titles = ", ".join(item.title for item in task_items[:MAX_LISTED_TITLE_COUNT])
    return replace(
        draft,
        title=_("%(task_count)d tasks to do"),
        body=f"{titles}…" if len(task_items) > MAX_LISTED_TITLE_COUNT else titles,
        deep_link=get_task_link(recipient=first_item.assignee),
    )


def send_manual_reminders(*, company: Company, task_items: TaskItemQuerySet) -> int:
    """Remind the assignees of the unfinished `task_items` now, and return their number."""
    today = get_local_today(company.zone_info)
    leave_dates = get_approved_leave_dates(company_id=company.id, start_date=today, end_date=today)
    drafts = [
        replace(
            build_reminder_draft(task_items=[item], reminder_date=today),
            # A second request within the same minute sends nothing more.
            unique_key=f"manual_task_reminder:{item.id}:{timezone.now():%Y-%m-%dT%H:%M}",
        )
        for item in task_items.unfinished().filter(assignee__active=True).select_related("assignee")
        if (item.assignee_id, today) not in leave_dates
    ]
    if not drafts:
        raise ConflictError(
            _("There is nobody to remind. The task is finished, or its people are away."),
            code="nobody_to_remind",
        )
    create_notifications(drafts)
    return len(drafts)
