from datetime import datetime

from django.utils.translation import gettext_lazy as _

from shiftpin.companies.users import lock_user
from shiftpin.core.errors import ConflictError
from shiftpin.timekeeping.models import TimeEntry

CONFLICT_MESSAGES = {
    "entry_changed": _("This entry has changed since you opened it. Check it again."),
    "entry_locked": _("This entry is approved and locked. An admin must reopen it first."),
    "entry_open": _("This entry has no clock-out yet."),
    "entry_rejected": _("This entry was rejected. It must be corrected or reopened first."),
    "entry_submitted": _("This entry is already waiting for review."),
}
CONFLICT_CODE_BY_STATUS = {
    "open": "entry_open",
    "submitted": "entry_submitted",
    "approved": "entry_locked",
    "rejected": "entry_rejected",
}


def find_conflict_code(
    entry: TimeEntry, *, allowed_statuses: set[str], expected_updated_at: datetime | None
) -> str | None:
    if entry.status not in allowed_statuses:
        return CONFLICT_CODE_BY_STATUS[entry.status]
    if expected_updated_at and expected_updated_at != entry.updated_at:
        return "entry_changed"
    return None


def lock_entry(
    entry: TimeEntry, *, allowed_statuses: set[str], expected_updated_at: datetime | None
) -> None:
    """Reload entry under its user's lock, and raise a 409 unless it is in the expected state."""
    lock_user(entry.user_id)
    entry.refresh_from_db()
    conflict_code = find_conflict_code(
        entry, allowed_statuses=allowed_statuses, expected_updated_at=expected_updated_at
    )
    if conflict_code:
        raise ConflictError(CONFLICT_MESSAGES[conflict_code], code=conflict_code)
