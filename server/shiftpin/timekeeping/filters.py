from django_filters import rest_framework as filters

from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.timekeeping.models import AlertKind, TimeEntryStatus


class TimeEntryFilterSet(DateRangeFilterSet):
    date_field = "work_date"

    user_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=TimeEntryStatus.choices)
    flagged = filters.BooleanFilter()


class AlertFilterSet(DateRangeFilterSet):
    date_field = "at"

    user_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    kind = filters.ChoiceFilter(choices=AlertKind.choices)
    read = filters.BooleanFilter()
