import asyncio

from fastapi.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from klimis.http.admission import get_client_address
from klimis.http.slots import Slots, TooManyRequestsError
from klimis.live.slots import MAX_ADDRESS_SOCKET_COUNT

HANDSHAKE_INTERVAL_SECONDS = 0.01


class HandshakeRateMiddleware:
    """Paces one address's WebSocket handshakes, a burst of which would block the event loop."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._slots = Slots(1, max_waiting_count=MAX_ADDRESS_SOCKET_COUNT)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            try:
                async with self._slots.acquire_slot(get_client_address(HTTPConnection(scope))):
                    await asyncio.sleep(HANDSHAKE_INTERVAL_SECONDS)
            except TooManyRequestsError:
                await send({"type": "websocket.close"})
                return
        await self.app(scope, receive, send)
