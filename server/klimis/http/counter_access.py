"""The requests that a counter device may send. A route that is not listed rejects it.

A listed route still checks its own roles, of which a counter has at most a cashier's.
"""

import re
from collections.abc import Collection
from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from sqlalchemy.orm import Session

from klimis.database.context import RequestContext, enter_token_context
from klimis.database.counter_context import enter_device_context, enter_operator_context
from klimis.errors import (
    CounterForbiddenError,
    ForbiddenError,
    NotFoundError,
    OperatorRequiredError,
    UnauthenticatedError,
)
from klimis.http.tokens import DeviceToken, PersonalToken
from klimis.roles import Role


class CounterAccess(Enum):
    # Runs as the device and ignores the operator, so the result is the same for all of them.
    DEVICE = auto()
    # Any operator. A barber may also make the changes that otherwise need a cashier.
    QUEUE = auto()
    ANY_OPERATOR = auto()
    SELLING_OPERATOR = auto()
    NONE = auto()


# Regular expressions for "METHOD /path".
REQUEST_PATTERNS = {
    # A ticket has no author, and its customer still waits after its operator is deactivated.
    CounterAccess.DEVICE: ("GET /sync", "POST /reviews", "POST /queue", "GET /pictures/.+"),
    CounterAccess.QUEUE: (r"\w+ /queue(/.+)?", "POST /bookings/arrivals"),
    CounterAccess.ANY_OPERATOR: (r"\w+ /attendance(/.+)?",),
    CounterAccess.SELLING_OPERATOR: (
        r"\w+ /(bookings|customers|shifts|transactions)(/.+)?",
        r"GET /(branches|services|staff|vouchers)(/[^/]+)?",
        r"GET /(business|reviews)",
    ),
}


def get_counter_access(method: str, path: str) -> CounterAccess:
    for access, patterns in REQUEST_PATTERNS.items():
        if any(re.fullmatch(pattern, f"{method} {path}") for pattern in patterns):
            return access
    return CounterAccess.NONE


@dataclass(frozen=True)
class AdminUpload:
    """An Admin's token, in place of the revoked token of the counter whose entries they upload."""

    token: PersonalToken
    device_id: UUID


def enter_upload_context(session: Session, upload: AdminUpload) -> RequestContext:
    admin = enter_token_context(session, auth_session_id=upload.token.auth_session_id).caller
    if not admin.is_admin:
        raise ForbiddenError
    context = enter_device_context(
        session, business_id=admin.business_id, device_id=upload.device_id, may_be_revoked=True
    )
    if context is None:
        raise NotFoundError
    return context


def enter_counter_context(session: Session, sender: DeviceToken | AdminUpload) -> RequestContext:
    if isinstance(sender, AdminUpload):
        return enter_upload_context(session, sender)
    context = enter_device_context(
        session, business_id=sender.business_id, device_id=sender.device_id
    )
    if context is None:
        raise UnauthenticatedError
    return context


@dataclass(frozen=True)
class CounterRequest:
    sender: DeviceToken | AdminUpload
    access: CounterAccess
    operator_id: UUID | None = None

    def enter_context(self, session: Session, allowed_roles: Collection[Role]) -> RequestContext:
        device_context = enter_counter_context(session, self.sender)
        if self.access is CounterAccess.NONE:
            raise CounterForbiddenError
        if self.access is CounterAccess.DEVICE:
            return device_context
        if self.operator_id is None:
            raise OperatorRequiredError

        is_queue_change = self.access is CounterAccess.QUEUE and Role.BARBER not in allowed_roles
        context = enter_operator_context(
            device_context,
            operator_id=self.operator_id,
            barber_role=Role.CASHIER if is_queue_change else Role.BARBER,
        )
        if self.access is CounterAccess.SELLING_OPERATOR and context.caller.role is Role.BARBER:
            raise ForbiddenError
        return context
