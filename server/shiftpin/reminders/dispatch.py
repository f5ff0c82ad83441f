"""Sends the due reminders that no phone has scheduled locally."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from shiftpin.notifications.models import Device
from shiftpin.notifications.outbox import create_notifications
from shiftpin.reminders.reminder import Reminder, ReminderKind, ReminderWindow
from shiftpin.reminders.schedule import build_reminders
from shiftpin.scheduling.models import Shift
from shiftpin.timekeeping.models import TimeEntry, TimeEntryStatus

# Leaves time for the fallback when `obsolete_at` is `at`, as it is with reminder_min = 0.
MIN_LIFETIME = timedelta(minutes=5)


def load_scheduled_keys(user_ids: set[UUID]) -> set[tuple[UUID, str]]:
    devices = Device.objects.filter(user_id__in=user_ids, notifications_enabled=True)
    return {
        (user_id, reminder_key)
        for user_id, reminder_keys in devices.values_list("user_id", "reminder_keys")
        for reminder_key in reminder_keys
    }


def load_open_entries(user_ids: set[UUID]) -> dict[UUID, TimeEntry]:
    entries = TimeEntry.objects.filter(user_id__in=user_ids, status=TimeEntryStatus.OPEN)
    return {entry.user_id: entry for entry in entries.select_related("shift")}


def get_expiry(reminder: Reminder) -> datetime:
    return max(reminder.obsolete_at, reminder.at + MIN_LIFETIME)


def is_clocked_in_for_shift(open_entry: TimeEntry | None, shift: Shift) -> bool:
    if open_entry is None or open_entry.start >= shift.end:
        return False
    # An early clock-in for the following shift is not a forgotten clock-out.
    return open_entry.shift is None or open_entry.shift.end <= shift.end


def is_reminder_current(reminder: Reminder, *, open_entry: TimeEntry | None, now: datetime) -> bool:
    if get_expiry(reminder) <= now:
        return False
    if reminder.kind == ReminderKind.CLOCK_OUT and reminder.shift:
        return is_clocked_in_for_shift(open_entry, reminder.shift)
    return True


def dispatch_reminders(window: ReminderWindow) -> None:
    reminders = build_reminders(window)
    user_ids = {reminder.draft.recipient.id for reminder in reminders}
    scheduled_keys = load_scheduled_keys(user_ids)
    open_entries = load_open_entries(user_ids)
    drafts = []
    for reminder in reminders:
        user_id = reminder.draft.recipient.id
        is_on_phone = (user_id, reminder.reminder_key) in scheduled_keys
        if is_on_phone and not reminder.draft.always_fall_back:
            continue
        if is_reminder_current(reminder, open_entry=open_entries.get(user_id), now=window.end):
            drafts.append(
                replace(
                    reminder.draft,
                    unique_key=reminder.reminder_key,
                    expires_at=get_expiry(reminder),
                    send_push=not is_on_phone,
                )
            )
    create_notifications(drafts)
