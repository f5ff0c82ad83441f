from django.utils import timezone

from shiftpin.core.models import ThrottleWindow
from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.core.transactions import write_transaction


@periodic_task(interval_seconds=60 * 60)
def delete_expired_throttle_windows() -> None:
    with write_transaction():
        ThrottleWindow.objects.filter(expires_at__lt=timezone.now()).delete()
