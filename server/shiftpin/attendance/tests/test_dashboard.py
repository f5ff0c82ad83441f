import pytest
import time_machine

from shiftpin.attendance.tests.entries import create_entry
from shiftpin.leave.tests.factories import ApprovedLeaveFactory, LeaveRequestFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture
def get_dashboard(admin_client):
    def send_request(now, **query):
        with time_machine.travel(now, tick=False):
            return admin_client.get("/dashboard", query).json()

    return send_request


@pytest.fixture
def get_statuses(get_dashboard):
    """Return the names of the dashboard's lists that have a row."""

    def send_request(now, **query):
        dashboard = get_dashboard(now, **query)
        return {name for name, rows in dashboard.items() if name != "date" and rows}

    return send_request


def test_clock_in_at_the_end_of_grace_is_on_time(get_statuses, shift):
    create_entry(shift, "09:05:00")

    assert get_statuses("2026-12-07T10:00Z") == {"working"}


def test_clock_in_one_second_after_grace_is_late_and_working(get_statuses, shift):
    create_entry(shift, "09:05:01")

    assert get_statuses("2026-12-07T10:00Z") == {"working", "late"}


def test_late_minutes_count_from_the_shift_start(get_dashboard, shift):
    create_entry(shift, "09:07:40")

    assert get_dashboard("2026-12-07T10:00Z")["late"][0]["minutes"] == 7


@pytest.mark.parametrize(
    ("now", "expected_statuses"),
    [
        ("2026-12-07T09:05:00Z", set()),
        ("2026-12-07T09:05:01Z", {"not_arrived"}),
        ("2026-12-07T16:59:59Z", {"not_arrived"}),
        ("2026-12-07T17:00:00Z", {"absent"}),
    ],
)
def test_status_without_a_clock_in_follows_the_time(get_statuses, shift, now, expected_statuses):
    assert get_statuses(now) == expected_statuses


def test_clock_out_before_the_end_is_early_leave(get_dashboard, shift):
    create_entry(shift, "09:00", "16:30")

    assert get_dashboard("2026-12-07T16:45Z")["early_leave"][0]["minutes"] == 30


def test_clock_out_at_the_end_is_not_early_leave(get_statuses, shift):
    create_entry(shift, "09:00", "17:00")

    assert get_statuses("2026-12-07T18:00Z") == set()


def test_clocking_in_again_is_neither_late_nor_early_leave(get_statuses, shift):
    create_entry(shift, "09:00", "12:00")
    create_entry(shift, "13:00")

    assert get_statuses("2026-12-07T14:00Z") == {"working"}


def test_early_leave_uses_the_last_clock_out(get_dashboard, shift):
    create_entry(shift, "09:00", "12:00")
    create_entry(shift, "13:00", "16:00")

    assert [row["minutes"] for row in get_dashboard("2026-12-07T18:00Z")["early_leave"]] == [60]


def test_overlapping_entry_counts_without_naming_the_shift(get_statuses, shift):
    create_entry(shift, "09:30", "17:00", shift=None)

    assert get_statuses("2026-12-07T18:00Z") == {"late"}


def test_clock_in_after_the_end_is_absent(get_statuses, shift):
    create_entry(shift, "17:10", "17:30")

    assert get_statuses("2026-12-07T18:00Z") == {"absent"}


def test_rejected_manual_entry_does_not_count(get_statuses, shift):
    create_entry(shift, "09:00", "17:00", status="rejected")

    assert get_statuses("2026-12-07T18:00Z") == {"absent"}


def test_two_shifts_in_one_day_are_evaluated_separately(get_dashboard, employee, shift):
    evening_shift = ShiftFactory(user=employee, start="2026-12-07T19:00Z", end="2026-12-07T21:00Z")
    create_entry(shift, "09:00", "17:00")

    dashboard = get_dashboard("2026-12-07T22:00Z")

    assert [row["shift_id"] for row in dashboard["absent"]] == [str(evening_shift.id)]


