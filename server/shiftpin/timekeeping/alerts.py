"""Raises each alert once, and notifies the site's admins."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, When
from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _

from shiftpin.core.time import format_local_datetime
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.notifications.outbox import Fallback, NotificationDraft, create_notifications
from shiftpin.scheduling.models import Shift
from shiftpin.sites.recipients import get_site_admins
from shiftpin.timekeeping.entry_notifications import get_entry_link
from shiftpin.timekeeping.flags import MISSING_CLOCK_OUT_THRESHOLD
from shiftpin.timekeeping.models import (
    Alert,
    AlertKind,
    ClockEvent,
    ClockEventType,
    LocationSample,
    TimeEntry,
)

SMS_LIFETIME = timedelta(hours=1)


def publish_alert_change(company_id: UUID) -> None:
    publish_resource_change(company_id=company_id, resources=["alerts"], user_ids=[])


@write_transaction()
def raise_alert(alert: Alert, *, title: Promise, body: Promise, body_time: datetime) -> None:
    """Store alert and notify the site's admins, unless its cause already has an alert."""
    alert.company_id = alert.user.company_id
    Alert.objects.bulk_create([alert], ignore_conflicts=True)
    if not Alert.objects.filter(id=alert.id).exists():
        return
    params = {
        "name": alert.user.name,
        "site": alert.site.name,
        "time": format_local_datetime(body_time, alert.user.company.zone_info),
        "distance": round(alert.distance_m or 0),
    }
    create_notifications(
        NotificationDraft(
            recipient=admin,
            kind=alert.kind,
            title=title,
            body=body,
            params=params,
            deep_link=get_entry_link(alert.time_entry) if alert.time_entry else "/alerts",
            fallback=Fallback.SMS_AND_EMAIL,
            sms_expires_at=alert.at + SMS_LIFETIME,
        )
        for admin in get_site_admins(alert.site)
    )
    publish_alert_change(alert.company_id)


def raise_outside_fence_alert(event: ClockEvent) -> None:
    raise_alert(
        Alert(
            kind=AlertKind.OUTSIDE_FENCE,
            cause_id=event.id,
            user=event.user,
            site=event.site,
            time_entry=event.time_entry,
            clock_event=event,
            at=event.at,
            distance_m=event.distance_m,
        ),
        title=(
            _("%(name)s clocked in outside the site")
            if event.type == ClockEventType.IN
            else _("%(name)s clocked out outside the site")
        ),
        body=_("%(distance)d m from %(site)s, %(time)s"),
        body_time=event.at,
    )


def raise_left_site_alert(entry: TimeEntry, *, first_sample: LocationSample) -> None:
    raise_alert(
        Alert(
            kind=AlertKind.LEFT_SITE,
            cause_id=first_sample.id,
            user=entry.user,
            site=entry.site,
            time_entry=entry,
            at=first_sample.at,
            distance_m=first_sample.distance_m,
        ),
        title=_("%(name)s left the site"),
        body=_("Left %(site)s, %(time)s"),
        body_time=first_sample.at,
    )


def raise_missed_clock_in_alert(*, shift: Shift, at: datetime) -> None:
    raise_alert(
        Alert(
            kind=AlertKind.MISSED_CLOCK,
            # The cause includes the start, so a postponed shift can raise another alert.
            cause_id=uuid5(shift.id, str(shift.start.timestamp())),
            user=shift.user,
            site=shift.site,
            shift=shift,
            at=at,
        ),
        title=_("%(name)s has not clocked in"),
        body=_("The shift at %(site)s started %(time)s"),
        body_time=shift.start,
    )


def raise_missed_clock_out_alert(entry: TimeEntry) -> None:
    raise_alert(
        Alert(
            kind=AlertKind.MISSED_CLOCK,
            cause_id=entry.id,
            user=entry.user,
            site=entry.site,
            time_entry=entry,
            at=entry.start + MISSING_CLOCK_OUT_THRESHOLD,
        ),
        title=_("%(name)s has not clocked out"),
        body=_("Clocked in at %(site)s since %(time)s"),
        body_time=entry.start,
    )


def annotate_resolved(alerts: QuerySet[Alert]) -> QuerySet[Alert]:
    """Add `resolved`: the clock-in or clock-out that a missed_clock alert awaited now exists."""
    entries = TimeEntry.objects.attended()
    entries_naming_shift = entries.filter(shift=OuterRef("shift"))
    entries_overlapping_shift = entries.overlapping(
        user_id=OuterRef("user"), start=OuterRef("shift__start"), end=OuterRef("shift__end")
    ).exclude(
        # As on the dashboard, an earlier day's missing clock-out does not cover the shift.
        end__isnull=True,
        start__lte=OuterRef("shift__start") - MISSING_CLOCK_OUT_THRESHOLD,
    )
    return alerts.annotate(
        resolved=Case(
            When(~Q(kind=AlertKind.MISSED_CLOCK), then=False),
            When(shift__isnull=True, then=Q(time_entry__end__isnull=False)),
            default=Exists(entries_naming_shift) | Exists(entries_overlapping_shift),
        )
    )
