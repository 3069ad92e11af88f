"""An HTTP client that enters the app's event loop once per request. TestClient does so 8 times."""

import asyncio
from contextlib import contextmanager

import httpx2
from fastapi.testclient import TestClient


def build_scope(request):
    return {
        "type": "http",
        "http_version": "1.1",
        "method": request.method,
        "scheme": request.url.scheme,
        "path": request.url.path,
        "query_string": request.url.query,
        "headers": [(name.lower(), value) for name, value in request.headers.raw],
        "client": ("testclient", 50_000),
    }


async def call_app(app, request):
    incoming_messages, outgoing_messages = asyncio.Queue(), []
    incoming_messages.put_nowait({"type": "http.request", "body": request.read()})

    async def send_message(message):
        outgoing_messages.append(message)

    await app(build_scope(request), incoming_messages.get, send_message)

    start, *chunks = outgoing_messages
    assert not chunks[-1].get("more_body"), "the response body is unfinished"
    body = b"".join(chunk["body"] for chunk in chunks)
    return httpx2.Response(
        start["status"], headers=start["headers"], stream=httpx2.ByteStream(body)
    )


class PortalTransport(httpx2.BaseTransport):
    def __init__(self, app, portal):
        self._app = app
        self._portal = portal

    def handle_request(self, request):
        return self._portal.call(call_app, self._app, request)


class AppClient(httpx2.Client):
    def __init__(self, app, portal):
        transport = PortalTransport(app, portal)
        super().__init__(base_url="http://testserver", transport=transport, follow_redirects=True)
        self.app = app


@contextmanager
def open_client(app):
    """Run the lifespan of `app`, and yield a client of it."""
    with TestClient(app) as test_client:
        yield AppClient(app, test_client.portal)
