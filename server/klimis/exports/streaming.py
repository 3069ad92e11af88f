"""Keeps a database snapshot open for as long as a download lasts.

A slow phone can hold its connection for minutes, so exports have a small pool of their own and
never take a connection that a sale needs.
"""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import ExitStack, asynccontextmanager
from dataclasses import replace
from typing import Annotated

from fastapi import Depends, FastAPI, Request
from fastapi.responses import StreamingResponse
from starlette.types import Message, Send

from klimis.database.engine import create_database_engine, create_session_factory
from klimis.exports.errors import TooManyExportsError
from klimis.http.dependencies import CallerDatabase, Database

EXPORT_POOL_SIZE = 2
POOL_TIMEOUT_SECONDS = 5
SEND_TIMEOUT_SECONDS = 30


@asynccontextmanager
async def manage_export_pool(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.settings.model_copy(update={"database_pool_size": EXPORT_POOL_SIZE})
    app.state.export_engine = create_database_engine(settings)
    app.state.export_semaphore = asyncio.Semaphore(EXPORT_POOL_SIZE)
    yield
    app.state.export_engine.dispose()


async def reserve_export_connection(
    request: Request, database: Database
) -> AsyncIterator[CallerDatabase]:
    """Wait on a semaphore instead of in the pool, where each waiting export would hold a thread."""
    state = request.app.state
    try:
        await asyncio.wait_for(state.export_semaphore.acquire(), POOL_TIMEOUT_SECONDS)
    except TimeoutError:
        raise TooManyExportsError from None
    try:
        yield replace(database, session_factory=create_session_factory(state.export_engine))
    finally:
        state.export_semaphore.release()


ExportDatabase = Annotated[CallerDatabase, Depends(reserve_export_connection)]


def open_response_stack(_database: ExportDatabase) -> Iterator[ExitStack]:
    """Yield a stack that closes when the response ends, fails or loses its client.

    It depends on the reservation, so it closes before the next export is admitted.
    """
    with ExitStack() as stack:
        yield stack


ResponseStack = Annotated[ExitStack, Depends(open_response_stack)]


class CsvResponse(StreamingResponse):
    """Aborts the transfer when the client stays connected but stops reading."""

    media_type = "text/csv"

    async def stream_response(self, send: Send) -> None:
        async def send_with_timeout(message: Message) -> None:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await send(message)

        await super().stream_response(send_with_timeout)
