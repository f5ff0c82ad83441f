from datetime import timedelta

from django.utils import timezone

from dev.demo.people import get_person
from shiftpin.companies.models import Company
from shiftpin.core.time import get_local_today, get_week_start
from shiftpin.leave.models import LeaveRequest


def load_leave(company: Company) -> None:
    now = timezone.now()
    today = get_local_today(company.zone_info)
    monday = get_week_start(today, first_weekday=0)
    reviewer = get_person(company, "Sam Carter")

    # Columns: name, type, status, first day, day count, note.
    rows = [
        ("Dan Okafor", "annual", "approved", monday - timedelta(days=11), 2, "Long weekend"),
        ("Jack Murphy", "sick", "approved", monday - timedelta(days=6), 1, ""),
        ("Ivy Thompson", "unpaid", "declined", monday - timedelta(days=3), 1, "Moving house"),
        ("Zoe Campbell", "sick", "approved", today - timedelta(days=1), 3, "Flu"),
        ("Mia Lopez", "annual", "approved", monday + timedelta(days=7), 2, "Visiting family"),
        ("Ben Walsh", "annual", "pending", monday + timedelta(days=9), 3, "My sister's wedding"),
        ("Dan Okafor", "other", "pending", monday + timedelta(days=18), 1, "Driving test"),
    ]
    for name, leave_type, status, start_date, day_count, note in rows:
        is_reviewed = status != LeaveRequest.Status.PENDING
        created_at = now - max(today - start_date, timedelta(0)) - timedelta(days=1)
        LeaveRequest.objects.create(
            company=company,
            user=get_person(company, name),
            type=leave_type,
            status=status,
            start_date=start_date,
            end_date=start_date + timedelta(days=day_count - 1),
            note=note,
            created_at=created_at,
            reviewer=reviewer if is_reviewed else None,
            reviewed_at=created_at + timedelta(hours=2) if is_reviewed else None,
        )
