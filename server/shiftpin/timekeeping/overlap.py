from datetime import datetime

from django.db.models import F

from shiftpin.timekeeping.models import TimeEntry


def find_overlapping_entry(entry: TimeEntry, *, end: datetime) -> TimeEntry | None:
    """Return the user's earliest other counted entry that overlaps [entry.start, end)."""
    overlapping_entries = (
        TimeEntry.objects.counted()
        .overlapping(user_id=entry.user_id, start=entry.start, end=end)
        .exclude(id=entry.id)
        .exclude(end=F("start"))
    )
    # ORDER BY start would steer the query away from the (user, end) index.
    return min(overlapping_entries, key=lambda other: other.start, default=None)
