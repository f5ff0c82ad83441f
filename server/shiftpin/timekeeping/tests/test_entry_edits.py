import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.sites.tests.factories import (
    JobFactory,
)
from shiftpin.timekeeping.tests.factories import TimeEntryFactory
from shiftpin.timekeeping.tests.phone import (
    OUTSIDE,
    edit_entry,
    get_flag_values,
    list_results,
    to_instant,
)

INVALID_VALUES = [
    ({"edit_reason": "  "}, "edit_reason"),
    ({"end": to_instant("08:00")}, "end"),
    ({"start": to_instant("12:00"), "end": to_instant("12:00")}, "end"),
    ({"end": "2026-12-21T09:00:00Z"}, "end"),
    ({"end": None}, "end"),
    ({"start": "2026-12-07T09:00:00"}, "start"),
    ({"break_minutes": 481}, "break_minutes"),
    ({"break_minutes": -1}, "break_minutes"),
]


@pytest.fixture
def entry(employee, job):
    return TimeEntryFactory(
        user=employee,
        site=job.site,
        job=job,
        start=to_instant("09:00:40"),
        end=to_instant("17:00:39"),
        break_minutes=30,
    )


@pytest.fixture
def new_entry_body(employee, site):
    return {
        "user_id": employee.id,
        "site_id": site.id,
        "start": to_instant("09:00"),
        "end": to_instant("17:00"),
        "edit_reason": "Phone was flat",
    }


def list_revisions(client, entry_id):
    return list_results(client, f"/time-entries/{entry_id}/revisions")


class TestAdd:
    def test_employee_adds_missing_entry(self, employee_client, new_entry_body):
        entry = employee_client.post(
            "/time-entries", {**new_entry_body, "break_minutes": 45}
        ).json()

        assert (entry["status"], entry["flags"], entry["paid_minutes"]) == (
            "submitted",
            ["edited"],
            435,
        )

    def test_status_in_body_is_ignored(self, employee_client, new_entry_body):
        response = employee_client.post("/time-entries", {**new_entry_body, "status": "approved"})

        assert response.json()["status"] == "submitted"

    def test_it_writes_revision(self, admin_client, new_entry_body):
        entry = admin_client.post("/time-entries", new_entry_body).json()

        [revision] = list_revisions(admin_client, entry["id"])
        assert (revision["action"], revision["reason"], revision["old_values"]) == (
            "added",
            "Phone was flat",
            None,
        )

    def test_employee_cannot_add_for_other_employee(self, other_employee_client, new_entry_body):
        assert other_employee_client.post("/time-entries", new_entry_body).status_code == 403

    @pytest.mark.parametrize(("values", "expected_attr"), INVALID_VALUES)
    def test_invalid_value_is_refused(self, admin_client, new_entry_body, values, expected_attr):
        response = admin_client.post("/time-entries", {**new_entry_body, **values})

        status_code, _, attr = get_error(response)
        assert (status_code, attr) == (400, expected_attr)

    @pytest.mark.parametrize("other_end", [to_instant("20:00"), None])
    def test_overlap_is_refused(self, admin_client, employee, new_entry_body, other_end):
        TimeEntryFactory(user=employee, start=to_instant("16:59"), end=other_end)

        response = admin_client.post("/time-entries", new_entry_body)

        assert get_error(response) == (409, "entry_overlap", None)

    def test_job_of_other_site_is_refused(self, admin_client, company, new_entry_body):
        body = {**new_entry_body, "job_id": JobFactory(site__company=company).id}

        assert get_error(admin_client.post("/time-entries", body)) == (400, "invalid", "job_id")


