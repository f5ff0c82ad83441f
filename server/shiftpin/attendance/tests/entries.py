from shiftpin.timekeeping.tests.factories import TimeEntryFactory


def create_entry(shift, start_time, end_time=None, /, **fields):
    """Create an entry that names `shift`, with UTC times on Monday 2026-12-07."""
    defaults = {
        "user": shift.user,
        "site": shift.site,
        "shift": shift,
        "start": f"2026-12-07T{start_time}Z",
        "end": end_time and f"2026-12-07T{end_time}Z",
    }
    return TimeEntryFactory(**defaults | fields)
