"""The /ws protocol. docs/delivery.md lists its messages."""

import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from shiftpin.companies.authentication import find_user_by_token
from shiftpin.companies.models import User
from shiftpin.notifications.broadcast import (
    Event,
    get_admin_group,
    get_company_group,
    get_user_group,
)
from shiftpin.notifications.change_batcher import ChangeBatcher
from shiftpin.notifications.outbox import (
    acknowledge_notification,
    build_push_data,
    list_unacknowledged_notifications,
)

AUTHENTICATION_TIMEOUT_SECONDS = 10
IDLE_TIMEOUT_SECONDS = 75
MAX_MESSAGE_LENGTH = 512

CLOSE_INVALID_MESSAGE = 4400
CLOSE_UNAUTHENTICATED = 4401
CLOSE_TIMEOUT = 4408


def parse_message(text: str | None) -> dict[str, object] | None:
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        return None
    try:
        message = json.loads(text)
    except ValueError:
        return None
    return message if isinstance(message, dict) else None


def get_groups(user: User) -> set[str]:
    groups = {get_user_group(user.id), get_company_group(user.company_id)}
    return groups | {get_admin_group(user.company_id)} if user.is_admin else groups


class LiveConsumer(AsyncJsonWebsocketConsumer):
    def __init__(self) -> None:
        super().__init__()
        self.token = ""
        self.user: User | None = None
        self.joined_groups: set[str] = set()
        self.timeout_task: asyncio.Task[None] | None = None
        self.is_closed = False
        self.change_batcher = ChangeBatcher()

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Not in disconnect(), which Channels skips when the channel layer raises.
        batch_task = asyncio.create_task(self.send_change_batches())
        try:
            await super().__call__(scope, receive, send)
        finally:
            batch_task.cancel()
            if self.timeout_task:
                self.timeout_task.cancel()

    async def connect(self) -> None:
        await self.accept()
        self.restart_timeout(AUTHENTICATION_TIMEOUT_SECONDS)

    async def disconnect(self, code: int) -> None:
        await self.set_groups(set())

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    async def send_json(self, content: Any, close: bool = False) -> None:
        # Group events keep arriving until the closing handshake ends.
        if not self.is_closed:
            await super().send_json(content, close)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        self.restart_timeout(IDLE_TIMEOUT_SECONDS)
        message = parse_message(text_data)
        if message is None:
            await self.close(CLOSE_INVALID_MESSAGE)
        elif self.user is None:
            await self.start_session(token=str(message.get("token")))
        elif message.get("type") == "ping":
            await self.verify_session()
            await self.send_json({"type": "pong"})
        elif message.get("type") == "ack":
            await self.handle_acknowledgement(self.user, message)

    async def start_session(self, *, token: str) -> None:
        self.token = token
        await self.verify_session()
        if self.user is None:
            return
        if self.user.is_admin:
            users = User.objects.filter(company_id=self.user.company_id, active=True)
            self.change_batcher.visible_user_count = await users.acount()
        await self.send_json({"type": "ready"})
        notifications = await database_sync_to_async(list_unacknowledged_notifications)(self.user)
        for notification in notifications:
            text = {"title": notification.title, "body": notification.body}
            await self.send_json({"type": "notification", **text, **build_push_data(notification)})

    async def handle_acknowledgement(self, user: User, message: dict[str, object]) -> None:
        try:
            notification_id = UUID(str(message.get("id")))
        except ValueError:
            await self.close(CLOSE_INVALID_MESSAGE)
            return
        await database_sync_to_async(acknowledge_notification)(
            recipient=user, notification_id=notification_id
        )

    async def verify_session(self, event: Event | None = None) -> None:
        """Check the token and rejoin the groups.

        Each heartbeat repeats this, which covers a changed role, a lost revocation event, and
        groups that Redis lost in a restart.
        """
        self.user = await database_sync_to_async(find_user_by_token)(self.token)
        if self.user is None:
            await self.close(CLOSE_UNAUTHENTICATED)
        else:
            await self.set_groups(get_groups(self.user))

    async def send_resource_change(self, event: Event) -> None:
        self.change_batcher.add_change(event["resources"])

    async def send_change_batches(self) -> None:
        async for resources in self.change_batcher.iterate_batches():
            await self.send_json({"type": "resources_changed", "resources": resources})

    async def send_notification(self, event: Event) -> None:
        await self.send_json({"type": "notification", **event["notification"]})

    async def set_groups(self, groups: set[str]) -> None:
        for group in self.joined_groups - groups:
            await self.channel_layer.group_discard(group, self.channel_name)
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.joined_groups = groups

    def restart_timeout(self, timeout_seconds: float) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
        self.timeout_task = asyncio.create_task(self.close_after_timeout(timeout_seconds))

    async def close_after_timeout(self, timeout_seconds: float) -> None:
        await asyncio.sleep(timeout_seconds)
        await self.close(CLOSE_TIMEOUT)
