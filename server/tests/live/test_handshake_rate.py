import asyncio
from unittest.mock import AsyncMock

import pytest

from klimis.live import handshake_rate


@pytest.mark.anyio
async def test_handshake_past_an_addresses_queue_is_rejected(monkeypatch):
    monkeypatch.setattr(handshake_rate, "MAX_ADDRESS_SOCKET_COUNT", 1)
    app, send = AsyncMock(), AsyncMock()
    middleware = handshake_rate.HandshakeRateMiddleware(app)
    hosts = ["192.0.2.1", "192.0.2.1", "192.0.2.1", "192.0.2.2"]

    await asyncio.gather(
        *(middleware({"type": "websocket", "client": (host, 1)}, None, send) for host in hosts)
    )

    admitted_hosts = sorted(call.args[0]["client"][0] for call in app.await_args_list)
    assert admitted_hosts == ["192.0.2.1", "192.0.2.1", "192.0.2.2"]
    send.assert_awaited_once_with({"type": "websocket.close"})
