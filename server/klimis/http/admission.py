"""Keeps one business or client address from taking all of a worker's threads and connections."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, nullcontext
from uuid import UUID

from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from klimis.errors import UnauthenticatedError
from klimis.http.client import parse_client
from klimis.http.slots import Slots
from klimis.http.tokens import decode_tenant_key

# Below the app's 15 s request timeout, so that the app receives the 429.
SLOT_TIMEOUT_SECONDS = 10
MAX_WAITING_COUNT = 200
MAX_ADDRESS_WAITING_COUNT = 50

# These routes are slow, so they have slots and connections of their own.
SELF_LIMITED_PATHS = ("/imports", "/live", "/reports/export")


class RequestSlots:
    def __init__(self) -> None:
        self.business_reads = Slots(3, MAX_WAITING_COUNT, SLOT_TIMEOUT_SECONDS)
        # A second write would hold a connection only to wait for the business's write lock.
        self.business_writes = Slots(1, MAX_WAITING_COUNT, SLOT_TIMEOUT_SECONDS)
        self.address_requests = Slots(
            4, MAX_ADDRESS_WAITING_COUNT, SLOT_TIMEOUT_SECONDS, rejection_delay_seconds=3
        )


def get_client_address(connection: HTTPConnection) -> str:
    return parse_client(connection.client.host if connection.client else "").address


def get_tenant_key(connection: HTTPConnection) -> UUID:
    _, access_token = get_authorization_scheme_param(connection.headers.get("authorization"))
    return decode_tenant_key(access_token, connection.app.state.settings)


def select_slot(connection: HTTPConnection) -> AbstractAsyncContextManager[None]:
    path = connection.scope["path"]
    if path.startswith(SELF_LIMITED_PATHS):
        return nullcontext()
    slots: RequestSlots = connection.app.state.request_slots
    address_slot = slots.address_requests.acquire_slot(get_client_address(connection))
    # An account request can wait for a password hash, which must not delay the business's sales.
    if path.startswith("/auth"):
        return address_slot
    try:
        tenant_key = get_tenant_key(connection)
    except UnauthenticatedError:
        return address_slot
    is_read = connection.scope["method"] == "GET"
    return (slots.business_reads if is_read else slots.business_writes).acquire_slot(tenant_key)


async def admit_request(connection: HTTPConnection) -> AsyncIterator[None]:
    """Hold a slot while the endpoint runs, but not while a slow client sends or receives."""
    async with select_slot(connection):
        yield
