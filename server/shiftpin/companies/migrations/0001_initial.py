import uuid

import django.core.validators
import django.utils.timezone
import phonenumber_field.modelfields
from django.db import migrations, models

import shiftpin.companies.models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="User",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                (
                    "last_login",
                    models.DateTimeField(blank=True, null=True, verbose_name="last login"),
                ),
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "role",
                    models.CharField(
                        choices=[("admin", "Admin"), ("employee", "Employee")],
                        default="employee",
                        max_length=16,
                    ),
                ),
                ("name", models.CharField(max_length=200)),
                (
                    "normalized_name",
                    shiftpin.companies.models.NormalizedNameField(default="", editable=False),
                ),
                ("email", models.EmailField(max_length=254, unique=True)),
                (
                    "mobile",
                    phonenumber_field.modelfields.PhoneNumberField(
                        blank=True, max_length=128, region=None
                    ),
                ),
                ("employee_number", models.CharField(blank=True, max_length=50)),
                ("is_subcontractor", models.BooleanField(default=False)),
                ("subcontractor_company", models.CharField(blank=True, max_length=200)),
                ("active", models.BooleanField(default=True)),
                (
                    "language",
                    models.CharField(
                        choices=[("en", "English"), ("es", "Spanish")], default="en", max_length=8
                    ),
                ),
                ("last_synced_at", models.DateTimeField(blank=True, editable=False, null=True)),
            ],
        ),
        migrations.CreateModel(
            name="Company",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("name", models.CharField(max_length=200)),
                (
                    "timezone",
                    models.CharField(
                        max_length=64, validators=[shiftpin.companies.models.validate_timezone]
                    ),
                ),
                (
                    "first_weekday",
                    models.PositiveSmallIntegerField(
                        default=0,
                        help_text="0 is Monday.",
                        validators=[django.core.validators.MaxValueValidator(6)],
                    ),
                ),
                (
                    "late_grace_min",
                    models.PositiveSmallIntegerField(
                        default=5, validators=[django.core.validators.MaxValueValidator(240)]
                    ),
                ),
                ("always_send_shift_reminders", models.BooleanField(default=False)),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
