from datetime import UTC, datetime, timedelta

import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.scheduling.models import Shift
from shiftpin.sites.tests.factories import SiteFactory


def parse_instant(value):
    return datetime.fromisoformat(value) if isinstance(value, str) else value


class ShiftFactory(factory.django.DjangoModelFactory):
    """A published shift of 8 hours. `start` and `end` may be ISO 8601 strings."""

    class Meta:
        model = Shift

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    site = factory.SubFactory(SiteFactory, company=factory.SelfAttribute("..company"))
    start = datetime(2026, 12, 7, 9, tzinfo=UTC)
    end = factory.LazyAttribute(lambda shift: parse_instant(shift.start) + timedelta(hours=8))
    status = Shift.Status.PUBLISHED

    @classmethod
    def _adjust_kwargs(cls, *, start, end, **kwargs):
        return {**kwargs, "start": parse_instant(start), "end": parse_instant(end)}
