"""Bounds a worker's WebSockets. A device without one still pulls on a timer."""

import resource
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from klimis.http.slots import Slots

MAX_TOKEN_SOCKET_COUNT = 5
MAX_BUSINESS_SOCKET_COUNT = 500
# Many phones share a mobile carrier's address.
MAX_ADDRESS_SOCKET_COUNT = 1_000
# macOS can reject a higher limit.
MIN_OPEN_FILE_LIMIT = 10_240


class SocketSlots:
    def __init__(self) -> None:
        self.token_sockets = Slots(MAX_TOKEN_SOCKET_COUNT)
        self.business_sockets = Slots(MAX_BUSINESS_SOCKET_COUNT)
        self.address_sockets = Slots(MAX_ADDRESS_SOCKET_COUNT)
        # A change makes all of a business's sockets check their tokens, one at a time.
        self.token_checks = Slots(1, max_waiting_count=MAX_BUSINESS_SOCKET_COUNT)


def raise_open_file_limit() -> None:
    """Under the usual soft limit of 1,024, one address's sockets would use every descriptor."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if soft_limit < MIN_OPEN_FILE_LIMIT:
        new_limit = min(MIN_OPEN_FILE_LIMIT, hard_limit)
        resource.setrlimit(resource.RLIMIT_NOFILE, (new_limit, hard_limit))


@asynccontextmanager
async def create_socket_slots(app: FastAPI) -> AsyncIterator[None]:
    raise_open_file_limit()
    app.state.socket_slots = SocketSlots()
    yield
