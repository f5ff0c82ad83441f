import re
import uuid
from types import SimpleNamespace

from django.db.models import Q
from django.urls import resolve

from shiftpin.companies.models import User

ID_EMAIL_OR_MOBILE = re.compile(r"[0-9a-f-]{36}|[\w.]+@[\w.]+|\+\d+")


def exclude_own_records(queryset, user):
    own_records = Q(pk=user.id)
    for field in queryset.model._meta.fields:
        if field.related_model is User:
            own_records |= Q(**{field.name: user})
    return queryset.exclude(own_records)


def find_colleague_record_id(operation, *, admin, employee):
    """Return a record that `operation` shows to `admin` and that does not name `employee`."""
    view_function = resolve(operation.path.format(id=uuid.uuid4())).func
    view = view_function.cls(
        request=SimpleNamespace(user=admin, method="GET"),
        action=view_function.actions[operation.method],
    )
    return exclude_own_records(view.get_queryset(), employee).earliest("created_at").id


def find_identifiers(response):
    return set(ID_EMAIL_OR_MOBILE.findall(response.getvalue().decode(errors="ignore")))


def get_ids(queryset):
    return {str(record_id) for record_id in queryset.values_list("id", flat=True)}


def get_contact_details(users):
    return {str(value) for user in users for value in (user.email, user.mobile)}
