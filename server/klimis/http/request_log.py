from time import perf_counter
from uuid import uuid4

from fastapi import Request
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from klimis.errors import InternalError
from klimis.http.error_handlers import handle_api_error
from klimis.logs import current_request_id, log_exception, logger


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and returns 500 for an unhandled exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        current_request_id.set(request_id)
        start_time = perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            log_exception("unhandled exception", error)
            # A response that has started stays unfinished, so the client sees a broken transfer.
            if status_code is None:
                response = await handle_api_error(Request(scope), InternalError())
                await response(scope, receive, send_with_request_id)

        logger.info(
            "method=%s route=%s status=%s duration_ms=%.1f",
            scope["method"],
            getattr(scope.get("route"), "path", "-"),
            status_code,
            (perf_counter() - start_time) * 1000,
        )
