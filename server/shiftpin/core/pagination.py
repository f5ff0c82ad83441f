import base64
import json
from collections.abc import Sequence
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db.models import F, Q
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from shiftpin.core.parsers import validate_json_value

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500
DEFAULT_ORDERING = ("-created_at",)


class PageQuerySerializer(serializers.Serializer[None]):
    cursor = serializers.CharField(required=False)
    page_size = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


def get_unique_ordering(view: object) -> list[str]:
    ordering = getattr(view, "ordering", DEFAULT_ORDERING)
    terms = [ordering] if isinstance(ordering, str) else list(ordering)
    if terms[-1] in {"id", "-id"}:
        return terms
    return [*terms, "-id" if terms[-1].startswith("-") else "id"]


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(json.dumps([str(value) for value in values]).encode()).decode()


def decode_cursor(cursor: str) -> list[str]:
    values = [str(value) for value in json.loads(base64.urlsafe_b64decode(cursor))]
    validate_json_value(values, path=("cursor",))
    return values


def build_cursor_filter(ordering: Sequence[str], values: Sequence[str]) -> Q:
    """Match the rows that sort after `values`: a >= x AND (a > x OR <the same for b, c...>)."""
    condition = Q()
    for index, (term, value) in reversed(list(enumerate(zip(ordering, values, strict=True)))):
        lookup = f"sort_key_{index}__{'lt' if term.startswith('-') else 'gt'}"
        condition = Q(**{f"{lookup}e": value}) & (Q(**{lookup: value}) | condition)
    return condition


class KeysetPagination(BasePagination):
    """Cursor pagination over every field of the view's `ordering`; none may be nullable.

    REST framework's CursorPagination keys on the first field alone and cannot pass 1,000 equal
    values, which 2,000 shifts that start at 07:00 exceed.
    """

    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: object = None) -> list[Any]:
        query = PageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        page_size = query.validated_data["page_size"]

        ordering = get_unique_ordering(view)
        sort_keys = {
            f"sort_key_{index}": F(term.removeprefix("-")) for index, term in enumerate(ordering)
        }
        queryset = queryset.annotate(**sort_keys).order_by(*ordering)
        if cursor := query.validated_data.get("cursor"):
            try:
                queryset = queryset.filter(build_cursor_filter(ordering, decode_cursor(cursor)))
            except (ValueError, TypeError, RecursionError, DjangoValidationError) as error:
                raise serializers.ValidationError(
                    {"cursor": _("This page can't be found. Refresh the list.")}
                ) from error

        rows = list(queryset[: page_size + 1])
        page = rows[:page_size]
        if len(rows) > page_size:
            next_cursor = encode_cursor([getattr(page[-1], name) for name in sort_keys])
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {"type": "string", "format": "uri", "nullable": True},
            },
        }

    def get_schema_operation_parameters(self, view: object) -> list[dict[str, Any]]:
        page_size_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "schema": {"type": "string"}},
            {"name": "page_size", "in": "query", "schema": page_size_schema},
        ]
