from collections import defaultdict
from collections.abc import Mapping, Sequence

from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _

from shiftpin.core.time import get_local_date
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.notifications.outbox import Fallback, NotificationDraft, create_notifications
from shiftpin.scheduling.formatting import format_shift_times
from shiftpin.scheduling.models import Shift

SHIFT_DESCRIPTION = _("%(times)s at %(site)s")


def publish_shift_changes(shifts: Sequence[Shift]) -> None:
    """Tell the open apps of admins, and of the employees who can see `shifts`, to refetch."""
    if not shifts:
        return
    publish_resource_change(
        company_id=shifts[0].company_id,
        resources=["shifts", "dashboard", "reminders", "task-items"],
        user_ids=[shift.user_id for shift in shifts if shift.status != Shift.Status.DRAFT],
    )


def build_schedule_link(shift: Shift) -> str:
    return f"/schedule?date={get_local_date(shift.start, shift.company.zone_info)}"


def build_shift_notification(
    shift: Shift,
    *,
    kind: str,
    title: Promise,
    body: Promise = SHIFT_DESCRIPTION,
    extra_params: Mapping[str, object] | None = None,
    deep_link: str | None = None,
) -> NotificationDraft:
    return NotificationDraft(
        recipient=shift.user,
        kind=kind,
        title=title,
        body=body,
        params={
            "times": format_shift_times(shift),
            "site": shift.site.name,
            **(extra_params or {}),
        },
        deep_link=deep_link or f"/shifts/{shift.id}",
        fallback=Fallback.SMS_AND_EMAIL,
    )


def build_published_notification(user_shifts: Sequence[Shift]) -> NotificationDraft:
    first_shift = min(user_shifts, key=lambda shift: shift.start)
    if len(user_shifts) == 1:
        return build_shift_notification(
            first_shift, kind="shift_published", title=_("You have a new shift")
        )
    return build_shift_notification(
        first_shift,
        kind="shift_published",
        title=_("You have %(shift_count)d new shifts"),
        body=_("The first is %(times)s at %(site)s."),
        extra_params={"shift_count": len(user_shifts)},
        deep_link=build_schedule_link(first_shift),
    )


def notify_published_shifts(shifts: Sequence[Shift]) -> None:
    """Send each employee one notification for all of their published `shifts`."""
    shifts_by_user_id = defaultdict(list)
    for shift in shifts:
        if shift.status == Shift.Status.PUBLISHED:
            shifts_by_user_id[shift.user_id].append(shift)
    create_notifications(map(build_published_notification, shifts_by_user_id.values()))


def notify_changed_shift(*, old_shift: Shift, new_shift: Shift) -> None:
    # A closed app still shows the reminder for the old time, so the text gives both times.
    notification = build_shift_notification(
        new_shift,
        kind="shift_changed",
        title=_("Your shift has changed"),
        body=_("Now %(times)s at %(site)s. It was %(old_times)s at %(old_site)s."),
        extra_params={"old_times": format_shift_times(old_shift), "old_site": old_shift.site.name},
    )
    create_notifications([notification])


def notify_changed_instructions(shift: Shift) -> None:
    notification = build_shift_notification(
        shift, kind="shift_changed", title=_("Your shift has new details")
    )
    create_notifications([notification])


def notify_cancelled_shift(shift: Shift) -> None:
    notification = build_shift_notification(
        shift,
        kind="shift_cancelled",
        title=_("Your shift was cancelled"),
        deep_link=build_schedule_link(shift),
    )
    create_notifications([notification])
