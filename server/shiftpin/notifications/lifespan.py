"""Background tasks of the web process."""

import asyncio
import logging
from datetime import timedelta

from channels.db import database_sync_to_async
from django.conf import settings
from django.db import Error as DatabaseError
from django.utils import timezone

from shiftpin.core.request_body import Message, Receive, Send
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.broadcast import broadcast_event, publisher
from shiftpin.notifications.models import RelayedEvent

logger = logging.getLogger(__name__)

RELAY_INTERVAL_SECONDS = 0.5
RELAY_BATCH_SIZE = 900
MAX_EVENT_AGE = timedelta(seconds=60)


def relay_worker_events() -> None:
    rows = list(RelayedEvent.objects.order_by("id")[:RELAY_BATCH_SIZE])
    if not rows:
        return
    with write_transaction():
        RelayedEvent.objects.filter(id__in=[row.id for row in rows]).delete()
    for row in rows:
        if timezone.now() - row.created_at < MAX_EVENT_AGE:
            broadcast_event(groups=[row.group], event=row.event)


async def relay_forever() -> None:
    while True:
        try:
            await database_sync_to_async(relay_worker_events)()
        except DatabaseError as error:
            logger.warning("Could not relay the worker's events: %s", error)
        await asyncio.sleep(RELAY_INTERVAL_SECONDS)


async def handle_lifespan(scope: Message, receive: Receive, send: Send) -> None:
    await receive()
    tasks = [asyncio.create_task(publisher.publish_forever())]
    if not settings.REDIS_URL:
        tasks.append(asyncio.create_task(relay_forever()))
    await send({"type": "lifespan.startup.complete"})

    await receive()
    for task in tasks:
        task.cancel()
    await send({"type": "lifespan.shutdown.complete"})
