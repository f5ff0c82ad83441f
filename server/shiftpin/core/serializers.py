import math
from datetime import datetime
from typing import Any, TypeVar

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from shiftpin.core.validators import validate_year

ModelT = TypeVar("ModelT", bound=models.Model)


class InstantField(serializers.DateTimeField):
    default_error_messages = {"missing_offset": _("The time must include a time zone offset.")}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate_year)

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("missing_offset")
        return super().enforce_timezone(value)


class CalendarDateField(serializers.DateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate_year)


class FiniteFloatField(serializers.FloatField):
    """Refuses "NaN", which would pass both `min_value` and `max_value`."""

    def to_internal_value(self, data: Any) -> float:
        number = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(number):
            self.fail("invalid")
        return number


class BaseModelSerializer(serializers.ModelSerializer[ModelT]):
    """Maps model fields to the strict fields of this module."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: InstantField,
        models.DateField: CalendarDateField,
        models.FloatField: FiniteFloatField,
    }
