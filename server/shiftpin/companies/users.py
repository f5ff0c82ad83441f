from collections.abc import Iterable
from uuid import UUID

from django.db import connection
from django.http import HttpRequest
from rest_framework.exceptions import NotAuthenticated

from shiftpin.companies.models import User


def get_request_user(request: HttpRequest | None) -> User:
    if request is None or not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def lock_users(user_ids: Iterable[UUID]) -> None:
    """Lock the users' rows until the transaction ends, so that overlap checks cannot race."""
    if not connection.features.has_select_for_update:
        # A SQLite write transaction already excludes every other writer.
        return
    # A fixed order prevents deadlocks, and no_key lets other transactions reference the rows.
    users = User.objects.filter(id__in=list(user_ids)).order_by("id")
    list(users.select_for_update(no_key=True).values_list("id"))


def lock_user(user_id: UUID) -> None:
    lock_users([user_id])
