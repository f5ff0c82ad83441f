"""Stores notifications in the transaction of their cause, and pushes them after it commits."""

import logging
import uuid
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone, translation
from django.utils.functional import Promise

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.messages import DEFAULT_LIFETIME
from shiftpin.notifications.models import Fallback, Notification
from shiftpin.notifications.push_gateway import PushData, get_push_gateway

__all__ = [
    "Fallback",
    "NotificationDraft",
    "acknowledge_notification",
    "build_push_data",
    "create_notifications",
    "list_unacknowledged_notifications",
]

logger = logging.getLogger(__name__)

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=60)


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """One notification for one recipient.

    Attributes:
        title, body: A lazy translation is rendered in the recipient's language and formatted
            with `params`. A plain string, such as a user's own text, is sent unchanged.
        unique_key: A recipient gets at most one notification with this key.
        expires_at: Nothing is delivered from this instant on.
        sms_expires_at: The fallback omits the SMS from this instant on.
        always_fall_back: Sends the fallback at once, even if the push is acknowledged.
        send_push: False sends the fallback alone, at once.
    """

    recipient: User
    kind: str
    title: str | Promise
    body: str | Promise = ""
    params: Mapping[str, object] = field(default_factory=dict)
    deep_link: str = ""
    fallback: Fallback = Fallback.EMAIL
    unique_key: str | None = None
    expires_at: datetime | None = None
    sms_expires_at: datetime | None = None
    always_fall_back: bool = False
    send_push: bool = True


def render_text(text: str | Promise, params: Mapping[str, object]) -> str:
    return str(text % params) if isinstance(text, Promise) and params else str(text)


def build_notification(draft: NotificationDraft, *, now: datetime) -> Notification:
    with translation.override(draft.recipient.language):
        title = render_text(draft.title, draft.params)
        body = render_text(draft.body, draft.params)
    expires_at = draft.expires_at or now + DEFAULT_LIFETIME
    awaits_acknowledgement = draft.send_push and not draft.always_fall_back
    return Notification(
        company_id=draft.recipient.company_id,
        recipient=draft.recipient,
        kind=draft.kind,
        title=title,
        body=body,
        deep_link=draft.deep_link,
        unique_key=draft.unique_key or str(uuid.uuid4()),
        expires_at=expires_at,
        sms_expires_at=min(draft.sms_expires_at or expires_at, expires_at),
        send_push=draft.send_push,
        fallback=draft.fallback,
        always_fall_back=draft.always_fall_back,
        fallback_at=now + ACKNOWLEDGEMENT_TIMEOUT if awaits_acknowledgement else now,
    )


def build_push_data(notification: Notification) -> PushData:
    return PushData(
        id=str(notification.id), kind=notification.kind, deep_link=notification.deep_link
    )


def push_notifications(notifications: Sequence[Notification]) -> None:
    gateway = get_push_gateway()
    now = timezone.now()
    failed_ids = []
    for notification in notifications:
        if not notification.send_push or notification.expires_at <= now:
            continue
        try:
            gateway.send(
                user_id=notification.recipient_id,
                title=notification.title,
                body=notification.body,
                data=build_push_data(notification),
            )
        except Exception:
            logger.exception("Push failed for notification_id=%s", notification.id)
            failed_ids.append(notification.id)
    if failed_ids:
        with write_transaction():
            Notification.objects.filter(id__in=failed_ids, fallback_at__gt=now).update(
                fallback_at=now
            )


def create_notifications(drafts: Iterable[NotificationDraft]) -> list[Notification]:
    """Store and return the drafts, except for inactive recipients and repeated unique keys."""
    now = timezone.now()
    candidates = [build_notification(draft, now=now) for draft in drafts if draft.recipient.active]
    if not candidates:
        return []
    with write_transaction():
        Notification.objects.bulk_create(candidates, ignore_conflicts=True)
        inserted = Notification.objects.only("id").in_bulk([item.id for item in candidates])
        notifications = [candidate for candidate in candidates if candidate.id in inserted]
        transaction.on_commit(lambda: push_notifications(notifications), robust=True)
    return notifications


def list_unacknowledged_notifications(recipient: User) -> list[Notification]:
    """Return the pushes that a socket missed and that have not fallen back yet."""
    notifications = Notification.objects.filter(
        recipient=recipient,
        send_push=True,
        acknowledged_at=None,
        fallback_at__isnull=False,
        expires_at__gt=timezone.now(),
    )
    return list(notifications.order_by("created_at"))


@write_transaction()
def acknowledge_notification(*, recipient: User, notification_id: uuid.UUID) -> None:
    notifications = Notification.objects.filter(id=notification_id, recipient=recipient)
    notifications.filter(acknowledged_at=None).update(acknowledged_at=timezone.now())
    notifications.filter(always_fall_back=False).update(fallback_at=None)
