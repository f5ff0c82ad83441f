"""Turns demo shifts into clock events, breaks, samples and entries."""

import math
import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from django.db.models import Model

from shiftpin.media.models import MediaFile
from shiftpin.scheduling.models import Shift
from shiftpin.sites.form_answers import validate_form_answers
from shiftpin.sites.models import JobTask, Site
from shiftpin.timekeeping.clock_events import (
    assess_clock_event,
    build_open_entry,
    record_clock_event,
)
from shiftpin.timekeeping.geofence import EARTH_RADIUS_M, Coordinates
from shiftpin.timekeeping.intervals import count_whole_minutes
from shiftpin.timekeeping.location_samples import SampleReading, build_sample, store_entry_samples
from shiftpin.timekeeping.models import (
    ActivityEvent,
    ActivityKind,
    ClockEvent,
    TaskAllocation,
    TimeEntry,
    TimeEntryStatus,
)

BREAK_OFFSET = timedelta(hours=4, minutes=30)
OFF_SITE_OFFSET = timedelta(minutes=50)
SAMPLE_INTERVAL = timedelta(minutes=5)
SPARSE_SAMPLE_INTERVAL = timedelta(hours=2)


@dataclass(frozen=True, kw_only=True)
class Scenario:
    """How a shift departs from an ordinary one."""

    late_minutes: int = 0
    early_leave_minutes: int = 0
    break_minutes: int = 30
    off_site_minutes: int = 0
    sync_delay_minutes: int = 0
    clock_in_distance_m: int | None = None
    clocks_in_twice: bool = False


@dataclass(frozen=True, kw_only=True)
class WorkedShift:
    shift: Shift
    scenario: Scenario
    tasks: list[JobTask]
    photos_by_type: dict[str, MediaFile]
    random: Random


def offset_from_site(site: Site, *, distance_m: float, bearing: float) -> Coordinates:
    degrees = math.degrees(distance_m / EARTH_RADIUS_M)
    return Coordinates(
        lat=site.lat + degrees * math.cos(bearing),
        lng=site.lng + degrees * math.sin(bearing) / math.cos(math.radians(site.lat)),
    )


def pick_position(work: WorkedShift, *, distance_m: float | None = None) -> Coordinates:
    """Return a point inside the site or, with distance_m, one that far to its east."""
    site, random = work.shift.site, work.random
    if distance_m:
        return offset_from_site(site, distance_m=distance_m, bearing=random.uniform(1.4, 1.8))
    inside_distance_m = site.radius_m * random.uniform(0.15, 0.7)
    return offset_from_site(site, distance_m=inside_distance_m, bearing=random.uniform(0, math.tau))


def build_clock_event(work: WorkedShift, *, event_type: str, at: datetime) -> ClockEvent:
    is_clock_in = event_type == "in"
    position = pick_position(
        work, distance_m=work.scenario.clock_in_distance_m if is_clock_in else None
    )
    received_at = at + timedelta(minutes=0 if is_clock_in else work.scenario.sync_delay_minutes)
    return ClockEvent(
        company_id=work.shift.company_id,
        user=work.shift.user,
        site=work.shift.site,
        type=event_type,
        at=at,
        device_time=received_at,
        received_at=received_at,
        photo=work.photos_by_type[event_type],
        lat=position.lat,
        lng=position.lng,
        accuracy_m=work.random.randint(5, 18),
    )


def build_clock_in(work: WorkedShift, *, at: datetime) -> ClockEvent:
    event = build_clock_event(work, event_type="in", at=at)
    event.shift = work.shift
    event.job_id = work.tasks[0].job_id
    event.task = work.tasks[0]
    if (form := work.shift.site.form) and form.current_version:
        event.form_version = form.current_version
        event.form_answers = validate_form_answers(
            form_version=form.current_version,
            answers={"fit": True, "area": work.random.choice(["Ward A", "Ward B"])},
            user=work.shift.user,
        )
    if work.scenario.clock_in_distance_m:
        event.note = "Collecting materials from the supplier."
    return event


