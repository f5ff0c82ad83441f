import pytest

from shiftpin.scheduling.tests.factories import ShiftFactory


@pytest.fixture
def shift(employee):
    """Monday from 09:00 to 17:00, in a company with 5 minutes' grace."""
    return ShiftFactory(user=employee, start="2026-12-07T09:00Z", end="2026-12-07T17:00Z")


@pytest.fixture
def night_shift(employee):
    return ShiftFactory(user=employee, start="2026-12-07T22:00Z", end="2026-12-08T06:00Z")
