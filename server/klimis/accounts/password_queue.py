"""Bounds the requests that hash a password in one process. They wait here without a thread."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from klimis.accounts.client import Client
from klimis.accounts.errors import PasswordQueueFullError

MAX_RUNNING_REQUEST_COUNT = 4
# At about 0.25 s a hash, the last of these is answered within the app's 15 s timeout.
MAX_PENDING_REQUEST_COUNT = 40
MAX_CLIENT_PENDING_REQUEST_COUNT = 16
# Keeps a client that retries without pause from saturating the event loop.
REJECTION_DELAY_SECONDS = 3.0


class PasswordQueue:
    def __init__(self) -> None:
        self._semaphore = asyncio.Semaphore(MAX_RUNNING_REQUEST_COUNT)
        self._pending_counts: Counter[Client] = Counter()

    @asynccontextmanager
    async def admit_request(self, client: Client) -> AsyncIterator[None]:
        if (
            self._pending_counts[client] >= MAX_CLIENT_PENDING_REQUEST_COUNT
            or self._pending_counts.total() >= MAX_PENDING_REQUEST_COUNT
        ):
            await asyncio.sleep(REJECTION_DELAY_SECONDS)
            raise PasswordQueueFullError

        self._pending_counts[client] += 1
        try:
            async with self._semaphore:
                yield
        finally:
            self._pending_counts[client] -= 1
            if self._pending_counts[client] == 0:
                del self._pending_counts[client]
