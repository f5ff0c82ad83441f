from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from shiftpin.companies.filters import CalendarDateFilter
from shiftpin.companies.models import Role, User
from shiftpin.companies.users import get_request_user
from shiftpin.core.text import normalize_text
from shiftpin.core.time import get_local_today
from shiftpin.employees.models import Licence, LicenceStatus, get_expiry_range


class EmployeeFilterSet(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=100)
    role = filters.ChoiceFilter(choices=Role.choices)
    active = filters.BooleanFilter()
    is_subcontractor = filters.BooleanFilter()

    def filter_search(self, queryset: QuerySet[User], name: str, value: str) -> QuerySet[User]:
        is_admin = get_request_user(self.request).is_admin
        for term in value.split():
            condition = Q(normalized_name__contains=normalize_text(term)) | Q(
                subcontractor_company__icontains=term
            )
            # Matching private fields would let an employee infer their values.
            if is_admin:
                condition |= Q(email__istartswith=term) | Q(employee_number__icontains=term)
            queryset = queryset.filter(condition)
        return queryset


class LicenceFilterSet(filters.FilterSet):
    user_id = filters.UUIDFilter()
    user_active = filters.BooleanFilter(field_name="user__active")
    status = filters.ChoiceFilter(choices=LicenceStatus.choices, method="filter_status")
    expires_before = CalendarDateFilter(field_name="expires_on", lookup_expr="lt")

    def filter_status(
        self, queryset: QuerySet[Licence], name: str, value: str
    ) -> QuerySet[Licence]:
        today = get_local_today(get_request_user(self.request).company.zone_info)
        return queryset.filter(expires_on__range=get_expiry_range(value, today=today))
