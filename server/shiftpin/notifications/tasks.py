from datetime import timedelta

from django.utils import timezone

from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.delivery import send_due_messages
from shiftpin.notifications.fallback import queue_fallback_messages
from shiftpin.notifications.models import (
    MessageChannel,
    Notification,
    OutgoingMessage,
    RelayedEvent,
)

RETENTION_PERIOD = timedelta(days=90)


@periodic_task(interval_seconds=2)
def queue_pending_fallbacks() -> None:
    queue_fallback_messages()


# Each channel has its own task, so that an outage of one does not delay the other.
@periodic_task(interval_seconds=1)
def send_pending_emails() -> None:
    send_due_messages(MessageChannel.EMAIL)


@periodic_task(interval_seconds=1)
def send_pending_sms() -> None:
    send_due_messages(MessageChannel.SMS)


@periodic_task(interval_seconds=24 * 60 * 60)
def delete_old_messages() -> None:
    cutoff = timezone.now() - RETENTION_PERIOD
    with write_transaction():
        Notification.objects.filter(expires_at__lt=cutoff).delete()
        OutgoingMessage.objects.filter(expires_at__lt=cutoff).delete()
        RelayedEvent.objects.filter(created_at__lt=cutoff).delete()
