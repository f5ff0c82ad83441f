"""The reasons to review an entry, and the value that each one records."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from itertools import pairwise

from django.db import models

from shiftpin.timekeeping.activity_timeline import ActivityTimeline
from shiftpin.timekeeping.intervals import Interval, count_whole_minutes

LATE_SYNC_THRESHOLD = timedelta(minutes=10)
CLOCK_SKEW_THRESHOLD = timedelta(minutes=2)
TRACKING_GAP_THRESHOLD = timedelta(minutes=30)
MISSING_CLOCK_OUT_THRESHOLD = timedelta(hours=16)
LONG_BREAK_THRESHOLD = timedelta(minutes=90)


class Flag(models.TextChoices):
    OUTSIDE_FENCE = "outside_fence"  # Value: metres from the site's centre.
    NO_LOCATION = "no_location"
    MOCK_LOCATION = "mock_location"
    LATE_SYNC = "late_sync"  # Value: minutes between at and received_at.
    CLOCK_SKEW = "clock_skew"  # Value: minutes that the phone was ahead; negative if behind.
    LEFT_SITE = "left_site"  # Value: minutes of work outside the geofence.
    TRACKING_GAP = "tracking_gap"  # Value: minutes of the longest gap.
    MISSING_CLOCK_OUT = "missing_clock_out"
    LONG_BREAK = "long_break"  # Value: minutes of the longest break.
    EDITED = "edited"
    EVENT_CONFLICT = "event_conflict"


# Maps each raised Flag to its value, or to None if it has none.
FlagValues = dict[str, int | None]


def merge_flag_values(*sources: FlagValues) -> FlagValues:
    """Return every flag in sources, each with its value of the greatest magnitude."""
    merged: FlagValues = {}
    for source in sources:
        for flag, value in source.items():
            if flag not in merged or abs(value or 0) > abs(merged[flag] or 0):
                merged[flag] = value
    return merged


def detect_location_flags(
    *, distance_m: float | None, inside_fence: bool | None, is_mocked: bool
) -> FlagValues:
    flag_values: FlagValues = {}
    if distance_m is None:
        flag_values[Flag.NO_LOCATION] = None
    elif not inside_fence:
        flag_values[Flag.OUTSIDE_FENCE] = round(distance_m)
    if is_mocked:
        flag_values[Flag.MOCK_LOCATION] = None
    return flag_values


def detect_timing_flags(
    *, at: datetime, device_time: datetime, received_at: datetime
) -> FlagValues:
    flag_values: FlagValues = {}
    if abs(received_at - at) > LATE_SYNC_THRESHOLD:
        flag_values[Flag.LATE_SYNC] = count_whole_minutes(abs(received_at - at))
    if abs(device_time - received_at) > CLOCK_SKEW_THRESHOLD:
        flag_values[Flag.CLOCK_SKEW] = count_whole_minutes(device_time - received_at)
    elif at - device_time > CLOCK_SKEW_THRESHOLD:
        # The phone's clock was ahead at the shutter, and was corrected before the request.
        flag_values[Flag.CLOCK_SKEW] = count_whole_minutes(at - device_time)
    return flag_values


def detect_long_break(timeline: ActivityTimeline) -> FlagValues:
    longest_break = max((interval.duration for interval in timeline.breaks), default=timedelta())
    if longest_break > LONG_BREAK_THRESHOLD:
        return {Flag.LONG_BREAK: count_whole_minutes(longest_break)}
    return {}


def detect_tracking_gap(
    *, timeline: ActivityTimeline, sample_times: Iterable[datetime]
) -> FlagValues:
    if not timeline.work_segments:
        return {}
    instants = [timeline.work_segments[0].start, *sample_times, timeline.work_segments[-1].end]
    longest_gap = max(
        timeline.measure_work_within(Interval(start, end))
        for start, end in pairwise(sorted(instants))
    )
    if longest_gap > TRACKING_GAP_THRESHOLD:
        return {Flag.TRACKING_GAP: count_whole_minutes(longest_gap)}
    return {}


def detect_missing_clock_out(*, start: datetime, closed_at: datetime) -> FlagValues:
    if closed_at - start > MISSING_CLOCK_OUT_THRESHOLD:
        return {Flag.MISSING_CLOCK_OUT: None}
    return {}
