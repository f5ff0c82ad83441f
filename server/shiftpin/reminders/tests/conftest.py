import pytest

from shiftpin.reminders.tasks import send_due_reminders
from shiftpin.scheduling.tests.factories import ShiftFactory, parse_instant


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(parse_instant("2026-12-07T06:00Z"), tick=False)


@pytest.fixture
def run_worker_at(time_machine):
    def run_worker(*instants):
        for instant in instants:
            time_machine.move_to(parse_instant(instant))
            send_due_reminders()

    return run_worker


@pytest.fixture
def shift(employee):
    """Monday 09:00 to 17:00, with a reminder at 08:00."""
    return ShiftFactory(
        user=employee, site__name="Harbour Tower", start="2026-12-07T09:00Z", reminder_min=60
    )
