import asyncio
from collections.abc import AsyncIterator, Iterable

from shiftpin.notifications.broadcast import drain_queue

PAUSE_SECONDS_PER_CHANGE = 0.25
USERS_PER_PAUSE_STEP = 100
MAX_PAUSE_SECONDS = 30


def calculate_pause_seconds(*, change_count: int, visible_user_count: int) -> float:
    # A refetch costs more with more users. If the pause followed change_count alone, refetches
    # would slow the clock-ins, which would shorten the pause and cause more refetches.
    size_factor = max(1, visible_user_count / USERS_PER_PAUSE_STEP)
    return min(change_count * PAUSE_SECONDS_PER_CHANGE * size_factor, MAX_PAUSE_SECONDS)


class ChangeBatcher:
    """Merges one socket's resource changes, since each message makes the app refetch.

    An isolated change is sent at once. A pause follows each batch, so a shift change costs each
    watching admin one refetch every MAX_PAUSE_SECONDS.
    """

    def __init__(self) -> None:
        self.changes: asyncio.Queue[Iterable[str]] = asyncio.Queue()
        self.visible_user_count = 1

    def add_change(self, resources: Iterable[str]) -> None:
        self.changes.put_nowait(resources)

    async def iterate_batches(self) -> AsyncIterator[list[str]]:
        while True:
            changes = await drain_queue(self.changes)
            yield sorted({resource for resources in changes for resource in resources})
            pause_seconds = calculate_pause_seconds(
                change_count=len(changes), visible_user_count=self.visible_user_count
            )
            await asyncio.sleep(pause_seconds)
