"""Plays a worked shift through the same rules that the API uses."""

import math
import uuid
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

from shiftpin.media.models import MediaFile
from shiftpin.scheduling.models import Shift
from shiftpin.sites.form_answers import validate_form_answers
from shiftpin.sites.models import JobTask, Site
from shiftpin.timekeeping.clock_events import record_clock_event
from shiftpin.timekeeping.geofence import EARTH_RADIUS_M, Coordinates
from shiftpin.timekeeping.location_samples import SampleReading, store_entry_samples
from shiftpin.timekeeping.models import ActivityEvent, ActivityKind, ClockEvent, TimeEntry

BREAK_OFFSET = timedelta(hours=4, minutes=30)
OFF_SITE_OFFSET = timedelta(minutes=50)


@dataclass(frozen=True, kw_only=True)
class Scenario:
    """How a shift departs from an ordinary one."""

    late_minutes: int = 0
    early_leave_minutes: int = 0
    break_minutes: int = 30
    off_site_minutes: int = 0
    sync_delay_minutes: int = 0
    clock_in_distance_m: int | None = None


@dataclass(frozen=True, kw_only=True)
class WorkedShift:
    shift: Shift
    scenario: Scenario
    tasks: list[JobTask]
    photos_by_type: dict[str, MediaFile]
    sample_interval: timedelta
    random: Random = field(repr=False)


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


def clock_in(work: WorkedShift, *, at: datetime) -> TimeEntry | None:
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
    record_clock_event(event)
    return event.time_entry


def record_break(work: WorkedShift, *, entry: TimeEntry, until: datetime) -> None:
    break_start = work.shift.start + BREAK_OFFSET
    break_end = break_start + timedelta(minutes=work.scenario.break_minutes)
    owner = {"company_id": entry.company_id, "user": entry.user, "time_entry": entry}
    next_task = work.tasks[1]
    events = (
        ActivityEvent(**owner, kind=ActivityKind.BREAK, at=break_start),
        ActivityEvent(
            **owner, kind=ActivityKind.WORK, at=break_end, job_id=next_task.job_id, task=next_task
        ),
    )
    ActivityEvent.objects.bulk_create(event for event in events if event.at < until)


def record_samples(work: WorkedShift, *, entry: TimeEntry, until: datetime) -> None:
    off_site_end = OFF_SITE_OFFSET + timedelta(minutes=work.scenario.off_site_minutes)
    readings = []
    for index in range(1, (until - entry.start) // work.sample_interval + 1):
        elapsed = index * work.sample_interval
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
    store_entry_samples(entry, readings)


def record_worked_shift(work: WorkedShift, *, now: datetime) -> None:
    """Record what has happened by `now`; the entry stays open if the work has not ended."""
    shift, scenario, random = work.shift, work.scenario, work.random
    start = shift.start + timedelta(minutes=scenario.late_minutes or -random.randint(0, 7))
    end = shift.end - timedelta(minutes=scenario.early_leave_minutes or -random.randint(0, 9))
    entry = clock_in(work, at=start) if start <= now else None
    if entry is None:
        return
    record_break(work, entry=entry, until=min(end, now))
    record_samples(work, entry=entry, until=min(end, now))
    if end <= now:
        out_event = build_clock_event(work, event_type="out", at=end)
        out_event.in_event_id = entry.in_event_id
        record_clock_event(out_event)
