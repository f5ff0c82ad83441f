from datetime import timedelta

from shiftpin.timekeeping.entry_minutes import load_timeline, save_entry_with_minutes
from shiftpin.timekeeping.entry_notifications import (
    notify_clock_out_conflict,
    notify_event_disagreement,
)
from shiftpin.timekeeping.flags import (
    Flag,
    detect_long_break,
    detect_missing_clock_out,
    detect_tracking_gap,
)
from shiftpin.timekeeping.left_site import update_left_site_minutes
from shiftpin.timekeeping.models import ClockEvent, RevisionAction, TimeEntry, TimeEntryStatus
from shiftpin.timekeeping.overlap import find_overlapping_entry
from shiftpin.timekeeping.revisions import build_revision, snapshot_entry

# An admin picks whole minutes, so a smaller difference is no disagreement.
END_TOLERANCE = timedelta(minutes=1)


def close_entry(entry: TimeEntry, *, out_event: ClockEvent) -> None:
    old_values = snapshot_entry(entry)
    claimed_end = out_event.reported_end or out_event.at
    entry.end = max(claimed_end, entry.start)
    has_conflict = claimed_end < entry.start or bool(find_overlapping_entry(entry, end=entry.end))
    entry.status = TimeEntryStatus.REJECTED if has_conflict else TimeEntryStatus.SUBMITTED

    timeline = load_timeline(entry)
    sample_times = entry.location_samples.values_list("at", flat=True)
    entry.break_minutes = timeline.break_minutes
    # The worker also flags an entry whose timely clock-out was waiting on an offline phone.
    entry.remove_flag(Flag.MISSING_CLOCK_OUT)
    entry.add_flags(
        detect_missing_clock_out(start=entry.start, closed_at=out_event.at)
        | detect_long_break(timeline)
        | detect_tracking_gap(timeline=timeline, sample_times=sample_times)
    )
    update_left_site_minutes(entry)
    if out_event.reported_end:
        entry.mark_edited(editor=out_event.user, edit_reason=out_event.edit_reason)
    if has_conflict:
        entry.add_flags({Flag.EVENT_CONFLICT: None})
        notify_clock_out_conflict(entry)

    save_entry_with_minutes(entry)
    build_revision(
        entry,
        action=RevisionAction.CLOSED if out_event.reported_end else RevisionAction.CLOCKED_OUT,
        author=out_event.user,
        reason=out_event.edit_reason,
        old_values=old_values,
    ).save()


def apply_clock_out(entry: TimeEntry, *, out_event: ClockEvent) -> None:
    """Close an open entry. An entry that is already closed keeps its times and minutes."""
    entry.out_event_id = entry.out_event_id or out_event.id
    entry.add_flags(out_event.flag_values)
    if entry.end is None:
        close_entry(entry, out_event=out_event)
        return
    if abs((out_event.reported_end or out_event.at) - entry.end) >= END_TOLERANCE:
        entry.add_flags({Flag.EVENT_CONFLICT: None})
        notify_event_disagreement(entry)
    entry.save()
