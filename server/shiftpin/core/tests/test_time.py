from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import translation

from shiftpin.core.time import (
    combine_local,
    format_local_datetime,
    get_day_bounds,
    get_local_date,
    get_week_start,
)

LONDON = ZoneInfo("Europe/London")
NEW_YORK = ZoneInfo("America/New_York")


def test_local_date_follows_the_zone():
    assert get_local_date(datetime.fromisoformat("2027-03-14T03:00Z"), NEW_YORK) == date(
        2027, 3, 13
    )


@pytest.mark.parametrize(
    ("local_date", "local_time", "expected"),
    [
        pytest.param(date(2027, 3, 13), time(7, 30), "2027-03-13T12:30Z", id="standard time"),
        pytest.param(date(2027, 3, 14), time(7, 30), "2027-03-14T11:30Z", id="daylight time"),
        pytest.param(date(2027, 3, 14), time(2, 30), "2027-03-14T07:30Z", id="skipped time"),
        pytest.param(date(2027, 11, 7), time(1, 30), "2027-11-07T05:30Z", id="repeated time"),
    ],
)
def test_wall_clock_time_converts_to_one_instant(local_date, local_time, expected):
    assert combine_local(local_date, local_time, NEW_YORK) == datetime.fromisoformat(expected)


@pytest.mark.parametrize(
    ("local_date", "expected_hours"),
    [(date(2026, 3, 29), 23), (date(2026, 6, 1), 24), (date(2026, 10, 25), 25)],
)
def test_day_length_follows_daylight_saving(local_date, expected_hours):
    start, end = get_day_bounds(local_date, LONDON)

    assert end - start == timedelta(hours=expected_hours)


@pytest.mark.parametrize(
    ("first_weekday", "expected"), [(0, date(2026, 11, 30)), (6, date(2026, 12, 6))]
)
def test_week_of_a_sunday_starts_on_the_first_weekday(first_weekday, expected):
    assert get_week_start(date(2026, 12, 6), first_weekday) == expected


def test_formatted_datetime_uses_the_language_at_rendering():
    text = format_local_datetime(datetime.fromisoformat("2026-12-07T14:00Z"), NEW_YORK)

    with translation.override("es"):
        assert str(text).lower() == "lun 7 dic 09:00"


def test_zone_rules_include_the_changes_of_2026():
    instant = combine_local(date(2027, 1, 15), time(9), ZoneInfo("America/Vancouver"))

    assert instant == datetime.fromisoformat("2027-01-15T16:00Z")
