from django.utils.functional import Promise
from django.utils.text import format_lazy

from shiftpin.core.time import format_local_datetime, format_local_time, get_local_date
from shiftpin.scheduling.models import Shift


def format_shift_times(shift: Shift) -> Promise:
    """Return "Mon 7 Dec 09:00 – 17:00"; an overnight shift also names the day of its end."""
    zone = shift.company.zone_info
    is_overnight = get_local_date(shift.start, zone) != get_local_date(shift.end, zone)
    format_end = format_local_datetime if is_overnight else format_local_time
    return format_lazy(
        "{} – {}", format_local_datetime(shift.start, zone), format_end(shift.end, zone)
    )
