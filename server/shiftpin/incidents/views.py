from typing import Any

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin
from shiftpin.core.request_input import validate_input
from shiftpin.incidents.incidents import change_incident_status
from shiftpin.incidents.models import Incident
from shiftpin.incidents.serializers import IncidentSerializer, IncidentStatusSerializer


class IncidentFilterSet(DateRangeFilterSet):
    date_field = "at"

    site_id = filters.UUIDFilter()
    reporter_id = filters.UUIDFilter()

    class Meta:
        model = Incident
        fields = ("status", "severity")


class IncidentViewSet(
    IdempotentCreateMixin,
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    CompanyScopedViewSet[Incident],
):
    queryset = Incident.objects.select_related(
        "site", "reporter", "status_changed_by"
    ).prefetch_related("photo_links")
    serializer_class = IncidentSerializer
    filterset_class = IncidentFilterSet
    ordering = ("-at",)
    owner_field = "reporter"
    creator_field = "reporter"

    def get_permissions(self) -> list[BasePermission]:
        return [IsAdmin() if self.action == "partial_update" else IsAuthenticated()]

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        reporter = get_request_user(self.request)
        serializer.save(company=reporter.company, reporter=reporter)

    @extend_schema(request=IncidentStatusSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        incident = self.get_object()
        change = validate_input(request, IncidentStatusSerializer)
        change_incident_status(
            incident=incident,
            status=change["status"],
            admin=get_request_user(request),
        )
        return Response(self.get_serializer(incident).data)
