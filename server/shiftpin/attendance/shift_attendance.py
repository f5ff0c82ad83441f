"""Matches time entries and approved leave to shifts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from shiftpin.companies.models import Company
from shiftpin.core.time import get_local_date
from shiftpin.scheduling.leave_conflicts import find_leave_starts
from shiftpin.scheduling.models import Shift
from shiftpin.timekeeping.flags import MISSING_CLOCK_OUT_THRESHOLD
from shiftpin.timekeeping.models import TimeEntry


@dataclass(frozen=True)
class ShiftAttendance:
    shift: Shift
    # Ordered by start.
    entries: list[TimeEntry]
    leave_start: datetime | None

    def has_leave_started(self, at: datetime) -> bool:
        """A night shift that runs into a day of leave must still be attended until midnight."""
        return self.leave_start is not None and self.leave_start <= at


def is_entry_for_shift(entry: TimeEntry, shift: Shift) -> bool:
    if entry.start >= shift.end:
        return False
    # Without a limit, yesterday's forgotten clock-out would hide today's uncovered shift.
    entry_end = entry.end or entry.start + MISSING_CLOCK_OUT_THRESHOLD
    return entry.shift_id == shift.id or entry_end > shift.start


def load_attendance(*, company: Company, shifts: Sequence[Shift]) -> list[ShiftAttendance]:
    if not shifts:
        return []
    first_start = min(shift.start for shift in shifts)
    first_date = get_local_date(first_start, company.zone_info)
    last_date = get_local_date(max(shift.end for shift in shifts), company.zone_info)
    entries = (
        TimeEntry.objects.filter(
            company=company, work_date__range=(first_date - timedelta(days=1), last_date)
        )
        # This skips most of the previous day, none of which can match one of the shifts.
        .exclude(end__lte=first_start, shift__start__lt=first_start)
        .attended()
        .only("user_id", "shift_id", "start", "end")
        .order_by("start")
    )
    entries_by_user_id = defaultdict(list)
    for entry in entries:
        entries_by_user_id[entry.user_id].append(entry)

    leave_start_by_shift_id = find_leave_starts(company=company, shifts=shifts)
    return [
        ShiftAttendance(
            shift=shift,
            entries=[
                entry
                for entry in entries_by_user_id[shift.user_id]
                if is_entry_for_shift(entry, shift)
            ],
            leave_start=leave_start_by_shift_id.get(shift.id),
        )
        for shift in shifts
    ]
