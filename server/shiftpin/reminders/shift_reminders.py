from datetime import timedelta

from django.db.models import Exists, OuterRef
from django.utils.translation import gettext_lazy as _

from shiftpin.core.time import format_local_datetime, format_local_time
from shiftpin.notifications.outbox import Fallback, NotificationDraft
from shiftpin.reminders.reminder import Reminder, ReminderKind, ReminderWindow
from shiftpin.scheduling.models import MAX_REMINDER_MIN, Shift
from shiftpin.timekeeping.models import TimeEntry, TimeEntryStatus

CLOCK_OUT_REMINDER_DELAY = timedelta(minutes=15)
CLOCK_OUT_REMINDER_LIFETIME = timedelta(hours=8)


def build_shift_reminders(window: ReminderWindow) -> list[Reminder]:
    zone = window.company.zone_info
    candidates = Shift.objects.published().filter(
        window.build_user_filter("user"),
        start__gt=window.start,
        start__lte=window.end + timedelta(minutes=MAX_REMINDER_MIN),
    )
    instants = {
        shift_id: start - timedelta(minutes=reminder_min)
        for shift_id, start, reminder_min in candidates.values_list("id", "start", "reminder_min")
        if reminder_min is not None
    }
    open_entries = TimeEntry.objects.filter(shift=OuterRef("id"), status=TimeEntryStatus.OPEN)
    shifts = Shift.objects.filter(
        ~Exists(open_entries),
        id__in=[shift_id for shift_id, at in instants.items() if at in window],
    )
    return [
        Reminder(
            kind=ReminderKind.SHIFT,
            at=instants[shift.id],
            obsolete_at=shift.start,
            shift=shift,
            draft=NotificationDraft(
                recipient=shift.user,
                kind="shift_reminder",
                title=_("Shift at %(site)s"),
                body=_("Your shift starts %(start)s. Remember to clock in."),
                params={"site": shift.site.name, "start": format_local_datetime(shift.start, zone)},
                deep_link=get_clock_link(shift),
                fallback=Fallback.SMS_AND_EMAIL,
                always_fall_back=window.company.always_send_shift_reminders,
            ),
        )
        for shift in shifts.select_related("user", "site")
    ]


def build_clock_out_reminders(window: ReminderWindow) -> list[Reminder]:
    """Build one for every shift; it applies only if its user is clocked in when it is due."""
    zone = window.company.zone_info
    earliest_end = window.start - CLOCK_OUT_REMINDER_DELAY
    latest_end = window.end - CLOCK_OUT_REMINDER_DELAY
    shifts = (
        Shift.objects.published()
        .overlapping(earliest_end, latest_end)
        .filter(window.build_user_filter("user"), end__lte=latest_end)
    )
    return [
        Reminder(
            kind=ReminderKind.CLOCK_OUT,
            at=shift.end + CLOCK_OUT_REMINDER_DELAY,
            obsolete_at=shift.end + CLOCK_OUT_REMINDER_LIFETIME,
            shift=shift,
            draft=NotificationDraft(
                recipient=shift.user,
                kind="clock_out_reminder",
                title=_("You are still clocked in"),
                body=_("Your shift at %(site)s ended at %(end)s. Remember to clock out."),
                params={"site": shift.site.name, "end": format_local_time(shift.end, zone)},
                deep_link=get_clock_link(shift),
                fallback=Fallback.SMS_AND_EMAIL,
            ),
        )
        for shift in shifts.select_related("user", "site")
    ]


def get_clock_link(shift: Shift) -> str:
    # An admin's first tab is the dashboard, so the clock has a route of its own.
    return "/my-clock" if shift.user.is_admin else "/"
