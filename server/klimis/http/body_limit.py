from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from klimis.errors import BodyTooLargeError
from klimis.limits import (
    MAX_IMPORT_FILE_BYTES,
    MAX_JSON_BODY_BYTES,
    MAX_PICTURE_FILE_BYTES,
    MEGABYTE,
)

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def get_body_limit(path: str) -> int:
    if path.startswith("/imports"):
        return MAX_IMPORT_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    if path.startswith("/pictures"):
        return MAX_PICTURE_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Rejects an oversized body from its declared length, or as soon as it passes the limit.

    Starlette's own limit responds in plain text, which the app would take for a network error.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = get_body_limit(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise BodyTooLargeError(max_megabytes=max_bytes // MEGABYTE)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
