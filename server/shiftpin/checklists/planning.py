"""Compares the task items that assignments call for with the stored ones. Nothing here writes."""

import heapq
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from shiftpin.checklists.availability import Availability, load_availability
from shiftpin.checklists.models import TaskAssignment, TaskAssignmentQuerySet, TaskItem, TaskStatus
from shiftpin.companies.models import Company
from shiftpin.core.time import get_local_today

LOOKAHEAD_DAYS = 7
# These bound the time for which one transaction holds the write lock, since clock-ins wait for it.
# Past the target a transaction only completes its current due date; at the maximum it stops.
TARGET_INSERTED_CHECKLIST_ITEMS = 10_000
MAX_INSERTED_CHECKLIST_ITEMS = 20_000


@dataclass(frozen=True, kw_only=True)
class Schedule:
    """The people and dates that an assignment currently covers."""

    assignment: TaskAssignment
    named_user_ids: set[UUID]
    due_dates: list[date]

    def covers_task_item(self, item: TaskItem) -> bool:
        covers_assignee = not self.named_user_ids or item.assignee_id in self.named_user_ids
        return covers_assignee and item.due_on in self.due_dates


@dataclass(kw_only=True)
class TaskItemChanges:
    new_items: list[TaskItem] = field(default_factory=list)
    # Stored items whose `is_cancelled` has been inverted.
    toggled_items: list[TaskItem] = field(default_factory=list)

    @property
    def assignee_ids(self) -> set[UUID]:
        return {item.assignee_id for item in (*self.new_items, *self.toggled_items)}


def get_due_dates(assignment: TaskAssignment, *, follows_roster: bool, today: date) -> list[date]:
    upcoming_dates = [today + timedelta(days=offset) for offset in range(LOOKAHEAD_DAYS + 1)]
    if not assignment.is_repeating:
        # Named people get a one-off task at once, since it reminds them daily until it is done.
        is_deferred = follows_roster and assignment.due_on > upcoming_dates[-1]
        return [] if is_deferred else [assignment.due_on]
    return [
        due_on
        for due_on in upcoming_dates
        if due_on.weekday() in assignment.repeat_weekdays
        and assignment.due_on <= due_on <= (assignment.end_date or date.max)
    ]


def get_copied_fields(assignment: TaskAssignment, *, follows_roster: bool) -> dict[str, Any]:
    """Return the values that a task item keeps once it is due, whatever is edited later."""
    return {
        "title": assignment.title,
        "description": assignment.description,
        "reminder_time": assignment.reminder_time,
        "repeat_weekdays": assignment.repeat_weekdays,
        "is_repeating": assignment.is_repeating,
        "site_id": assignment.site_id,
        "follows_roster": follows_roster,
        "item_count": len(assignment.get_checklist_definitions()),
    }


def build_task_item(
    assignment: TaskAssignment, *, assignee_id: UUID, due_on: date, follows_roster: bool
) -> TaskItem:
    return TaskItem(
        company_id=assignment.company_id,
        assignment=assignment,
        assignee_id=assignee_id,
        due_on=due_on,
        **get_copied_fields(assignment, follows_roster=follows_roster),
    )


def load_schedules(assignments: TaskAssignmentQuerySet, *, today: date) -> list[Schedule]:
    user_ids_by_assignment: dict[UUID, set[UUID]] = defaultdict(set)
    for assignment_id, user_id in assignments.values_list("id", "assignees"):
        if user_id is not None:
            user_ids_by_assignment[assignment_id].add(user_id)
    return [
        Schedule(
            assignment=assignment,
            named_user_ids=user_ids_by_assignment[assignment.id],
            due_dates=get_due_dates(
                assignment, follows_roster=not user_ids_by_assignment[assignment.id], today=today
            ),
        )
        for assignment in assignments.all()
    ]


def is_task_item_required(
    item: TaskItem, *, schedule: Schedule, availability: Availability, today: date
) -> bool:
    if item.status == TaskStatus.DONE:
        return True
    ignores_edits = item.due_on <= today and not item.is_cancelled
    if not (ignores_edits or schedule.covers_task_item(item)):
        return False
    return item.has_events or availability.is_assignee_available(item)


def build_missing_items(
    *, schedule: Schedule, stored_items: list[TaskItem], availability: Availability
) -> Iterator[TaskItem]:
    stored_keys = {(item.assignee_id, item.due_on) for item in stored_items}
    for due_on in schedule.due_dates:
        user_ids = schedule.named_user_ids or availability.get_rostered_user_ids(
            site_id=schedule.assignment.site_id, shift_date=due_on
        )
        candidates = (
            build_task_item(
                schedule.assignment,
                assignee_id=user_id,
                due_on=due_on,
                follows_roster=not schedule.named_user_ids,
            )
            for user_id in user_ids
            if (user_id, due_on) not in stored_keys
        )
        yield from filter(availability.is_assignee_available, candidates)


def take_first_batch(missing_items: Iterable[TaskItem]) -> list[TaskItem]:
    """Return what one transaction may create of `missing_items`, which are sorted by due date."""
    batch: list[TaskItem] = []
    row_count = 0
    for item in missing_items:
        if row_count >= TARGET_INSERTED_CHECKLIST_ITEMS and item.due_on != batch[-1].due_on:
            break
        row_count += item.item_count
        if row_count > MAX_INSERTED_CHECKLIST_ITEMS:
            break
        batch.append(item)
    return batch


def plan_task_item_changes(
    *, company: Company, assignments: TaskAssignmentQuerySet
) -> TaskItemChanges:
    """Plan one transaction. The worker's next runs create the task items that do not fit."""
    today = get_local_today(company.zone_info)
    changes = TaskItemChanges()
    schedules = load_schedules(assignments, today=today)
    if not schedules:
        return changes

    start_date = min([today, *(due_on for schedule in schedules for due_on in schedule.due_dates)])
    availability = load_availability(
        company=company, start_date=start_date, end_date=today + timedelta(days=LOOKAHEAD_DAYS)
    )
    items_by_assignment: dict[UUID, list[TaskItem]] = defaultdict(list)
    stored_items = TaskItem.objects.filter(assignment__in=assignments, due_on__gte=start_date)
    for item in stored_items.defer("description", "repeat_weekdays", "created_at", "updated_at"):
        items_by_assignment[item.assignment_id].append(item)

    missing_item_iterators = [
        build_missing_items(
            schedule=schedule,
            stored_items=items_by_assignment[schedule.assignment.id],
            availability=availability,
        )
        for schedule in schedules
    ]
    changes.new_items = take_first_batch(
        heapq.merge(*missing_item_iterators, key=lambda item: item.due_on)
    )
    for schedule in schedules:
        for item in items_by_assignment[schedule.assignment.id]:
            should_be_cancelled = not is_task_item_required(
                item, schedule=schedule, availability=availability, today=today
            )
            if item.is_cancelled != should_be_cancelled:
                item.is_cancelled = should_be_cancelled
                changes.toggled_items.append(item)
    return changes
