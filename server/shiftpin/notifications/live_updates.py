"""Tells open apps what to refetch. Events carry resource names, never data."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework import status
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.companies.users import get_request_user
from shiftpin.notifications.broadcast import (
    broadcast_event,
    get_admin_group,
    get_company_group,
    get_user_group,
)


def broadcast_after_commit(*, groups: list[str], event: dict[str, Any]) -> None:
    # With robust=True a channel layer failure is logged, and the committed request still succeeds.
    transaction.on_commit(lambda: broadcast_event(groups=groups, event=event), robust=True)


def publish_resource_change(
    *, company_id: UUID, resources: Sequence[str], user_ids: Iterable[UUID] | None = None
) -> None:
    """Announce changed `resources` (first path segments, such as "time-entries") after commit.

    The audience is `user_ids` plus every admin, or the whole company when `user_ids` is None.
    """
    if user_ids is None:
        groups = [get_company_group(company_id)]
    else:
        groups = [get_admin_group(company_id), *map(get_user_group, set(user_ids))]
    broadcast_after_commit(
        groups=groups, event={"type": "send_resource_change", "resources": list(resources)}
    )


def close_user_sockets(*, user_id: UUID) -> None:
    """After commit, close the user's sockets whose token is no longer valid."""
    broadcast_after_commit(groups=[get_user_group(user_id)], event={"type": "verify_session"})


class PublishChangesMixin(APIView):
    """After a successful write, publishes the route's resource and `related_resources`."""

    related_resources: Sequence[str] = ()

    def finalize_response(
        self, request: Request, response: Response, *args: Any, **kwargs: Any
    ) -> Response:
        if request.method not in SAFE_METHODS and status.is_success(response.status_code):
            publish_resource_change(
                company_id=get_request_user(request).company_id,
                resources=[request.path_info.split("/")[1], *self.related_resources],
            )
        return super().finalize_response(request, response, *args, **kwargs)
