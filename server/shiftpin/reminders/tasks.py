from datetime import timedelta

from django.utils import timezone

from shiftpin.companies.models import Company
from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.core.transactions import write_transaction
from shiftpin.reminders.dispatch import dispatch_reminders
from shiftpin.reminders.models import DispatchCursor
from shiftpin.reminders.reminder import ReminderWindow

MAX_CATCH_UP = timedelta(days=7)


@periodic_task(interval_seconds=15)
def send_due_reminders() -> None:
    now = timezone.now()
    start = now - MAX_CATCH_UP
    if cursor := DispatchCursor.objects.first():
        start = max(start, cursor.dispatched_until)
    for company in Company.objects.all():
        dispatch_reminders(ReminderWindow(company=company, start=start, end=now))
    # The cursor advances last. After a crash the window repeats, and unique keys drop duplicates.
    with write_transaction():
        DispatchCursor(id=DispatchCursor.SINGLETON_ID, dispatched_until=now).save()
