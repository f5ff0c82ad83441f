import uuid

import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.sites.tests.factories import (
    JobFactory,
    JobTaskFactory,
    SiteFactory,
)
from shiftpin.timekeeping.tests.phone import (
    edit_entry,
    list_results,
    to_instant,
)


def get_task_minutes(entry):
    return {total["task_name"]: total["paid_minutes"] for total in entry["task_totals"]}


@pytest.fixture
def painting_task(job):
    return JobTaskFactory(job=job, name="Painting")


@pytest.fixture(autouse=True)
def framing_task(phone, job):
    task = JobTaskFactory(job=job, name="Framing")
    phone.clock_in("09:00", task_id=task.id)
    return task


def test_break_is_unpaid(phone):
    phone.take_break("12:00", "12:30")
    phone.clock_out("17:00")

    entry = phone.get_entry()
    assert (entry["minutes"], entry["break_minutes"], entry["paid_minutes"]) == (480, 30, 450)


def test_clock_out_ends_running_break(phone):
    phone.send_activity("break", "16:40")
    phone.clock_out("17:00")

    assert phone.get_entry()["break_minutes"] == 20


def test_second_break_start_does_not_restart_break(phone):
    phone.send_activity("break", "12:00")
    phone.take_break("12:10", "12:30")

    assert phone.get_entry()["evidence"]["breaks"] == [
        {"start": "2026-12-07T12:00:00Z", "end": "2026-12-07T12:30:00Z"}
    ]


def test_events_apply_in_at_order(phone):
    phone.send_activity("work", "12:30")
    phone.send_activity("break", "12:00")
    phone.clock_out("17:00")

    assert phone.get_entry()["break_minutes"] == 30


def test_event_that_runs_backwards_flags_entry(phone):
    phone.take_break("12:00", "11:30")

    assert phone.get_entry()["flags"] == ["event_conflict"]


def test_switch_shares_minutes_among_tasks(phone, painting_task):
    phone.send_activity("work", "11:00", task_id=painting_task.id)
    phone.take_break("12:00", "12:30")
    phone.clock_out("17:00")

    assert get_task_minutes(phone.get_entry()) == {"Framing": 120, "Painting": 330}


def test_task_minutes_add_up_after_rounding(phone, painting_task):
    phone.send_activity("work", "09:10:50", task_id=painting_task.id)
    phone.clock_out("09:21:25")

    assert get_task_minutes(phone.get_entry()) == {"Framing": 11, "Painting": 10}


def test_edit_of_task_moves_all_of_its_minutes(phone, admin_client, framing_task, painting_task):
    phone.send_activity("work", "10:00", task_id=painting_task.id)
    phone.send_activity("work", "11:00", task_id=framing_task.id)
    entry_id = phone.clock_out("12:00").json()["time_entry_id"]
    tiling_task = JobTaskFactory(job=phone.job, name="Tiling")

    entry = edit_entry(admin_client, entry_id, task_id=tiling_task.id).json()

    assert get_task_minutes(entry) == {"Tiling": 120, "Painting": 60}


def test_edit_of_site_drops_tasks_of_old_site(phone, admin_client, company, painting_task):
    phone.send_activity("work", "10:00", task_id=painting_task.id)
    entry_id = phone.clock_out("12:00").json()["time_entry_id"]
    new_site = SiteFactory(company=company)

    response = edit_entry(admin_client, entry_id, site_id=new_site.id, job_id=None, task_id=None)

    assert get_task_minutes(response.json()) == {None: 180}


def test_switch_to_job_of_other_site_is_refused(phone, company):
    response = phone.send_activity("work", "11:00", job_id=JobFactory(site__company=company).id)

    assert get_error(response) == (400, "invalid", "job_id")


def test_repeated_id_is_stored_once(phone):
    event_id = uuid.uuid4()

    responses = [phone.send_activity("break", "12:00", id=event_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert len(phone.get_entry()["activity_events"]) == 1


def test_other_employee_cannot_start_break(phone, other_phone):
    response = other_phone.send_activity("break", "12:00", in_event_id=phone.in_event_id)

    assert get_error(response) == (400, "does_not_exist", "in_event_id")


def test_list_holds_what_phone_needs_to_resume_entry(phone, framing_task):
    phone.send_activity("break", "12:00")

    [entry] = list_results(phone.client, "/time-entries", status="open")

    assert (entry["in_event_id"], entry["task_id"]) == (phone.in_event_id, str(framing_task.id))
    assert [event["kind"] for event in entry["activity_events"]] == ["break"]


def test_entry_closed_by_admin_keeps_recorded_break(phone, admin_client):
    phone.take_break("12:00", "12:30")

    entry = edit_entry(admin_client, phone.get_entry()["id"], end=to_instant("17:00")).json()

    assert entry["paid_minutes"] == 450


def test_late_break_that_admin_already_entered_raises_no_conflict(phone, admin_client):
    edit_entry(admin_client, phone.get_entry()["id"], end=to_instant("17:00"), break_minutes=30)

    phone.take_break("12:00", "12:30")

    assert "event_conflict" not in phone.get_entry()["flags"]


def test_late_end_of_break_that_ran_to_clock_out_flags_entry(phone):
    phone.send_activity("break", "12:00")
    phone.clock_out("13:15")

    phone.send_activity("work", "12:30")

    assert "event_conflict" in phone.get_entry()["flags"]


def test_late_break_before_recorded_break_flags_entry(phone):
    phone.take_break("12:00", "12:30")
    phone.clock_out("17:00")

    phone.take_break("10:00", "10:20")

    assert "event_conflict" in phone.get_entry()["flags"]


def test_late_break_on_flagged_and_approved_entry_notifies_admins(phone, admin, admin_client):
    phone.send_activity("work", "08:55")
    entry_id = phone.clock_out("17:00").json()["time_entry_id"]
    approved_entry = admin_client.post(f"/time-entries/{entry_id}/approve").json()

    phone.take_break("12:00", "12:30")

    assert "event_conflict" in approved_entry["flags"]
    assert admin.notifications.get().kind == "entry_conflict"


def test_late_switch_during_work_raises_no_conflict(phone, painting_task):
    phone.take_break("12:00", "12:30")
    phone.clock_out("17:00")

    phone.send_activity("work", "14:00", task_id=painting_task.id)

    assert "event_conflict" not in phone.get_entry()["flags"]
