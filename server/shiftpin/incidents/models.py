from django.db import models
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from shiftpin.companies.models import CompanyModel, User
from shiftpin.media.links import MediaLink
from shiftpin.media.models import MediaFile
from shiftpin.sites.models import Site


class Severity(models.TextChoices):
    LOW = "low", _("Low severity")
    MEDIUM = "medium", _("Medium severity")
    HIGH = "high", _("High severity")


class IncidentStatus(models.TextChoices):
    OPEN = "open", pgettext_lazy("incident status", "open")
    INVESTIGATING = "investigating", pgettext_lazy("incident status", "under investigation")
    CLOSED = "closed", pgettext_lazy("incident status", "closed")


class Incident(CompanyModel):
    """Evidence: only the status changes after it is filed."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+")
    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    at = models.DateTimeField()
    severity = models.CharField(max_length=8, choices=Severity.choices)
    description = models.TextField(max_length=10_000)
    status = models.CharField(
        max_length=16, choices=IncidentStatus.choices, default=IncidentStatus.OPEN
    )
    status_changed_at = models.DateTimeField(null=True)
    status_changed_by = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="+"
    )

    class Meta:
        indexes = (
            models.Index(fields=["company", "at"]),
            models.Index(fields=["company", "status", "at"]),
            models.Index(fields=["company", "site", "at"]),
            models.Index(fields=["company", "reporter", "at"]),
        )

    @property
    def photos(self) -> list[MediaFile]:
        return [link.file for link in self.photo_links.all()]


class IncidentPhoto(MediaLink):
    incident = models.ForeignKey(Incident, on_delete=models.CASCADE, related_name="photo_links")
