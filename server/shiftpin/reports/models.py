from django.core.validators import MaxValueValidator
from django.db import models
from django.utils import timezone

from shiftpin.companies.models import CompanyModel, User
from shiftpin.media.links import MediaLink
from shiftpin.media.models import MediaFile
from shiftpin.sites.models import Site


class CombinedReport(CompanyModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+")
    date = models.DateField()
    supplement_number = models.PositiveIntegerField(
        help_text="0 for the first combined report of a site and date."
    )
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    pdf = models.ForeignKey(MediaFile, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["site", "date", "supplement_number"], name="combined_report_number_unique"
            ),
        )
        indexes = (models.Index(fields=["company", "date"]),)


class DailyReport(CompanyModel):
    """Evidence: only `combined_into` changes after it is signed."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+")
    date = models.DateField()
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # These three are copied from the author, so that a profile edit changes no signed report.
    author_name = models.CharField(max_length=200, editable=False)
    is_subcontractor = models.BooleanField(editable=False)
    subcontractor_company = models.CharField(max_length=200, blank=True, editable=False)
    notes = models.TextField(max_length=20_000)
    headcount = models.PositiveSmallIntegerField(validators=[MaxValueValidator(9999)])
    signature = models.ForeignKey(MediaFile, on_delete=models.PROTECT, related_name="+")
    signed_at = models.DateTimeField(default=timezone.now)
    pdf = models.ForeignKey(MediaFile, null=True, on_delete=models.PROTECT, related_name="+")
    combined_into = models.ForeignKey(
        CombinedReport, null=True, on_delete=models.PROTECT, related_name="reports"
    )

    class Meta:
        ordering = ("subcontractor_company", "created_at")
        indexes = (
            models.Index(fields=["company", "date"]),
            models.Index(fields=["company", "site", "date"]),
            models.Index(fields=["company", "author", "date"]),
        )

    @property
    def photos(self) -> list[MediaFile]:
        return [link.file for link in self.photo_links.all()]


class DailyReportPhoto(MediaLink):
    report = models.ForeignKey(DailyReport, on_delete=models.CASCADE, related_name="photo_links")
