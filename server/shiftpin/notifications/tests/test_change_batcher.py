from unittest.mock import patch

import pytest

from shiftpin.notifications.change_batcher import ChangeBatcher


async def test_waiting_changes_merge_into_one_batch():
    batcher = ChangeBatcher()
    batcher.add_change(["time-entries", "dashboard"])
    batcher.add_change(["alerts", "dashboard"])

    assert await anext(batcher.iterate_batches()) == ["alerts", "dashboard", "time-entries"]


@pytest.mark.parametrize(
    ("change_count", "user_count", "expected_seconds"),
    [(1, 25, 0.25), (8, 25, 2), (1, 2000, 5), (8, 2000, 30)],
)
async def test_pause_grows_with_the_batch_and_company_size(
    change_count, user_count, expected_seconds
):
    batcher = ChangeBatcher()
    batcher.visible_user_count = user_count
    batches = batcher.iterate_batches()
    for _ in range(change_count):
        batcher.add_change(["dashboard"])
    await anext(batches)
    batcher.add_change(["dashboard"])

    with patch("asyncio.sleep") as sleep:
        await anext(batches)

    sleep.assert_awaited_once_with(expected_seconds)
