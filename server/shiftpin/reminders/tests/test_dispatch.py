from unittest.mock import patch

import pytest

from shiftpin.checklists.tests.helpers import count_queries, create_assignment
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.notifications.models import OutgoingMessage
from shiftpin.notifications.tasks import queue_pending_fallbacks
from shiftpin.reminders.models import DispatchCursor
from shiftpin.reminders.tasks import send_due_reminders
from shiftpin.reminders.tests.helpers import (
    get_sent_keys,
    get_sent_reminders,
    list_reminders,
    register_phone,
)
from shiftpin.scheduling.tests.factories import ShiftFactory


@pytest.fixture
def employee(company):
    return UserFactory(company=company, mobile="+442079460100")


def get_fallback_channels():
    queue_pending_fallbacks()
    return sorted(OutgoingMessage.objects.values_list("channel", flat=True))


def test_reminder_is_not_sent_early(employee, shift, run_worker_at):
    run_worker_at("2026-12-07T07:59:59Z")

    assert get_sent_keys(employee) == []


def test_reminder_scheduled_on_a_phone_is_not_sent(employee, shift, run_worker_at):
    register_phone(employee)

    run_worker_at("2026-12-07T08:00Z")

    assert get_sent_keys(employee) == []


def test_sign_out_before_the_reminder_makes_the_server_send_it(
    employee, employee_client, shift, run_worker_at
):
    register_phone(employee)
    employee_client.post("/auth/logout")

    run_worker_at("2026-12-07T08:00Z")

    assert len(get_sent_keys(employee)) == 1


def test_unregistration_without_a_session_makes_the_server_send_the_reminder(
    anonymous_client, employee, shift, run_worker_at
):
    anonymous_client.post("/devices/unregister", {"token": register_phone(employee)})

    run_worker_at("2026-12-07T08:00Z")

    assert len(get_sent_keys(employee)) == 1


def test_unregistration_of_an_unknown_token_changes_nothing(anonymous_client, employee):
    register_phone(employee)

    response = anonymous_client.post("/devices/unregister", {"token": "unknown"})

    assert (response.status_code, employee.devices.count()) == (204, 1)


def test_sign_out_after_the_reminder_does_not_repeat_it(
    employee, employee_client, shift, run_worker_at
):
    register_phone(employee)
    run_worker_at("2026-12-07T08:00Z")
    employee_client.post("/auth/logout")

    run_worker_at("2026-12-07T08:05Z")

    assert get_sent_keys(employee) == []


def test_equal_key_on_another_users_phone_does_not_count(
    admin_client, employee, other_employee, run_worker_at
):
    create_assignment(admin_client, employee, other_employee, reminder_time="07:30")
    register_phone(other_employee)

    run_worker_at("2026-12-07T07:30Z")

    assert get_sent_keys(employee) == ["task:2026-12-07T07:30:00Z"]


def test_denied_notifications_fall_back_to_sms_and_email(employee, shift, run_worker_at):
    register_phone(employee, notifications_enabled=False)

    run_worker_at("2026-12-07T08:00Z")

    assert get_fallback_channels() == ["email", "sms"]


def test_company_setting_adds_sms_and_email_but_no_second_push(
    company, employee, shift, run_worker_at
):
    company.always_send_shift_reminders = True
    company.save()
    register_phone(employee)

    run_worker_at("2026-12-07T08:00Z")

    assert get_fallback_channels() == ["email", "sms"]
    assert [notification.send_push for notification in get_sent_reminders(employee)] == [False]


def test_crash_before_the_cursor_advances_sends_once(employee, shift, run_worker_at):
    with patch.object(DispatchCursor, "save", side_effect=SystemExit), pytest.raises(SystemExit):
        run_worker_at("2026-12-07T08:00Z")

    run_worker_at("2026-12-07T08:01Z")

    assert len(get_sent_keys(employee)) == 1


def test_restarted_worker_sends_a_reminder_that_still_applies(employee, shift, run_worker_at):
    run_worker_at("2026-12-07T07:00Z", "2026-12-07T08:45Z")

    assert get_sent_keys(employee) == [f"shift:{shift.id}:2026-12-07T08:00:00Z"]


def test_restarted_worker_drops_the_reminder_of_a_started_shift(employee, shift, run_worker_at):
    run_worker_at("2026-12-07T07:00Z", "2026-12-07T09:00Z")

    assert get_sent_keys(employee) == []


def test_restarted_worker_sends_only_todays_task_reminder(admin_client, employee, run_worker_at):
    create_assignment(admin_client, employee, reminder_time="07:30")

    run_worker_at("2026-12-07T07:00Z", "2026-12-10T12:00Z")

    assert get_sent_keys(employee) == ["task:2026-12-10T07:30:00Z"]


def test_server_sends_the_reminders_past_the_phones_limit(admin_client, employee, run_worker_at):
    for hour in range(10, 20):
        create_assignment(admin_client, employee, reminder_time=f"{hour}:00")
    reminders = list_reminders(employee)
    register_phone(employee)

    run_worker_at(*(reminder["at"] for reminder in reminders))

    assert len(reminders) == 70
    assert get_sent_keys(employee) == [reminder["reminder_key"] for reminder in reminders[60:]]


def test_query_count_is_independent_of_recipients(
    admin_client, company, run_worker_at, time_machine
):
    run_worker_at("2026-12-07T06:00Z")
    query_counts = set()
    for hour, user_count in ((10, 2), (11, 20)):
        users = UserFactory.create_batch(user_count, company=company)
        create_assignment(admin_client, *users, reminder_time=f"{hour}:00")
        for user in users:
            ShiftFactory(user=user, start=f"2026-12-07T{hour}:30Z", reminder_min=30)
        time_machine.move_to(f"2026-12-07T{hour}:00Z")
        query_counts.add(count_queries(send_due_reminders))

    assert len(query_counts) == 1
