import pytest

from shiftpin.leave.tests.factories import ApprovedLeaveFactory
from shiftpin.reminders.tests.helpers import (
    get_reminder_times,
    get_sent_keys,
    list_reminders,
    register_phone,
)
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.timekeeping.tests.factories import TimeEntryFactory


def test_shift_has_a_start_and_a_clock_out_reminder(employee, shift):
    reminders = [(reminder["kind"], reminder["at"]) for reminder in list_reminders(employee)]

    assert reminders == [("shift", "2026-12-07T08:00:00Z"), ("clock_out", "2026-12-07T17:15:00Z")]


@pytest.mark.parametrize("overrides", [{"status": "draft"}, {"reminder_min": None}])
def test_draft_or_reminderless_shift_has_no_start_reminder(employee, overrides):
    ShiftFactory(user=employee, **overrides)

    assert list_reminders(employee, "shift") == []


def test_reminder_min_of_zero_reminds_at_the_start(employee, run_worker_at):
    shift = ShiftFactory(user=employee, reminder_min=0)

    run_worker_at("2026-12-07T08:59:55Z", "2026-12-07T09:00:10Z")

    assert get_sent_keys(employee) == [f"shift:{shift.id}:2026-12-07T09:00:00Z"]


def test_moved_shift_gets_a_new_reminder(admin_client, employee, shift, run_worker_at):
    register_phone(employee)
    admin_client.patch(f"/shifts/{shift.id}", {"start": "2026-12-07T11:00:00Z"})

    run_worker_at("2026-12-07T08:00Z", "2026-12-07T10:00Z")

    assert get_sent_keys(employee) == [f"shift:{shift.id}:2026-12-07T10:00:00Z"]


def test_cancelled_shift_does_not_remind(admin_client, employee, shift, run_worker_at):
    admin_client.delete(f"/shifts/{shift.id}")

    run_worker_at("2026-12-07T08:00Z")

    assert get_sent_keys(employee) == []


def test_shift_during_approved_leave_does_not_remind(employee, shift):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-07", end_date="2026-12-07")

    assert get_reminder_times(employee, "shift") == []


def test_early_clock_in_skips_the_start_reminder(employee, shift, run_worker_at):
    TimeEntryFactory(user=employee, shift=shift, start="2026-12-07T07:50Z", end=None)

    run_worker_at("2026-12-07T08:00Z")

    assert get_sent_keys(employee) == []


def test_open_entry_is_reminded_15_minutes_after_the_shift(employee, shift, run_worker_at):
    TimeEntryFactory(user=employee, start="2026-12-07T09:00Z", end=None)

    run_worker_at("2026-12-07T17:14:59Z", "2026-12-07T17:15Z", "2026-12-07T17:30Z")

    assert get_sent_keys(employee) == [f"clock_out:{shift.id}:2026-12-07T17:15:00Z"]


def test_clock_out_prevents_its_reminder(employee, shift, run_worker_at):
    TimeEntryFactory(user=employee, shift=shift, end="2026-12-07T17:05Z")

    run_worker_at("2026-12-07T17:15Z")

    assert get_sent_keys(employee) == []


@pytest.mark.parametrize("clock_in_time", ["2026-12-07T16:58Z", "2026-12-07T17:02Z"])
def test_entry_for_the_following_shift_is_not_reminded(
    employee, shift, run_worker_at, clock_in_time
):
    next_shift = ShiftFactory(user=employee, start="2026-12-07T17:00Z")
    TimeEntryFactory(user=employee, shift=next_shift, start=clock_in_time, end=None)

    run_worker_at("2026-12-07T17:15Z")

    assert get_sent_keys(employee) == []


def test_admin_reminder_opens_the_clock_instead_of_the_dashboard(admin):
    ShiftFactory(user=admin)

    assert list_reminders(admin)[0]["deep_link"] == "/my-clock"
