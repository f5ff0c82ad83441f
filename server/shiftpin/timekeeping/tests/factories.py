import uuid
from datetime import UTC, datetime, timedelta

import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.core.time import get_local_date
from shiftpin.scheduling.tests.factories import parse_instant
from shiftpin.sites.tests.factories import SiteFactory
from shiftpin.timekeeping.entry_minutes import save_entry_with_minutes
from shiftpin.timekeeping.models import Alert, AlertKind, TimeEntry, TimeEntryStatus


class TimeEntryFactory(factory.django.DjangoModelFactory):
    """A submitted entry of 8 hours; `end=None` makes it open. Instants may be ISO 8601 strings."""

    class Meta:
        model = TimeEntry

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    site = factory.SubFactory(SiteFactory, company=factory.SelfAttribute("..company"))
    start = datetime(2026, 12, 7, 9, tzinfo=UTC)
    end = factory.LazyAttribute(lambda entry: parse_instant(entry.start) + timedelta(hours=8))
    status = factory.LazyAttribute(
        lambda entry: TimeEntryStatus.SUBMITTED if entry.end else TimeEntryStatus.OPEN
    )

    @classmethod
    def _create(cls, model_class, *, start, end, flag_values=None, **kwargs):
        entry = model_class(start=parse_instant(start), end=parse_instant(end), **kwargs)
        entry.work_date = get_local_date(entry.start, entry.company.zone_info)
        entry.add_flags(flag_values or {})
        save_entry_with_minutes(entry)
        return entry


class AlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Alert

    kind = AlertKind.LEFT_SITE
    cause_id = factory.LazyFunction(uuid.uuid4)
    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    site = factory.SubFactory(SiteFactory, company=factory.SelfAttribute("..company"))
    at = datetime(2026, 12, 7, 10, tzinfo=UTC)
