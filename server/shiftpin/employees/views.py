from typing import Any

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.companies.models import User
from shiftpin.companies.permissions import IsAdmin, IsAdminOrReadOnly
from shiftpin.companies.users import get_request_user, lock_user
from shiftpin.companies.views import CompanyModelViewSet
from shiftpin.core.transactions import write_transaction
from shiftpin.employees.employees import lock_company
from shiftpin.employees.filters import EmployeeFilterSet, LicenceFilterSet
from shiftpin.employees.models import Licence
from shiftpin.employees.serializers import (
    DeactivationPreviewSerializer,
    EmployeeSerializer,
    EmployeeWriteSerializer,
    LicenceSerializer,
)
from shiftpin.notifications.live_updates import PublishChangesMixin


@extend_schema_view(
    create=extend_schema(responses=EmployeeSerializer),
    partial_update=extend_schema(responses=EmployeeSerializer),
)
class EmployeeViewSet(PublishChangesMixin, CompanyModelViewSet[User]):
    queryset = User.objects.all()
    permission_classes = (IsAdminOrReadOnly,)
    http_method_names = ["get", "head", "post", "patch"]
    filterset_class = EmployeeFilterSet
    ordering = ("normalized_name",)
    related_resources = ("me", "licences", "sites")

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        return (
            EmployeeSerializer if self.request.method in SAFE_METHODS else EmployeeWriteSerializer
        )

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with write_transaction():
            lock_company(get_request_user(request).company)
            return super().create(request, *args, **kwargs)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        # create_employee assigns the company.
        serializer.save()

    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with write_transaction():
            lock_company(get_request_user(request).company)
            lock_user(self.get_object().id)
            return super().update(request, *args, **kwargs)

    @extend_schema(responses=DeactivationPreviewSerializer)
    @action(detail=True, url_path="deactivation-preview", permission_classes=[IsAdmin])
    def get_deactivation_preview(self, request: Request, pk: str) -> Response:
        return Response(DeactivationPreviewSerializer(self.get_object()).data)


class LicenceViewSet(PublishChangesMixin, CompanyModelViewSet[Licence]):
    queryset = Licence.objects.select_related("user", "scan")
    serializer_class = LicenceSerializer
    permission_classes = (IsAdminOrReadOnly,)
    filterset_class = LicenceFilterSet
    ordering = ("expires_on",)
