import uuid

import pytest

from shiftpin.checklists.tasks import sync_all_task_items
from shiftpin.checklists.tests.helpers import (
    EVERY_DAY,
    MONDAY,
    TUESDAY,
    WEDNESDAY,
    build_checklist,
    create_assignment,
    finish_task,
    get_due_dates,
    get_task_item,
    list_task_items,
    post_assignment,
)
from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import UserFactory


def test_each_assignee_gets_a_separate_task_item(admin_client, employee, other_employee):
    create_assignment(admin_client, employee, other_employee)

    assert get_task_item(employee)["id"] != get_task_item(other_employee)["id"]


def test_repeated_request_assigns_once(admin_client, employee):
    assignment_id = uuid.uuid4()
    create_assignment(admin_client, employee, id=assignment_id)

    response = post_assignment(admin_client, employee, id=assignment_id)

    assert (response.status_code, get_due_dates(employee)) == (200, [MONDAY])


def test_checklist_keeps_its_order(admin_client, employee):
    create_assignment(admin_client, employee, checklist=build_checklist("Gates", "Alarm", "Lights"))

    checklist = get_task_item(employee)["checklist"]

    assert [item["text"] for item in checklist] == ["Gates", "Alarm", "Lights"]


def test_task_without_checklist_gets_its_title_as_one_item(admin_client, employee):
    create_assignment(admin_client, employee, title="Return the lift")

    assert [item["text"] for item in get_task_item(employee)["checklist"]] == ["Return the lift"]


def test_repeats_are_created_seven_days_ahead_on_chosen_weekdays(admin_client, employee):
    create_assignment(admin_client, employee, repeat_weekdays=[0, 2])

    assert get_due_dates(employee) == [MONDAY, WEDNESDAY, "2026-12-14"]


def test_worker_extends_repeats_once(admin_client, employee, time_machine):
    create_assignment(admin_client, employee, repeat_weekdays=[2])
    time_machine.move_to("2026-12-09T00:01Z")

    sync_all_task_items()
    sync_all_task_items()

    assert get_due_dates(employee) == [WEDNESDAY, "2026-12-16"]


def test_repeats_run_from_start_to_end_date_inclusive(admin_client, employee):
    create_assignment(
        admin_client, employee, repeat_weekdays=EVERY_DAY, due_on=TUESDAY, end_date=WEDNESDAY
    )

    assert get_due_dates(employee) == [TUESDAY, WEDNESDAY]


def test_repeats_start_on_the_company_date(admin_client, company, employee):
    company.timezone = "America/Los_Angeles"
    company.save()

    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY, due_on="2026-12-01")

    assert get_due_dates(employee)[0] == "2026-12-06"


def test_new_assignment_notification_opens_the_first_task_item(admin_client, employee):
    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY)

    notification = employee.notifications.get()

    assert notification.title == "New task: Opening checks"
    assert notification.deep_link == f"/task-items/{get_task_item(employee)['id']}"


def test_distant_assignment_notifies_at_once_and_not_again(admin_client, employee, time_machine):
    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY, due_on="2027-01-04")
    time_machine.move_to("2027-01-01T06:00Z")

    sync_all_task_items()

    assert employee.notifications.get().created_at.date().isoformat() == MONDAY


@pytest.mark.parametrize(
    ("overrides", "expected_attr"),
    [
        ({"title": "  "}, "title"),
        ({"repeat_weekdays": [0], "end_date": "2026-12-06"}, "end_date"),
        ({"repeat_weekdays": [4], "end_date": TUESDAY}, "end_date"),
        ({"assignee_ids": []}, "assignee_ids"),
        ({"repeat_weekdays": [7]}, "repeat_weekdays.0"),
        ({"checklist": [{"text": ""}]}, "checklist.0.text"),
        ({"checklist": [{"text": "Door"}] * 201}, "checklist"),
    ],
)
def test_invalid_assignment_names_the_field(admin_client, employee, overrides, expected_attr):
    status_code, _, attr = get_error(post_assignment(admin_client, employee, **overrides))

    assert (status_code, attr) == (400, expected_attr)


def test_long_checklist_for_too_many_people_is_refused(admin_client, company):
    assignees = UserFactory.create_batch(101, company=company)

    response = post_assignment(admin_client, *assignees, checklist=[{"text": "Door"}] * 200)

    assert "at most 100 people" in response.json()["errors"][0]["detail"]


def test_assignee_of_another_company_is_refused(admin_client, other_company_admin):
    response = post_assignment(admin_client, other_company_admin)

    assert get_error(response) == (400, "does_not_exist", "assignee_ids")


def test_employee_cannot_assign(employee_client, employee):
    assert post_assignment(employee_client, employee).status_code == 403


def test_template_stores_its_checklist(admin_client):
    admin_client.post("/task-templates", {"title": "Van", "checklist": build_checklist("Tyres")})

    (template,) = admin_client.get("/task-templates").json()["results"]

    assert template["checklist"] == [{"text": "Tyres", "requires_photo": False}]


def test_active_since_includes_old_one_offs_until_they_are_finished(admin_client, employee):
    create_assignment(admin_client, employee, title="Open", due_on="2026-10-01")
    create_assignment(admin_client, employee, title="Finished on Monday", due_on="2026-10-02")
    finish_task(employee, "2026-10-02")

    assert len(list_task_items(employee, active_since=MONDAY)) == 2
    assert [item["title"] for item in list_task_items(employee, active_since=TUESDAY)] == ["Open"]


def test_worker_creates_what_exceeds_one_transaction(admin_client, employee, monkeypatch):
    monkeypatch.setattr("shiftpin.checklists.planning.MAX_INSERTED_CHECKLIST_ITEMS", 2)
    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY, end_date=WEDNESDAY)
    assert get_due_dates(employee) == [MONDAY, TUESDAY]

    sync_all_task_items()

    assert get_due_dates(employee) == [MONDAY, TUESDAY, WEDNESDAY]


def test_large_assignment_creates_everyones_first_due_date_at_once(
    admin_client, employee, other_employee, monkeypatch
):
    monkeypatch.setattr("shiftpin.checklists.planning.TARGET_INSERTED_CHECKLIST_ITEMS", 1)

    create_assignment(admin_client, employee, other_employee, repeat_weekdays=EVERY_DAY)

    assert (get_due_dates(employee), get_due_dates(other_employee)) == ([MONDAY], [MONDAY])
