"""The one computation of reminder times, which both GET /reminders and the worker use."""

from shiftpin.core.time import get_local_date
from shiftpin.leave.approved_leave import get_approved_leave_dates
from shiftpin.reminders.reminder import Reminder, ReminderWindow
from shiftpin.reminders.shift_reminders import build_clock_out_reminders, build_shift_reminders
from shiftpin.reminders.task_reminders import build_task_reminders


def exclude_leave(reminders: list[Reminder], window: ReminderWindow) -> list[Reminder]:
    if not reminders:
        return []
    work_dates = [
        get_local_date(
            reminder.shift.start if reminder.shift else reminder.at, window.company.zone_info
        )
        for reminder in reminders
    ]
    leave_dates = get_approved_leave_dates(
        company_id=window.company.id,
        start_date=min(work_dates),
        end_date=max(work_dates),
        user_ids=[window.user.id] if window.user else None,
    )
    return [
        reminder
        for reminder, work_date in zip(reminders, work_dates, strict=True)
        if (reminder.draft.recipient.id, work_date) not in leave_dates
    ]


def build_reminders(window: ReminderWindow) -> list[Reminder]:
    reminders = exclude_leave(
        [*build_task_reminders(window), *build_shift_reminders(window)], window
    )
    # Someone who clocked in during approved leave must still clock out.
    reminders += build_clock_out_reminders(window)
    return sorted(reminders, key=lambda reminder: (reminder.at, reminder.reminder_key))
