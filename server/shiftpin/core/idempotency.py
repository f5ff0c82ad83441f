from typing import Any, TypeVar
from uuid import UUID

from django.db import IntegrityError, models
from django.utils.translation import gettext as _
from rest_framework.exceptions import APIException
from rest_framework.generics import GenericAPIView
from rest_framework.mixins import CreateModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from shiftpin.core.errors import ConflictError
from shiftpin.core.parsers import get_body_value
from shiftpin.core.transactions import write_transaction

ModelT = TypeVar("ModelT", bound=models.Model)


def build_id_conflict_error() -> ConflictError:
    return ConflictError(_("Someone else has already saved this item."), code="id_conflict")


def find_replayed_record(
    model: type[ModelT], *, request: Request, creator_field: str
) -> ModelT | None:
    """Return the caller's stored record with the request's `id`; another user's id is a 409."""
    try:
        record_id = UUID(str(get_body_value(request, "id")))
    except ValueError:
        return None
    record = model._default_manager.filter(pk=record_id).first()
    if record is not None and getattr(record, f"{creator_field}_id") != request.user.pk:
        raise build_id_conflict_error()
    return record


class IdempotentCreateMixin(CreateModelMixin, GenericAPIView[Any]):
    """Creates a record with a client-made `id` once: 201, then 200 with the stored record."""

    creator_field = "user"

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        if replay_response := self.build_replay_response():
            return replay_response
        try:
            with write_transaction():
                return super().create(request, *args, **kwargs)
        except (IntegrityError, APIException):
            # A concurrent request with the same id may have committed since the first lookup.
            if replay_response := self.build_replay_response():
                return replay_response
            raise

    def build_replay_response(self) -> Response | None:
        record = find_replayed_record(
            self.get_queryset().model, request=self.request, creator_field=self.creator_field
        )
        return None if record is None else Response(self.get_serializer(record).data)
