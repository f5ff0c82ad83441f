from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from dev.gateways import FakeSmsSender
from shiftpin.notifications.delivery import claim_message
from shiftpin.notifications.messages import queue_email, queue_sms
from shiftpin.notifications.models import Notification
from shiftpin.notifications.tasks import delete_old_messages, send_pending_emails, send_pending_sms
from shiftpin.notifications.tests.factories import notify_user


@pytest.fixture
def send_sms():
    with patch.object(FakeSmsSender, "send") as send:
        yield send


@pytest.fixture
def sms(company, time_machine):
    time_machine.move_to("2026-12-07T09:00:00Z", tick=False)
    return queue_sms(
        company_id=company.id,
        mobile="+442079460100",
        body="Your code is 123456",
        expires_at=timezone.now() + timedelta(minutes=10),
    )


@pytest.mark.usefixtures("sms")
def test_message_is_sent_once(send_sms, time_machine):
    send_pending_sms()
    time_machine.shift(timedelta(minutes=5))
    send_pending_sms()

    assert send_sms.call_count == 1


@pytest.mark.usefixtures("sms")
def test_retry_delay_doubles(send_sms, time_machine):
    attempt_seconds = []

    def record_and_fail(**kwargs):
        attempt_seconds.append(timezone.now().second)
        raise ConnectionError

    send_sms.side_effect = record_and_fail

    for _ in range(20):
        send_pending_sms()
        time_machine.shift(1)

    assert attempt_seconds == [0, 2, 6, 14]


@pytest.mark.usefixtures("sms")
def test_expired_message_is_dropped(send_sms, time_machine):
    time_machine.shift(timedelta(minutes=10))

    send_pending_sms()

    assert send_sms.call_count == 0


def test_only_one_worker_claims_a_message(sms):
    assert [claim_message(sms), claim_message(sms)] == [True, False]


def test_message_claimed_by_a_crashed_worker_is_sent_later(sms, send_sms, time_machine):
    claim_message(sms)
    time_machine.shift(timedelta(minutes=2))

    send_pending_sms()

    assert send_sms.call_count == 1


def test_sent_text_is_erased(sms):
    send_pending_sms()

    sms.refresh_from_db()
    assert (sms.status, sms.body) == ("sent", "")


def test_failure_log_omits_the_error_text(sms, send_sms, caplog):
    send_sms.side_effect = ConnectionError(sms.body)

    send_pending_sms()

    assert caplog.messages == [f"Sending sms message_id={sms.id} failed: ConnectionError"]


def test_line_break_in_a_subject_adds_no_header(company, mailoutbox):
    queue_email(company_id=company.id, address="a@example.com", subject="Hi\r\nBcc: b", body="")

    send_pending_emails()

    assert [email.subject for email in mailoutbox] == ["Hi Bcc: b"]


def test_cleanup_keeps_recent_notifications(employee):
    notify_user(employee, expires_at=timezone.now() - timedelta(days=91))
    recent = notify_user(employee, expires_at=timezone.now() - timedelta(days=89))

    delete_old_messages()

    assert list(Notification.objects.all()) == [recent]
