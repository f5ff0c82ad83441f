from typing import Any, TypeVar

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers
from rest_framework.relations import MANY_RELATION_KWARGS

from shiftpin.companies.models import CompanyModel
from shiftpin.companies.users import get_request_user

ModelT = TypeVar("ModelT", bound=CompanyModel)

MAX_ID_COUNT = 2000


class CompanyManyRelatedField(serializers.ManyRelatedField):
    """Resolves at most `max_length` ids in one query, in their order and without duplicates."""

    child_relation: "CompanyRelatedField[Any]"

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_length = max_length

    def to_internal_value(self, data: Any) -> list[Any]:
        id_list_field = serializers.ListField(
            child=serializers.UUIDField(), allow_empty=self.allow_empty, max_length=self.max_length
        )
        record_ids = list(dict.fromkeys(id_list_field.run_validation(data)))
        records_by_id = self.child_relation.get_queryset().in_bulk(record_ids)
        if len(records_by_id) != len(record_ids):
            self.child_relation.fail("does_not_exist")
        return [records_by_id[record_id] for record_id in record_ids]


class CompanyRelatedField(serializers.PrimaryKeyRelatedField[ModelT]):
    """An id that must belong to the caller's company. With `many=True` it takes `max_length`."""

    default_error_messages = {"does_not_exist": _("This item can't be found.")}

    def __init__(self, *, queryset: QuerySet[ModelT] | None = None, **kwargs: Any) -> None:
        super().__init__(queryset=queryset, pk_field=serializers.UUIDField(), **kwargs)

    @classmethod
    def many_init(cls, *args: Any, **kwargs: Any) -> CompanyManyRelatedField:
        max_length = kwargs.pop("max_length", MAX_ID_COUNT)
        list_kwargs = {key: value for key, value in kwargs.items() if key in MANY_RELATION_KWARGS}
        return CompanyManyRelatedField(
            child_relation=cls(**kwargs), max_length=max_length, **list_kwargs
        )

    def get_queryset(self) -> QuerySet[ModelT]:
        user = get_request_user(self.context["request"])
        queryset = super().get_queryset()
        if queryset is None:
            raise TypeError(f"{type(self).__name__} needs a queryset argument to be writable")
        return queryset.filter(company_id=user.company_id)