def build_break(work: WorkedShift, *, entry: TimeEntry) -> tuple[ActivityEvent, ActivityEvent]:
    break_start = work.shift.start + BREAK_OFFSET
    break_end = break_start + timedelta(minutes=work.scenario.break_minutes)
    owner = {"company_id": entry.company_id, "user": entry.user, "time_entry": entry}
    next_task = work.tasks[1]
    return (
        ActivityEvent(**owner, kind=ActivityKind.BREAK, at=break_start),
        ActivityEvent(
            **owner, kind=ActivityKind.WORK, at=break_end, job_id=next_task.job_id, task=next_task
        ),
    )


def build_readings(
    work: WorkedShift, *, entry: TimeEntry, until: datetime, interval: timedelta
) -> list[SampleReading]:
    off_site_end = OFF_SITE_OFFSET + timedelta(minutes=work.scenario.off_site_minutes)
    readings = []
    for index in range(1, (until - entry.start) // interval + 1):
        elapsed = index * interval
        is_off_site = OFF_SITE_OFFSET <= elapsed < off_site_end
        off_site_distance_m = entry.site.radius_m * work.random.uniform(1.8, 3.1)
        position = pick_position(work, distance_m=off_site_distance_m if is_off_site else None)
        readings.append(
            SampleReading(
                id=uuid.uuid4(),
                at=entry.start + elapsed,
                lat=position.lat,
                lng=position.lng,
                accuracy_m=work.random.randint(5, 25),
            )
        )
    return readings


def pick_clock_times(work: WorkedShift) -> tuple[datetime, datetime]:
    shift, scenario, random = work.shift, work.scenario, work.random
    return (
        shift.start + timedelta(minutes=scenario.late_minutes or -random.randint(0, 7)),
        shift.end - timedelta(minutes=scenario.early_leave_minutes or -random.randint(0, 9)),
    )


def record_worked_shift(work: WorkedShift, *, now: datetime) -> None:
    """Pass what has happened by `now` through the rules that the API uses."""
    start, end = pick_clock_times(work)
    in_event = build_clock_in(work, at=start)
    record_clock_event(in_event)
    if entry := in_event.time_entry:
        until = min(end, now)
        ActivityEvent.objects.bulk_create(
            event for event in build_break(work, entry=entry) if event.at < until
        )
        readings = build_readings(work, entry=entry, until=until, interval=SAMPLE_INTERVAL)
        store_entry_samples(entry, readings)
    if work.scenario.clocks_in_twice:
        record_clock_event(build_clock_in(work, at=start + timedelta(hours=5)))
    if end <= now:
        out_event = build_clock_event(work, event_type="out", at=end)
        out_event.in_event = in_event
        record_clock_event(out_event)


def build_unflagged_rows(work: WorkedShift) -> list[Model]:
    start, end = pick_clock_times(work)
    in_event = build_clock_in(work, at=start)
    out_event = build_clock_event(work, event_type="out", at=end)
    out_event.in_event = in_event
    entry = build_open_entry(in_event)
    for event in (in_event, out_event):
        assess_clock_event(event)
        event.time_entry = entry

    entry.out_event = out_event
    entry.end = end
    entry.status = TimeEntryStatus.SUBMITTED
    entry.minutes = count_whole_minutes(end - start)
    entry.break_minutes = work.scenario.break_minutes
    entry.paid_minutes = entry.minutes - entry.break_minutes
    break_start, break_end = build_break(work, entry=entry)
    allocations = [
        TaskAllocation(
            time_entry=entry,
            job_id=task.job_id,
            task=task,
            paid_minutes=count_whole_minutes(duration),
        )
        for task, duration in zip(
            work.tasks, (break_start.at - start, end - break_end.at), strict=True
        )
    ]
    readings = build_readings(work, entry=entry, until=end, interval=SPARSE_SAMPLE_INTERVAL)
    samples = [build_sample(reading, entry=entry) for reading in readings]
    return [entry, in_event, out_event, break_start, break_end, *allocations, *samples]


def insert_unflagged_shifts(worked_shifts: Iterable[WorkedShift]) -> None:
    """Insert ordinary, finished shifts in bulk, which is far quicker than recording each one."""
    rows_by_model = defaultdict(list)
    for work in worked_shifts:
        for row in build_unflagged_rows(work):
            rows_by_model[type(row)].append(row)
    for model, rows in rows_by_model.items():
        model._default_manager.bulk_create(rows)
