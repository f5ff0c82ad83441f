from datetime import datetime, timedelta

from django.db.models import Exists, OuterRef
from django.utils import timezone

from shiftpin.attendance.shift_attendance import load_attendance
from shiftpin.companies.models import Company
from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.scheduling.models import Shift
from shiftpin.timekeeping.alerts import raise_missed_clock_in_alert
from shiftpin.timekeeping.models import Alert

MISSED_CLOCK_IN_DELAY = timedelta(minutes=15)
# After worker downtime, alerts that were due longer ago than this are not raised.
MAX_ALERT_AGE = timedelta(hours=24)


def raise_company_alerts(*, company: Company, now: datetime) -> None:
    delay = timedelta(minutes=company.late_grace_min) + MISSED_CLOCK_IN_DELAY
    latest_start = now - delay
    # An alert from before a shift's start belongs to the time that the shift was moved from.
    raised_alerts = Alert.objects.filter(shift=OuterRef("id"), at__gt=OuterRef("start"))
    due_shifts = Shift.objects.published().filter(
        ~Exists(raised_alerts),
        company=company,
        start__range=(latest_start - MAX_ALERT_AGE, latest_start),
        user__active=True,
    )
    for attendance in load_attendance(company=company, shifts=list(due_shifts)):
        shift = attendance.shift
        if not attendance.entries and not attendance.has_leave_started(shift.start):
            raise_missed_clock_in_alert(shift=shift, at=shift.start + delay)


@periodic_task(interval_seconds=60)
def raise_missed_clock_in_alerts() -> None:
    now = timezone.now()
    for company in Company.objects.all():
        raise_company_alerts(company=company, now=now)
