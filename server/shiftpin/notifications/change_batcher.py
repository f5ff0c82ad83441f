import asyncio
from collections.abc import AsyncIterator, Iterable

from shiftpin.notifications.broadcast import drain_queue

PAUSE_SECONDS_PER_CHANGE = 0.25
MAX_PAUSE_SECONDS = 10


class ChangeBatcher:
    """Merges one socket's resource changes, since each message makes the app refetch.

    An isolated change is sent at once. The pause after a batch grows with its size, so a shift
    change costs each watching admin one refetch every MAX_PAUSE_SECONDS.
    """

    def __init__(self) -> None:
        self.changes: asyncio.Queue[Iterable[str]] = asyncio.Queue()

    def add_change(self, resources: Iterable[str]) -> None:
        self.changes.put_nowait(resources)

    async def iterate_batches(self) -> AsyncIterator[list[str]]:
        while True:
            changes = await drain_queue(self.changes)
            yield sorted({resource for resources in changes for resource in resources})
            await asyncio.sleep(min(len(changes) * PAUSE_SECONDS_PER_CHANGE, MAX_PAUSE_SECONDS))
