from datetime import date
from typing import Self

from django.db import models

from shiftpin.companies.models import CompanyModel, User


class LeaveRequestQuerySet(models.QuerySet["LeaveRequest"]):
    def approved(self) -> Self:
        return self.filter(status=LeaveRequest.Status.APPROVED)

    def active(self) -> Self:
        return self.filter(status__in=[LeaveRequest.Status.PENDING, LeaveRequest.Status.APPROVED])

    def overlapping(self, start_date: date, end_date: date) -> Self:
        """Match the requests that include any date from `start_date` to `end_date`, inclusive."""
        return self.filter(start_date__lte=end_date, end_date__gte=start_date)


class LeaveRequest(CompanyModel):
    class Type(models.TextChoices):
        ANNUAL = "annual"
        SICK = "sick"
        UNPAID = "unpaid"
        OTHER = "other"

    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        DECLINED = "declined"
        WITHDRAWN = "withdrawn"
        CANCELLED = "cancelled"

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="leave_requests")
    type = models.CharField(max_length=16, choices=Type.choices)
    start_date = models.DateField()
    end_date = models.DateField(help_text="Inclusive.")
    note = models.CharField(max_length=1000, blank=True)
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.PENDING)
    reviewer = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    reviewed_at = models.DateTimeField(null=True)
    review_comment = models.CharField(max_length=1000, blank=True)

    objects = LeaveRequestQuerySet.as_manager()

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("start_date")),
                name="leave_request_end_not_before_start",
            ),
        )
        indexes = (
            models.Index(fields=["company", "end_date"]),
            models.Index(fields=["company", "status", "end_date"]),
            models.Index(fields=["user", "end_date"]),
        )
