"""Keeps one business or client address from taking all of a worker's threads and connections."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager, AsyncExitStack
from uuid import UUID

from fastapi.requests import HTTPConnection

from klimis.errors import UnauthenticatedError
from klimis.http.client import Client, parse_client
from klimis.http.slots import Slots, TooManyRequestsError
from klimis.http.tokens import get_request_claims, parse_tenant_key

# Below the app's 15 s request timeout, so that the app receives the 429.
SLOT_TIMEOUT_SECONDS = 10
MAX_WAITING_COUNT = 200
MAX_ADDRESS_WAITING_COUNT = 50
# Of the default pool of 10 connections, this leaves the 4 that another business can use.
MAX_ADDRESS_CONNECTION_COUNT = 6

# These routes are slow, so they have slots and connections of their own.
SELF_LIMITED_PATHS = ("/imports", "/reports/export")


class RequestSlots:
    def __init__(self) -> None:
        self.business_reads = Slots(3, MAX_WAITING_COUNT)
        # A second write would hold a connection only to wait for the business's write lock.
        self.business_writes = Slots(1, MAX_WAITING_COUNT)
        # Per client address. A revoked token is rejected only after admission, and must not be
        # able to fill its business's queue.
        self.business_queue_entries = Slots(3, MAX_WAITING_COUNT)
        self.address_requests = Slots(4, MAX_ADDRESS_WAITING_COUNT, rejection_delay_seconds=3)
        # Shared by all businesses and accounts, of which one person can register any number.
        self.address_connections = Slots(MAX_ADDRESS_CONNECTION_COUNT, MAX_WAITING_COUNT)
        self.address_uploads = Slots(16)


def get_client(connection: HTTPConnection) -> Client:
    return parse_client(connection.client.host if connection.client else "")


def get_client_address(connection: HTTPConnection) -> str:
    return get_client(connection).address


def get_tenant_key(connection: HTTPConnection) -> UUID:
    return parse_tenant_key(get_request_claims(connection))


def list_slots(connection: HTTPConnection) -> Sequence[AbstractAsyncContextManager[None]]:
    """Return the slots that the request needs, in the order in which it must acquire them."""
    if connection.scope["type"] == "websocket":
        return []
    path = connection.scope["path"]
    slots: RequestSlots = connection.app.state.request_slots
    client = get_client(connection)
    address = client.address
    connection_slots = [slots.address_connections.acquire_slot(address)] if client.is_remote else []
    address_slots = [slots.address_requests.acquire_slot(address), *connection_slots]
    # An account request can wait for a password hash, which must not delay the business's sales.
    if path.startswith("/auth"):
        return address_slots
    try:
        tenant_key = get_tenant_key(connection)
    except UnauthenticatedError:
        return address_slots
    if path.startswith(SELF_LIMITED_PATHS):
        return [slots.business_queue_entries.acquire_slot((tenant_key, path, address))]
    is_read = connection.scope["method"] == "GET"
    # An upload has slots of its own, so that decoding it does not delay the business's sales.
    if path.startswith("/pictures") and not is_read:
        return [slots.business_queue_entries.acquire_slot((tenant_key, "/pictures", address))]
    return [
        slots.business_queue_entries.acquire_slot((tenant_key, is_read, address)),
        *connection_slots,
        (slots.business_reads if is_read else slots.business_writes).acquire_slot(tenant_key),
    ]


async def admit_request(connection: HTTPConnection) -> AsyncIterator[None]:
    """Hold the slots while the endpoint runs, but not while a slow client sends or receives."""
    async with AsyncExitStack() as stack:
        try:
            async with asyncio.timeout(SLOT_TIMEOUT_SECONDS):
                for slot in list_slots(connection):
                    await stack.enter_async_context(slot)
        except TimeoutError:
            raise TooManyRequestsError from None
        yield
