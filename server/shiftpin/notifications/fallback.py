"""Turns notifications that no phone acknowledged into emails and texts."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone, translation
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.messages import is_email_configured, is_sms_configured
from shiftpin.notifications.models import (
    Device,
    Fallback,
    MessageChannel,
    Notification,
    OutgoingMessage,
)
from shiftpin.notifications.outbox import ACKNOWLEDGEMENT_TIMEOUT

RECIPIENT_BATCH_SIZE = 200
MAX_SMS_LENGTH = 300


def get_due_notifications(now: datetime) -> QuerySet[Notification]:
    enabled_devices = Device.objects.filter(user=OuterRef("recipient"), notifications_enabled=True)
    # The first condition only selects the pending rows through their index.
    return Notification.objects.filter(fallback_at__lte=now + ACKNOWLEDGEMENT_TIMEOUT).filter(
        Q(fallback_at__lte=now) | ~Exists(enabled_devices)
    )


def build_subject(notifications: Sequence[Notification]) -> str:
    first, *others = notifications
    if not others:
        return first.title
    with translation.override(first.recipient.language):
        return _("%(title)s (and %(count)d more)") % {"title": first.title, "count": len(others)}


def build_email(notifications: Sequence[Notification]) -> OutgoingMessage:
    recipient = notifications[0].recipient
    return OutgoingMessage(
        company_id=recipient.company_id,
        channel=MessageChannel.EMAIL,
        address=recipient.email,
        subject=build_subject(notifications),
        body="\n\n".join(f"{item.title}\n{item.body}".strip() for item in notifications),
        expires_at=max(item.expires_at for item in notifications),
    )


def build_sms(notifications: Sequence[Notification]) -> OutgoingMessage:
    recipient = notifications[0].recipient
    text = f"Shiftpin: {build_subject(notifications)}\n{notifications[0].body}".strip()
    return OutgoingMessage(
        company_id=recipient.company_id,
        channel=MessageChannel.SMS,
        address=str(recipient.mobile),
        body=Truncator(text).chars(MAX_SMS_LENGTH),
        expires_at=max(item.sms_expires_at for item in notifications),
    )


def build_messages(
    notifications: Sequence[Notification], *, now: datetime
) -> Iterator[OutgoingMessage]:
    """Yield at most one email and one SMS for each recipient and kind."""
    groups: dict[tuple[UUID, str], list[Notification]] = defaultdict(list)
    for notification in notifications:
        if notification.expires_at > now and notification.recipient.active:
            groups[notification.recipient_id, notification.kind].append(notification)

    for group in groups.values():
        if is_email_configured():
            yield build_email(group)
        sms_group = [
            notification
            for notification in group
            if notification.fallback == Fallback.SMS_AND_EMAIL and notification.sms_expires_at > now
        ]
        if sms_group and group[0].recipient.mobile and is_sms_configured():
            yield build_sms(sms_group)


def queue_fallback_messages() -> None:
    now = timezone.now()
    due = get_due_notifications(now)
    # Batches keep each transaction short, since clock-ins wait for it on SQLite.
    while recipient_ids := set(due.values_list("recipient_id", flat=True)[:RECIPIENT_BATCH_SIZE]):
        with write_transaction():
            notifications = list(
                due.filter(recipient_id__in=recipient_ids)
                .select_related("recipient")
                .select_for_update(of=["self"])
                .order_by("created_at", "id")
            )
            OutgoingMessage.objects.bulk_create(build_messages(notifications, now=now))
            notification_ids = [notification.id for notification in notifications]
            Notification.objects.filter(id__in=notification_ids).update(fallback_at=None)
