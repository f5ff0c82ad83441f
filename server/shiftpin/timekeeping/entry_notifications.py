"""Tells people about changes to an entry that they did not make."""

from collections.abc import Iterable

from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.models import User
from shiftpin.core.time import format_day
from shiftpin.notifications.outbox import NotificationDraft, create_notifications
from shiftpin.sites.recipients import get_site_admins
from shiftpin.timekeeping.models import TimeEntry


def get_entry_link(entry: TimeEntry) -> str:
    return f"/time-entries/{entry.id}"


def notify_about_entry(
    entry: TimeEntry,
    *,
    recipients: Iterable[User],
    kind: str,
    title: Promise,
    body: str | Promise,
    unique_key: str | None = None,
) -> None:
    create_notifications(
        NotificationDraft(
            recipient=recipient,
            kind=kind,
            title=title,
            body=body,
            params={"name": entry.user.name, "day": format_day(entry.work_date)},
            deep_link=get_entry_link(entry),
            unique_key=unique_key,
        )
        for recipient in recipients
    )


def notify_clock_out_conflict(entry: TimeEntry) -> None:
    notify_about_entry(
        entry,
        recipients={entry.user, *get_site_admins(entry.site)},
        kind="entry_conflict",
        title=_("Hours of %(name)s on %(day)s need correcting"),
        body=_(
            "The clocked times overlap another entry or run backwards. "
            "They won't count until they are corrected."
        ),
    )


def notify_event_disagreement(entry: TimeEntry, *, unique_key: str | None = None) -> None:
    notify_about_entry(
        entry,
        recipients=get_site_admins(entry.site),
        kind="entry_conflict",
        title=_("Check the hours of %(name)s on %(day)s"),
        body=_(
            "Their phone sent different times after the entry was closed. "
            "The hours have not changed."
        ),
        unique_key=unique_key,
    )


def notify_entry_rejected(entry: TimeEntry) -> None:
    notify_about_entry(
        entry,
        recipients=[entry.user],
        kind="entry_rejected",
        title=_("Your hours on %(day)s were rejected"),
        body=entry.review_comment,
    )


def notify_entry_edited(entry: TimeEntry) -> None:
    if entry.edited_by_id != entry.user_id:
        notify_about_entry(
            entry,
            recipients=[entry.user],
            kind="entry_edited",
            title=_("Your manager changed your hours on %(day)s"),
            body=entry.edit_reason,
        )
