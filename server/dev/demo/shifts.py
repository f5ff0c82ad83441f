from dataclasses import dataclass
from datetime import date, time, timedelta

from django.utils import timezone

from shiftpin.companies.models import Company, User
from shiftpin.core.time import get_local_today, get_week_start
from shiftpin.leave.approved_leave import get_approved_leave_dates
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.shifts import calculate_shift_interval
from shiftpin.sites.models import Job, Site

HISTORY_DAY_COUNT = 21
FUTURE_DAY_COUNT = 14

READY_EMPLOYEE_NAME = "Dan Okafor"
READY_SITE_NAME = "Harbour Tower"
READY_JOB_NAME = "Level 4 fit-out"
READY_SHIFT_DURATION = timedelta(hours=8, minutes=30)
NEXT_WEEK_DRAFT_NAMES = {"Priya Shah", "Owen Price"}

WEEKDAYS = (0, 1, 2, 3, 4)
WEDNESDAY_TO_SUNDAY = (2, 3, 4, 5, 6)
FRIDAY_TO_MONDAY = (4, 5, 6, 0)


@dataclass(frozen=True)
class ShiftPattern:
    site_name: str
    start_time: time
    end_time: time
    weekdays: tuple[int, ...]
    names: tuple[str, ...]
    job_name: str | None = None
    note: str = ""


# Together the patterns cover every hour of the week, so the dashboard is never empty.
SHIFT_PATTERNS = (
    ShiftPattern(
        "Harbour Tower",
        time(7),
        time(15, 30),
        WEEKDAYS,
        ("Dan Okafor", "Priya Shah", "Ben Walsh", "Carlos Mendes"),
        job_name=READY_JOB_NAME,
    ),
    ShiftPattern("Harbour Tower", time(8), time(16), WEEKDAYS, ("Elena Petrova", "Marcus Reid")),
    ShiftPattern(
        "Harbour Tower",
        time(22),
        time(6),
        WEEKDAYS,
        ("Tom Berg",),
        note="Collect the gate keys from the site office.",
    ),
    ShiftPattern("City Clinic", time(6), time(14), WEEKDAYS, ("Aisha Khan", "Zoe Campbell")),
    ShiftPattern("City Clinic", time(6), time(14), FRIDAY_TO_MONDAY, ("Nadia Haddad",)),
    ShiftPattern("City Clinic", time(14), time(22), WEEKDAYS, ("Mia Lopez",)),
    ShiftPattern("City Clinic", time(14), time(22), WEDNESDAY_TO_SUNDAY, ("Ewa Kowalska",)),
    ShiftPattern("City Clinic", time(22), time(6), WEDNESDAY_TO_SUNDAY, ("Grace Liu",)),
    ShiftPattern(
        "Riverside Depot",
        time(6, 30),
        time(15),
        WEEKDAYS,
        ("Dev Patel", "Jack Murphy", "Owen Price"),
    ),
    ShiftPattern(
        "Riverside Depot", time(10), time(18), WEDNESDAY_TO_SUNDAY, ("Femi Balogun", "Hassan Ali")
    ),
    ShiftPattern("Riverside Depot", time(20), time(6), FRIDAY_TO_MONDAY, ("Kofi Mensah",)),
    ShiftPattern(
        "Maple Court",
        time(7, 30),
        time(16),
        WEEKDAYS,
        ("Chloe Martin", "Ivy Thompson", "Mateo Rossi"),
    ),
    ShiftPattern("Maple Court", time(9), time(17), WEDNESDAY_TO_SUNDAY, ("Lucy Grant",)),
)


def get_demo_status(*, name: str, shift_date: date, today: date) -> Shift.Status:
    """Next week is published except for two people; later weeks are drafts."""
    week_offset = (shift_date - get_week_start(today, first_weekday=0)).days // 7
    is_draft = week_offset > 1 or (week_offset == 1 and name in NEXT_WEEK_DRAFT_NAMES)
    return Shift.Status.DRAFT if is_draft else Shift.Status.PUBLISHED


def load_shifts(company: Company) -> None:
    today = get_local_today(company.zone_info)
    dates = [
        today + timedelta(days=day_offset)
        for day_offset in range(-HISTORY_DAY_COUNT, FUTURE_DAY_COUNT + 1)
    ]
    users_by_name = {user.name: user for user in User.objects.filter(company=company)}

    # Future leave keeps its shifts, which shows the roster's warning.
    days_off = get_approved_leave_dates(company_id=company.id, start_date=dates[0], end_date=today)
    days_off.add((users_by_name[READY_EMPLOYEE_NAME].id, today))

    shifts = []
    for pattern in SHIFT_PATTERNS:
        site = Site.objects.get(company=company, name=pattern.site_name)
        job = Job.objects.get(site=site, name=pattern.job_name) if pattern.job_name else None
        for shift_date in dates:
            if shift_date.weekday() not in pattern.weekdays:
                continue
            start, end = calculate_shift_interval(
                start_date=shift_date,
                start_time=pattern.start_time,
                end_time=pattern.end_time,
                zone=company.zone_info,
            )
            shifts += [
                Shift(
                    company=company,
                    user=users_by_name[name],
                    site=site,
                    job=job,
                    start=start,
                    end=end,
                    status=get_demo_status(name=name, shift_date=shift_date, today=today),
                    note=pattern.note,
                )
                for name in pattern.names
                if (users_by_name[name].id, shift_date) not in days_off
            ]
    Shift.objects.bulk_create(shifts)
    refresh_shifts(company)


def refresh_shifts(company: Company) -> None:
    """Give the demo employee a shift to clock into now."""
    now = timezone.now()
    user = User.objects.filter(company=company, name=READY_EMPLOYEE_NAME).first()
    site = Site.objects.filter(company=company, name=READY_SITE_NAME).first()
    if user is None or site is None:
        # Someone has renamed one of them in the app.
        return

    user_shifts = Shift.objects.active().filter(user=user)
    ready_shifts = user_shifts.published().filter(
        site=site, start__lte=now + timedelta(minutes=30), end__gte=now + timedelta(hours=2)
    )
    if ready_shifts.exists():
        return

    # The first multiple of 5 minutes that is at least 5 minutes away.
    start = now.replace(second=0, microsecond=0) + timedelta(minutes=10 - now.minute % 5)
    end = start + READY_SHIFT_DURATION
    user_shifts.overlapping(start, end).update(status=Shift.Status.CANCELLED)
    Shift.objects.create(
        company=company,
        user=user,
        site=site,
        job=Job.objects.filter(site=site, name=READY_JOB_NAME).first(),
        start=start,
        end=end,
        status=Shift.Status.PUBLISHED,
        note="Use the east gate. The hoist is booked for the first hour.",
    )
