from django_filters import rest_framework as filters

from shiftpin.checklists.models import (
    TaskItemQuerySet,
    TaskState,
    TaskStatus,
    build_state_condition,
)
from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.companies.users import get_request_user
from shiftpin.core.time import get_local_today


class TaskItemFilterSet(DateRangeFilterSet):
    date_field = "due_on"

    assignee_id = filters.UUIDFilter()
    assignment_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=TaskStatus.choices)
    state = filters.ChoiceFilter(choices=TaskState.choices, method="filter_state")

    def filter_state(self, queryset: TaskItemQuerySet, name: str, value: str) -> TaskItemQuerySet:
        today = get_local_today(get_request_user(self.request).company.zone_info)
        return queryset.active().filter(build_state_condition(value, today=today))


class ChecklistEventFilterSet(filters.FilterSet):
    checklist_item_id = filters.UUIDFilter()
