from datetime import datetime
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.companies.users import lock_user
from shiftpin.core.transactions import write_transaction
from shiftpin.timekeeping.clock_in_lookup import get_accepted_entry, get_clock_in
from shiftpin.timekeeping.entry_minutes import load_timeline
from shiftpin.timekeeping.entry_notifications import notify_event_disagreement
from shiftpin.timekeeping.flags import Flag, detect_long_break
from shiftpin.timekeeping.live_updates import publish_entry_changes
from shiftpin.timekeeping.models import ActivityEvent, ActivityKind, TimeEntry


def is_running_backwards(event: ActivityEvent, *, entry: TimeEntry) -> bool:
    return event.at < entry.start or entry.activity_events.filter(at__gt=event.at).exists()


def is_contradicting_entry(
    event: ActivityEvent, *, entry: TimeEntry, end: datetime, previous_break_minutes: int
) -> bool:
    """Return whether a saved event lies outside a closed entry, or disagrees with its breaks.

    previous_break_minutes is the total of the entry's recorded breaks without event.
    """
    if not entry.start <= event.at <= end:
        return True
    if previous_break_minutes == entry.break_minutes:
        return load_timeline(entry).break_minutes != entry.break_minutes
    # break_minutes was entered by hand, and events that are still queued may add up to it.
    earlier_break_minutes = load_timeline(entry, until=event.at).break_minutes
    if event.kind == ActivityKind.BREAK:
        return earlier_break_minutes >= entry.break_minutes
    return earlier_break_minutes > entry.break_minutes


@write_transaction()
def record_activity_event(event: ActivityEvent, *, in_event_id: UUID) -> None:
    """Attach event to its entry. Minutes are derived when the entry closes, and never after."""
    lock_user(event.user_id)
    in_event = get_clock_in(user=event.user, in_event_id=in_event_id)
    entry = get_accepted_entry(in_event)
    # An admin may have moved the entry to another site while the phone was offline.
    if event.job and event.job.site_id not in {in_event.site_id, entry.site_id}:
        raise ValidationError({"job_id": _("To work at another site, clock out first.")})
    previous_break_minutes = load_timeline(entry).break_minutes
    event.time_entry = entry
    event.save()

    if entry.end is None:
        entry.add_flags(detect_long_break(load_timeline(entry, until=event.at)))
        if is_running_backwards(event, entry=entry):
            entry.add_flags({Flag.EVENT_CONFLICT: None})
    elif is_contradicting_entry(
        event, entry=entry, end=entry.end, previous_break_minutes=previous_break_minutes
    ):
        entry.add_flags({Flag.EVENT_CONFLICT: None})
        # A phone's queued events arrive together, so they share one notification per revision.
        unique_key = f"activity_conflict:{entry.id}:{entry.revisions.count()}"
        notify_event_disagreement(entry, unique_key=unique_key)
    entry.save()
    publish_entry_changes([entry])
