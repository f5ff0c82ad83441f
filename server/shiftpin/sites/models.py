from typing import TypedDict

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q

from shiftpin.companies.models import CompanyModel, User

MIN_RADIUS_M = 25
MAX_RADIUS_M = 2000


class FormFieldType(models.TextChoices):
    TEXT = "text"
    NUMBER = "number"
    YES_NO = "yes_no"
    CHOICE = "choice"
    PHOTO = "photo"


class FormField(TypedDict):
    key: str
    label: str
    type: str
    required: bool
    choices: list[str]


class Form(CompanyModel):
    name = models.CharField(max_length=200)
    active = models.BooleanField(default=True)
    # Null only inside the transaction that creates the form.
    current_version = models.ForeignKey(
        "FormVersion", null=True, on_delete=models.SET_NULL, related_name="+"
    )

    def __str__(self) -> str:
        return self.name

    @property
    def current_fields(self) -> list[FormField]:
        return self.current_version.fields if self.current_version else []


class FormVersion(CompanyModel):
    """An immutable list of FormField, so that editing a form never fails a queued clock event."""

    form = models.ForeignKey(Form, on_delete=models.PROTECT, related_name="versions")
    number = models.PositiveIntegerField()
    fields = models.JSONField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["form", "number"], name="form_version_number_unique"),
        )

    def __str__(self) -> str:
        return f"{self.form_id} version {self.number}"


class Site(CompanyModel):
    name = models.CharField(max_length=200)
    lat = models.FloatField(validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(validators=[MinValueValidator(-180), MaxValueValidator(180)])
    radius_m = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(MIN_RADIUS_M), MaxValueValidator(MAX_RADIUS_M)]
    )
    form = models.ForeignKey(
        Form, null=True, blank=True, on_delete=models.PROTECT, related_name="sites"
    )
    managers = models.ManyToManyField(User, blank=True, related_name="managed_sites")
    active = models.BooleanField(default=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(
                    lat__range=(-90, 90),
                    lng__range=(-180, 180),
                    radius_m__range=(MIN_RADIUS_M, MAX_RADIUS_M),
                ),
                name="site_geofence_in_range",
            ),
        )
        indexes = (models.Index(fields=["company", "name"]),)

    def __str__(self) -> str:
        return self.name


class Job(CompanyModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="jobs")
    name = models.CharField(max_length=200)
    active = models.BooleanField(default=True)

    class Meta:
        indexes = (models.Index(fields=["company", "name"]),)

    def __str__(self) -> str:
        return self.name


class JobTask(CompanyModel):
    job = models.ForeignKey(Job, on_delete=models.PROTECT, related_name="tasks")
    name = models.CharField(max_length=200)
    active = models.BooleanField(default=True)

    class Meta:
        indexes = (models.Index(fields=["company", "name"]),)

    def __str__(self) -> str:
        return self.name
