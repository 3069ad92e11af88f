"""The process's one LISTEN connection, which is outside the request pool."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
from psycopg.sql import SQL, Identifier

from klimis.database.changes import CHANGE_CHANNEL, parse_change
from klimis.database.engine import connect_outside_pool
from klimis.live.subscriptions import SubscriptionRegistry
from klimis.logs import logger

APPLICATION_NAME = "klimis_listener"
RECONNECT_DELAY_SECONDS = 2


async def forward_notifications(database_url: str, registry: SubscriptionRegistry) -> None:
    async with await connect_outside_pool(database_url, APPLICATION_NAME) as connection:
        await connection.execute(SQL("LISTEN {}").format(Identifier(CHANGE_CHANNEL)))
        # PostgreSQL does not replay the notifications that were sent before LISTEN.
        registry.notify_all_subscribers()
        async for notification in connection.notifies():
            registry.publish_change(parse_change(notification.payload))


async def run_listener(database_url: str, registry: SubscriptionRegistry) -> None:
    while True:
        try:
            await forward_notifications(database_url, registry)
        except (psycopg.Error, ValueError) as error:
            logger.warning("change listener reconnects: error_type=%s", type(error).__qualname__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def listen_for_changes(database_url: str) -> AsyncIterator[SubscriptionRegistry]:
    """Yield a registry that receives every process's changes until the block exits."""
    registry = SubscriptionRegistry()
    listener_task = asyncio.create_task(run_listener(database_url, registry))
    try:
        yield registry
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
