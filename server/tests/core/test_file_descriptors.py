import asyncio
import errno
import os
import resource

import pytest

from klimis.database import watchdog
from klimis.live.slots import MAX_ADDRESS_SOCKET_COUNT, raise_open_file_limit
from tests.support.loopback import TIMEOUT_SECONDS


@pytest.mark.anyio
async def test_watchdog_reconnects_after_a_lack_of_descriptors(database_url, monkeypatch):
    attempts = asyncio.Queue()

    def fail_duplication(descriptor):
        attempts.put_nowait(descriptor)
        raise OSError(errno.EMFILE, "Too many open files")

    monkeypatch.setattr(os, "dup", fail_duplication)
    database_watchdog = watchdog.DatabaseWatchdog(database_url)

    async with asyncio.timeout(TIMEOUT_SECONDS), database_watchdog.run_checks():
        await attempts.get()
        await attempts.get()

        assert not database_watchdog.is_unresponsive


@pytest.fixture
def _set_default_file_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (1024, hard_limit))
    yield
    resource.setrlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))


@pytest.mark.usefixtures("_set_default_file_limit")
def test_one_address_can_use_under_half_of_the_descriptors():
    raise_open_file_limit()

    soft_limit, _ = resource.getrlimit(resource.RLIMIT_NOFILE)
    assert soft_limit > 2 * MAX_ADDRESS_SOCKET_COUNT
