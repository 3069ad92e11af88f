import asyncio

import pytest

from klimis.http.slots import Slots, TooManyRequestsError

pytestmark = pytest.mark.anyio


async def use_slot(slots, key):
    async with slots.acquire_slot(key):
        return key


async def test_another_key_does_not_wait():
    slots = Slots(1)

    async with slots.acquire_slot("first"):
        assert await use_slot(slots, "second") == "second"


async def test_waiting_caller_runs_after_the_release():
    slots = Slots(1, max_waiting_count=1)

    async with slots.acquire_slot("key"):
        waiting_task = asyncio.create_task(use_slot(slots, "key"))
        await asyncio.sleep(0)
        assert not waiting_task.done()

    assert await waiting_task == "key"


async def test_caller_past_the_waiting_limit_is_rejected():
    slots = Slots(1, max_waiting_count=0)

    async with slots.acquire_slot("key"):
        with pytest.raises(TooManyRequestsError):
            await use_slot(slots, "key")


async def test_waiting_ends_at_the_timeout():
    slots = Slots(1, max_waiting_count=1, timeout_seconds=0)

    async with slots.acquire_slot("key"):
        with pytest.raises(TooManyRequestsError):
            await use_slot(slots, "key")


async def test_error_releases_the_slot():
    slots = Slots(1)

    with pytest.raises(ValueError, match="failed"):
        async with slots.acquire_slot("key"):
            raise ValueError("failed")

    assert await use_slot(slots, "key") == "key"
