"""FastAPI dependencies.

They are async and do no I/O. An endpoint opens its own transaction in a `with` block, which
commits before the response is sent, and holds a connection only while it also holds a thread.
"""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session, sessionmaker

from klimis.database.changes import lock_business
from klimis.database.context import (
    Caller,
    RequestContext,
    enter_token_context,
)
from klimis.errors import (
    CounterForbiddenError,
    DatabaseRestoredError,
    ForbiddenError,
    UnauthenticatedError,
)
from klimis.http.counter_access import AdminUpload, CounterRequest, get_counter_access
from klimis.http.tokens import DeviceToken, PersonalToken, get_request_claims, parse_token
from klimis.localization import Language, parse_language
from klimis.roles import Role
from klimis.settings import Settings

ID_ADAPTER = TypeAdapter(UUID)


@dataclass(frozen=True)
class CallerDatabase:
    """Opens transactions as the holder of an access token."""

    session_factory: sessionmaker[Session]
    identity: PersonalToken | CounterRequest
    # Sent with an outbox entry: the latest restore that the device has handled, or "none".
    known_restore_id: str | None = None

    @property
    def auth_session_id(self) -> UUID:
        """The account routes act on this session. A counter has none."""
        if isinstance(self.identity, CounterRequest):
            raise CounterForbiddenError
        return self.identity.auth_session_id

    @contextmanager
    def begin_read(self, allowed_roles: Collection[Role]) -> Iterator[RequestContext]:
        """Open a read-only transaction whose statements all see the same snapshot."""
        with self.session_factory.begin() as session:
            session.connection(
                execution_options={
                    "isolation_level": "REPEATABLE READ",
                    "postgresql_readonly": True,
                }
            )
            yield self._enter_context(session, allowed_roles)

    @contextmanager
    def begin_write(
        self, allowed_roles: Collection[Role], *, notify_everybody: bool = True
    ) -> Iterator[RequestContext]:
        """Open a transaction that holds the business's write lock, and commit it on exit."""
        with self.session_factory.begin() as session:
            context = self._enter_context(session, allowed_roles)
            restore_id = lock_business(
                session, context.business_id, notify_everybody=notify_everybody
            )
            if self.known_restore_id not in (None, str(restore_id or "none")):
                raise DatabaseRestoredError
            yield context

    @contextmanager
    def begin_unlocked_write(self, allowed_roles: Collection[Role]) -> Iterator[RequestContext]:
        """Open a transaction without the write lock, which cannot write a row that devices pull."""
        with self.session_factory.begin() as session:
            yield self._enter_context(session, allowed_roles)

    def authorize_caller(self, allowed_roles: Collection[Role]) -> Caller:
        """Check the token and the role before work that must not hold a connection."""
        with self.begin_read(allowed_roles) as context:
            return context.caller

    def _enter_context(self, session: Session, allowed_roles: Collection[Role]) -> RequestContext:
        if isinstance(self.identity, CounterRequest):
            context = self.identity.enter_context(session, allowed_roles)
        else:
            context = enter_token_context(session, auth_session_id=self.identity.auth_session_id)
        if context.caller.role not in allowed_roles:
            raise ForbiddenError
        return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    return cast(sessionmaker[Session], connection.app.state.session_factory)


async def get_language(connection: HTTPConnection) -> Language:
    return parse_language(connection.headers.get("accept-language", ""))


AppSettings = Annotated[Settings, Depends(get_settings)]
RequestLanguage = Annotated[Language, Depends(get_language)]
# Its sessions bypass row-level security. Only authentication and the health check may use it.
UnrestrictedSessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def parse_id_header(request: Request, header_name: str) -> UUID | None:
    """Validate like a `Header` parameter, which would slow the requests that lack it too."""
    if header_name not in request.headers:
        return None
    try:
        return ID_ADAPTER.validate_python(request.headers[header_name])
    except ValidationError as error:
        violations = [each | {"loc": ("header", header_name)} for each in error.errors()]
        raise RequestValidationError(violations) from error


async def get_caller_database(request: Request, credentials: BearerCredentials) -> CallerDatabase:
    if credentials is None:
        raise UnauthenticatedError
    token = parse_token(get_request_claims(request))
    session_factory = await get_session_factory(request)
    restore_id = request.headers.get("x-restore-id")
    operator_id = parse_id_header(request, "x-operator-id")
    device_id = parse_id_header(request, "x-device-id")
    sender: DeviceToken | AdminUpload
    if isinstance(token, DeviceToken):
        sender = token
    elif device_id:
        sender = AdminUpload(token, device_id)
    else:
        return CallerDatabase(session_factory, token, known_restore_id=restore_id)
    access = get_counter_access(request.method, request.scope["path"])
    counter_request = CounterRequest(sender, access, operator_id=operator_id)
    return CallerDatabase(session_factory, counter_request, known_restore_id=restore_id)


Database = Annotated[CallerDatabase, Depends(get_caller_database)]
