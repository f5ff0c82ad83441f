from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from django.core.files.base import ContentFile
from django.db.models import OuterRef, Subquery
from django.utils import timezone

from dev.demo.people import get_person
from dev.demo.portraits import draw_portrait
from dev.demo.shifts import READY_EMPLOYEE_NAME
from dev.demo.worked_shifts import (
    Scenario,
    WorkedShift,
    insert_unflagged_shifts,
    record_worked_shift,
)
from shiftpin.companies.models import Company, Role, User
from shiftpin.core.time import get_day_bounds, get_local_today
from shiftpin.leave.models import LeaveRequest
from shiftpin.media.models import MediaFile
from shiftpin.media.uploads import store_media_file
from shiftpin.notifications.models import Notification
from shiftpin.scheduling.models import Shift
from shiftpin.sites.models import JobTask, Site
from shiftpin.timekeeping.entry_reviews import reject_time_entry, save_review
from shiftpin.timekeeping.models import (
    Alert,
    AlertKind,
    ClockEventType,
    RevisionAction,
    TimeEntry,
    TimeEntryRevision,
    TimeEntryStatus,
)

UNREVIEWED_PERIOD = timedelta(days=2)

# None leaves the shift without an entry.
RUNNING_SCENARIOS = (
    Scenario(late_minutes=12),
    Scenario(off_site_minutes=20),
    Scenario(late_minutes=24, clock_in_distance_m=500),
    Scenario(),
    None,
)
ENDED_TODAY_SCENARIOS = (Scenario(early_leave_minutes=40), None)
EARLIER_SCENARIOS = (
    Scenario(sync_delay_minutes=185),
    Scenario(late_minutes=9),
    Scenario(break_minutes=105),
    Scenario(clocks_in_twice=True),
    Scenario(clock_in_distance_m=420),
)
READY_EMPLOYEE_SCENARIO = Scenario(late_minutes=7, off_site_minutes=25)


def create_cover_shifts(
    company: Company, *, start: datetime, end: datetime, shift_count: int
) -> list[Shift]:
    """Give up to shift_count free employees an extra shift."""
    today = get_local_today(company.zone_info)
    margin = timedelta(minutes=30)
    nearby_shifts = Shift.objects.active().overlapping(start - margin, end + margin)
    current_leave = LeaveRequest.objects.approved().overlapping(today - timedelta(days=1), today)
    free_employees = (
        User.objects.filter(company=company, role=Role.EMPLOYEE, is_subcontractor=False)
        .exclude(name=READY_EMPLOYEE_NAME)
        .exclude(id__in=nearby_shifts.values("user"))
        .exclude(id__in=current_leave.values("user"))
        .order_by("name")
    )
    site = Site.objects.get(company=company, name="Riverside Depot")
    return Shift.objects.bulk_create(
        Shift(
            company=company,
            user=user,
            site=site,
            start=start,
            end=end,
            status=Shift.Status.PUBLISHED,
            note="Extra cover for the stock count.",
        )
        for user in free_employees[: max(shift_count, 0)]
    )


