from datetime import date, timedelta

from django.db import models

from shiftpin.companies.models import CompanyModel, User
from shiftpin.media.models import MediaFile

EXPIRING_PERIOD = timedelta(days=30)


class LicenceStatus(models.TextChoices):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


def get_expiry_range(status: str, *, today: date) -> tuple[date, date]:
    """Return the inclusive range of `expires_on` for `status`. The expiry date is still valid."""
    one_day = timedelta(days=1)
    range_by_status: dict[str, tuple[date, date]] = {
        LicenceStatus.EXPIRED: (date.min, today - one_day),
        LicenceStatus.EXPIRING: (today, today + EXPIRING_PERIOD),
        LicenceStatus.VALID: (today + EXPIRING_PERIOD + one_day, date.max),
    }
    return range_by_status[status]


class Licence(CompanyModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="licences")
    title = models.CharField(max_length=200)
    number = models.CharField(max_length=100, blank=True)
    expires_on = models.DateField()
    scan = models.ForeignKey(
        MediaFile, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    # The days before expires_on of the latest expiry notice, or null before the first.
    notified_days_ahead = models.PositiveSmallIntegerField(null=True, editable=False)

    class Meta:
        indexes = (models.Index(fields=["company", "expires_on"]),)

    def __str__(self) -> str:
        return self.title

    def get_status(self, today: date) -> LicenceStatus:
        first_date, last_date = get_expiry_range(LicenceStatus.EXPIRING, today=today)
        if self.expires_on < first_date:
            return LicenceStatus.EXPIRED
        return LicenceStatus.EXPIRING if self.expires_on <= last_date else LicenceStatus.VALID
