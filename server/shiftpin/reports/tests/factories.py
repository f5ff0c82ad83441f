from datetime import date

import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.media.tests.signatures import SignatureFactory
from shiftpin.reports.models import DailyReport
from shiftpin.sites.tests.factories import SiteFactory


class SubcontractorFactory(UserFactory):
    is_subcontractor = True
    subcontractor_company = factory.Sequence(lambda index: f"Subcontractor {index:04}")


class DailyReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DailyReport

    site = factory.SubFactory(SiteFactory)
    company = factory.SelfAttribute("site.company")
    date = date(2026, 12, 7)
    author = factory.SubFactory(SubcontractorFactory, company=factory.SelfAttribute("..company"))
    author_name = factory.SelfAttribute("author.name")
    is_subcontractor = factory.SelfAttribute("author.is_subcontractor")
    subcontractor_company = factory.SelfAttribute("author.subcontractor_company")
    notes = "First fix complete"
    headcount = 4
    signature = factory.SubFactory(SignatureFactory, uploader=factory.SelfAttribute("..author"))
