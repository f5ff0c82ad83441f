import uuid

from django.db import connection
from django.test.utils import CaptureQueriesContext

from shiftpin.companies.tests.clients import build_client

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = (f"2026-12-{day:02d}" for day in range(7, 12))
EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]


def post_assignment(admin_client, *assignees, **overrides):
    body = {
        "title": "Opening checks",
        "due_on": MONDAY,
        "assignee_ids": [assignee.id for assignee in assignees],
        **overrides,
    }
    return admin_client.post("/task-assignments", body)


def create_assignment(admin_client, *assignees, **overrides):
    response = post_assignment(admin_client, *assignees, **overrides)
    assert response.status_code == 201, response.json()
    return response.json()


def edit_assignment(admin_client, assignment, **changes):
    return admin_client.patch(f"/task-assignments/{assignment['id']}", changes)


def stop_assignment(admin_client, assignment):
    return admin_client.post(f"/task-assignments/{assignment['id']}/stop")


def build_checklist(*texts):
    return [{"text": text} for text in texts]


def list_task_items(user, **filters):
    response = build_client(user).get("/task-items", {"assignee_id": user.id, **filters})
    return response.json()["results"]


def get_task_item(user, due_on=MONDAY):
    (task_item,) = list_task_items(user, start_date=due_on, end_date=due_on)
    return task_item


def get_due_dates(user):
    return [task_item["due_on"] for task_item in list_task_items(user)]


def post_event(user, checklist_item, **overrides):
    body = {
        "id": uuid.uuid4(),
        "checklist_item_id": checklist_item["id"],
        "done": True,
        "at": "2026-12-07T07:02:00Z",
        **overrides,
    }
    return build_client(user).post("/checklist-events", body)


def finish_task(user, due_on=MONDAY):
    for checklist_item in get_task_item(user, due_on)["checklist"]:
        assert post_event(user, checklist_item).status_code == 201


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)
