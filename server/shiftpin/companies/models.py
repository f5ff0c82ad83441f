from functools import cache
from typing import Any, ClassVar
from zoneinfo import ZoneInfo, available_timezones

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator
from django.db import models
from django.db.models.functions import Lower
from django.utils.translation import gettext as _
from phonenumber_field.modelfields import PhoneNumberField

from shiftpin.core.models import BaseModel
from shiftpin.core.text import normalize_text


@cache
def get_timezone_names() -> set[str]:
    # "Factory" is a placeholder in the time zone database, which phones do not know.
    return available_timezones() - {"Factory"}


def validate_timezone(name: str) -> None:
    if name not in get_timezone_names():
        raise ValidationError(_("Choose a time zone such as Europe/London."), code="invalid")


class Company(BaseModel):
    name = models.CharField(max_length=200)
    timezone = models.CharField(max_length=64, validators=[validate_timezone])
    first_weekday = models.PositiveSmallIntegerField(
        default=0, validators=[MaxValueValidator(6)], help_text="0 is Monday."
    )
    late_grace_min = models.PositiveSmallIntegerField(
        default=5, validators=[MaxValueValidator(240)]
    )
    always_send_shift_reminders = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.name

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class CompanyModel(BaseModel):
    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+")

    class Meta:
        abstract = True


class Role(models.TextChoices):
    ADMIN = "admin"
    EMPLOYEE = "employee"


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"


class NormalizedNameField(models.TextField[str, str]):
    """A copy of `name` for searching and sorting. Unlike save(), pre_save runs in bulk_create."""

    def pre_save(self, model_instance: Any, add: bool) -> str:
        return normalize_text(model_instance.name)


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower())


class User(CompanyModel, AbstractBaseUser):
    role = models.CharField(max_length=16, choices=Role.choices, default=Role.EMPLOYEE)
    name = models.CharField(max_length=200)
    normalized_name = NormalizedNameField(default="", editable=False)
    email = models.EmailField(unique=True)
    mobile = PhoneNumberField(blank=True)
    employee_number = models.CharField(max_length=50, blank=True)
    is_subcontractor = models.BooleanField(default=False)
    subcontractor_company = models.CharField(max_length=200, blank=True)
    active = models.BooleanField(default=True)
    photo = models.ForeignKey(
        "media.MediaFile", null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    language = models.CharField(max_length=8, choices=Language.choices, default=Language.ENGLISH)
    last_synced_at = models.DateTimeField(null=True, blank=True, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = (models.UniqueConstraint(Lower("email"), name="user_email_unique_lower"),)
        indexes = (
            models.Index(fields=["company", "normalized_name"]),
            models.Index(fields=["company", "role"]),
        )

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.email = self.email.lower()
        super().save(*args, **kwargs)

    @property
    def is_active(self) -> bool:
        """The name under which django.contrib.auth reads `active`."""
        return self.active

    @is_active.setter
    def is_active(self, value: bool) -> None:
        self.active = value

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN
