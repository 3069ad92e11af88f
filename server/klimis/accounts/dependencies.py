from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from klimis.accounts.context import AuthContext
from klimis.accounts.errors import PasswordQueueFullError
from klimis.http.client import parse_client
from klimis.http.dependencies import (
    AppSettings,
    Database,
    RequestLanguage,
    UnrestrictedSessionFactory,
)
from klimis.http.slots import Slots


async def get_auth_context(
    request: Request,
    session_factory: UnrestrictedSessionFactory,
    settings: AppSettings,
    language: RequestLanguage,
) -> AuthContext:
    return AuthContext(
        session_factory=session_factory,
        settings=settings,
        language=language,
        client=parse_client(request.client.host if request.client else ""),
        public_url=str(settings.public_url or request.base_url).rstrip("/"),
    )


async def get_auth_session_id(database: Database) -> UUID:
    return database.auth_session_id


Auth = Annotated[AuthContext, Depends(get_auth_context)]
AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


def create_password_slots() -> Slots:
    """At about 0.25 s a hash, the last waiting request ends within the app's 15 s timeout."""
    return Slots(4, max_waiting_count=36, error_class=PasswordQueueFullError)


async def admit_password_request(request: Request, auth: Auth) -> AsyncIterator[AuthContext]:
    async with request.app.state.password_slots.acquire_slot():
        yield auth


# Replaces `Auth` in every endpoint that hashes a password.
PasswordAuth = Annotated[AuthContext, Depends(admit_password_request, scope="function")]
