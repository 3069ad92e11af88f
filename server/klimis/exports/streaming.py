"""Keeps a database snapshot open for as long as a download lasts.

A slow phone can hold its connection for minutes, so exports have a small pool of their own and
never take a connection that a sale needs. A business uses one of them at a time.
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
from klimis.http.admission import get_tenant_key
from klimis.http.dependencies import CallerDatabase, Database
from klimis.http.slots import Slots

EXPORT_POOL_SIZE = 6
MAX_WAITING_COUNT = 20
POOL_TIMEOUT_SECONDS = 5
SEND_TIMEOUT_SECONDS = 30
DOWNLOAD_TIMEOUT_SECONDS = 15 * 60


def create_export_slots(slot_count: int) -> Slots:
    return Slots(slot_count, MAX_WAITING_COUNT, POOL_TIMEOUT_SECONDS, TooManyExportsError)


@asynccontextmanager
async def manage_export_pool(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.settings.model_copy(update={"database_pool_size": EXPORT_POOL_SIZE})
    app.state.export_engine = create_database_engine(settings)
    app.state.watchdog.watch_engine(app.state.export_engine)
    app.state.business_export_slots = create_export_slots(1)
    app.state.worker_export_slots = create_export_slots(EXPORT_POOL_SIZE)
    yield
    app.state.export_engine.dispose()


async def reserve_export_connection(
    request: Request, database: Database
) -> AsyncIterator[CallerDatabase]:
    """Wait for a slot instead of in the pool, where each waiting export would hold a thread."""
    state = request.app.state
    async with (
        state.business_export_slots.acquire_slot(get_tenant_key(request)),
        state.worker_export_slots.acquire_slot(),
    ):
        yield replace(database, session_factory=create_session_factory(state.export_engine))


ExportDatabase = Annotated[CallerDatabase, Depends(reserve_export_connection)]


def open_response_stack(_database: ExportDatabase) -> Iterator[ExitStack]:
    """Yield a stack that closes when the response ends, fails or loses its client.

    It depends on the reservation, so it closes before the next export is admitted.
    """
    with ExitStack() as stack:
        yield stack


ResponseStack = Annotated[ExitStack, Depends(open_response_stack)]


class DownloadResponse(StreamingResponse):
    """Aborts the transfer when a connected client stops reading, or reads too slowly."""

    def __init__(self, chunks: Iterator[str | bytes], *, media_type: str, file_name: str) -> None:
        headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
        super().__init__(chunks, headers=headers, media_type=media_type)

    async def stream_response(self, send: Send) -> None:
        async def send_with_timeout(message: Message) -> None:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await send(message)

        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS):
            await super().stream_response(send_with_timeout)
