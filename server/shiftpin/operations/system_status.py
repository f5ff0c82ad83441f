from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import Max
from django.utils import timezone

from shiftpin.companies.models import Company
from shiftpin.notifications.messages import is_email_configured, is_sms_configured
from shiftpin.notifications.models import MessageChannel, MessageStatus, OutgoingMessage
from shiftpin.operations.models import WorkerHeartbeat

HEARTBEAT_TIMEOUT = timedelta(minutes=2)


@dataclass(frozen=True, kw_only=True)
class SystemStatus:
    worker_running: bool
    worker_last_seen_at: datetime | None
    email_configured: bool
    sms_configured: bool
    failing_email_count: int
    failing_sms_count: int


def get_system_status(company: Company) -> SystemStatus:
    last_seen_at = WorkerHeartbeat.objects.aggregate(latest=Max("last_seen_at"))["latest"]
    failing_messages = OutgoingMessage.objects.filter(
        company=company, status=MessageStatus.PENDING, failure_count__gt=0
    )
    return SystemStatus(
        worker_running=bool(last_seen_at and timezone.now() - last_seen_at < HEARTBEAT_TIMEOUT),
        worker_last_seen_at=last_seen_at,
        email_configured=is_email_configured(),
        sms_configured=is_sms_configured(),
        failing_email_count=failing_messages.filter(channel=MessageChannel.EMAIL).count(),
        failing_sms_count=failing_messages.filter(channel=MessageChannel.SMS).count(),
    )
