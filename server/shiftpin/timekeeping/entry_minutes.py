"""Derives an entry's minutes from its times and its activity events."""

from datetime import UTC, datetime

from shiftpin.timekeeping.activity_timeline import (
    ActivityChange,
    ActivityTimeline,
    JobAndTask,
    allocate_paid_minutes,
    build_activity_timeline,
)
from shiftpin.timekeeping.intervals import Interval, count_whole_minutes
from shiftpin.timekeeping.models import ActivityEvent, ActivityKind, TaskAllocation, TimeEntry

OPEN_END = datetime.max.replace(tzinfo=UTC)


def get_switch_target(event: ActivityEvent, *, entry: TimeEntry) -> JobAndTask | None:
    """Return the job and task that event switches to, after any edit of the entry's own."""
    in_event = entry.in_event
    if event.job_id is None or in_event is None or in_event.site_id != entry.site_id:
        return None
    if (event.job_id, event.task_id) == (in_event.job_id, in_event.task_id):
        return JobAndTask(entry.job_id, entry.task_id)
    return JobAndTask(event.job_id, event.task_id)


def load_timeline(entry: TimeEntry, *, until: datetime | None = None) -> ActivityTimeline:
    """Return the entry's work and breaks. Without `until`, an open entry runs to OPEN_END."""
    return build_activity_timeline(
        bounds=Interval(entry.start, max(until or entry.end or OPEN_END, entry.start)),
        job_and_task=JobAndTask(entry.job_id, entry.task_id),
        changes=[
            ActivityChange(
                at=event.at,
                is_break=event.kind == ActivityKind.BREAK,
                job_and_task=get_switch_target(event, entry=entry),
            )
            for event in entry.activity_events.all()
        ],
    )


def save_entry_with_minutes(entry: TimeEntry) -> None:
    """Save entry with the minutes and task allocations of its start, end and break_minutes."""
    if entry.end is None:
        entry.save()
        return
    entry.minutes = count_whole_minutes(entry.end - entry.start)
    entry.paid_minutes = entry.minutes - entry.break_minutes
    entry.save()

    shares = allocate_paid_minutes(
        work_segments=load_timeline(entry).work_segments,
        paid_minutes=entry.paid_minutes,
        fallback=JobAndTask(entry.job_id, entry.task_id),
    )
    TaskAllocation.objects.filter(time_entry=entry).delete()
    TaskAllocation.objects.bulk_create(
        TaskAllocation(
            time_entry=entry,
            job_id=job_and_task.job_id,
            task_id=job_and_task.task_id,
            paid_minutes=paid_minutes,
        )
        for job_and_task, paid_minutes in shares.items()
    )
