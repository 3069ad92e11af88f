"""Runs a database transaction as one staff member, under row-level security."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Executable, Select, bindparam, select, text
from sqlalchemy.orm import Session, lazyload

from klimis.clock import get_current_time
from klimis.database.base import TenantModel
from klimis.errors import BranchForbiddenError, NotFoundError, UnauthenticatedError
from klimis.roles import Role

REQUEST_ROLE = "klimis_request"
# The `staff_id` of a caller that is not a person. Policies see NULL instead.
NO_STAFF_ID = UUID(int=0)

RecordT = TypeVar("RecordT", bound=TenantModel)


@dataclass(frozen=True)
class Caller:
    business_id: UUID
    staff_id: UUID
    name: str
    role: Role
    branch_ids: list[UUID]
    # Set for a counter device. The other fields then describe its operator, if it names one.
    device_id: UUID | None = None

    @property
    def is_counter(self) -> bool:
        return self.device_id is not None

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    def require_branch(self, branch_id: UUID) -> None:
        if not self.is_admin and branch_id not in self.branch_ids:
            raise BranchForbiddenError


@dataclass(frozen=True)
class RequestContext:
    """The first argument of every service function."""

    session: Session
    caller: Caller

    @property
    def business_id(self) -> UUID:
        return self.caller.business_id

    def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        """Return the row, or None if it does not exist or a policy hides it from the caller."""
        return self.session.get(model, (self.business_id, record_id))

    def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        record = self.find_record(model, record_id)
        if record is None:
            raise NotFoundError
        return record

    def find_records(
        self, model: type[RecordT], record_ids: Collection[UUID]
    ) -> dict[UUID, RecordT]:
        """Return the rows that `find_record` would, by id, in one query."""
        records = self.session.scalars(select_by_ids(model), {"record_ids": list(record_ids)})
        return {record.id: record for record in records}


@cache
def select_by_ids(model: type[TenantModel]) -> Select[Any]:
    return select(model).where(model.id.in_(bindparam("record_ids"))).options(lazyload("*"))


# One round trip reads the caller, switches role, and sets what the policies read. The third
# argument of set_config makes each setting local to the transaction.
CALLER_QUERY = f"""
    SELECT
        business_id, id, name, role, branch_ids,
        set_config('role', '{REQUEST_ROLE}', true),
        set_config('klimis.business_id', business_id::text, true),
        set_config('klimis.staff_id', id::text, true),
        set_config('klimis.role', role, true),
        set_config('klimis.branch_ids', branch_ids::text, true),
        set_config('klimis.request_time', :request_time, true)
    FROM staff
    WHERE active
"""
STAFF_MEMBER_QUERY = text(f"{CALLER_QUERY} AND (business_id, id) = (:business_id, :staff_id)")
TOKEN_HOLDER_QUERY = text(f"""
    {CALLER_QUERY} AND (business_id, id) = (
        SELECT business_id, staff_id FROM auth_sessions
        WHERE auth_sessions.id = :auth_session_id AND expires_at > :now
    )
""")


def enter_staff_context(session: Session, *, business_id: UUID, staff_id: UUID) -> RequestContext:
    """Continue the transaction as the active staff member `staff_id`."""
    return run_caller_query(session, STAFF_MEMBER_QUERY, business_id=business_id, staff_id=staff_id)


def enter_token_context(session: Session, *, auth_session_id: UUID) -> RequestContext:
    """Continue the transaction as the active staff member who holds an unexpired token."""
    return run_caller_query(
        session, TOKEN_HOLDER_QUERY, auth_session_id=auth_session_id, now=get_current_time()
    )


def run_caller_query(session: Session, query: Executable, **parameters: object) -> RequestContext:
    parameters["request_time"] = get_current_time().isoformat()
    row = session.execute(query, parameters).one_or_none()
    if row is None:
        raise UnauthenticatedError
    caller = Caller(
        business_id=row.business_id,
        staff_id=row.id,
        name=row.name,
        role=Role(row.role),
        branch_ids=row.branch_ids,
    )
    return RequestContext(session=session, caller=caller)
