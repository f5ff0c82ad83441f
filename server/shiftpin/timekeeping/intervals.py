from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass(frozen=True)
class Interval:
    """The half-open interval [start, end)."""

    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def __contains__(self, instant: datetime) -> bool:
        return self.start <= instant < self.end


def count_whole_minutes(duration: timedelta) -> int:
    """Return the minutes in duration, rounded toward zero."""
    return int(duration / timedelta(minutes=1))


def sum_durations(intervals: Iterable[Interval]) -> timedelta:
    return sum((interval.duration for interval in intervals), timedelta())


def clip_intervals(intervals: Iterable[Interval], *, bounds: Interval) -> list[Interval]:
    """Return the parts of intervals that lie within bounds."""
    return [
        Interval(max(interval.start, bounds.start), min(interval.end, bounds.end))
        for interval in intervals
        if interval.start < bounds.end and bounds.start < interval.end
    ]
