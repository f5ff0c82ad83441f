from types import SimpleNamespace

import pytest
from rest_framework.exceptions import ValidationError

from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.companies.models import User


class CreatedAtFilterSet(DateRangeFilterSet):
    date_field = "created_at"


def build_filter_set(user, **query):
    return CreatedAtFilterSet(query, User.objects.all(), request=SimpleNamespace(user=user))


@pytest.mark.parametrize(
    ("created_at", "expected_count"),
    [
        ("2026-06-30T22:59:59Z", 0),
        ("2026-06-30T23:00:00Z", 1),
        ("2026-07-01T22:59:59Z", 1),
        ("2026-07-01T23:00:00Z", 0),
    ],
)
def test_dates_are_inclusive_days_in_the_company_zone(admin, created_at, expected_count):
    User.objects.update(created_at=created_at)

    filter_set = build_filter_set(admin, start_date="2026-07-01", end_date="2026-07-01")

    assert filter_set.qs.count() == expected_count


def test_year_9999_is_refused(admin):
    assert list(build_filter_set(admin, end_date="9999-12-31").errors) == ["end_date"]


def test_reversed_range_is_refused(admin):
    with pytest.raises(ValidationError, match="end_date"):
        build_filter_set(admin, start_date="2026-07-02", end_date="2026-07-01").qs.count()
