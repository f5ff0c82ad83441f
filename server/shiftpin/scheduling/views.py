from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.companies.permissions import IsAdminOrReadOnly
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyModelViewSet
from shiftpin.core.request_input import validate_input
from shiftpin.scheduling.filters import ShiftFilterSet
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.serializers import (
    CopyWeekResultSerializer,
    CopyWeekSerializer,
    CreatedShiftsSerializer,
    PublishWeekResultSerializer,
    PublishWeekSerializer,
    ShiftBatchSerializer,
    ShiftSerializer,
)
from shiftpin.scheduling.shifts import create_shifts, delete_shift, update_shift
from shiftpin.scheduling.weeks import copy_week, publish_week


class ShiftViewSet(CompanyModelViewSet[Shift]):
    """Date filters match the day on which a shift starts.

    Deleting a published shift cancels it. Changing its user or site cancels it and returns a new
    shift.
    """

    queryset = Shift.objects.select_related("user", "site", "job")
    serializer_class = ShiftSerializer
    permission_classes = (IsAdminOrReadOnly,)
    filterset_class = ShiftFilterSet
    owner_field = "user"
    ordering = ("start", "user__name")

    def get_queryset(self) -> QuerySet[Shift]:
        shifts = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return shifts
        if self.action in {"partial_update", "destroy"}:
            return shifts.select_for_update(of=["self"], no_key=True)
        if not get_request_user(self.request).is_admin:
            return shifts.filter(status=Shift.Status.PUBLISHED)
        return shifts

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        shift = Shift(company=get_request_user(self.request).company, **serializer.validated_data)
        create_shifts(shifts=[shift])
        serializer.instance = shift

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = update_shift(
            shift=self.get_object(), changes=serializer.validated_data
        )

    def perform_destroy(self, instance: Shift) -> None:
        delete_shift(shift=instance)

    @extend_schema(responses={201: CreatedShiftsSerializer})
    @action(
        detail=False,
        methods=["post"],
        url_path="bulk-create",
        serializer_class=ShiftBatchSerializer,
    )
    def bulk_create_shifts(self, request: Request) -> Response:
        """Create one shift for each user on each date, or none if any would overlap."""
        shifts = validate_input(request, ShiftBatchSerializer)["shifts"]
        create_shifts(shifts=shifts)
        result = CreatedShiftsSerializer({"created_shifts": shifts}, context={"request": request})
        return Response(result.data, status=status.HTTP_201_CREATED)

    @extend_schema(responses=CopyWeekResultSerializer)
    @action(
        detail=False, methods=["post"], url_path="copy-week", serializer_class=CopyWeekSerializer
    )
    def copy_week(self, request: Request) -> Response:
        """Copy 7 days of shifts as drafts at the same local times."""
        result = copy_week(
            company=get_request_user(request).company, **validate_input(request, CopyWeekSerializer)
        )
        return Response(CopyWeekResultSerializer(result, context={"request": request}).data)

    @extend_schema(responses=PublishWeekResultSerializer)
    @action(
        detail=False,
        methods=["post"],
        url_path="publish-week",
        serializer_class=PublishWeekSerializer,
    )
    def publish_week(self, request: Request) -> Response:
        """Publish 7 days of drafts, with one notification for each employee."""
        shifts = publish_week(
            company=get_request_user(request).company,
            **validate_input(request, PublishWeekSerializer),
        )
        return Response(PublishWeekResultSerializer({"published_count": len(shifts)}).data)
