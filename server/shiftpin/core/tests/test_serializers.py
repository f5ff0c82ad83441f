import pytest
from rest_framework.exceptions import ValidationError

from shiftpin.core.serializers import CalendarDateField, FiniteFloatField, InstantField


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        (InstantField(), "2026-12-07T09:00:00", "missing_offset"),
        (InstantField(), "2026-12-07", "missing_offset"),
        (InstantField(), "9999-01-01T00:00:00Z", "year_out_of_range"),
        (InstantField(), "0001-01-01T00:00:00+14:00", "overflow"),
        (CalendarDateField(), "0001-01-01", "year_out_of_range"),
        (FiniteFloatField(), "NaN", "invalid"),
        (FiniteFloatField(), "-inf", "invalid"),
        (FiniteFloatField(), True, "invalid"),
    ],
)
def test_invalid_value_is_refused(field, value, expected_code):
    with pytest.raises(ValidationError) as error:
        field.run_validation(value)

    assert error.value.get_codes() == [expected_code]


def test_instant_is_returned_in_utc():
    field = InstantField()

    instant = field.run_validation("2026-12-07T09:00:00+02:00")

    assert field.to_representation(instant) == "2026-12-07T07:00:00Z"
