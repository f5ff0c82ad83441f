"""Applies a created, edited or stopped assignment to its task items."""

from collections.abc import Iterator

from django.db.models import Q
from django.utils import timezone

from shiftpin.checklists.models import (
    ChecklistDefinition,
    ChecklistItem,
    TaskAssignment,
    TaskItem,
    TaskItemQuerySet,
)
from shiftpin.checklists.planning import get_copied_fields
from shiftpin.checklists.progress import refresh_progress
from shiftpin.checklists.task_items import sync_task_items
from shiftpin.checklists.task_notifications import build_assignment_draft, publish_task_changes
from shiftpin.core.time import get_local_today
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.outbox import create_notifications


@write_transaction()
def distribute_assignment(*, assignment: TaskAssignment) -> None:
    sync_task_items(
        company=assignment.company, assignments=TaskAssignment.objects.filter(id=assignment.id)
    )
    # Named people whose first due date is more than LOOKAHEAD_DAYS away have no task item yet.
    create_notifications(
        build_assignment_draft(assignment=assignment, recipient=assignee)
        for assignee in assignment.assignees.exclude(
            id__in=assignment.task_items.values("assignee_id")
        )
    )


def diff_checklist(
    *, task_item: TaskItem, definitions: list[ChecklistDefinition]
) -> Iterator[ChecklistItem]:
    """Yield the new, moved and replaced items that make the checklist match `definitions`.

    An item keeps its id and ticks only while its text and `requires_photo` are unchanged, so an
    unsent tick is always validated against what the phone showed.
    """
    unmatched_items: dict[tuple[str, bool], list[ChecklistItem]] = {}
    for item in task_item.checklist:
        unmatched_items.setdefault((item.text, item.requires_photo), []).append(item)
    for position, definition in enumerate(definitions):
        matches = unmatched_items.get((definition["text"], definition["requires_photo"]))
        if not matches:
            yield ChecklistItem(task_item=task_item, position=position, **definition)
            continue
        item = matches.pop(0)
        if item.position != position:
            item.position = position
            yield item
    for items in unmatched_items.values():
        for item in items:
            item.is_replaced = True
            yield item


def update_checklists(
    *, task_items: TaskItemQuerySet, definitions: list[ChecklistDefinition]
) -> None:
    ChecklistItem.objects.bulk_create(
        [
            item
            for task_item in task_items.prefetch_related("checklist_items").iterator(chunk_size=500)
            for item in diff_checklist(task_item=task_item, definitions=definitions)
        ],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["position", "is_replaced"],
    )
    refresh_progress(task_items)


def move_one_off_items(*, assignment: TaskAssignment, task_items: TaskItemQuerySet) -> None:
    """Move each assignee's task item to the new due date, so that it keeps its ticks."""
    if assignment.assignees.exists():
        # A removed assignee's item must not move to today, where an edit no longer cancels it.
        task_items = task_items.filter(assignee__in=assignment.assignees.all())
    occupied_items = assignment.task_items.filter(due_on=assignment.due_on)
    task_items.exclude(assignee__in=occupied_items.values("assignee_id")).update(
        due_on=assignment.due_on
    )


@write_transaction()
def apply_assignment_edit(*, assignment: TaskAssignment, previous: TaskAssignment) -> None:
    """Copy the saved `assignment` to its task items that are not yet due."""
    today = get_local_today(assignment.company.zone_info)
    future_items = TaskItem.objects.filter(assignment=assignment, due_on__gt=today)
    future_items.update(
        **get_copied_fields(assignment, follows_roster=not assignment.assignees.exists())
    )
    update_checklists(task_items=future_items, definitions=assignment.get_checklist_definitions())
    if not assignment.is_repeating and not previous.is_repeating:
        move_one_off_items(
            assignment=assignment, task_items=future_items.filter(due_on=previous.due_on)
        )
    distribute_assignment(assignment=assignment)
    publish_task_changes(company_id=assignment.company_id)


@write_transaction()
def stop_assignment(*, assignment: TaskAssignment) -> None:
    """Cancel what is still to do. Finished and missed task items remain as history."""
    if assignment.stopped_at:
        return
    assignment.stopped_at = timezone.now()
    assignment.save(update_fields=["stopped_at", "updated_at"])
    today = get_local_today(assignment.company.zone_info)
    TaskItem.objects.unfinished().filter(
        Q(due_on__gte=today) | Q(is_repeating=False), assignment=assignment
    ).update(is_cancelled=True)
    publish_task_changes(company_id=assignment.company_id)
