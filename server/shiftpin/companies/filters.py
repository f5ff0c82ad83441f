from datetime import date
from typing import Any

from django.db.models import DateTimeField, QuerySet
from django.utils.translation import gettext as _
from django_filters.filters import DateFilter
from django_filters.rest_framework import FilterSet
from django_filters.utils import get_model_field
from rest_framework.exceptions import ValidationError

from shiftpin.companies.users import get_request_user
from shiftpin.core.time import get_day_bounds
from shiftpin.core.validators import validate_year


class CalendarDateFilter(DateFilter):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, input_formats=["%Y-%m-%d"], validators=[validate_year], **kwargs)


class DateRangeFilterSet(FilterSet):
    """Inclusive `start_date` and `end_date` filters on `date_field`.

    A DateTimeField is compared with the bounds of those days in the company's time zone.
    """

    date_field: str

    start_date = CalendarDateFilter(method="filter_start_date")
    end_date = CalendarDateFilter(method="filter_end_date")

    def filter_start_date(self, queryset: QuerySet[Any], name: str, value: date) -> QuerySet[Any]:
        if not self.is_datetime_field(queryset):
            return queryset.filter(**{f"{self.date_field}__gte": value})
        day_start = get_day_bounds(value, get_request_user(self.request).company.zone_info)[0]
        return queryset.filter(**{f"{self.date_field}__gte": day_start})

    def filter_end_date(self, queryset: QuerySet[Any], name: str, value: date) -> QuerySet[Any]:
        start_date = self.form.cleaned_data.get("start_date")
        if start_date and value < start_date:
            raise ValidationError({"end_date": _("The end date can't be before the start date.")})
        if not self.is_datetime_field(queryset):
            return queryset.filter(**{f"{self.date_field}__lte": value})
        day_end = get_day_bounds(value, get_request_user(self.request).company.zone_info)[1]
        return queryset.filter(**{f"{self.date_field}__lt": day_end})

    def is_datetime_field(self, queryset: QuerySet[Any]) -> bool:
        return isinstance(get_model_field(queryset.model, self.date_field), DateTimeField)
