"""The WebSocket that tells a device when to pull. Its messages carry no records."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import Session, sessionmaker

from klimis.database.context import Caller
from klimis.errors import UnauthenticatedError
from klimis.http.admission import get_client_address
from klimis.http.counter_access import CounterAccess, CounterRequest
from klimis.http.dependencies import AppSettings, CallerDatabase, UnrestrictedSessionFactory
from klimis.http.slots import TooManyRequestsError
from klimis.http.tokens import DeviceToken, decode_claims, parse_tenant_key, parse_token
from klimis.live.schemas import AuthenticationMessage
from klimis.live.slots import SocketSlots, create_socket_slots
from klimis.live.subscriptions import SubscriptionRegistry
from klimis.roles import ANY_ROLE
from klimis.settings import Settings

UNAUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
# A token's expiry sends no notification, so an idle socket also checks its token at this interval.
TOKEN_CHECK_INTERVAL_SECONDS = 60

router = APIRouter(tags=["live"], lifespan=create_socket_slots)


async def receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary frame, for which `WebSocket.receive_text` raises KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            text = await receive_text(websocket)
        return AuthenticationMessage.model_validate_json(text).access_token
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError from error


async def authenticate_caller(
    websocket: WebSocket, database: CallerDatabase, tenant_key: UUID
) -> Caller:
    slots: SocketSlots = websocket.app.state.socket_slots
    async with slots.token_checks.acquire_slot(tenant_key):
        return await run_in_threadpool(database.authorize_caller, ANY_ROLE)


async def send_changes(websocket: WebSocket, database: CallerDatabase, tenant_key: UUID) -> None:
    """Authenticate before each message, so that a revoked token receives none."""
    registry: SubscriptionRegistry = websocket.app.state.subscription_registry
    caller = await authenticate_caller(websocket, database, tenant_key)
    with registry.subscribe_caller(caller) as subscription:
        await websocket.send_json({"type": "ready"})
        while True:
            has_change = await subscription.wait_for_change(TOKEN_CHECK_INTERVAL_SECONDS)
            subscription.caller = await authenticate_caller(websocket, database, tenant_key)
            if has_change:
                await websocket.send_json({"type": "changed"})


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def serve_token_holder(
    websocket: WebSocket, settings: Settings, session_factory: sessionmaker[Session]
) -> None:
    access_token = await receive_access_token(websocket)
    claims = decode_claims(access_token, settings)
    token = parse_token(claims)
    database = CallerDatabase(
        session_factory,
        CounterRequest(token, CounterAccess.DEVICE) if isinstance(token, DeviceToken) else token,
    )
    tenant_key = parse_tenant_key(claims)
    slots: SocketSlots = websocket.app.state.socket_slots
    async with (
        slots.token_sockets.acquire_slot(token),
        slots.business_sockets.acquire_slot(tenant_key),
        asyncio.TaskGroup() as task_group,
    ):
        task_group.create_task(send_changes(websocket, database, tenant_key))
        task_group.create_task(raise_on_disconnect(websocket))


@router.websocket("/live")
async def serve_live_updates(
    websocket: WebSocket, settings: AppSettings, session_factory: UnrestrictedSessionFactory
) -> None:
    slots: SocketSlots = websocket.app.state.socket_slots
    await websocket.accept()
    try:
        async with slots.address_sockets.acquire_slot(get_client_address(websocket)):
            await serve_token_holder(websocket, settings, session_factory)
    except* WebSocketDisconnect:
        pass
    except* UnauthenticatedError:
        await close_socket(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except* (OperationalError, PoolTimeoutError, TooManyRequestsError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