def test_clocking_in_to_a_second_shift_keeps_the_early_leave(get_statuses, employee, shift):
    evening_shift = ShiftFactory(user=employee, start="2026-12-07T19:00Z")
    create_entry(shift, "09:00", "16:00")
    create_entry(evening_shift, "19:00")

    assert get_statuses("2026-12-07T20:00Z") == {"working", "early_leave"}


def test_night_shift_is_still_shown_after_midnight(get_statuses, night_shift):
    create_entry(night_shift, "22:20")

    assert get_statuses("2026-12-08T02:00Z") == {"working", "late"}


def test_missed_night_shift_is_absent_the_next_morning(get_statuses, night_shift):
    assert get_statuses("2026-12-08T07:00Z") == {"absent"}


def test_forgotten_clock_out_does_not_cover_the_next_days_shift(get_statuses, employee, shift):
    create_entry(shift, "09:00")
    ShiftFactory(user=employee, start="2026-12-08T09:00Z")

    assert get_statuses("2026-12-08T10:00Z") == {"working", "not_arrived"}


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_unpublished_shift_is_ignored(get_statuses, employee, status):
    ShiftFactory(user=employee, start="2026-12-07T09:00Z", status=status)

    assert get_statuses("2026-12-07T18:00Z") == set()


def test_leave_approved_afterwards_is_not_absent(get_statuses, admin_client, employee, shift):
    leave_request = LeaveRequestFactory(user=employee, start_date="2026-12-07")
    with time_machine.travel("2026-12-09T09:00Z"):
        admin_client.post(f"/leave-requests/{leave_request.id}/approve")

    assert get_statuses("2026-12-09T10:00Z", date="2026-12-07") == {"on_leave"}


@pytest.mark.parametrize(
    ("now", "expected_statuses"),
    [("2026-12-07T23:00Z", {"not_arrived"}), ("2026-12-08T07:00Z", {"on_leave"})],
)
def test_night_shift_is_due_until_leave_starts(
    get_statuses, employee, night_shift, now, expected_statuses
):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-08")

    assert get_statuses(now) == expected_statuses


def test_night_shift_that_starts_on_leave_is_not_absent(get_statuses, employee, night_shift):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-07")

    assert get_statuses("2026-12-08T07:00Z") == set()


def test_pending_leave_is_absent(get_statuses, employee, shift):
    LeaveRequestFactory(user=employee, start_date="2026-12-07")

    assert get_statuses("2026-12-07T18:00Z") == {"absent"}


def test_site_filter_keeps_that_sites_rows(get_statuses, shift):
    create_entry(shift, "09:30")

    assert get_statuses("2026-12-07T10:00Z", site_id=shift.site_id) == {"working", "late"}


def test_site_filter_omits_other_sites(get_statuses, company, other_employee, shift):
    create_entry(shift, "09:30")
    ApprovedLeaveFactory(user=other_employee, start_date="2026-12-07")

    assert get_statuses("2026-12-07T10:00Z", site_id=SiteFactory(company=company).id) == set()


def test_default_date_is_in_the_companys_time_zone(get_dashboard, company):
    company.timezone = "Australia/Sydney"
    company.save()

    assert get_dashboard("2026-12-07T20:00Z")["date"] == "2026-12-08"


def test_employee_cannot_see_the_dashboard(employee_client):
    assert employee_client.get("/dashboard").status_code == 403


def test_other_companys_attendance_is_not_shown(get_statuses):
    create_entry(ShiftFactory(start="2026-12-07T09:00Z"), "09:30")
    ApprovedLeaveFactory(start_date="2026-12-07")

    assert get_statuses("2026-12-07T10:00Z") == set()


@pytest.mark.parametrize("row_count", [1, 15])
def test_query_count_is_constant(get_dashboard, company, row_count, django_assert_num_queries):
    for shift in ShiftFactory.create_batch(row_count, user__company=company):
        create_entry(shift, "09:30")
    ApprovedLeaveFactory.create_batch(row_count, user__company=company)
    # The first request also updates the admin's last_synced_at.
    get_dashboard("2026-12-07T10:00Z")

    with django_assert_num_queries(8):
        get_dashboard("2026-12-07T10:00Z")
