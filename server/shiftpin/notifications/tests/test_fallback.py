from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from dev.gateways import FakePushGateway
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.notifications.fallback import queue_fallback_messages
from shiftpin.notifications.models import Fallback, OutgoingMessage
from shiftpin.notifications.outbox import acknowledge_notification
from shiftpin.notifications.tests.factories import DeviceFactory, notify_user

NOW = datetime(2026, 12, 7, 9, tzinfo=UTC)


@pytest.fixture
def recipient(company, time_machine):
    time_machine.move_to(NOW, tick=False)
    return DeviceFactory(user=UserFactory(company=company, mobile="+442079460100")).user


@pytest.fixture
def get_channels_after(time_machine):
    """Run the fallback `seconds` after NOW, and return the channels of all queued messages."""

    def get_channels(*, seconds):
        time_machine.move_to(NOW + timedelta(seconds=seconds))
        queue_fallback_messages()
        return sorted(OutgoingMessage.objects.values_list("channel", flat=True))

    return get_channels


@pytest.mark.parametrize(("seconds", "expected"), [(59, []), (60, ["email", "sms"])])
def test_push_falls_back_after_60_seconds(recipient, get_channels_after, seconds, expected):
    notify_user(recipient)

    assert get_channels_after(seconds=seconds) == expected


def test_notification_falls_back_once(recipient, get_channels_after):
    notify_user(recipient)
    get_channels_after(seconds=60)

    assert get_channels_after(seconds=120) == ["email", "sms"]


def test_acknowledged_push_does_not_fall_back(recipient, get_channels_after):
    acknowledge_notification(recipient=recipient, notification_id=notify_user(recipient).id)

    assert get_channels_after(seconds=60) == []


def test_another_user_cannot_acknowledge(recipient, employee, get_channels_after):
    acknowledge_notification(recipient=employee, notification_id=notify_user(recipient).id)

    assert get_channels_after(seconds=60) == ["email", "sms"]


def test_always_fall_back_ignores_the_acknowledgement(recipient, get_channels_after):
    notification = notify_user(recipient, always_fall_back=True)
    acknowledge_notification(recipient=recipient, notification_id=notification.id)

    assert get_channels_after(seconds=0) == ["email", "sms"]


def test_denied_notifications_fall_back_at_once(recipient, get_channels_after):
    recipient.devices.update(notifications_enabled=False)
    notify_user(recipient)

    assert get_channels_after(seconds=0) == ["email", "sms"]


def test_failed_push_falls_back_at_once(
    recipient, get_channels_after, django_capture_on_commit_callbacks
):
    with (
        patch.object(FakePushGateway, "send", side_effect=ConnectionError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        notify_user(recipient)

    assert get_channels_after(seconds=0) == ["email", "sms"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        pytest.param({"fallback": Fallback.EMAIL}, ["email"], id="email fallback"),
        pytest.param({"sms_expires_at": NOW}, ["email"], id="too old for SMS"),
        pytest.param({"expires_at": NOW + timedelta(seconds=30)}, [], id="expired"),
    ],
)
def test_notification_limits_its_channels(recipient, get_channels_after, fields, expected):
    notify_user(recipient, **fields)

    assert get_channels_after(seconds=60) == expected


def test_recipient_without_a_mobile_gets_only_email(recipient, get_channels_after):
    recipient.mobile = ""
    recipient.save()
    notify_user(recipient)

    assert get_channels_after(seconds=60) == ["email"]


def test_unconfigured_channel_is_skipped(recipient, get_channels_after, settings):
    settings.SMS_SENDER = ""
    notify_user(recipient)

    assert get_channels_after(seconds=60) == ["email"]


def test_notifications_of_one_kind_share_a_message(employee):
    notify_user(employee, title="Dan left")
    notify_user(employee, title="Mia left")
    notify_user(employee, title="Tom is missing", kind="missed_clock")

    queue_fallback_messages()

    assert sorted(OutgoingMessage.objects.values_list("subject", flat=True)) == [
        "Dan left (and 1 more)",
        "Tom is missing",
    ]
