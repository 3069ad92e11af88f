"""The WebSocket that tells a device when to pull. Its messages carry no records."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from klimis.database.context import Caller
from klimis.errors import UnauthenticatedError
from klimis.http.dependencies import AppSettings, CallerDatabase, UnrestrictedSessionFactory
from klimis.http.tokens import decode_access_token
from klimis.live.schemas import AuthenticationMessage
from klimis.live.subscriptions import SubscriptionRegistry
from klimis.roles import ANY_ROLE

UNAUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
# A token's expiry sends no notification, so an idle socket also checks its token at this interval.
TOKEN_CHECK_INTERVAL_SECONDS = 60

router = APIRouter(tags=["live"])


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


def authenticate_caller(database: CallerDatabase) -> Caller:
    with database.begin_read(ANY_ROLE) as context:
        return context.caller


async def send_changes(websocket: WebSocket, database: CallerDatabase) -> None:
    """Authenticate before each message, so that a revoked token receives none."""
    registry: SubscriptionRegistry = websocket.app.state.subscription_registry
    caller = await run_in_threadpool(authenticate_caller, database)
    with registry.subscribe_caller(caller) as subscription:
        await websocket.send_json({"type": "ready"})
        while True:
            has_change = await subscription.wait_for_change(TOKEN_CHECK_INTERVAL_SECONDS)
            subscription.caller = await run_in_threadpool(authenticate_caller, database)
            if has_change:
                await websocket.send_json({"type": "changed"})


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


@router.websocket("/live")
async def serve_live_updates(
    websocket: WebSocket, settings: AppSettings, session_factory: UnrestrictedSessionFactory
) -> None:
    await websocket.accept()
    try:
        auth_session_id = decode_access_token(await receive_access_token(websocket), settings)
        database = CallerDatabase(session_factory, auth_session_id)
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(send_changes(websocket, database))
            task_group.create_task(raise_on_disconnect(websocket))
    except* WebSocketDisconnect:
        pass
    except* UnauthenticatedError:
        await close_socket(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except* (OperationalError, PoolTimeoutError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
