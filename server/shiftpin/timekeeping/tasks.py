from django.db.models import Exists, OuterRef
from django.utils import timezone

from shiftpin.companies.models import Company
from shiftpin.companies.users import lock_user
from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.core.transactions import write_transaction
from shiftpin.timekeeping.alerts import raise_missed_clock_out_alert
from shiftpin.timekeeping.flags import MISSING_CLOCK_OUT_THRESHOLD, Flag
from shiftpin.timekeeping.live_updates import publish_entry_changes
from shiftpin.timekeeping.models import Alert, AlertKind, TimeEntry, TimeEntryStatus


@write_transaction()
def flag_missing_clock_out(entry: TimeEntry) -> None:
    lock_user(entry.user_id)
    entry.refresh_from_db()
    if entry.status != TimeEntryStatus.OPEN:
        return
    entry.add_flags({Flag.MISSING_CLOCK_OUT: None})
    entry.save()
    raise_missed_clock_out_alert(entry)
    publish_entry_changes([entry])


@periodic_task(interval_seconds=60)
def flag_missing_clock_outs() -> None:
    alerts = Alert.objects.filter(kind=AlertKind.MISSED_CLOCK, cause_id=OuterRef("id"))
    overdue_entries = TimeEntry.objects.filter(
        ~Exists(alerts),
        # Naming every company lets the query use the (company, status) index.
        company__in=Company.objects.all(),
        status=TimeEntryStatus.OPEN,
        start__lt=timezone.now() - MISSING_CLOCK_OUT_THRESHOLD,
    )
    for entry in overdue_entries:
        flag_missing_clock_out(entry)
