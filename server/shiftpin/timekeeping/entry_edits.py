"""Adds, corrects and closes entries by hand."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.companies.models import User
from shiftpin.companies.users import lock_user
from shiftpin.core.time import get_local_date
from shiftpin.core.transactions import write_transaction
from shiftpin.timekeeping.clock_in_lookup import get_clock_in
from shiftpin.timekeeping.entry_locks import lock_entry
from shiftpin.timekeeping.entry_minutes import load_timeline, save_entry_with_minutes
from shiftpin.timekeeping.entry_notifications import notify_entry_edited
from shiftpin.timekeeping.entry_validation import (
    validate_duration,
    validate_job_and_task,
    validate_no_overlap,
    validate_not_in_future,
)
from shiftpin.timekeeping.flags import detect_long_break, detect_missing_clock_out
from shiftpin.timekeeping.left_site import update_left_site_minutes
from shiftpin.timekeeping.live_updates import publish_entry_changes, publish_refusal_change
from shiftpin.timekeeping.models import ClockEvent, RevisionAction, TimeEntry, TimeEntryStatus
from shiftpin.timekeeping.revisions import EntryValues, build_revision, snapshot_entry

EMPLOYEE_EDITABLE_STATUSES: set[str] = {TimeEntryStatus.SUBMITTED, TimeEntryStatus.REJECTED}
ADMIN_EDITABLE_STATUSES = EMPLOYEE_EDITABLE_STATUSES | {TimeEntryStatus.OPEN}


def save_edit(
    entry: TimeEntry,
    *,
    action: RevisionAction,
    editor: User,
    edit_reason: str,
    old_values: EntryValues | None,
) -> None:
    entry.status = TimeEntryStatus.SUBMITTED if entry.end else TimeEntryStatus.OPEN
    entry.review_comment = ""
    entry.mark_edited(editor=editor, edit_reason=edit_reason)
    update_left_site_minutes(entry)
    save_entry_with_minutes(entry)
    build_revision(
        entry, action=action, author=editor, reason=edit_reason, old_values=old_values
    ).save()
    notify_entry_edited(entry)
    publish_entry_changes([entry])


def attach_refused_events(entry: TimeEntry, *, in_event_id: UUID) -> None:
    """Make a refused clock-in and its clock-outs the evidence of a saved entry."""
    in_event = get_clock_in(user=entry.user, in_event_id=in_event_id)
    if in_event.time_entry_id:
        raise ValidationError({"in_event_id": _("This clock-in already has a time entry.")})
    out_events = list(in_event.out_events.order_by("at"))
    events = [in_event, *out_events]
    for event in events:
        entry.add_flags(event.flag_values)
    entry.shift_id = in_event.shift_id
    entry.in_event = in_event
    entry.out_event = out_events[0] if out_events else None
    entry.save()
    ClockEvent.objects.filter(id__in=[event.id for event in events]).update(
        time_entry=entry, refusal_code=""
    )
    publish_refusal_change(in_event)


@write_transaction()
def add_time_entry(
    entry: TimeEntry, *, editor: User, edit_reason: str, in_event_id: UUID | None = None
) -> None:
    """Store an unsaved entry as submitted. in_event_id names a refused clock-in."""
    lock_user(entry.user_id)
    entry.company = editor.company
    entry.work_date = get_local_date(entry.start, editor.company.zone_info)
    validate_duration(entry)
    validate_not_in_future(entry.end, field_name="end")
    validate_job_and_task(entry)
    validate_no_overlap(entry)
    save_edit(
        entry, action=RevisionAction.ADDED, editor=editor, edit_reason=edit_reason, old_values=None
    )
    if in_event_id:
        attach_refused_events(entry, in_event_id=in_event_id)


def apply_recorded_activity(entry: TimeEntry, *, break_minutes: int | None) -> None:
    """Give an entry that is closed by hand the breaks and flags that a clock-out would."""
    timeline = load_timeline(entry)
    entry.break_minutes = timeline.break_minutes if break_minutes is None else break_minutes
    entry.add_flags(
        detect_long_break(timeline)
        | detect_missing_clock_out(start=entry.start, closed_at=timezone.now())
    )


@write_transaction()
def edit_time_entry(
    entry: TimeEntry,
    *,
    changes: Mapping[str, Any],
    editor: User,
    edit_reason: str,
    expected_updated_at: datetime | None = None,
) -> None:
    """Change start, end, break_minutes, site, job or task. An end closes an open entry."""
    lock_entry(
        entry,
        allowed_statuses=ADMIN_EDITABLE_STATUSES if editor.is_admin else EMPLOYEE_EDITABLE_STATUSES,
        expected_updated_at=expected_updated_at,
    )
    changed_fields = {name for name, value in changes.items() if getattr(entry, name) != value}
    changed_times = changed_fields & {"start", "end"}
    is_rejected = entry.status == TimeEntryStatus.REJECTED
    if not changed_fields and not is_rejected:
        return

    old_values = snapshot_entry(entry)
    is_closing = entry.end is None and "end" in changes
    for field_name in changed_fields:
        setattr(entry, field_name, changes[field_name])
    if "start" in changed_fields:
        entry.work_date = get_local_date(entry.start, editor.company.zone_info)
    if is_closing:
        apply_recorded_activity(entry, break_minutes=changes.get("break_minutes"))

    validate_duration(entry)
    for field_name in sorted(changed_times):
        validate_not_in_future(changes[field_name], field_name=field_name)
    validate_job_and_task(entry)
    if changed_times or is_rejected:
        validate_no_overlap(entry)
    save_edit(
        entry,
        action=RevisionAction.CLOSED if is_closing else RevisionAction.EDITED,
        editor=editor,
        edit_reason=edit_reason,
        old_values=old_values,
    )
