import pytest

from shiftpin.checklists.tests.helpers import (
    EVERY_DAY,
    MONDAY,
    TUESDAY,
    WEDNESDAY,
    create_assignment,
    finish_task,
    get_task_item,
    stop_assignment,
)
from shiftpin.leave.tests.factories import ApprovedLeaveFactory
from shiftpin.reminders.tests.helpers import (
    get_reminder_times,
    get_sent_keys,
    get_sent_reminders,
    list_reminders,
)


@pytest.fixture
def assign_task(admin_client, employee):
    def assign(**overrides):
        return create_assignment(admin_client, employee, **{"reminder_time": "07:30", **overrides})

    return assign


@pytest.fixture
def new_york_company(company):
    company.timezone = "America/New_York"
    company.save()


def test_reminder_opens_its_task(employee, assign_task):
    assign_task()

    reminder = list_reminders(employee)[0]

    assert (reminder["title"], reminder["body"]) == ("Opening checks", "Due today.")
    assert reminder["deep_link"] == f"/task-items/{get_task_item(employee)['id']}"


def test_one_off_task_reminds_every_day_including_overdue_days(employee, assign_task):
    assign_task(due_on=TUESDAY)

    bodies = [reminder["body"] for reminder in list_reminders(employee)]

    assert bodies == ["Due Tue 8 Dec.", "Due today.", *["Overdue since Tue 8 Dec."] * 5]


def test_repeating_task_reminds_only_on_its_due_dates(employee, assign_task):
    assign_task(repeat_weekdays=[0, 2])

    assert get_reminder_times(employee) == ["2026-12-07T07:30:00Z", "2026-12-09T07:30:00Z"]


def test_task_without_reminder_time_never_reminds(employee, assign_task):
    assign_task(reminder_time=None)

    assert list_reminders(employee) == []


def test_reminders_of_other_people_are_not_listed(admin, assign_task):
    assign_task()

    assert list_reminders(admin) == []


def test_tasks_with_the_same_time_share_one_notification(employee, assign_task, run_worker_at):
    assign_task(title="Gates")
    assign_task(title="Alarm")

    run_worker_at("2026-12-07T07:30Z")

    (notification,) = get_sent_reminders(employee)
    assert (notification.title, notification.body) == ("2 tasks to do", "Alarm, Gates")


def test_finished_task_does_not_remind(employee, assign_task, run_worker_at):
    assign_task()
    finish_task(employee)

    run_worker_at("2026-12-07T07:30Z")

    assert get_sent_keys(employee) == []


def test_stopped_task_does_not_remind(admin_client, employee, assign_task):
    stop_assignment(admin_client, assign_task())

    assert list_reminders(employee) == []


def test_task_assigned_after_its_time_first_reminds_the_next_day(
    employee, assign_task, run_worker_at
):
    assign_task(reminder_time="05:00")

    run_worker_at("2026-12-07T06:01Z", "2026-12-08T05:00Z")

    assert get_sent_keys(employee) == ["task:2026-12-08T05:00:00Z"]


def test_approved_leave_skips_reminders(employee, assign_task):
    assign_task()
    ApprovedLeaveFactory(user=employee, start_date=MONDAY, end_date=TUESDAY)

    assert get_reminder_times(employee)[0] == f"{WEDNESDAY}T07:30:00Z"


def test_deactivation_skips_reminders(employee, assign_task, run_worker_at):
    assign_task()
    employee.active = False
    employee.save()

    run_worker_at("2026-12-07T07:30Z")

    assert get_sent_keys(employee) == []


@pytest.mark.parametrize(
    ("due_on", "expected_fallback"), [("2026-11-30", "sms_and_email"), ("2026-11-29", "email")]
)
def test_sms_stops_after_seven_overdue_days(
    employee, assign_task, run_worker_at, due_on, expected_fallback
):
    assign_task(due_on=due_on)

    run_worker_at("2026-12-07T07:30Z")

    assert get_sent_reminders(employee)[0].fallback == expected_fallback


@pytest.mark.usefixtures("new_york_company")
@pytest.mark.parametrize(
    ("now", "expected_times"),
    [
        ("2027-03-13T06:00Z", ["2027-03-13T12:30:00Z", "2027-03-14T11:30:00Z"]),
        ("2027-11-06T06:00Z", ["2027-11-06T11:30:00Z", "2027-11-07T12:30:00Z"]),
    ],
)
def test_local_time_is_kept_across_daylight_saving(
    employee, assign_task, time_machine, now, expected_times
):
    time_machine.move_to(now)

    assign_task(repeat_weekdays=EVERY_DAY)

    assert get_reminder_times(employee)[:2] == expected_times


@pytest.mark.usefixtures("new_york_company")
@pytest.mark.parametrize(
    ("day", "reminder_time", "expected_key"),
    [
        ("2027-03-14", "02:30", "task:2027-03-14T07:30:00Z"),
        ("2027-11-07", "01:30", "task:2027-11-07T05:30:00Z"),
    ],
)
def test_skipped_or_repeated_local_time_fires_once(
    employee, assign_task, run_worker_at, day, reminder_time, expected_key
):
    assign_task(reminder_time=reminder_time)

    run_worker_at(*(f"{day}T{hour:02d}:30Z" for hour in range(5, 10)))

    assert get_sent_keys(employee) == [expected_key]
