import factory
from django.utils import timezone

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.incidents.models import Incident, Severity
from shiftpin.sites.tests.factories import SiteFactory


class IncidentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Incident

    reporter = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("reporter.company")
    site = factory.SubFactory(SiteFactory, company=factory.SelfAttribute("..company"))
    at = factory.LazyFunction(timezone.now)
    severity = Severity.LOW
    description = "Loose cable on level 4"
