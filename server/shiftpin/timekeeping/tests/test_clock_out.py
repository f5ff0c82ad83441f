import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.sites.tests.factories import SiteFactory
from shiftpin.timekeeping.tests.factories import TimeEntryFactory
from shiftpin.timekeeping.tests.phone import (
    OUTSIDE,
    edit_entry,
    get_flag_values,
    list_results,
    to_instant,
)


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"),
    [
        ("09:00:40", "17:00:39", 479),
        ("2026-10-24T22:00:00+01:00", "2026-10-25T06:00:00+00:00", 540),
        ("2026-03-28T22:00:00+00:00", "2026-03-29T06:00:00+01:00", 420),
    ],
)
def test_minutes_are_elapsed_time_rounded_down(phone, start, end, expected_minutes):
    assert phone.record_work(start, end)["minutes"] == expected_minutes


def test_clock_out_submits_entry(phone):
    phone.clock_in()

    out_event = phone.clock_out().json()

    entry = phone.get_entry()
    assert (entry["status"], entry["out_event_id"]) == ("submitted", out_event["id"])


def test_overnight_entry_belongs_to_its_start_day(phone):
    entry = phone.record_work("2026-12-06T20:00:00Z", "2026-12-07T04:00:00Z")

    assert (entry["work_date"], entry["minutes"]) == ("2026-12-06", 480)


def test_work_date_uses_company_time_zone(phone, company):
    company.timezone = "Pacific/Auckland"
    company.save()

    assert phone.record_work("20:00", "22:00")["work_date"] == "2026-12-08"


def test_touching_entries_both_count(phone):
    phone.record_work("07:00", "11:00")
    phone.record_work("11:00", "15:30")

    assert phone.client.get("/time-entries/summary").json()["paid_minutes"] == 510


def test_repeated_clock_out_changes_nothing(phone):
    phone.clock_in()
    out_event_id = phone.clock_out().json()["id"]
    entry = phone.get_entry()

    response = phone.clock_out("18:00", id=out_event_id)

    assert response.status_code == 200
    assert phone.get_entry() == entry


def test_clock_out_is_tested_against_site_that_admin_chose(phone, admin_client, company):
    entry_id = phone.clock_in().json()["time_entry_id"]
    new_site = SiteFactory(company=company, lat=OUTSIDE["lat"])
    edit_entry(admin_client, entry_id, site_id=new_site.id, job_id=None)

    assert phone.clock_out(**OUTSIDE).json()["inside_fence"] is True


def test_clock_out_requires_in_event_id(phone):
    assert get_error(phone.clock_out()) == (400, "required", "in_event_id")


def test_clock_out_cannot_close_entry_of_other_employee(phone, other_phone):
    other_phone.clock_in()

    response = phone.clock_out(in_event_id=other_phone.in_event_id)

    assert get_error(response) == (400, "does_not_exist", "in_event_id")


def test_backwards_clock_out_rejects_entry_at_its_start(phone):
    entry = phone.record_work("09:00", "08:00")

    assert (entry["status"], entry["end"]) == ("rejected", "2026-12-07T09:00:00Z")
    assert entry["flags"] == ["event_conflict"]


def test_overlapping_clock_out_rejects_entry(phone, employee):
    TimeEntryFactory(user=employee, start=to_instant("12:00"), end=to_instant("13:00"))

    entry = phone.record_work("09:00", "17:00")

    assert entry["status"] == "rejected"
    assert "event_conflict" in entry["flags"]


def test_conflicting_clock_out_notifies_employee_and_admins(phone, employee, admin):
    phone.record_work("09:00", "08:00")

    assert employee.notifications.get().kind == "entry_conflict"
    assert admin.notifications.get().title == "Hours of Dan Okafor on Mon 7 Dec need correcting"


def test_employee_can_clock_in_after_conflicting_clock_out(phone):
    phone.record_work("09:00", "08:00")

    assert phone.clock_in("08:05").status_code == 201


def test_empty_entry_overlaps_nothing(phone):
    phone.record_work("12:00", "12:00")

    assert phone.record_work("09:00", "17:00")["status"] == "submitted"


class TestEntryClosedByAdmin:
    @pytest.fixture(autouse=True)
    def _close_and_approve_entry(self, phone, admin_client):
        entry_id = phone.clock_in().json()["time_entry_id"]
        edit_entry(admin_client, entry_id, end=to_instant("15:00"))
        admin_client.post(f"/time-entries/{entry_id}/approve")

    def test_clock_out_is_attached_and_changes_no_minutes(self, phone):
        out_event = phone.clock_out("17:00").json()

        entry = phone.get_entry()
        assert entry["out_event_id"] == out_event["id"]
        assert (entry["status"], entry["minutes"]) == ("approved", 360)

    def test_disagreeing_clock_out_flags_entry_and_notifies_admins(self, phone, admin):
        phone.clock_out("17:00")

        assert "event_conflict" in phone.get_entry()["flags"]
        assert admin.notifications.get().kind == "entry_conflict"

    def test_agreeing_clock_out_raises_no_conflict(self, phone):
        phone.clock_out("15:00:30")

        assert "event_conflict" not in phone.get_entry()["flags"]

    def test_break_flags_entry_and_changes_no_minutes(self, phone):
        phone.take_break("12:00", "12:30")

        entry = phone.get_entry()
        assert entry["paid_minutes"] == 360
        assert "event_conflict" in entry["flags"]

    def test_break_notifies_admins_once(self, phone, admin):
        phone.take_break("12:00", "12:30")

        assert admin.notifications.count() == 1


class TestReportedEnd:
    NEXT_MORNING = "2026-12-08T08:55:00Z"

    @pytest.fixture(autouse=True)
    def _clock_in(self, phone):
        phone.clock_in()

    def report_end(self, phone, **fields):
        defaults = {"reported_end": to_instant("17:00"), "edit_reason": "Forgot to clock out"}
        return phone.clock_out(self.NEXT_MORNING, **{**defaults, **fields})

    def test_it_decides_minutes(self, phone):
        self.report_end(phone)

        assert phone.get_entry()["minutes"] == 480

    def test_it_counts_as_edit(self, phone):
        self.report_end(phone)

        entry = phone.get_entry()
        assert {"edited", "missing_clock_out"} <= set(entry["flags"])
        assert entry["edit_reason"] == "Forgot to clock out"

    def test_it_raises_no_outside_fence_alert(self, phone, admin_client):
        self.report_end(phone, **OUTSIDE)

        assert list_results(admin_client, "/alerts") == []

    def test_time_after_it_is_not_counted_as_off_site(self, phone):
        phone.send_positions([OUTSIDE] * 12, start_time="16:50")

        self.report_end(phone)

        assert get_flag_values(phone.get_entry())["left_site"] == 5

    def test_next_clock_in_can_follow(self, phone):
        self.report_end(phone)

        assert phone.clock_in(self.NEXT_MORNING).status_code == 201

    def test_it_requires_reason(self, phone):
        assert get_error(self.report_end(phone, edit_reason=" ")) == (
            400,
            "required",
            "edit_reason",
        )

    def test_it_cannot_follow_the_clock_out(self, phone):
        response = self.report_end(phone, reported_end="2026-12-08T09:00:00Z")

        assert get_error(response) == (400, "in_future", "reported_end")
