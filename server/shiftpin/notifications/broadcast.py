from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_company_group(company_id: UUID) -> str:
    return f"company.{company_id}"


def get_admin_group(company_id: UUID) -> str:
    return f"admins.{company_id}"


def broadcast_event(*, groups: list[str], event: dict[str, Any]) -> None:
    for group in groups:
        async_to_sync(get_channel_layer().group_send)(group, event)
