"""Splits an entry into work and breaks, and shares its paid minutes among jobs and tasks."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from shiftpin.timekeeping.intervals import (
    Interval,
    clip_intervals,
    count_whole_minutes,
    sum_durations,
)


@dataclass(frozen=True)
class JobAndTask:
    job_id: UUID | None
    task_id: UUID | None


@dataclass(frozen=True)
class ActivityChange:
    at: datetime
    is_break: bool
    # None resumes the job and task that applied before.
    job_and_task: JobAndTask | None = None


@dataclass(frozen=True)
class WorkSegment(Interval):
    job_and_task: JobAndTask


@dataclass(frozen=True)
class ActivityTimeline:
    work_segments: list[WorkSegment]
    breaks: list[Interval]

    @property
    def break_minutes(self) -> int:
        return count_whole_minutes(sum_durations(self.breaks))

    def is_working_at(self, instant: datetime) -> bool:
        return any(instant in segment for segment in self.work_segments)

    def measure_work_within(self, bounds: Interval) -> timedelta:
        return sum_durations(clip_intervals(self.work_segments, bounds=bounds))


def build_activity_timeline(
    *, bounds: Interval, job_and_task: JobAndTask, changes: Iterable[ActivityChange]
) -> ActivityTimeline:
    """Apply changes in `at` order to an entry that starts with work on job_and_task."""
    work_segments: list[WorkSegment] = []
    breaks: list[Interval] = []
    segment_start = bounds.start
    is_on_break = False
    clock_out = ActivityChange(at=bounds.end, is_break=False)

    for change in [*sorted(changes, key=lambda change: change.at), clock_out]:
        if is_on_break and change.is_break:
            continue
        segment_end = min(max(change.at, bounds.start), bounds.end)
        if segment_end > segment_start:
            if is_on_break:
                breaks.append(Interval(segment_start, segment_end))
            else:
                work_segments.append(WorkSegment(segment_start, segment_end, job_and_task))
        segment_start = segment_end
        is_on_break = change.is_break
        job_and_task = change.job_and_task or job_and_task

    return ActivityTimeline(work_segments=work_segments, breaks=breaks)


def allocate_paid_minutes(
    *, work_segments: Iterable[WorkSegment], paid_minutes: int, fallback: JobAndTask
) -> dict[JobAndTask, int]:
    """Share paid_minutes in proportion to the time worked on each job and task.

    The shares always add up to paid_minutes, even after rounding or an edit of the break minutes.
    """
    durations: dict[JobAndTask, timedelta] = defaultdict(timedelta)
    for segment in work_segments:
        durations[segment.job_and_task] += segment.duration
    if not durations:
        return {fallback: paid_minutes}

    total_duration = sum(durations.values(), timedelta())
    shares: dict[JobAndTask, int] = {}
    cumulative_duration = timedelta()
    for job_and_task, duration in durations.items():
        cumulative_duration += duration
        cumulative_minutes = round(paid_minutes * (cumulative_duration / total_duration))
        shares[job_and_task] = cumulative_minutes - sum(shares.values())
    return shares
