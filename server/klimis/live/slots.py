"""Bounds a worker's WebSockets. A device without one still pulls on a timer."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from klimis.http.slots import Slots

MAX_TOKEN_SOCKET_COUNT = 5
MAX_BUSINESS_SOCKET_COUNT = 500
# Many phones share a mobile carrier's address.
MAX_ADDRESS_SOCKET_COUNT = 1_000


class SocketSlots:
    def __init__(self) -> None:
        self.token_sockets = Slots(MAX_TOKEN_SOCKET_COUNT)
        self.business_sockets = Slots(MAX_BUSINESS_SOCKET_COUNT)
        self.address_sockets = Slots(MAX_ADDRESS_SOCKET_COUNT)
        # A change makes all of a business's sockets check their tokens. They take turns.
        self.token_checks = Slots(1, max_waiting_count=MAX_BUSINESS_SOCKET_COUNT)


@asynccontextmanager
async def create_socket_slots(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_slots = SocketSlots()
    yield
