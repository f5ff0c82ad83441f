from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.utils.translation import gettext as _

from shiftpin.companies.users import lock_users
from shiftpin.core.errors import ConflictError
from shiftpin.scheduling.formatting import format_shift_times
from shiftpin.scheduling.models import Shift


def find_overlaps(candidates: Sequence[Shift]) -> dict[UUID, Shift]:
    """Map a candidate's id to a stored shift, or an accepted earlier candidate, that it overlaps.

    Locks the candidates' users, so the result holds until the transaction ends.
    """
    if not candidates:
        return {}
    user_ids = {candidate.user_id for candidate in candidates}
    lock_users(user_ids)

    stored_shifts = (
        Shift.objects.active()
        .overlapping(
            min(candidate.start for candidate in candidates),
            max(candidate.end for candidate in candidates),
        )
        .filter(user_id__in=user_ids)
    )
    shifts_by_user_id = defaultdict(list)
    for shift in stored_shifts:
        shifts_by_user_id[shift.user_id].append(shift)

    overlaps = {}
    for candidate in candidates:
        user_shifts = shifts_by_user_id[candidate.user_id]
        overlapping_shifts = (
            shift
            for shift in user_shifts
            if shift.id != candidate.id
            and shift.start < candidate.end
            and candidate.start < shift.end
        )
        if other_shift := next(overlapping_shifts, None):
            overlaps[candidate.id] = other_shift
        else:
            user_shifts.append(candidate)
    return overlaps


def validate_no_overlap(candidates: Sequence[Shift]) -> None:
    other_shift = next(iter(find_overlaps(candidates).values()), None)
    if other_shift:
        raise ConflictError(
            _("This overlaps another shift: %(name)s is at %(site)s on %(times)s.")
            % {
                "name": other_shift.user.name,
                "site": other_shift.site.name,
                "times": format_shift_times(other_shift),
            },
            code="shift_overlap",
        )
