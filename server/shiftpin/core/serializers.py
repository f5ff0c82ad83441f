import math
from datetime import date, datetime
from typing import Any, TypeVar

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from shiftpin.core.validators import validate_year

ModelT = TypeVar("ModelT", bound=models.Model)


class InstantField(serializers.DateTimeField):
    default_error_messages = {"missing_offset": _("The time must include a time zone offset.")}

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("missing_offset")
        return super().enforce_timezone(value)

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        validate_year(instant)
        return instant


class CalendarDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        validate_year(parsed_date)
        return parsed_date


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
