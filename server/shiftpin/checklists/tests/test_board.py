from unittest.mock import patch

import pytest

from shiftpin.checklists.tests.helpers import (
    EVERY_DAY,
    MONDAY,
    TUESDAY,
    create_assignment,
    finish_task,
    get_task_item,
)
from shiftpin.companies.tests.clients import get_error
from shiftpin.leave.tests.factories import ApprovedLeaveFactory


@pytest.fixture
def assignment(admin_client, employee, other_employee):
    return create_assignment(admin_client, employee, other_employee, repeat_weekdays=EVERY_DAY)


def get_board(admin_client, **filters):
    return admin_client.get("/task-items/board", filters).json()


def remind_assignee(admin_client, employee):
    return admin_client.post(f"/task-items/{get_task_item(employee)['id']}/remind")


def count_reminders(user):
    return user.notifications.filter(kind="task_reminder").count()


def test_board_counts_the_people_who_finished(admin_client, employee, assignment):
    finish_task(employee)

    (row,) = get_board(admin_client)["assignments"]

    assert (row["title"], row["finished_count"], row["assignee_count"]) == ("Opening checks", 1, 2)


def test_unfinished_repeat_is_missed_on_its_day(admin_client, employee, assignment, time_machine):
    finish_task(employee)
    time_machine.move_to("2026-12-08T06:00Z")

    counts = get_board(admin_client, date=MONDAY)["counts"]

    assert counts == {"done": 1, "todo": 0, "overdue": 0, "missed": 1}


def test_missed_repeats_do_not_accumulate(admin_client, assignment, time_machine):
    time_machine.move_to("2026-12-10T06:00Z")

    assert get_board(admin_client)["counts"] == {"done": 0, "todo": 2, "overdue": 0, "missed": 0}


def test_overdue_one_off_stays_on_todays_board(admin_client, employee, time_machine):
    create_assignment(admin_client, employee)
    time_machine.move_to("2027-02-01T06:00Z")

    board = get_board(admin_client)

    assert board["counts"]["overdue"] == 1
    assert [item["assignee_name"] for item in board["overdue_items"]] == ["Dan Okafor"]


def test_board_filters_by_person(admin_client, employee, assignment):
    assert get_board(admin_client, assignee_id=employee.id)["counts"]["todo"] == 1


def test_board_filters_by_site(admin_client, employee, site, assignment):
    create_assignment(admin_client, employee, title="Lock up", site_id=site.id)

    rows = get_board(admin_client, site_id=site.id)["assignments"]

    assert [(row["title"], row["site_name"]) for row in rows] == [("Lock up", "Harbour Tower")]


def test_employee_cannot_read_the_board(employee_client):
    assert employee_client.get("/task-items/board").status_code == 403


def test_summaries_list_unfinished_people_first(admin_client, employee, assignment):
    finish_task(employee)

    response = admin_client.get("/task-item-summaries", {"start_date": MONDAY, "end_date": MONDAY})

    names = [row["assignee_name"] for row in response.json()["results"]]
    assert names == ["Priya Shah", "Dan Okafor"]


def test_tick_announces_changed_summaries(employee, assignment):
    with patch("shiftpin.notifications.live_updates.broadcast_after_commit") as broadcast:
        finish_task(employee)

    assert "task-item-summaries" in broadcast.call_args.kwargs["event"]["resources"]


def test_completion_covers_fourteen_days(admin_client, employee, assignment, time_machine):
    finish_task(employee)
    time_machine.move_to("2026-12-08T06:00Z")

    response = admin_client.get("/task-items/completion", {"assignment_id": assignment["id"]})

    days = response.json()["days"]
    assert days[0] == {"due_on": "2026-11-25", "assignee_count": 0, "finished_count": 0}
    assert days[12:] == [
        {"due_on": MONDAY, "assignee_count": 2, "finished_count": 1},
        {"due_on": TUESDAY, "assignee_count": 2, "finished_count": 0},
    ]


def test_manual_reminder_skips_people_who_finished(
    admin_client, employee, other_employee, assignment
):
    finish_task(employee)

    admin_client.post(f"/task-assignments/{assignment['id']}/remind", {"due_on": MONDAY})

    assert (count_reminders(employee), count_reminders(other_employee)) == (0, 1)


def test_repeated_manual_reminder_is_sent_once(admin_client, employee, assignment):
    remind_assignee(admin_client, employee)
    remind_assignee(admin_client, employee)

    assert count_reminders(employee) == 1


def test_manual_reminder_is_refused_during_leave(admin_client, employee, assignment):
    ApprovedLeaveFactory(user=employee, start_date=MONDAY, end_date=MONDAY)

    assert get_error(remind_assignee(admin_client, employee)) == (409, "nobody_to_remind", None)
