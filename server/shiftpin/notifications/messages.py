"""Queues emails and texts in the caller's transaction; the worker sends them."""

from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.models import MessageChannel, OutgoingMessage

DEFAULT_LIFETIME = timedelta(days=3)


def is_sms_configured() -> bool:
    return bool(settings.SMS_SENDER)


def is_email_configured() -> bool:
    return bool(settings.EMAIL_BACKEND)


@write_transaction()
def queue_email(
    *, company_id: UUID, address: str, subject: str, body: str, expires_at: datetime | None = None
) -> OutgoingMessage:
    return OutgoingMessage.objects.create(
        company_id=company_id,
        channel=MessageChannel.EMAIL,
        address=address,
        subject=subject,
        body=body,
        expires_at=expires_at or timezone.now() + DEFAULT_LIFETIME,
    )


@write_transaction()
def queue_sms(
    *, company_id: UUID, mobile: str, body: str, expires_at: datetime | None = None
) -> OutgoingMessage:
    return OutgoingMessage.objects.create(
        company_id=company_id,
        channel=MessageChannel.SMS,
        address=mobile,
        body=body,
        expires_at=expires_at or timezone.now() + DEFAULT_LIFETIME,
    )
