"""Carries events from any thread or process to the channel layer groups that sockets join."""

import asyncio
import json
import logging
from typing import Any, TypeVar
from uuid import UUID

from asgiref.sync import async_to_sync
from celery import current_task
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings

from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.models import RelayedEvent

logger = logging.getLogger(__name__)

Event = dict[str, Any]
ItemT = TypeVar("ItemT")

BATCH_INTERVAL_SECONDS = 0.05


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_company_group(company_id: UUID) -> str:
    return f"company.{company_id}"


def get_admin_group(company_id: UUID) -> str:
    return f"admins.{company_id}"


async def send_to_groups(groups: list[str], event: Event) -> None:
    for group in groups:
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)


async def drain_queue(queue: asyncio.Queue[ItemT]) -> list[ItemT]:
    """Wait for an item, and return it with all that are queued behind it."""
    first_item = await queue.get()
    return [first_item, *(queue.get_nowait() for _ in range(queue.qsize()))]


class EventPublisher:
    """Sends the web process's events from its event loop, so that no request waits for Redis.

    Equal events within a batch are sent once: a shift change would otherwise send each admin one
    message for every clock-in.
    """

    def __init__(self) -> None:
        self.loop: asyncio.AbstractEventLoop | None = None
        self.queue: asyncio.Queue[tuple[str, str]] = asyncio.Queue()

    async def publish_forever(self) -> None:
        self.loop = asyncio.get_running_loop()
        while True:
            batch = await drain_queue(self.queue)
            try:
                for group, event_json in dict.fromkeys(batch):
                    await send_to_groups([group], json.loads(event_json))
            except Exception as error:
                # A lost push is never acknowledged, so it falls back to SMS and email.
                logger.warning("Dropped %d live events: %s", len(batch), type(error).__name__)
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)


publisher = EventPublisher()


def broadcast_event(*, groups: list[str], event: Event) -> None:
    if publisher.loop:
        for group in groups:
            publisher.loop.call_soon_threadsafe(
                publisher.queue.put_nowait, (group, json.dumps(event))
            )
    elif current_task and not settings.REDIS_URL:
        # The worker's in-memory channel layer has no sockets. The web process polls this table.
        with write_transaction():
            RelayedEvent.objects.bulk_create(
                RelayedEvent(group=group, event=event) for group in groups
            )
    else:
        async_to_sync(send_to_groups)(groups, event)
