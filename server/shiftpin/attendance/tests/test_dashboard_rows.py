import pytest

from shiftpin.attendance.tests.entries import create_entry
from shiftpin.leave.tests.factories import ApprovedLeaveFactory


@pytest.fixture(autouse=True)
def _set_time_after_the_shift(time_machine):
    time_machine.move_to("2026-12-07T18:00Z")


def test_row_describes_its_person_shift_and_entry(admin_client, employee, shift):
    employee.mobile = "+44 20 7946 0100"
    employee.save()
    entry = create_entry(shift, "09:00", "16:30")

    assert admin_client.get("/dashboard").json()["early_leave"] == [
        {
            "user_id": str(employee.id),
            "user_name": "Dan Okafor",
            "mobile": "+442079460100",
            "site_name": shift.site.name,
            "shift_id": str(shift.id),
            "shift_start": "2026-12-07T09:00:00Z",
            "shift_end": "2026-12-07T17:00:00Z",
            "time_entry_id": str(entry.id),
            "time_entry_start": "2026-12-07T09:00:00Z",
            "time_entry_end": "2026-12-07T16:30:00Z",
            "leave_request_id": None,
            "leave_end_date": None,
            "minutes": 30,
        }
    ]


def test_leave_row_has_its_request_and_end_date(admin_client, employee):
    leave = ApprovedLeaveFactory(user=employee, start_date="2026-12-07", end_date="2026-12-09")

    [row] = admin_client.get("/dashboard").json()["on_leave"]

    assert (row["leave_request_id"], row["leave_end_date"]) == (str(leave.id), "2026-12-09")


def test_entry_that_ends_before_the_shift_that_it_names_still_counts(admin_client, shift):
    create_entry(shift, "08:30", "08:45")

    assert admin_client.get("/dashboard").json()["absent"] == []
