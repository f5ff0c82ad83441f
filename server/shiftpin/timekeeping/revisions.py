from datetime import UTC, datetime
from typing import TypedDict

from shiftpin.companies.models import User
from shiftpin.timekeeping.models import RevisionAction, TimeEntry, TimeEntryRevision


class EntryValues(TypedDict):
    start: str
    end: str | None
    break_minutes: int
    paid_minutes: int
    status: str
    site_name: str
    job_name: str | None
    task_name: str | None


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


def snapshot_entry(entry: TimeEntry) -> EntryValues:
    # Names are copied, so that renaming a site or job does not rewrite history.
    return {
        "start": format_instant(entry.start),
        "end": format_instant(entry.end) if entry.end else None,
        "break_minutes": entry.break_minutes,
        "paid_minutes": entry.paid_minutes,
        "status": entry.status,
        "site_name": entry.site.name,
        "job_name": entry.job.name if entry.job else None,
        "task_name": entry.task.name if entry.task else None,
    }


def build_revision(
    entry: TimeEntry,
    *,
    action: RevisionAction,
    author: User,
    old_values: EntryValues | None,
    reason: str = "",
) -> TimeEntryRevision:
    """Return an unsaved revision from old_values to the entry's current values."""
    return TimeEntryRevision(
        company_id=entry.company_id,
        time_entry=entry,
        action=action,
        author=author,
        reason=reason,
        old_values=old_values,
        new_values=snapshot_entry(entry),
    )
