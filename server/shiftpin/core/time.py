"""Conversions between UTC instants and a company's dates and times of day."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import dateformat, timezone
from django.utils.functional import lazy

# Dates outside this range are input errors, and date arithmetic overflows near years 1 and 9999.
# The range includes 1970, to which a phone's clock can reset.
MIN_YEAR = 1970
MAX_YEAR = 2200

_format_lazily = lazy(dateformat.format, str)


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_local_today(zone: ZoneInfo) -> date:
    return get_local_date(timezone.now(), zone)


def combine_local(local_date: date, local_time: time, zone: ZoneInfo) -> datetime:
    """Return the UTC instant of a wall-clock time.

    A time that daylight saving skips moves forward by the gap (02:30 becomes 03:30), and a time
    that occurs twice resolves to its first occurrence.
    """
    return datetime.combine(local_date, local_time.replace(fold=0), zone).astimezone(UTC)


def get_day_bounds(local_date: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval of `local_date`, which lasts 23 to 25 hours."""
    next_date = local_date + timedelta(days=1)
    return combine_local(local_date, time.min, zone), combine_local(next_date, time.min, zone)


def get_week_start(local_date: date, first_weekday: int) -> date:
    """Return the first date of the week of `local_date`; `first_weekday` 0 is Monday."""
    return local_date - timedelta(days=(local_date.weekday() - first_weekday) % 7)


def format_local_time(instant: datetime, zone: ZoneInfo) -> str:
    return f"{instant.astimezone(zone):%H:%M}"


def format_day(local_date: date) -> str:
    """Return "Mon 7 Dec", in the language that is active when the result is rendered."""
    return _format_lazily(local_date, "D j M")


def format_local_datetime(instant: datetime, zone: ZoneInfo) -> str:
    """Return "Mon 7 Dec 09:00", in the language that is active when the result is rendered."""
    return _format_lazily(instant.astimezone(zone), "D j M H:i")
