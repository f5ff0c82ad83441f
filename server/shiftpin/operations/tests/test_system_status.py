from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.gateways import FakeSmsSender
from shiftpin.notifications.messages import queue_sms
from shiftpin.notifications.tasks import send_pending_sms
from shiftpin.operations.tasks import record_worker_heartbeat


@pytest.fixture
def _failing_sms(company):
    queue_sms(company_id=company.id, mobile="+442079460100", body="Text")
    with patch.object(FakeSmsSender, "send", side_effect=ConnectionError):
        send_pending_sms()


def test_worker_that_never_ran_is_stopped(admin_client):
    assert admin_client.get("/system-status").json()["worker_running"] is False


@pytest.mark.parametrize(("seconds", "expected"), [(119, True), (120, False)])
def test_heartbeat_counts_for_two_minutes(admin_client, time_machine, seconds, expected):
    time_machine.move_to("2026-12-07T09:00:00Z", tick=False)
    record_worker_heartbeat()

    time_machine.shift(timedelta(seconds=seconds))

    assert admin_client.get("/system-status").json()["worker_running"] is expected


@pytest.mark.usefixtures("_failing_sms")
def test_failing_messages_are_counted_by_channel(admin_client):
    status = admin_client.get("/system-status").json()

    assert (status["failing_sms_count"], status["failing_email_count"]) == (1, 0)


@pytest.mark.usefixtures("_failing_sms")
def test_another_companys_failures_are_not_counted(other_company_admin_client):
    assert other_company_admin_client.get("/system-status").json()["failing_sms_count"] == 0


def test_employee_cannot_read_the_status(employee_client):
    assert employee_client.get("/system-status").status_code == 403
