from django.db import models

from shiftpin.companies.models import CompanyModel
from shiftpin.media.models import MediaFile
from shiftpin.sites.models import Site


class SiteDocument(CompanyModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+")
    title = models.CharField(max_length=200)
    file = models.ForeignKey(MediaFile, on_delete=models.PROTECT, related_name="+")

    class Meta:
        indexes = (models.Index(fields=["company", "site", "title"]),)
