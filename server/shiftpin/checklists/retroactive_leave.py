from datetime import date, timedelta

from django.db.models import Exists, OuterRef

from shiftpin.checklists.models import TaskItem, TaskState, build_state_condition
from shiftpin.checklists.task_notifications import publish_task_changes
from shiftpin.companies.models import Company
from shiftpin.core.transactions import write_transaction
from shiftpin.leave.models import LeaveRequest

MAX_APPROVAL_DELAY = timedelta(days=31)


def cancel_repeats_missed_on_leave(*, company: Company, today: date) -> None:
    """Sick leave is often approved afterwards, and its days must not count as missed."""
    covering_leave = LeaveRequest.objects.approved().filter(
        user=OuterRef("assignee"),
        start_date__lte=OuterRef("due_on"),
        end_date__gte=OuterRef("due_on"),
    )
    task_items = TaskItem.objects.active().filter(
        build_state_condition(TaskState.MISSED, today=today),
        Exists(covering_leave),
        company=company,
        due_on__gte=today - MAX_APPROVAL_DELAY,
        has_events=False,
    )
    if assignee_ids := set(task_items.values_list("assignee_id", flat=True)):
        with write_transaction():
            task_items.update(is_cancelled=True)
            publish_task_changes(company_id=company.id, user_ids=assignee_ids)
