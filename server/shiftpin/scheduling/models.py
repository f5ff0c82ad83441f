from datetime import datetime, timedelta
from typing import Self

from django.core.validators import MaxValueValidator
from django.db import models

from shiftpin.companies.models import CompanyModel, User
from shiftpin.sites.models import Job, Site

MAX_SHIFT_DURATION = timedelta(hours=24)
DEFAULT_REMINDER_MIN = 60
MAX_REMINDER_MIN = 24 * 60


class ShiftQuerySet(models.QuerySet["Shift"]):
    def published(self) -> Self:
        return self.filter(status=Shift.Status.PUBLISHED)

    def active(self) -> Self:
        return self.exclude(status=Shift.Status.CANCELLED)

    def overlapping(self, start: datetime, end: datetime) -> Self:
        # The lower bound on start excludes no match, and keeps the index scan out of history.
        return self.filter(start__gt=start - MAX_SHIFT_DURATION, start__lt=end, end__gt=start)


class Shift(CompanyModel):
    class Status(models.TextChoices):
        DRAFT = "draft"
        PUBLISHED = "published"
        CANCELLED = "cancelled"

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="shifts")
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="shifts")
    job = models.ForeignKey(Job, null=True, blank=True, on_delete=models.PROTECT, related_name="+")
    start = models.DateTimeField()
    end = models.DateTimeField()
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.DRAFT)
    reminder_min = models.PositiveSmallIntegerField(
        null=True,
        default=DEFAULT_REMINDER_MIN,
        validators=[MaxValueValidator(MAX_REMINDER_MIN)],
        help_text="Minutes before the start; null sends no reminder.",
    )
    note = models.CharField(max_length=1000, blank=True)

    objects = ShiftQuerySet.as_manager()

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=models.Q(end__gt=models.F("start")), name="shift_end_after_start"
            ),
        )
        indexes = (
            models.Index(fields=["company", "start"]),
            models.Index(fields=["user", "start"]),
            models.Index(fields=["site", "start"]),
        )
