import uuid

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shiftpin.checklists.tests.helpers import (
    build_checklist,
    create_assignment,
    get_task_item,
    post_event,
)
from shiftpin.companies.tests.clients import get_error
from shiftpin.media.tests.factories import MediaFileFactory


@pytest.fixture
def checklist(admin_client, employee):
    create_assignment(admin_client, employee, checklist=build_checklist("Gates", "Alarm"))
    return get_task_item(employee)["checklist"]


@pytest.fixture
def photo_item(admin_client, employee):
    create_assignment(admin_client, employee, checklist=[{"text": "Tags", "requires_photo": True}])
    return get_task_item(employee)["checklist"][0]


def test_task_with_an_open_item_is_todo(employee, checklist):
    post_event(employee, checklist[0])

    task_item = get_task_item(employee)

    assert (task_item["status"], task_item["done_count"], task_item["item_count"]) == ("todo", 1, 2)


def test_task_is_done_at_its_last_tick(employee, checklist):
    post_event(employee, checklist[0], at="2026-12-07T07:30:00Z")
    post_event(employee, checklist[1], at="2026-12-07T07:10:00Z")

    task_item = get_task_item(employee)

    assert (task_item["status"], task_item["completed_at"]) == ("done", "2026-12-07T07:30:00Z")


def test_untick_reopens_the_task(employee, checklist):
    post_event(employee, checklist[0])
    post_event(employee, checklist[1])

    post_event(employee, checklist[1], done=False, at="2026-12-07T08:00:00Z")

    task_item = get_task_item(employee)
    assert (task_item["status"], task_item["completed_at"]) == ("todo", None)


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    events=st.lists(
        st.tuples(st.integers(0, 2), st.uuids(), st.booleans()),
        min_size=1,
        max_size=5,
        unique_by=lambda event: event[1],
    )
)
def test_latest_event_wins_in_any_order_of_arrival(employee, checklist, events):
    _, expected_id, expected_done = max(events)

    with transaction.atomic():
        for minute, event_id, done in events:
            at = f"2026-12-07T07:0{minute}:00Z"
            post_event(employee, checklist[0], id=event_id, done=done, at=at)
        task_item = get_task_item(employee)
        transaction.set_rollback(True)

    assert task_item["checklist"][0]["latest_event"]["id"] == str(expected_id)
    assert task_item["done_count"] == int(expected_done)


def test_every_event_is_kept(admin_client, employee, checklist):
    post_event(employee, checklist[0], note="Chain is loose")
    post_event(employee, checklist[0], done=False, at="2026-12-07T08:00:00Z")

    response = admin_client.get("/checklist-events", {"checklist_item_id": checklist[0]["id"]})

    assert [event["note"] for event in response.json()["results"]] == ["", "Chain is loose"]


def test_replayed_event_is_stored_once(employee, checklist):
    event_id = uuid.uuid4()

    responses = [post_event(employee, checklist[0], id=event_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]


def test_tick_without_a_required_photo_is_refused(employee, photo_item):
    assert get_error(post_event(employee, photo_item)) == (400, "photo_required", "photo_id")


def test_untick_needs_no_photo(employee, photo_item):
    assert post_event(employee, photo_item, done=False).status_code == 201


def test_admin_sees_the_photo_and_note(admin_client, employee, photo_item):
    photo = MediaFileFactory(uploader=employee)
    post_event(employee, photo_item, photo_id=photo.id, note="One tag expired")

    task_item = admin_client.get(f"/task-items/{get_task_item(employee)['id']}").json()

    event = task_item["checklist"][0]["latest_event"]
    assert (event["photo_id"], event["note"]) == (str(photo.id), "One tag expired")


def test_photo_of_another_uploader_is_refused(employee, other_employee, photo_item):
    photo = MediaFileFactory(uploader=other_employee)

    response = post_event(employee, photo_item, photo_id=photo.id)

    assert get_error(response) == (400, "does_not_exist", "photo_id")


@pytest.mark.parametrize("caller", ["other_employee", "admin", "other_company_admin"])
def test_only_the_assignee_can_tick(request, checklist, caller):
    response = post_event(request.getfixturevalue(caller), checklist[0])

    assert response.json()["errors"][0]["detail"] == "You can only tick items on your own tasks."


def test_other_employee_cannot_read_the_task_item(other_employee_client, employee, checklist):
    response = other_employee_client.get(f"/task-items/{get_task_item(employee)['id']}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/task-items", "/task-item-summaries", "/checklist-events"])
def test_lists_omit_other_employees_rows(other_employee_client, employee, checklist, path):
    post_event(employee, checklist[0])

    assert other_employee_client.get(path).json()["results"] == []
