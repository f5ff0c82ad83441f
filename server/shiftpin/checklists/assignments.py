"""Applies a created, edited or stopped assignment to its task items."""

from django.db.models import Case, Q, When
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
from shiftpin.core.time import get_local_date, get_local_today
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


def match_positions(
    *, previous_definitions: list[ChecklistDefinition], definitions: list[ChecklistDefinition]
) -> dict[int, int]:
    """Map the previous position of each unchanged item to its new position.

    An item keeps its id and ticks only while its text and `requires_photo` are unchanged, so an
    unsent tick is always validated against what the phone showed.
    """
    new_positions: dict[int, int] = {}
    for position, definition in enumerate(definitions):
        for previous_position, previous_definition in enumerate(previous_definitions):
            if previous_definition == definition and previous_position not in new_positions:
                new_positions[previous_position] = position
                break
    return new_positions


def update_checklists(
    *,
    task_items: TaskItemQuerySet,
    previous_definitions: list[ChecklistDefinition],
    definitions: list[ChecklistDefinition],
) -> None:
    """Change the checklists of `task_items`, which must all match `previous_definitions`."""
    if definitions == previous_definitions:
        return
    new_positions = match_positions(
        previous_definitions=previous_definitions, definitions=definitions
    )
    current_items = ChecklistItem.objects.filter(task_item__in=task_items, is_replaced=False)
    current_items.exclude(position__in=new_positions.keys()).update(is_replaced=True)
    moves = {old: new for old, new in new_positions.items() if old != new}
    if moves:
        current_items.filter(position__in=moves.keys()).update(
            position=Case(*(When(position=old, then=new) for old, new in moves.items()))
        )
    added_positions = set(range(len(definitions))) - set(new_positions.values())
    ChecklistItem.objects.bulk_create(
        ChecklistItem(task_item_id=task_item_id, position=position, **definitions[position])
        for task_item_id in task_items.values_list("id", flat=True)
        for position in added_positions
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
    update_checklists(
        task_items=future_items,
        previous_definitions=previous.get_checklist_definitions(),
        definitions=assignment.get_checklist_definitions(),
    )
    if not assignment.is_repeating and not previous.is_repeating:
        move_one_off_items(
            assignment=assignment, task_items=future_items.filter(due_on=previous.due_on)
        )
    distribute_assignment(assignment=assignment)
    publish_task_changes(company_id=assignment.company_id)


def cancel_stopped_items(*, assignment: TaskAssignment) -> None:
    """Cancel the open task items of a stopped `assignment`. Finished and missed ones remain."""
    if assignment.stopped_at is None:
        return
    stop_date = get_local_date(assignment.stopped_at, assignment.company.zone_info)
    TaskItem.objects.unfinished().filter(
        Q(due_on__gte=stop_date) | Q(is_repeating=False), assignment=assignment
    ).update(is_cancelled=True)


@write_transaction()
def stop_assignment(*, assignment: TaskAssignment) -> None:
    if assignment.stopped_at:
        return
    assignment.stopped_at = timezone.now()
    assignment.save(update_fields=["stopped_at", "updated_at"])
    cancel_stopped_items(assignment=assignment)
    publish_task_changes(company_id=assignment.company_id)
