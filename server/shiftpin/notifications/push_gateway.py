from typing import Protocol, TypedDict
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.broadcast import broadcast_event, get_user_group
from shiftpin.notifications.models import Device


class PushData(TypedDict):
    id: str
    kind: str
    deep_link: str


class PushGateway(Protocol):
    def register_device(
        self, *, token: str, user: User, notifications_enabled: bool, reminder_keys: list[str]
    ) -> Device: ...

    def send(self, *, user_id: UUID, title: str, body: str, data: PushData) -> None: ...


class WebSocketPushGateway:
    """Delivers to the user's open sockets; the app shows a local notification and acknowledges."""

    def register_device(
        self, *, token: str, user: User, notifications_enabled: bool, reminder_keys: list[str]
    ) -> Device:
        with write_transaction():
            device, _ = Device.objects.update_or_create(
                token=token,
                defaults={
                    "company_id": user.company_id,
                    "user": user,
                    "notifications_enabled": notifications_enabled,
                    "reminder_keys": reminder_keys,
                },
            )
        return device

    def send(self, *, user_id: UUID, title: str, body: str, data: PushData) -> None:
        notification = {"title": title, "body": body, **data}
        broadcast_event(
            groups=[get_user_group(user_id)],
            event={"type": "send_notification", "notification": notification},
        )


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = import_string(settings.PUSH_GATEWAY)()
    return gateway
