from datetime import date

from django.db.models import Q
from django_filters import rest_framework as filters

from shiftpin.checklists.models import (
    TaskItemQuerySet,
    TaskState,
    TaskStatus,
    build_state_condition,
)
from shiftpin.companies.filters import CalendarDateFilter, DateRangeFilterSet
from shiftpin.companies.users import get_request_user
from shiftpin.core.time import get_day_bounds, get_local_today


class TaskItemFilterSet(DateRangeFilterSet):
    date_field = "due_on"

    assignee_id = filters.UUIDFilter()
    assignment_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=TaskStatus.choices)
    state = filters.ChoiceFilter(choices=TaskState.choices, method="filter_state")
    active_since = CalendarDateFilter(
        method="filter_active_since",
        help_text="Due on or after this date, or a one-off task that was still open on it.",
    )

    def filter_active_since(
        self, queryset: TaskItemQuerySet, name: str, value: date
    ) -> TaskItemQuerySet:
        day_start = get_day_bounds(value, get_request_user(self.request).company.zone_info)[0]
        was_open = Q(status=TaskStatus.TODO) | Q(completed_at__gte=day_start)
        return queryset.filter(Q(due_on__gte=value) | (Q(is_repeating=False) & was_open))

    def filter_state(self, queryset: TaskItemQuerySet, name: str, value: str) -> TaskItemQuerySet:
        today = get_local_today(get_request_user(self.request).company.zone_info)
        return queryset.active().filter(build_state_condition(value, today=today))


class ChecklistEventFilterSet(filters.FilterSet):
    checklist_item_id = filters.UUIDFilter()
