import socket

from django.utils import timezone

from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.core.transactions import write_transaction
from shiftpin.operations.models import WorkerHeartbeat


@periodic_task(interval_seconds=30)
def record_worker_heartbeat() -> None:
    with write_transaction():
        WorkerHeartbeat.objects.update_or_create(
            hostname=socket.gethostname(), defaults={"last_seen_at": timezone.now()}
        )
