"""Finds the periods in which an employee was away from the site."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from shiftpin.timekeeping.activity_timeline import ActivityTimeline
from shiftpin.timekeeping.alerts import raise_left_site_alert
from shiftpin.timekeeping.entry_minutes import load_timeline
from shiftpin.timekeeping.flags import Flag
from shiftpin.timekeeping.intervals import Interval, count_whole_minutes
from shiftpin.timekeeping.models import AlertKind, LocationSample, TimeEntry

MIN_OUTSIDE_SAMPLE_COUNT = 2


@dataclass(frozen=True)
class OffSitePeriod(Interval):
    """From the first outside sample to the next inside one, or else to the last outside one."""

    first_sample: LocationSample
    max_distance_m: float


def find_off_site_periods(samples: Iterable[LocationSample]) -> list[OffSitePeriod]:
    """Return a period for each run of outside samples; samples must be in `at` order."""
    periods = []
    outside_run: list[LocationSample] = []
    conclusive_samples = [sample for sample in samples if sample.inside_fence is not None]
    for sample in [*conclusive_samples, None]:
        if sample and not sample.inside_fence:
            outside_run.append(sample)
            continue
        if len(outside_run) >= MIN_OUTSIDE_SAMPLE_COUNT:
            periods.append(
                OffSitePeriod(
                    start=outside_run[0].at,
                    end=(sample or outside_run[-1]).at,
                    first_sample=outside_run[0],
                    max_distance_m=max(outside.distance_m for outside in outside_run),
                )
            )
        outside_run = []
    return periods


def load_work_samples(entry: TimeEntry, timeline: ActivityTimeline) -> list[LocationSample]:
    """Return the samples taken during work; an edit can move stored ones outside it."""
    return [sample for sample in entry.location_samples.all() if timeline.is_working_at(sample.at)]


def update_left_site_minutes(entry: TimeEntry) -> None:
    """Recalculate the value of the unsaved entry's left_site flag for its current times."""
    if Flag.LEFT_SITE not in entry.flags:
        return
    timeline = load_timeline(entry)
    periods = find_off_site_periods(load_work_samples(entry, timeline))
    off_site_duration = sum(map(timeline.measure_work_within, periods), timedelta())
    entry.remove_flag(Flag.LEFT_SITE)
    entry.add_flags({Flag.LEFT_SITE: count_whole_minutes(off_site_duration)})


def evaluate_left_site(entry: TimeEntry, timeline: ActivityTimeline) -> None:
    """Raise an alert for each off-site period that has none, and flag the unsaved entry."""
    alert_times = list(entry.alerts.filter(kind=AlertKind.LEFT_SITE).values_list("at", flat=True))
    for period in find_off_site_periods(load_work_samples(entry, timeline)):
        entry.add_flags({Flag.LEFT_SITE: 0})
        # A sample that arrives late can move the start of a period that already has its alert.
        if not any(period.start <= alert_time <= period.end for alert_time in alert_times):
            raise_left_site_alert(entry, first_sample=period.first_sample)
    update_left_site_minutes(entry)
