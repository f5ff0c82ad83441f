"""Actions on the shifts that start within 7 days of a date."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from shiftpin.companies.models import Company, User
from shiftpin.core.time import combine_local, get_day_bounds
from shiftpin.core.transactions import write_transaction
from shiftpin.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftQuerySet
from shiftpin.scheduling.notifications import notify_published_shifts, publish_shift_changes
from shiftpin.scheduling.overlaps import find_overlaps
from shiftpin.scheduling.shifts import build_shift_copy
from shiftpin.sites.models import Site


class SkipReason(models.TextChoices):
    OVERLAP = "overlap"
    INACTIVE_EMPLOYEE = "inactive_employee"
    ARCHIVED_SITE = "archived_site"
    INVALID_DURATION = "invalid_duration"


@dataclass(frozen=True)
class SkippedShift:
    shift: Shift
    reason: SkipReason


@dataclass(frozen=True)
class CopyWeekResult:
    created_shifts: list[Shift]
    skipped_shifts: list[SkippedShift]


def get_week_shifts(
    *, company: Company, start_date: date, site: Site | None, user: User | None
) -> ShiftQuerySet:
    week_start = get_day_bounds(start_date, company.zone_info)[0]
    week_end = get_day_bounds(start_date + timedelta(days=6), company.zone_info)[1]
    shifts = Shift.objects.active().filter(
        company=company, start__gte=week_start, start__lt=week_end
    )
    if site:
        shifts = shifts.filter(site=site)
    if user:
        shifts = shifts.filter(user=user)
    return shifts.select_related("company", "user", "site", "job").order_by("start", "id")


def add_local_days(instant: datetime, offset: timedelta, zone: ZoneInfo) -> datetime:
    local_datetime = instant.astimezone(zone)
    return combine_local(local_datetime.date() + offset, local_datetime.time(), zone)


def get_invalid_copy_reason(shift: Shift) -> SkipReason | None:
    if not shift.user.active:
        return SkipReason.INACTIVE_EMPLOYEE
    if not shift.site.active:
        return SkipReason.ARCHIVED_SITE
    # Across a daylight saving change, the same local times are an hour longer or shorter.
    if not timedelta(0) < shift.end - shift.start <= MAX_SHIFT_DURATION:
        return SkipReason.INVALID_DURATION
    return None


@write_transaction()
def copy_week(
    *,
    company: Company,
    source_start_date: date,
    target_start_date: date,
    site: Site | None = None,
    user: User | None = None,
) -> CopyWeekResult:
    """Create drafts at the same local times in the target week."""
    offset = target_start_date - source_start_date
    source_shifts = get_week_shifts(
        company=company, start_date=source_start_date, site=site, user=user
    )
    copies = [
        build_shift_copy(
            shift,
            start=add_local_days(shift.start, offset, company.zone_info),
            end=add_local_days(shift.end, offset, company.zone_info),
            job=shift.job if shift.job and shift.job.active else None,
            status=Shift.Status.DRAFT,
        )
        for shift in source_shifts
    ]

    reason_by_id = {shift.id: get_invalid_copy_reason(shift) for shift in copies}
    for shift_id in find_overlaps([shift for shift in copies if not reason_by_id[shift.id]]):
        reason_by_id[shift_id] = SkipReason.OVERLAP

    result = CopyWeekResult(created_shifts=[], skipped_shifts=[])
    for shift in copies:
        if reason := reason_by_id[shift.id]:
            result.skipped_shifts.append(SkippedShift(shift, reason))
        else:
            result.created_shifts.append(shift)
    Shift.objects.bulk_create(result.created_shifts)
    publish_shift_changes(result.created_shifts)
    return result


@write_transaction()
def publish_week(
    *, company: Company, start_date: date, site: Site | None = None, user: User | None = None
) -> list[Shift]:
    """Publish the week's drafts and return them."""
    week_shifts = get_week_shifts(company=company, start_date=start_date, site=site, user=user)
    # The row locks stop two admins from both publishing, and notifying for, one draft.
    shifts = list(
        week_shifts.filter(status=Shift.Status.DRAFT).select_for_update(of=["self"], no_key=True)
    )
    Shift.objects.filter(id__in=[shift.id for shift in shifts]).update(
        status=Shift.Status.PUBLISHED, updated_at=timezone.now()
    )
    for shift in shifts:
        shift.status = Shift.Status.PUBLISHED
    notify_published_shifts(shifts)
    publish_shift_changes(shifts)
    return shifts
