import pytest
import time_machine

from shiftpin.attendance.tasks import raise_missed_clock_in_alerts
from shiftpin.attendance.tests.entries import create_entry
from shiftpin.leave.tests.factories import ApprovedLeaveFactory
from shiftpin.scheduling.tests.factories import ShiftFactory


def run_task(now):
    with time_machine.travel(now, tick=False):
        raise_missed_clock_in_alerts()


@pytest.fixture
def list_alerts(admin_client):
    return lambda: admin_client.get("/alerts", {"kind": "missed_clock"}).json()["results"]


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [("2026-12-07T09:19:59Z", 0), ("2026-12-07T09:20:00Z", 1), ("2026-12-08T09:21:00Z", 0)],
)
def test_alert_is_due_for_a_day_from_15_minutes_after_grace(
    list_alerts, shift, now, expected_count
):
    run_task(now)

    assert len(list_alerts()) == expected_count


def test_admins_are_notified_once(admin, shift):
    run_task("2026-12-07T09:20Z")
    run_task("2026-12-07T09:21Z")

    assert admin.notifications.get().title == "Dan Okafor has not clocked in"


def test_alert_raised_after_downtime_shows_when_it_was_due(list_alerts, shift):
    run_task("2026-12-07T13:00Z")

    assert list_alerts()[0]["at"] == "2026-12-07T09:20:00Z"


def test_clock_in_to_a_job_prevents_the_alert(list_alerts, shift):
    create_entry(shift, "09:10", shift=None)

    run_task("2026-12-07T09:30Z")

    assert list_alerts() == []


def test_approved_leave_prevents_the_alert(list_alerts, employee, shift):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-07")

    run_task("2026-12-07T09:30Z")

    assert list_alerts() == []


def test_leave_from_the_next_day_does_not_prevent_the_alert(list_alerts, employee, night_shift):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-08")

    run_task("2026-12-07T22:30Z")

    assert len(list_alerts()) == 1


def test_postponed_shift_that_is_missed_again_raises_another_alert(
    list_alerts, admin_client, shift
):
    run_task("2026-12-07T09:30Z")
    admin_client.patch(f"/shifts/{shift.id}", {"start": "2026-12-07T13:00Z"})

    run_task("2026-12-07T13:30Z")

    assert len(list_alerts()) == 2


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_unpublished_shift_raises_no_alert(list_alerts, employee, status):
    ShiftFactory(user=employee, start="2026-12-07T09:00Z", status=status)

    run_task("2026-12-07T09:30Z")

    assert list_alerts() == []


def test_offline_clock_in_resolves_the_alert(list_alerts, shift):
    run_task("2026-12-07T09:30Z")

    create_entry(shift, "08:58")

    assert list_alerts()[0]["resolved"] is True


def test_previous_days_open_entry_does_not_resolve_the_alert(list_alerts, employee, shift):
    create_entry(shift, "09:00")
    ShiftFactory(user=employee, start="2026-12-08T09:00Z")

    run_task("2026-12-08T09:30Z")

    assert list_alerts()[0]["resolved"] is False
