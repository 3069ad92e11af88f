"""An HTTP client that enters the app's event loop once per request. TestClient does so 8 times."""

from contextlib import contextmanager

import httpx2
from fastapi.testclient import TestClient


class PortalTransport(httpx2.BaseTransport):
    def __init__(self, app, portal):
        self._asgi_transport = httpx2.ASGITransport(app, client=("testclient", 50_000))
        self._portal = portal

    def handle_request(self, request):
        request.read()  # ASGITransport cannot read a body from a synchronous generator.
        return self._portal.call(self._send_request, request)

    async def _send_request(self, request):
        response = await self._asgi_transport.handle_async_request(request)
        stream = httpx2.ByteStream(b"".join([chunk async for chunk in response.stream]))
        return httpx2.Response(response.status_code, headers=response.headers, stream=stream)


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