class TestEdit:
    def test_other_fields_stay_exactly_as_they_were(self, admin_client, entry):
        edited = edit_entry(admin_client, entry.id, end=to_instant("18:00")).json()

        assert (edited["start"], edited["break_minutes"], edited["job_name"]) == (
            "2026-12-07T09:00:40Z",
            30,
            "Fit-out",
        )
        assert edited["paid_minutes"] == 509

    def test_revision_holds_who_why_and_both_values(self, admin_client, entry):
        edit_entry(admin_client, entry.id, end="2026-12-07T19:00:00+01:00")

        [revision] = list_revisions(admin_client, entry.id)
        assert (revision["author_name"], revision["reason"]) == ("Sam Carter", "Agreed by phone")
        assert revision["old_values"]["end"] == "2026-12-07T17:00:39Z"
        assert revision["new_values"]["end"] == "2026-12-07T18:00:00Z"

    def test_edit_by_admin_notifies_employee(self, admin_client, entry, employee):
        edit_entry(admin_client, entry.id, break_minutes=60)

        assert employee.notifications.get().title == "Your manager changed your hours on Mon 7 Dec"

    def test_new_start_moves_work_date(self, admin_client, entry):
        response = edit_entry(admin_client, entry.id, start="2026-12-06T23:00:00Z")

        assert response.json()["work_date"] == "2026-12-06"

    def test_new_time_zone_moves_no_work_date(self, admin_client, entry, company):
        company.timezone = "Pacific/Honolulu"
        company.save()

        response = edit_entry(admin_client, entry.id, start=entry.start, break_minutes=0)

        assert response.json()["work_date"] == "2026-12-07"

    def test_edit_without_change_raises_no_flag(self, admin_client, entry):
        assert edit_entry(admin_client, entry.id, break_minutes=30).json()["flags"] == []

    def test_reason_is_required(self, admin_client, entry):
        response = admin_client.patch(f"/time-entries/{entry.id}", {"break_minutes": 0})

        assert get_error(response) == (400, "required", "edit_reason")

    @pytest.mark.parametrize(("values", "expected_attr"), INVALID_VALUES)
    def test_invalid_value_changes_nothing(self, admin_client, entry, values, expected_attr):
        original = admin_client.get(f"/time-entries/{entry.id}").json()

        status_code, _, attr = get_error(edit_entry(admin_client, entry.id, **values))

        assert (status_code, attr) == (400, expected_attr)
        assert admin_client.get(f"/time-entries/{entry.id}").json() == original

    def test_overlap_is_refused(self, admin_client, entry, employee):
        TimeEntryFactory(user=employee, start=to_instant("18:00"))

        response = edit_entry(admin_client, entry.id, end=to_instant("18:01"))

        assert get_error(response) == (409, "entry_overlap", None)

    def test_stale_version_is_refused(self, admin_client, employee_client, entry):
        edit_entry(employee_client, entry.id, break_minutes=0)

        response = edit_entry(
            admin_client, entry.id, break_minutes=60, expected_updated_at=entry.updated_at
        )

        assert get_error(response) == (409, "entry_changed", None)

    @pytest.mark.parametrize("client_name", ["admin_client", "employee_client"])
    def test_approved_entry_is_locked(self, request, employee, client_name):
        entry = TimeEntryFactory(user=employee, status="approved")

        response = edit_entry(request.getfixturevalue(client_name), entry.id, break_minutes=5)

        assert get_error(response) == (409, "entry_locked", None)

    def test_other_employee_cannot_edit(self, other_employee_client, entry):
        assert edit_entry(other_employee_client, entry.id, break_minutes=0).status_code == 404

    def test_other_employee_cannot_read_revisions(self, other_employee_client, entry):
        assert other_employee_client.get(f"/time-entries/{entry.id}/revisions").status_code == 404


class TestCorrection:
    def test_it_resubmits_rejected_entry(self, employee_client, employee):
        entry = TimeEntryFactory(user=employee, status="rejected", review_comment="No break?")

        corrected = edit_entry(employee_client, entry.id, break_minutes=30).json()

        assert (corrected["status"], corrected["flags"], corrected["review_comment"]) == (
            "submitted",
            ["edited"],
            "",
        )

    def test_it_checks_overlap_even_with_unchanged_times(self, employee_client, employee, entry):
        rejected_entry = TimeEntryFactory(user=employee, status="rejected")

        response = edit_entry(employee_client, rejected_entry.id, break_minutes=30)

        assert get_error(response) == (409, "entry_overlap", None)

    def test_clocked_times_stay_beside_new_ones(self, phone):
        entry = phone.record_work("09:00", "17:00")

        corrected = edit_entry(phone.client, entry["id"], start=to_instant("08:00")).json()

        assert corrected["evidence"]["clock_events"][0]["at"] == "2026-12-07T09:00:00Z"


class TestOpenEntry:
    @pytest.fixture
    def entry(self, employee):
        return TimeEntryFactory(user=employee, start=to_instant("09:00"), end=None)

    def test_end_closes_it(self, admin_client, entry):
        closed = edit_entry(admin_client, entry.id, end=to_instant("15:00")).json()

        assert (closed["status"], closed["minutes"]) == ("submitted", 360)

    def test_new_start_leaves_it_open(self, admin_client, entry):
        response = edit_entry(admin_client, entry.id, start=to_instant("08:00"))

        assert response.json()["status"] == "open"

    def test_break_minutes_require_end(self, admin_client, entry):
        response = edit_entry(admin_client, entry.id, break_minutes=30)

        assert get_error(response) == (400, "required", "end")

    def test_employee_cannot_close_it_without_clocking_out(self, employee_client, entry):
        response = edit_entry(employee_client, entry.id, end=to_instant("15:00"))

        assert get_error(response) == (409, "entry_open", None)

    def test_time_after_its_end_is_not_counted_as_off_site(self, admin_client, phone):
        entry_id = phone.clock_in().json()["time_entry_id"]
        phone.send_positions([OUTSIDE] * 12, start_time="17:05")

        entry = edit_entry(admin_client, entry_id, end=to_instant("17:00")).json()

        assert get_flag_values(entry)["left_site"] == 0
