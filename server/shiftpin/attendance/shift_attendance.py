"""Matches time entries and approved leave to shifts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from shiftpin.companies.models import Company
from shiftpin.core.time import get_local_date
from shiftpin.scheduling.leave_conflicts import find_shift_ids_on_leave
from shiftpin.scheduling.models import Shift
from shiftpin.timekeeping.flags import MISSING_CLOCK_OUT_THRESHOLD
from shiftpin.timekeeping.models import TimeEntry, TimeEntryStatus


@dataclass(frozen=True)
class ShiftAttendance:
    shift: Shift
    # Ordered by start.
    entries: list[TimeEntry]
    is_on_leave: bool


def is_entry_for_shift(entry: TimeEntry, shift: Shift) -> bool:
    if entry.start >= shift.end:
        return False
    # Without a limit, yesterday's forgotten clock-out would hide today's uncovered shift.
    entry_end = entry.end or entry.start + MISSING_CLOCK_OUT_THRESHOLD
    return entry.shift_id == shift.id or entry_end > shift.start


def load_attendance(*, company: Company, shifts: Sequence[Shift]) -> list[ShiftAttendance]:
    if not shifts:
        return []
    first_date = get_local_date(min(shift.start for shift in shifts), company.zone_info)
    last_date = get_local_date(max(shift.end for shift in shifts), company.zone_info)
    entries = (
        TimeEntry.objects.filter(
            company=company, work_date__range=(first_date - timedelta(days=1), last_date)
        )
        # A rejected entry still proves a clock-in, unless it was added by hand.
        .exclude(status=TimeEntryStatus.REJECTED, in_event__isnull=True)
        .only("user_id", "shift_id", "start", "end")
        .order_by("start")
    )
    entries_by_user_id = defaultdict(list)
    for entry in entries:
        entries_by_user_id[entry.user_id].append(entry)

    shift_ids_on_leave = find_shift_ids_on_leave(company=company, shifts=shifts)
    return [
        ShiftAttendance(
            shift=shift,
            entries=[
                entry
                for entry in entries_by_user_id[shift.user_id]
                if is_entry_for_shift(entry, shift)
            ],
            is_on_leave=shift.id in shift_ids_on_leave,
        )
        for shift in shifts
    ]
