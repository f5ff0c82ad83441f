from typing import Any

from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.companies.filters import CalendarDateFilter
from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.request_input import validate_input
from shiftpin.leave.leave_requests import (
    create_leave_request,
    review_leave_request,
    withdraw_leave_request,
)
from shiftpin.leave.models import LeaveRequest
from shiftpin.leave.serializers import LeaveRequestSerializer, LeaveReviewSerializer


class LeaveRequestFilterSet(filters.FilterSet):
    # A request matches when any of its days is in the range, hence the crossed field names.
    start_date = CalendarDateFilter(field_name="end_date", lookup_expr="gte")
    end_date = CalendarDateFilter(field_name="start_date", lookup_expr="lte")
    user_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=LeaveRequest.Status.choices)


class LeaveRequestViewSet(
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    mixins.CreateModelMixin,
    CompanyScopedViewSet[LeaveRequest],
):
    queryset = LeaveRequest.objects.select_related("user", "reviewer")
    serializer_class = LeaveRequestSerializer
    filterset_class = LeaveRequestFilterSet
    owner_field = "user"
    ordering = ("-end_date",)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        caller = get_request_user(self.request)
        fields = serializer.validated_data
        serializer.instance = create_leave_request(
            creator=caller,
            user=fields.get("user", caller),
            leave_type=fields["type"],
            start_date=fields["start_date"],
            end_date=fields["end_date"],
            note=fields.get("note", ""),
        )

    @extend_schema(request=LeaveReviewSerializer)
    @action(detail=True, methods=["post"], url_path="approve", permission_classes=[IsAdmin])
    def approve_leave_request(self, request: Request, pk: str) -> Response:
        return self.save_review(LeaveRequest.Status.APPROVED)

    @extend_schema(request=LeaveReviewSerializer)
    @action(detail=True, methods=["post"], url_path="decline", permission_classes=[IsAdmin])
    def decline_leave_request(self, request: Request, pk: str) -> Response:
        return self.save_review(LeaveRequest.Status.DECLINED)

    @extend_schema(request=LeaveReviewSerializer)
    @action(detail=True, methods=["post"], url_path="cancel", permission_classes=[IsAdmin])
    def cancel_leave_request(self, request: Request, pk: str) -> Response:
        """Cancel approved leave."""
        return self.save_review(LeaveRequest.Status.CANCELLED)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="withdraw")
    def withdraw_leave_request(self, request: Request, pk: str) -> Response:
        leave_request = self.get_object()
        if leave_request.user != get_request_user(request):
            raise PermissionDenied(_("Only the person who asked can withdraw this request."))
        withdraw_leave_request(leave_request=leave_request)
        return Response(self.get_serializer(leave_request).data)

    def save_review(self, status: LeaveRequest.Status) -> Response:
        leave_request = self.get_object()
        review = validate_input(self.request, LeaveReviewSerializer)
        review_leave_request(
            leave_request=leave_request,
            reviewer=get_request_user(self.request),
            status=status,
            **review,
        )
        return Response(self.get_serializer(leave_request).data)
