"""Sends queued emails and texts: claim, send, then mark, so that a crash repeats a message."""

import logging
from datetime import timedelta
from smtplib import SMTPResponseException

from django.core.mail import EmailMessage
from django.db.models import QuerySet
from django.utils import timezone
from httpx import HTTPStatusError

from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.models import MessageChannel, MessageStatus, OutgoingMessage
from shiftpin.notifications.sms_sender import get_sms_sender

logger = logging.getLogger(__name__)

CLAIM_DURATION = timedelta(minutes=2)
INITIAL_RETRY_SECONDS = 2
MAX_RETRY_SECONDS = 5 * 60


def get_due_messages(channel: MessageChannel) -> QuerySet[OutgoingMessage]:
    # Earliest expiry first, so that a verification code does not wait behind a roster's emails.
    return OutgoingMessage.objects.filter(
        status=MessageStatus.PENDING, channel=channel, next_attempt_at__lte=timezone.now()
    ).order_by("expires_at")


@write_transaction()
def claim_message(message: OutgoingMessage) -> bool:
    unclaimed = OutgoingMessage.objects.filter(
        id=message.id, status=MessageStatus.PENDING, next_attempt_at=message.next_attempt_at
    )
    return unclaimed.update(next_attempt_at=timezone.now() + CLAIM_DURATION) == 1


@write_transaction()
def finish_message(message: OutgoingMessage, status: MessageStatus) -> None:
    # The text can hold a verification code, so it is not kept.
    OutgoingMessage.objects.filter(id=message.id).update(status=status, subject="", body="")


@write_transaction()
def schedule_retry(message: OutgoingMessage) -> None:
    delay_seconds = min(INITIAL_RETRY_SECONDS * 2**message.failure_count, MAX_RETRY_SECONDS)
    OutgoingMessage.objects.filter(id=message.id).update(
        failure_count=message.failure_count + 1,
        next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds),
    )


def describe_error(error: Exception) -> str:
    """Omit the error's text, which can hold the webhook's credentials or the message."""
    if isinstance(error, HTTPStatusError):
        return f"HTTP status {error.response.status_code}"
    if isinstance(error, SMTPResponseException):
        return f"SMTP status {error.smtp_code}"
    return type(error).__name__


def transmit_message(message: OutgoingMessage) -> None:
    if message.channel == MessageChannel.SMS:
        get_sms_sender().send(message_id=message.id, mobile=message.address, body=message.body)
    else:
        # A subject can quote a user's text, and a header must be one line.
        subject = " ".join(message.subject.split())
        EmailMessage(subject=subject, body=message.body, to=[message.address]).send()


def deliver_message(message: OutgoingMessage) -> None:
    try:
        transmit_message(message)
    except Exception as error:
        logger.warning(
            "Sending %s message_id=%s failed: %s",
            message.channel,
            message.id,
            describe_error(error),
        )
        schedule_retry(message)
    else:
        finish_message(message, MessageStatus.SENT)


def send_due_messages(channel: MessageChannel) -> None:
    while message := get_due_messages(channel).first():
        if message.expires_at <= timezone.now():
            finish_message(message, MessageStatus.EXPIRED)
        elif claim_message(message):
            deliver_message(message)
