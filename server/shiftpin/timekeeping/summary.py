"""Totals of a set of entries. Rejected entries add no minutes."""

from collections.abc import Mapping
from typing import Any

from django.db.models import Aggregate, Count, F, Q, QuerySet, Sum

from shiftpin.timekeeping.models import TaskAllocation, TimeEntry, TimeEntryStatus

IS_SUBMITTED = Q(status=TimeEntryStatus.SUBMITTED)
IS_APPROVED = Q(status=TimeEntryStatus.APPROVED)
IS_UNFLAGGED_SUBMITTED = IS_SUBMITTED & Q(flagged=False)


def sum_paid_minutes(condition: Q) -> Sum:
    # The paid_minutes aggregate below shadows the column of that name.
    return Sum(F("minutes") - F("break_minutes"), filter=condition, default=0)


TOTALS: dict[str, Aggregate] = {
    "paid_minutes": sum_paid_minutes(IS_SUBMITTED | IS_APPROVED),
    "approved_minutes": sum_paid_minutes(IS_APPROVED),
    "submitted_minutes": sum_paid_minutes(IS_SUBMITTED),
    "unflagged_minutes": sum_paid_minutes(IS_UNFLAGGED_SUBMITTED),
    "entry_count": Count("id"),
    "open_count": Count("id", filter=Q(status=TimeEntryStatus.OPEN)),
    "submitted_count": Count("id", filter=IS_SUBMITTED),
    "approved_count": Count("id", filter=IS_APPROVED),
    "rejected_count": Count("id", filter=Q(status=TimeEntryStatus.REJECTED)),
    "flagged_count": Count("id", filter=IS_SUBMITTED & Q(flagged=True)),
    "unflagged_count": Count("id", filter=IS_UNFLAGGED_SUBMITTED),
}


def get_task_allocations(entries: QuerySet[TimeEntry]) -> QuerySet[TaskAllocation]:
    return TaskAllocation.objects.filter(time_entry__in=entries.filter(IS_SUBMITTED | IS_APPROVED))


def summarize_entries(entries: QuerySet[TimeEntry]) -> dict[str, Any]:
    daily_totals: list[Mapping[str, Any]] = list(
        entries.values(date=F("work_date")).annotate(**TOTALS).order_by("date")
    )
    employee_totals = (
        entries.values("user_id", user_name=F("user__name"))
        .annotate(**TOTALS)
        .order_by("user_name", "user_id")
    )
    task_totals = (
        get_task_allocations(entries)
        .values(
            "job_id",
            "task_id",
            site_id=F("time_entry__site_id"),
            site_name=F("time_entry__site__name"),
            job_name=F("job__name"),
            task_name=F("task__name"),
        )
        .annotate(paid_minutes=Sum("paid_minutes"))
        .order_by("-paid_minutes", "site_name", "job_name", "task_name")
    )
    return {
        **{name: sum(daily_total[name] for daily_total in daily_totals) for name in TOTALS},
        "daily_totals": daily_totals,
        "employee_totals": employee_totals,
        "task_totals": task_totals,
    }
