"""Approves, rejects and reopens entries."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import NotFound

from shiftpin.companies.models import User
from shiftpin.companies.users import lock_users
from shiftpin.core.transactions import write_transaction
from shiftpin.timekeeping.entry_locks import CONFLICT_MESSAGES, find_conflict_code, lock_entry
from shiftpin.timekeeping.entry_notifications import notify_entry_rejected
from shiftpin.timekeeping.entry_validation import validate_duration, validate_no_overlap
from shiftpin.timekeeping.live_updates import publish_entry_changes
from shiftpin.timekeeping.models import (
    RevisionAction,
    TimeEntry,
    TimeEntryRevision,
    TimeEntryStatus,
)
from shiftpin.timekeeping.revisions import build_revision, snapshot_entry

REVIEWABLE_STATUSES: set[str] = {TimeEntryStatus.SUBMITTED}
REOPENABLE_STATUSES: set[str] = {TimeEntryStatus.APPROVED, TimeEntryStatus.REJECTED}
STATUS_BY_ACTION = {
    RevisionAction.APPROVED: TimeEntryStatus.APPROVED,
    RevisionAction.REJECTED: TimeEntryStatus.REJECTED,
    RevisionAction.REOPENED: TimeEntryStatus.SUBMITTED,
}


@dataclass(frozen=True)
class SkippedEntry:
    id: UUID
    code: str
    detail: str


@dataclass(frozen=True)
class BulkApprovalResult:
    approved_ids: list[UUID]
    skipped_entries: list[SkippedEntry]


def save_review(
    entries: list[TimeEntry], *, action: RevisionAction, reviewer: User, reason: str = ""
) -> None:
    status = STATUS_BY_ACTION[action]
    review_comment = reason if action == RevisionAction.REJECTED else ""
    revisions = []
    for entry in entries:
        old_values = snapshot_entry(entry)
        entry.status = status
        entry.review_comment = review_comment
        revisions.append(
            build_revision(
                entry, action=action, author=reviewer, reason=reason, old_values=old_values
            )
        )
    TimeEntry.objects.filter(id__in=[entry.id for entry in entries]).update(
        status=status, review_comment=review_comment, updated_at=timezone.now()
    )
    TimeEntryRevision.objects.bulk_create(revisions)
    publish_entry_changes(entries)


@write_transaction()
def approve_time_entry(
    entry: TimeEntry, *, reviewer: User, expected_updated_at: datetime | None = None
) -> None:
    lock_entry(entry, allowed_statuses=REVIEWABLE_STATUSES, expected_updated_at=expected_updated_at)
    save_review([entry], action=RevisionAction.APPROVED, reviewer=reviewer)


@write_transaction()
def reject_time_entry(
    entry: TimeEntry,
    *,
    reviewer: User,
    review_comment: str,
    expected_updated_at: datetime | None = None,
) -> None:
    lock_entry(entry, allowed_statuses=REVIEWABLE_STATUSES, expected_updated_at=expected_updated_at)
    save_review([entry], action=RevisionAction.REJECTED, reviewer=reviewer, reason=review_comment)
    notify_entry_rejected(entry)


@write_transaction()
def reopen_time_entry(
    entry: TimeEntry,
    *,
    reviewer: User,
    edit_reason: str,
    expected_updated_at: datetime | None = None,
) -> None:
    lock_entry(entry, allowed_statuses=REOPENABLE_STATUSES, expected_updated_at=expected_updated_at)
    if entry.status == TimeEntryStatus.REJECTED:
        validate_duration(entry)
        validate_no_overlap(entry)
    save_review([entry], action=RevisionAction.REOPENED, reviewer=reviewer, reason=edit_reason)


def find_skip_reason(
    entry_id: UUID, *, entry: TimeEntry | None, expected_updated_at: datetime
) -> SkippedEntry | None:
    if entry is None:
        return SkippedEntry(entry_id, NotFound.default_code, str(NotFound.default_detail))
    code = find_conflict_code(
        entry, allowed_statuses=REVIEWABLE_STATUSES, expected_updated_at=expected_updated_at
    )
    return SkippedEntry(entry_id, code, str(CONFLICT_MESSAGES[code])) if code else None


@write_transaction()
def approve_time_entries(
    *, expected_updated_at_by_id: Mapping[UUID, datetime], reviewer: User
) -> BulkApprovalResult:
    """Approve each submitted entry that is unchanged, and report the others."""
    entries = TimeEntry.objects.filter(id__in=expected_updated_at_by_id)
    lock_users(entries.filter(company=reviewer.company).values_list("user_id", flat=True))
    entries_by_id = {
        entry.id: entry
        for entry in entries.select_related("site", "job", "task")
        # In SQL, this condition makes SQLite scan the company's history instead of the ids.
        if entry.company_id == reviewer.company_id
    }

    approved_entries = []
    skipped_entries = []
    for entry_id, expected_updated_at in expected_updated_at_by_id.items():
        if skipped_entry := find_skip_reason(
            entry_id, entry=entries_by_id.get(entry_id), expected_updated_at=expected_updated_at
        ):
            skipped_entries.append(skipped_entry)
        else:
            approved_entries.append(entries_by_id[entry_id])
    save_review(approved_entries, action=RevisionAction.APPROVED, reviewer=reviewer)
    return BulkApprovalResult([entry.id for entry in approved_entries], skipped_entries)
