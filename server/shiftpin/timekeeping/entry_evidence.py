"""Gathers what a reviewer sees beside an entry's times."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from shiftpin.timekeeping.entry_minutes import OPEN_END, load_timeline
from shiftpin.timekeeping.geofence import Geofence, get_site_geofence
from shiftpin.timekeeping.intervals import count_whole_minutes
from shiftpin.timekeeping.left_site import OffSitePeriod, find_off_site_periods, load_work_samples
from shiftpin.timekeeping.models import ClockEvent, LocationSample, TimeEntry


@dataclass(frozen=True)
class BreakPeriod:
    start: datetime
    # None while the break is running.
    end: datetime | None


@dataclass(frozen=True)
class EntryEvidence:
    geofence: Geofence
    clock_events: list[ClockEvent]
    location_samples: list[LocationSample]
    breaks: list[BreakPeriod]
    off_site_periods: list[OffSitePeriod]
    late_minutes: int
    early_leave_minutes: int


def measure_punctuality(entry: TimeEntry) -> tuple[int, int]:
    """Return (late minutes, early leave minutes): only a shift's first and last entry have any."""
    shift = entry.shift
    if shift is None:
        return 0, 0
    other_starts = list(
        TimeEntry.objects.counted()
        .overlapping(user_id=entry.user_id, start=shift.start, end=shift.end)
        .values_list("start", flat=True)
    )
    late_minutes = early_leave_minutes = 0
    grace = timedelta(minutes=entry.company.late_grace_min)
    if entry.start > shift.start + grace and all(start >= entry.start for start in other_starts):
        late_minutes = count_whole_minutes(entry.start - shift.start)
    if entry.end and entry.end < shift.end and all(start <= entry.start for start in other_starts):
        early_leave_minutes = count_whole_minutes(shift.end - entry.end)
    return late_minutes, early_leave_minutes


def load_entry_evidence(entry: TimeEntry) -> EntryEvidence:
    timeline = load_timeline(entry)
    samples = load_work_samples(entry, timeline)
    late_minutes, early_leave_minutes = measure_punctuality(entry)
    in_event = entry.in_event
    return EntryEvidence(
        geofence=Geofence(**in_event.geofence) if in_event else get_site_geofence(entry.site),
        clock_events=list(entry.clock_events.order_by("type", "at")),
        location_samples=samples,
        breaks=[
            BreakPeriod(interval.start, None if interval.end == OPEN_END else interval.end)
            for interval in timeline.breaks
        ],
        off_site_periods=find_off_site_periods(samples),
        late_minutes=late_minutes,
        early_leave_minutes=early_leave_minutes,
    )
