from uuid import UUID

from django_filters import rest_framework as filters

from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.companies.users import get_request_user
from shiftpin.leave.models import LeaveRequest
from shiftpin.scheduling.leave_conflicts import get_leave_interval
from shiftpin.scheduling.models import Shift, ShiftQuerySet


class ShiftFilterSet(DateRangeFilterSet):
    date_field = "start"

    user_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=Shift.Status.choices)
    active = filters.BooleanFilter(method="filter_active", help_text="True omits cancelled shifts.")
    leave_request_id = filters.UUIDFilter(
        method="filter_leave_request", help_text="The shifts that this leave request overlaps."
    )

    def filter_active(self, queryset: ShiftQuerySet, name: str, value: bool) -> ShiftQuerySet:
        return queryset.active() if value else queryset.filter(status=Shift.Status.CANCELLED)

    def filter_leave_request(
        self, queryset: ShiftQuerySet, name: str, value: UUID
    ) -> ShiftQuerySet:
        company = get_request_user(self.request).company
        leave_request = LeaveRequest.objects.filter(company=company, id=value).first()
        if leave_request is None:
            return queryset.none()
        leave_start, leave_end = get_leave_interval(leave_request, company.zone_info)
        return queryset.overlapping(leave_start, leave_end).filter(user_id=leave_request.user_id)
