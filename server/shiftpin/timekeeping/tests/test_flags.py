import pytest

from shiftpin.timekeeping.tasks import flag_missing_clock_outs
from shiftpin.timekeeping.tests.phone import (
    INSIDE,
    NO_FIX,
    OUTSIDE,
    get_flag_values,
    to_instant,
)


def test_outside_fence_records_distance(phone):
    assert get_flag_values(phone.clock_in(**OUTSIDE).json()) == {"outside_fence": 500}


def test_entry_includes_flags_of_both_events(phone):
    phone.clock_in(is_mocked=True)
    phone.clock_out("09:10", **NO_FIX)

    assert phone.get_entry()["flags"] == ["no_location", "mock_location"]


def test_mocked_sample_flags_entry(phone):
    phone.clock_in()

    phone.send_positions([{**INSIDE, "is_mocked": True}])

    assert phone.get_entry()["flags"] == ["mock_location"]


@pytest.mark.parametrize(
    ("at", "device_time", "received_at", "expected_flag_values"),
    [
        ("09:00", "09:10", "09:10", {}),
        ("09:00", "09:10:01", "09:10:01", {"late_sync": 10}),
        ("09:00", "12:00", "12:00", {"late_sync": 180}),
        ("09:00", "09:00", "09:02", {}),
        ("09:00", "09:00", "09:09", {"clock_skew": -9}),
        ("09:30", "09:30", "09:00", {"late_sync": 30, "clock_skew": 30}),
        ("09:05", "09:00", "09:00", {"clock_skew": 5}),
    ],
)
def test_timing_flags(phone, at, device_time, received_at, expected_flag_values):
    event = phone.clock_in(at, device_time=to_instant(device_time), received_at=received_at).json()

    assert get_flag_values(event) == expected_flag_values


def test_late_arrival_never_rewrites_at(phone):
    phone.clock_in("09:00", received_at="18:00")
    phone.clock_out("17:00", received_at="18:00")

    assert phone.get_entry()["minutes"] == 480


def test_entry_keeps_greater_value_of_repeated_flag(phone):
    phone.clock_in("09:00", received_at="10:00")
    phone.clock_out("09:20", received_at="10:00")

    assert get_flag_values(phone.get_entry()) == {"late_sync": 60}


@pytest.mark.parametrize(("end", "expected"), [("10:00", {}), ("10:01", {"tracking_gap": 31})])
def test_tracking_gap_needs_more_than_30_minutes_without_sample(phone, end, expected):
    phone.clock_in("09:00")
    phone.send_positions([INSIDE], start_time="09:30")

    phone.clock_out(end)

    assert get_flag_values(phone.get_entry()) == expected


def test_break_is_no_tracking_gap(phone):
    phone.clock_in("09:00")
    phone.take_break("09:10", "10:10")

    phone.clock_out("10:20")

    assert phone.get_entry()["flags"] == []


@pytest.mark.parametrize(("end", "expected"), [("10:40", {}), ("10:41", {"long_break": 91})])
def test_long_break_needs_more_than_90_minutes(phone, end, expected):
    phone.clock_in("09:00")

    phone.take_break("09:10", end)

    assert get_flag_values(phone.get_entry()) == expected


def test_break_that_clock_out_ends_can_be_long(phone):
    phone.clock_in("09:00")
    phone.send_activity("break", "09:10")

    phone.clock_out("12:10")

    assert get_flag_values(phone.get_entry()) == {"long_break": 180}


@pytest.mark.parametrize(
    ("now", "expected_flags"),
    [("2026-12-08T01:00:00Z", []), ("2026-12-08T01:00:01Z", ["missing_clock_out"])],
)
def test_worker_flags_entry_open_for_more_than_16_hours(phone, time_machine, now, expected_flags):
    phone.clock_in("09:00")
    time_machine.move_to(now, tick=False)

    flag_missing_clock_outs()

    assert phone.get_entry()["flags"] == expected_flags


def test_timely_offline_clock_out_clears_missing_clock_out(phone):
    phone.clock_in("09:00")
    flag_missing_clock_outs()

    phone.clock_out("09:20", received_at="2026-12-20T12:00:00Z")

    assert phone.get_entry()["flags"] == ["late_sync"]
