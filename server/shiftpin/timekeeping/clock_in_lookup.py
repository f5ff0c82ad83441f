"""Resolves the in_event_id that clock-outs, activity events and samples carry."""

from uuid import UUID

from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from shiftpin.companies.models import User
from shiftpin.core.errors import ConflictError
from shiftpin.timekeeping.models import ClockEvent, ClockEventType, RefusalCode, TimeEntry

REFUSAL_MESSAGES = {
    RefusalCode.ALREADY_CLOCKED_IN: _("You are already clocked in. Clock out first."),
    RefusalCode.ENTRY_OVERLAP: _("You already have hours recorded at this time."),
    RefusalCode.CLOCK_IN_REFUSED: _("The clock-in that this belongs to was not accepted."),
}


def build_refusal_error(refusal_code: str) -> ConflictError:
    return ConflictError(REFUSAL_MESSAGES[RefusalCode(refusal_code)], code=str(refusal_code))


def get_clock_in(*, user: User, in_event_id: UUID) -> ClockEvent:
    try:
        return ClockEvent.objects.select_related("time_entry__site").get(
            id=in_event_id, user=user, type=ClockEventType.IN
        )
    except ClockEvent.DoesNotExist:
        raise ValidationError(
            {"in_event_id": _("The clock-in that this belongs to can't be found.")},
            code="does_not_exist",
        ) from None


def get_accepted_entry(in_event: ClockEvent) -> TimeEntry:
    if in_event.time_entry is None:
        raise build_refusal_error(RefusalCode.CLOCK_IN_REFUSED)
    return in_event.time_entry
