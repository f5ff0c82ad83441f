import math
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID

from django.utils import timezone

from shiftpin.attendance.shift_attendance import ShiftAttendance, load_attendance
from shiftpin.companies.models import Company
from shiftpin.core.time import get_day_bounds
from shiftpin.leave.models import LeaveRequest
from shiftpin.scheduling.models import Shift
from shiftpin.sites.models import Site
from shiftpin.timekeeping.models import TimeEntry, TimeEntryStatus

MINUTE = timedelta(minutes=1)
# Of shifts and time entries. Every watching admin refetches thousands of both at a shift change.
LOADED_FIELDS = ("user_id", "site_id", "start", "end")


@dataclass(frozen=True, kw_only=True)
class DashboardRow:
    user_id: UUID
    site_id: UUID | None = None
    shift: Shift | None = None
    time_entry: TimeEntry | None = None
    leave_request: LeaveRequest | None = None
    minutes: int | None = None


@dataclass(frozen=True, kw_only=True)
class Dashboard:
    date: date
    working: list[DashboardRow]
    on_leave: list[DashboardRow]
    late: list[DashboardRow] = field(default_factory=list)
    absent: list[DashboardRow] = field(default_factory=list)
    early_leave: list[DashboardRow] = field(default_factory=list)
    not_arrived: list[DashboardRow] = field(default_factory=list)


def build_shift_row(
    shift: Shift, *, time_entry: TimeEntry | None = None, minutes: int | None = None
) -> DashboardRow:
    return DashboardRow(
        user_id=shift.user_id,
        site_id=shift.site_id,
        shift=shift,
        time_entry=time_entry,
        minutes=minutes,
    )


def find_late_row(attendance: ShiftAttendance, *, grace: timedelta) -> DashboardRow | None:
    first_entry = attendance.entries[0]
    lateness = first_entry.start - attendance.shift.start
    if lateness <= grace:
        return None
    # Rounding down matches the displayed time: 09:07:40 reads as 09:07, which is 7 minutes late.
    minutes = max(lateness // MINUTE, 1)
    return build_shift_row(attendance.shift, time_entry=first_entry, minutes=minutes)


def find_early_leave_row(attendance: ShiftAttendance) -> DashboardRow | None:
    shift = attendance.shift
    last_entry = max(attendance.entries, key=lambda entry: entry.end or shift.end)
    if last_entry.end is None or last_entry.end >= shift.end:
        return None
    # Rounding up matches the displayed time: 16:29:40 reads as 16:29, which is 31 minutes early.
    minutes = math.ceil((shift.end - last_entry.end) / MINUTE)
    return build_shift_row(shift, time_entry=last_entry, minutes=minutes)


def add_shift_rows(
    dashboard: Dashboard, attendance: ShiftAttendance, *, grace: timedelta, now: datetime
) -> None:
    shift = attendance.shift
    if attendance.entries:
        if late_row := find_late_row(attendance, grace=grace):
            dashboard.late.append(late_row)
        if early_leave_row := find_early_leave_row(attendance):
            dashboard.early_leave.append(early_leave_row)
    elif attendance.has_leave_started(now):
        return
    elif now >= shift.end:
        dashboard.absent.append(build_shift_row(shift))
    elif now > shift.start + grace:
        dashboard.not_arrived.append(build_shift_row(shift, minutes=(now - shift.start) // MINUTE))


def load_working_rows(*, company: Company, day: date, site: Site | None) -> list[DashboardRow]:
    open_entries = TimeEntry.objects.filter(
        company=company, status=TimeEntryStatus.OPEN, work_date__lte=day
    )
    if site:
        open_entries = open_entries.filter(site=site)
    return [
        DashboardRow(user_id=entry.user_id, site_id=entry.site_id, time_entry=entry)
        for entry in open_entries.only(*LOADED_FIELDS).order_by("user__name")
    ]


def load_leave_rows(*, company: Company, day: date) -> list[DashboardRow]:
    leave_requests = (
        LeaveRequest.objects.approved()
        .overlapping(day, day)
        .filter(company=company, user__active=True)
        .order_by("user__name")
    )
    return [
        DashboardRow(user_id=leave_request.user_id, leave_request=leave_request)
        for leave_request in leave_requests
    ]


def build_dashboard(*, company: Company, day: date, site: Site | None) -> Dashboard:
    now = timezone.now()
    day_start, day_end = get_day_bounds(day, company.zone_info)
    day_shifts = Shift.objects.published().overlapping(day_start, day_end).filter(company=company)
    if site:
        day_shifts = day_shifts.filter(site=site)
    shifts = list(day_shifts.only(*LOADED_FIELDS).order_by("user__name", "start"))

    leave_rows = load_leave_rows(company=company, day=day)
    if site:
        # Leave has no site, so it concerns the sites where the person has a shift that day.
        rostered_user_ids = {shift.user_id for shift in shifts}
        leave_rows = [row for row in leave_rows if row.user_id in rostered_user_ids]

    dashboard = Dashboard(
        date=day,
        working=load_working_rows(company=company, day=day, site=site) if day_start <= now else [],
        on_leave=leave_rows,
    )
    grace = timedelta(minutes=company.late_grace_min)
    for attendance in load_attendance(company=company, shifts=shifts):
        add_shift_rows(dashboard, attendance, grace=grace, now=now)
    return dashboard
