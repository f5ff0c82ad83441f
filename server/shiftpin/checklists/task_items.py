"""Creates, cancels and restores task items so that they match their assignments and the roster."""

from collections.abc import Sequence
from uuid import UUID

from shiftpin.checklists.models import (
    ChecklistItem,
    TaskAssignment,
    TaskAssignmentQuerySet,
    TaskItem,
)
from shiftpin.checklists.planning import plan_task_item_changes
from shiftpin.checklists.task_notifications import build_assignment_draft, publish_task_changes
from shiftpin.companies.models import Company, User
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.outbox import create_notifications


def create_task_items(task_items: Sequence[TaskItem]) -> None:
    TaskItem.objects.bulk_create(task_items)
    ChecklistItem.objects.bulk_create(
        ChecklistItem(task_item=task_item, position=position, **definition)
        for task_item in task_items
        for position, definition in enumerate(task_item.assignment.get_checklist_definitions())
    )


def notify_new_assignees(new_items: Sequence[TaskItem]) -> None:
    """Notify the people for whom the unsaved `new_items` are the first of an assignment."""
    earlier_keys = set(
        TaskItem.objects.filter(assignment_id__in={item.assignment_id for item in new_items})
        .values_list("assignment_id", "assignee_id")
        .distinct()
    )
    first_items: dict[tuple[UUID, UUID], TaskItem] = {}
    for item in sorted(new_items, key=lambda item: item.due_on):
        key = (item.assignment_id, item.assignee_id)
        if key not in earlier_keys:
            first_items.setdefault(key, item)
    recipients = User.objects.in_bulk({assignee_id for _, assignee_id in first_items})
    create_notifications(
        build_assignment_draft(
            assignment=item.assignment, recipient=recipients[item.assignee_id], first_task_item=item
        )
        for item in first_items.values()
    )


@write_transaction()
def sync_task_items(*, company: Company, assignments: TaskAssignmentQuerySet) -> None:
    # The row locks keep an edit from committing between the plan and its writes.
    locked_ids = list(assignments.select_for_update().order_by("id").values_list("id", flat=True))
    changes = plan_task_item_changes(
        company=company, assignments=TaskAssignment.objects.filter(id__in=locked_ids)
    )
    if not changes.assignee_ids:
        return
    notify_new_assignees(changes.new_items)
    create_task_items(changes.new_items)
    TaskItem.objects.bulk_update(changes.toggled_items, ["is_cancelled"], batch_size=300)
    publish_task_changes(company_id=company.id, user_ids=changes.assignee_ids)
