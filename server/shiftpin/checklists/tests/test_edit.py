import uuid

import pytest

from shiftpin.checklists.tasks import sync_all_task_items
from shiftpin.checklists.tests.helpers import (
    EVERY_DAY,
    FRIDAY,
    MONDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    build_checklist,
    create_assignment,
    edit_assignment,
    finish_task,
    get_due_dates,
    get_task_item,
    post_event,
    stop_assignment,
)
from shiftpin.companies.tests.clients import get_error


@pytest.fixture
def assignment(admin_client, employee):
    return create_assignment(
        admin_client,
        employee,
        repeat_weekdays=EVERY_DAY,
        end_date=WEDNESDAY,
        checklist=build_checklist("Gates", "Alarm"),
    )


def get_texts(task_item):
    return [item["text"] for item in task_item["checklist"]]


def test_edit_changes_task_items_that_are_not_yet_due(admin_client, employee, assignment):
    edit_assignment(admin_client, assignment, title="Open up", checklist=build_checklist("Doors"))

    task_item = get_task_item(employee, TUESDAY)

    assert (task_item["title"], get_texts(task_item)) == ("Open up", ["Doors"])


def test_successive_edits_keep_repeated_texts_in_order(admin_client, employee, assignment):
    edit_assignment(admin_client, assignment, checklist=build_checklist("Alarm", "Gates", "Alarm"))
    expected_texts = ["Doors", "Alarm", "Alarm", "Lights"]

    edit_assignment(admin_client, assignment, checklist=build_checklist(*expected_texts))

    assert get_texts(get_task_item(employee, TUESDAY)) == expected_texts


def test_edit_leaves_a_due_task_item_unchanged(admin_client, employee, assignment):
    expected_item = get_task_item(employee)

    edit_assignment(admin_client, assignment, title="Open up", checklist=build_checklist("Doors"))

    assert get_task_item(employee) == expected_item


def test_reworded_item_gets_a_new_id(admin_client, employee, assignment):
    original_id = get_task_item(employee, TUESDAY)["checklist"][1]["id"]

    edit_assignment(admin_client, assignment, checklist=build_checklist("Gates", "Fire alarm"))

    assert get_task_item(employee, TUESDAY)["checklist"][1]["id"] != original_id


def test_reordered_item_keeps_its_id_and_tick(admin_client, employee, assignment):
    gates_item = get_task_item(employee, TUESDAY)["checklist"][0]
    post_event(employee, gates_item)

    edit_assignment(admin_client, assignment, checklist=build_checklist("Alarm", "Gates"))

    moved_item = get_task_item(employee, TUESDAY)["checklist"][1]
    assert (moved_item["id"], moved_item["done"]) == (gates_item["id"], True)


def test_tick_on_a_replaced_item_counts_against_the_old_wording(admin_client, employee, assignment):
    cached_item = get_task_item(employee, TUESDAY)["checklist"][1]
    edit_assignment(admin_client, assignment, checklist=build_checklist("Gates", "Fire alarm"))

    response = post_event(employee, cached_item)

    task_item = get_task_item(employee, TUESDAY)
    assert (response.status_code, task_item["done_count"]) == (201, 0)
    assert [item["text"] for item in task_item["replaced_checklist"]] == ["Alarm"]


def test_new_photo_requirement_does_not_fail_an_unsent_tick(admin_client, employee, assignment):
    cached_item = get_task_item(employee, TUESDAY)["checklist"][0]
    edit_assignment(admin_client, assignment, checklist=[{"text": "Gates", "requires_photo": True}])

    assert post_event(employee, cached_item).status_code == 201


def test_removing_the_last_open_item_finishes_the_task(admin_client, employee, assignment):
    post_event(employee, get_task_item(employee, TUESDAY)["checklist"][0])

    edit_assignment(admin_client, assignment, checklist=build_checklist("Gates"))

    assert get_task_item(employee, TUESDAY)["status"] == "done"


def test_removed_assignee_keeps_only_what_is_due(
    admin_client, employee, other_employee, assignment
):
    edit_assignment(admin_client, assignment, assignee_ids=[other_employee.id])

    assert get_due_dates(employee) == [MONDAY]


def test_removed_weekday_stays_removed_on_that_day(
    admin_client, employee, assignment, time_machine
):
    edit_assignment(admin_client, assignment, repeat_weekdays=[0, 2])
    time_machine.move_to("2026-12-08T06:00Z")

    sync_all_task_items()

    assert get_due_dates(employee) == [MONDAY, WEDNESDAY]


def test_moved_one_off_task_keeps_its_ticks(admin_client, employee):
    checklist = build_checklist("Clean", "Return")
    one_off = create_assignment(admin_client, employee, due_on=THURSDAY, checklist=checklist)
    post_event(employee, get_task_item(employee, THURSDAY)["checklist"][0])

    edit_assignment(admin_client, one_off, due_on=FRIDAY)

    assert get_due_dates(employee) == [FRIDAY]
    assert get_task_item(employee, FRIDAY)["done_count"] == 1


def test_task_moved_to_today_leaves_a_removed_assignee(admin_client, employee, other_employee):
    one_off = create_assignment(admin_client, employee, due_on=THURSDAY)

    edit_assignment(admin_client, one_off, due_on=MONDAY, assignee_ids=[other_employee.id])

    assert (get_due_dates(employee), get_due_dates(other_employee)) == ([], [MONDAY])


def test_due_one_off_task_cannot_be_moved(admin_client, employee):
    one_off = create_assignment(admin_client, employee)

    response = edit_assignment(admin_client, one_off, due_on=FRIDAY)

    assert get_error(response) == (400, "already_due", "due_on")


def test_edit_requires_the_text_of_each_item(admin_client, assignment):
    response = edit_assignment(admin_client, assignment, checklist=[{"requires_photo": True}])

    assert get_error(response) == (400, "required", "checklist.0.text")


def test_edit_cannot_change_the_id(admin_client, assignment):
    response = edit_assignment(admin_client, assignment, id=uuid.uuid4())

    assert response.json()["id"] == assignment["id"]


def test_stop_keeps_finished_and_missed_items(admin_client, employee, assignment, time_machine):
    finish_task(employee, MONDAY)
    time_machine.move_to("2026-12-09T06:00Z")

    stop_assignment(admin_client, assignment)
    sync_all_task_items()

    assert get_due_dates(employee) == [MONDAY, TUESDAY]


def test_stop_removes_an_overdue_one_off_task(admin_client, employee):
    stop_assignment(admin_client, create_assignment(admin_client, employee, due_on="2026-12-01"))

    assert get_due_dates(employee) == []


def test_task_finished_offline_counts_after_a_stop(admin_client, employee, assignment):
    cached_checklist = get_task_item(employee)["checklist"]
    stop_assignment(admin_client, assignment)

    for cached_item in cached_checklist:
        post_event(employee, cached_item)

    assert get_task_item(employee)["status"] == "done"


def test_untick_does_not_reopen_a_stopped_task(admin_client, employee):
    one_off = create_assignment(admin_client, employee)
    (checklist_item,) = get_task_item(employee)["checklist"]
    post_event(employee, checklist_item)
    stop_assignment(admin_client, one_off)

    post_event(employee, checklist_item, done=False, at="2026-12-07T08:00:00Z")

    assert get_due_dates(employee) == []


def test_stopped_assignment_cannot_be_edited(admin_client, assignment):
    stop_assignment(admin_client, assignment)

    response = edit_assignment(admin_client, assignment, title="Open up")

    assert get_error(response) == (409, "assignment_stopped", None)
