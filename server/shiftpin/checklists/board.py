"""Aggregates task items for admins, in a number of queries that is independent of their count."""

from collections.abc import Iterable, Mapping
from datetime import date, timedelta
from typing import Any

from django.db.models import Count, Min, Q

from shiftpin.checklists.models import (
    TaskItemQuerySet,
    TaskState,
    TaskStatus,
    build_state_condition,
)

OVERDUE_PREVIEW_COUNT = 5
COMPLETION_DAY_COUNT = 14

PEOPLE_COUNTS = {
    "assignee_count": Count("id"),
    "finished_count": Count("id", filter=Q(status=TaskStatus.DONE)),
}


def summarize_assignments(task_items: TaskItemQuerySet) -> Iterable[Mapping[str, Any]]:
    # Min picks one value: a person added by an edit has the new title while the others keep theirs.
    return (
        task_items.values("assignment_id", "is_repeating")
        .annotate(task_title=Min("title"), site_name=Min("site__name"), **PEOPLE_COUNTS)
        .order_by("-is_repeating", "task_title", "assignment_id")
    )


def build_board(*, task_items: TaskItemQuerySet, board_date: date, today: date) -> dict[str, Any]:
    """Summarize the task items due on `board_date`. Today's board adds every overdue one."""
    due_items = task_items.filter(due_on=board_date)
    overdue_items = (task_items if board_date == today else due_items).filter(
        build_state_condition(TaskState.OVERDUE, today=today)
    )
    counts = due_items.aggregate(
        **{
            state.value: Count("id", filter=build_state_condition(state, today=today))
            for state in (TaskState.DONE, TaskState.TODO, TaskState.MISSED)
        }
    )
    return {
        "date": board_date,
        "counts": {**counts, "overdue": overdue_items.count()},
        "overdue_items": overdue_items.order_by("-due_on", "title", "id")[:OVERDUE_PREVIEW_COUNT],
        "assignments": summarize_assignments(due_items),
    }


def build_completion_days(*, task_items: TaskItemQuerySet, end_date: date) -> list[dict[str, Any]]:
    dates = [end_date - timedelta(days=offset) for offset in reversed(range(COMPLETION_DAY_COUNT))]
    rows = task_items.filter(due_on__range=(dates[0], end_date)).values("due_on")
    rows_by_date = {row["due_on"]: dict(row) for row in rows.annotate(**PEOPLE_COUNTS)}
    return [
        rows_by_date.get(due_on, {"due_on": due_on, "assignee_count": 0, "finished_count": 0})
        for due_on in dates
    ]
