"""Bounds the large request bodies of one client address.

FastAPI buffers a whole body before it runs any dependency, including `admit_request`.
"""

from contextlib import AsyncExitStack

from fastapi.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from klimis.http.admission import RequestSlots, get_client_address

# Above the size of any outbox entry, so that a sale needs no slot.
LARGE_BODY_BYTES = 64 * 1024


class UploadLimitMiddleware:
    """Holds a slot from when a body passes `LARGE_BODY_BYTES` until its response ends."""

    def __init__(self, app: ASGIApp, slots: RequestSlots) -> None:
        self.app = app
        self.slots = slots

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        stack = AsyncExitStack()
        received_bytes = 0

        async def receive_with_slot() -> Message:
            nonlocal received_bytes
            message = await receive()
            earlier_bytes = received_bytes
            received_bytes += len(message.get("body", b""))
            if earlier_bytes <= LARGE_BODY_BYTES < received_bytes:
                address = get_client_address(HTTPConnection(scope))
                await stack.enter_async_context(self.slots.address_uploads.acquire_slot(address))
            return message

        async with stack:
            await self.app(scope, receive_with_slot, send)
