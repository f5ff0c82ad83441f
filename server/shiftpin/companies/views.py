from typing import Any, TypeVar

from django.db.models import ProtectedError, QuerySet
from django.utils.translation import gettext as _
from rest_framework import mixins
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet

from shiftpin.companies.models import CompanyModel
from shiftpin.companies.users import get_request_user
from shiftpin.core.errors import ConflictError
from shiftpin.core.transactions import write_transaction

ModelT = TypeVar("ModelT", bound=CompanyModel)

UUID_PATTERN = "[0-9a-fA-F-]{36}"


class CompanyScopedViewSet(GenericViewSet[ModelT]):
    """Limits `queryset` to the caller's company.

    With `owner_field`, an employee sees only the rows whose field of that name is the employee.
    """

    owner_field: str | None = None
    lookup_value_regex = UUID_PATTERN
    http_method_names = ["get", "head", "post", "patch", "delete"]

    def get_queryset(self) -> QuerySet[ModelT]:
        queryset = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return queryset.none()
        user = get_request_user(self.request)
        queryset = queryset.filter(company_id=user.company_id)
        if self.owner_field and not user.is_admin:
            return queryset.filter(**{self.owner_field: user})
        return queryset


class CompanyModelViewSet(
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    mixins.CreateModelMixin,
    mixins.UpdateModelMixin,
    mixins.DestroyModelMixin,
    CompanyScopedViewSet[ModelT],
):
    """CRUD within the caller's company; each write validates and saves in one transaction."""

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with write_transaction():
            return super().create(request, *args, **kwargs)

    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with write_transaction():
            return super().update(request, *args, **kwargs)

    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        try:
            with write_transaction():
                return super().destroy(request, *args, **kwargs)
        except ProtectedError as error:
            raise ConflictError(
                _("This is in use, so it can't be deleted."), code="in_use"
            ) from error

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.save(company=get_request_user(self.request).company)
