"""Runs a database transaction as one staff member, under row-level security."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Text, bindparam, cast, func, select, text
from sqlalchemy.orm import Session

from klimis.clock import get_current_time
from klimis.database.base import TenantModel
from klimis.errors import BranchForbiddenError, NotFoundError, UnauthenticatedError
from klimis.staff.models import Role, Staff

REQUEST_ROLE = "klimis_request"
CHANGE_CHANNEL = "klimis_changes"

RecordT = TypeVar("RecordT", bound=TenantModel)


@dataclass(frozen=True)
class Caller:
    business_id: UUID
    staff_id: UUID
    name: str
    role: Role
    branch_ids: list[UUID]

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


# One round trip reads the caller, switches role, and sets what the policies read. The third
# argument of set_config makes each setting local to the transaction.
CALLER_QUERY = select(
    Staff.business_id,
    Staff.id,
    Staff.name,
    Staff.role,
    Staff.branch_ids,
    func.set_config("role", REQUEST_ROLE, True),
    func.set_config("klimis.business_id", cast(Staff.business_id, Text), True),
    func.set_config("klimis.staff_id", cast(Staff.id, Text), True),
    func.set_config("klimis.role", Staff.role, True),
    func.set_config("klimis.branch_ids", cast(Staff.branch_ids, Text), True),
    func.set_config("klimis.request_time", bindparam("request_time"), True),
).where(Staff.active)


def enter_request_context(session: Session, staff_condition: ColumnElement[bool]) -> RequestContext:
    """Continue the transaction as the active staff member that `staff_condition` identifies."""
    return run_caller_query(session, CALLER_QUERY.where(staff_condition))


def run_caller_query(session: Session, query: Executable, **parameters: object) -> RequestContext:
    """Run a `CALLER_QUERY` whose conditions match at most one staff member."""
    parameters["request_time"] = get_current_time().isoformat()
    row = session.execute(query, parameters).one_or_none()
    if row is None:
        raise UnauthenticatedError
    caller = Caller(
        business_id=row.business_id,
        staff_id=row.id,
        name=row.name,
        role=row.role,
        branch_ids=row.branch_ids,
    )
    return RequestContext(session=session, caller=caller)


LOCK_STATEMENT = text("""
    UPDATE sync_counters SET version = version + 1 WHERE business_id = :business_id
    RETURNING
        set_config('klimis.sync_version', version::text, true),
        CASE WHEN :notify THEN pg_notify(:channel, business_id::text) END
""")


def lock_business(session: Session, business_id: UUID, *, notify: bool = True) -> None:
    """Serialize this transaction with the business's other writes, and take the next version.

    Versions therefore commit in order, which makes the sync cursor exact. The notification is
    delivered on commit, and wakes the business's WebSockets in every server process. A write
    that concerns only one branch passes `notify=False` and calls `notify_branch` instead.
    """
    parameters = {"business_id": business_id, "channel": CHANGE_CHANNEL, "notify": notify}
    session.execute(LOCK_STATEMENT, parameters).one()
