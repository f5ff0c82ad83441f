import copy
from collections.abc import Mapping, Sequence
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.translation import gettext as _

from shiftpin.companies.models import User
from shiftpin.core.errors import ConflictError
from shiftpin.core.time import combine_local
from shiftpin.core.transactions import write_transaction
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.notifications import (
    notify_cancelled_shift,
    notify_changed_instructions,
    notify_changed_shift,
    notify_published_shifts,
    publish_shift_changes,
)
from shiftpin.scheduling.overlaps import validate_no_overlap

COPIED_FIELDS = ("company", "user", "site", "job", "start", "end", "status", "reminder_min", "note")


def calculate_shift_interval(
    *, start_date: date, start_time: time, end_time: time, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the UTC start and end; an `end_time` not after `start_time` is on the next day."""
    end_date = start_date if end_time > start_time else start_date + timedelta(days=1)
    return combine_local(start_date, start_time, zone), combine_local(end_date, end_time, zone)


def build_shift_copy(shift: Shift, **changes: Any) -> Shift:
    """Return an unsaved copy of `shift` with a new id."""
    return Shift(**{name: getattr(shift, name) for name in COPIED_FIELDS} | changes)


@write_transaction()
def create_shifts(*, shifts: Sequence[Shift]) -> None:
    """Save all of the unsaved `shifts`, or none if any would overlap another shift."""
    validate_no_overlap(shifts)
    Shift.objects.bulk_create(shifts)
    notify_published_shifts(shifts)
    publish_shift_changes(shifts)


def save_as_cancelled(shift: Shift) -> None:
    shift.status = Shift.Status.CANCELLED
    shift.save(update_fields=["status", "updated_at"])


def notify_shift_update(*, old_shift: Shift, new_shift: Shift) -> None:
    if old_shift.status == Shift.Status.DRAFT:
        notify_published_shifts([new_shift])
    elif new_shift.user != old_shift.user:
        notify_cancelled_shift(old_shift)
        notify_published_shifts([new_shift])
    elif has_changes(old_shift, new_shift, field_names=["start", "end", "site"]):
        notify_changed_shift(old_shift=old_shift, new_shift=new_shift)
    elif has_changes(old_shift, new_shift, field_names=["job", "note"]):
        notify_changed_instructions(new_shift)


def has_changes(old_shift: Shift, new_shift: Shift, *, field_names: Sequence[str]) -> bool:
    return any(getattr(old_shift, name) != getattr(new_shift, name) for name in field_names)


@write_transaction()
def update_shift(*, shift: Shift, changes: Mapping[str, Any]) -> Shift:
    """Apply `changes` and return the result, which is a new shift if `shift` was replaced."""
    was_published = shift.status == Shift.Status.PUBLISHED
    if shift.status == Shift.Status.CANCELLED:
        raise ConflictError(_("This shift has been cancelled."), code="shift_cancelled")
    if was_published and changes.get("status") == Shift.Status.DRAFT:
        raise ConflictError(
            _("This shift has been published, so it can't be a draft."), code="shift_published"
        )
    if changes.get("status") == Shift.Status.CANCELLED:
        cancel_shift(shift=shift)
        return shift

    new_shift = copy.copy(shift)
    for name, value in changes.items():
        setattr(new_shift, name, value)
    if was_published and has_changes(shift, new_shift, field_names=["user", "site"]):
        # A clock-in that waits on a phone names the shift, and relies on its user and site.
        save_as_cancelled(shift)
        new_shift = build_shift_copy(new_shift)

    validate_no_overlap([new_shift])
    new_shift.save()
    notify_shift_update(old_shift=shift, new_shift=new_shift)
    publish_shift_changes([shift, new_shift])
    return new_shift


@write_transaction()
def cancel_shift(*, shift: Shift) -> None:
    if shift.status == Shift.Status.PUBLISHED:
        notify_cancelled_shift(shift)
    save_as_cancelled(shift)
    publish_shift_changes([shift])


@write_transaction()
def delete_shift(*, shift: Shift) -> None:
    """Delete a draft. Any other shift is cancelled instead, since a phone may refer to it."""
    if shift.status == Shift.Status.DRAFT:
        publish_shift_changes([shift])
        shift.delete()
    else:
        cancel_shift(shift=shift)


@write_transaction()
def cancel_future_shifts(*, user: User) -> None:
    """Remove a deactivated user from the roster, without notifications."""
    now = timezone.now()
    future_shifts = Shift.objects.active().filter(user=user, start__gt=now)
    publish_shift_changes(list(future_shifts))
    future_shifts.filter(status=Shift.Status.DRAFT).delete()
    future_shifts.update(status=Shift.Status.CANCELLED, updated_at=now)
