"""Bounds concurrent work per key. It runs on the event loop, so waiting takes no thread."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator, Hashable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from http import HTTPStatus

from klimis.errors import ApiError


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"


@dataclass
class Slots:
    """Each key has `slot_count` slots. Further callers wait in order, or get `error_class`."""

    slot_count: int
    max_waiting_count: int = 0
    timeout_seconds: float | None = None
    error_class: type[ApiError] = TooManyRequestsError
    # Keeps a client that retries without pause from saturating the event loop.
    rejection_delay_seconds: float = 0

    _semaphores: dict[Hashable, asyncio.Semaphore] = field(default_factory=dict, init=False)
    # The callers that hold or await a slot.
    _caller_counts: Counter[Hashable] = field(default_factory=Counter, init=False)

    @asynccontextmanager
    async def acquire_slot(self, key: Hashable = None) -> AsyncIterator[None]:
        if self._caller_counts[key] >= self.slot_count + self.max_waiting_count:
            await asyncio.sleep(self.rejection_delay_seconds)
            raise self.error_class
        semaphore = self._semaphores.setdefault(key, asyncio.Semaphore(self.slot_count))
        self._caller_counts[key] += 1
        try:
            await self._wait_for_slot(semaphore)
            try:
                yield
            finally:
                semaphore.release()
        finally:
            self._caller_counts[key] -= 1
            if self._caller_counts[key] == 0:
                del self._caller_counts[key], self._semaphores[key]

    async def _wait_for_slot(self, semaphore: asyncio.Semaphore) -> None:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await semaphore.acquire()
        except TimeoutError:
            raise self.error_class from None
