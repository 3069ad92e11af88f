"""Fails requests when PostgreSQL accepts connections but does not respond.

No timeout of PostgreSQL or TCP covers a frozen server or proxy, and the driver has none of its own.
"""

import asyncio
import os
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
from sqlalchemy import Engine, event

from klimis.database.engine import connect_outside_pool
from klimis.logs import logger

APPLICATION_NAME = "klimis_watchdog"
PROBE_INTERVAL_SECONDS = 0.5
# Intervals are counted instead of seconds, so that a pause of this process is not an outage.
MAX_SILENT_INTERVAL_COUNT = 7

AnyConnection = psycopg.Connection | psycopg.AsyncConnection


class DatabaseWatchdog:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._sockets: dict[AnyConnection, socket.socket] = {}
        self._silent_interval_count = 0

    @property
    def is_unresponsive(self) -> bool:
        return self._silent_interval_count >= MAX_SILENT_INTERVAL_COUNT

    def watch_engine(self, engine: Engine) -> None:
        event.listen(engine, "do_connect", self._reject_connection)
        event.listen(engine, "connect", self._add_socket)
        event.listen(engine, "close", self._remove_socket)

    @asynccontextmanager
    async def run_checks(self) -> AsyncIterator[None]:
        tasks = asyncio.gather(self._send_probes(), self._count_silent_intervals())
        try:
            yield
        finally:
            tasks.cancel()
            with suppress(asyncio.CancelledError):
                await tasks

    def _reject_connection(self, *_event_arguments: object) -> None:
        if self.is_unresponsive:
            raise psycopg.OperationalError("PostgreSQL is unresponsive")

    def _add_socket(self, connection: AnyConnection, _pool_entry: object = None) -> None:
        self._sockets[connection] = socket.socket(fileno=os.dup(connection.fileno()))

    def _remove_socket(self, connection: AnyConnection, _pool_entry: object = None) -> None:
        if connection_socket := self._sockets.pop(connection, None):
            connection_socket.close()

    def _shut_down_sockets(self) -> None:
        """Make every query that awaits a response raise OperationalError."""
        for connection_socket in list(self._sockets.values()):
            with suppress(OSError):  # It is already closed.
                connection_socket.shutdown(socket.SHUT_RDWR)

    async def _count_silent_intervals(self) -> None:
        while True:
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            self._silent_interval_count += 1
            if self._silent_interval_count == MAX_SILENT_INTERVAL_COUNT:
                logger.error("PostgreSQL is unresponsive: connection_count=%d", len(self._sockets))
                self._shut_down_sockets()

    async def _send_probes(self) -> None:
        while True:
            try:
                connection = await connect_outside_pool(self._database_url, APPLICATION_NAME)
                await self._probe_until_error(connection)
            except psycopg.errors.ConnectionTimeout:
                continue
            # Requests receive such an error as quickly. OSError is a lack of file descriptors.
            except (psycopg.Error, OSError):
                self._silent_interval_count = 0
                await asyncio.sleep(PROBE_INTERVAL_SECONDS)

    async def _probe_until_error(self, connection: psycopg.AsyncConnection) -> None:
        try:
            self._add_socket(connection)
            with suppress(psycopg.Error):
                while True:
                    self._silent_interval_count = 0
                    await asyncio.sleep(PROBE_INTERVAL_SECONDS)
                    await connection.execute("SELECT 1")
        finally:
            self._remove_socket(connection)
            await connection.close()