def plan_scenarios(company: Company, *, now: datetime) -> dict[UUID, Scenario | None]:
    """Return scenarios by shift id, so that every dashboard count has someone at any hour."""
    day_start = get_day_bounds(get_local_today(company.zone_info), company.zone_info)[0]
    hour_start = now.replace(minute=0, second=0, microsecond=0)
    all_shifts = Shift.objects.published().filter(company=company).order_by("-end", "user__name")
    shifts = all_shifts.exclude(user__name=READY_EMPLOYEE_NAME)

    ended_today = list(shifts.filter(end__gt=day_start, end__lte=now))
    cover_end = hour_start if hour_start > day_start else now
    ended_today += create_cover_shifts(
        company,
        start=cover_end - timedelta(hours=4),
        end=cover_end,
        shift_count=len(ENDED_TODAY_SCENARIOS) - len(ended_today),
    )
    running = list(shifts.filter(start__lte=now - timedelta(minutes=75), end__gt=now))
    running += create_cover_shifts(
        company,
        start=hour_start - timedelta(hours=2),
        end=hour_start + timedelta(hours=3),
        shift_count=len(RUNNING_SCENARIOS) - len(running),
    )
    ready_employee_shifts = all_shifts.filter(user__name=READY_EMPLOYEE_NAME, end__lte=day_start)
    pairs = (
        *zip(running, RUNNING_SCENARIOS, strict=False),
        *zip(ended_today, ENDED_TODAY_SCENARIOS, strict=False),
        *zip(
            shifts.filter(end__lte=day_start - timedelta(hours=4)), EARLIER_SCENARIOS, strict=False
        ),
        *zip(ready_employee_shifts, [READY_EMPLOYEE_SCENARIO], strict=False),
    )
    return {shift.id: scenario for shift, scenario in pairs}


def store_portraits(user: User) -> dict[str, MediaFile]:
    return {
        event_type: store_media_file(
            uploader=user,
            file=ContentFile(draw_portrait(name=user.name, variant=event_type), name="clock.jpg"),
        )
        for event_type in ClockEventType.values
    }


def pick_tasks(shift: Shift, random: Random) -> list[JobTask]:
    job = shift.job or random.choice(shift.site.jobs.all())
    return random.sample(list(job.tasks.all()), 2)


def review_entries(company: Company, *, before: datetime) -> None:
    reviewer = get_person(company, "Sam Carter")
    entries = TimeEntry.objects.filter(company=company, status=TimeEntryStatus.SUBMITTED)
    old_entries = entries.filter(end__lt=before, flagged=False).select_related(
        "site", "job", "task"
    )
    save_review(list(old_entries), action=RevisionAction.APPROVED, reviewer=reviewer)
    if long_break_entry := entries.filter(flag_values__has_key="long_break").first():
        reject_time_entry(
            long_break_entry,
            reviewer=reviewer,
            review_comment="Did you forget to end your break? Please correct it.",
        )

    entry_end = Subquery(TimeEntry.objects.filter(id=OuterRef("time_entry")).values("end"))
    revisions = TimeEntryRevision.objects.filter(company=company)
    revisions.filter(action=RevisionAction.CLOCKED_OUT).update(created_at=entry_end)
    revisions.filter(action=RevisionAction.APPROVED).update(
        created_at=entry_end + UNREVIEWED_PERIOD
    )


def load_time_entries(company: Company) -> None:
    now = timezone.now()
    random = Random(0)
    scenarios_by_shift_id = plan_scenarios(company, now=now)
    shifts = list(
        Shift.objects.published()
        .filter(company=company, start__lte=now)
        .prefetch_related("user__company", "job__tasks", "site__jobs__tasks", "site__form")
        .order_by("start")
    )
    photos_by_user = {user: store_portraits(user) for user in {shift.user for shift in shifts}}
    worked_shifts = [
        WorkedShift(
            shift=shift,
            scenario=scenario,
            tasks=pick_tasks(shift, random),
            photos_by_type=photos_by_user[shift.user],
            random=random,
        )
        for shift in shifts
        if (scenario := scenarios_by_shift_id.get(shift.id, Scenario()))
    ]
    old_ordinary_shifts = []
    for work in worked_shifts:
        if work.shift.end < now - UNREVIEWED_PERIOD and work.scenario == Scenario():
            old_ordinary_shifts.append(work)
        else:
            record_worked_shift(work, now=now)
    insert_unflagged_shifts(old_ordinary_shifts)

    review_entries(company, before=now - UNREVIEWED_PERIOD)
    Alert.objects.filter(company=company, at__lt=now - timedelta(hours=12)).update(read=True)
    # These alerts are history, so nobody is sent them again.
    Notification.objects.filter(company=company, kind__in=AlertKind.values).delete()
