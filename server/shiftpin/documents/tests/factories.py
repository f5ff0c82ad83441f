import factory

from shiftpin.documents.models import SiteDocument
from shiftpin.media.tests.factories import PdfFileFactory
from shiftpin.sites.tests.factories import SiteFactory


class SiteDocumentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SiteDocument

    site = factory.SubFactory(SiteFactory)
    company = factory.SelfAttribute("site.company")
    title = "Fire plan"
    file = factory.SubFactory(
        PdfFileFactory,
        uploader__company=factory.SelfAttribute("...company"),
        is_shared_with_company=True,
    )
