"""The PINs that unlock a counter. The counter verifies them itself, since it can be offline."""

import secrets
from hashlib import pbkdf2_hmac
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from klimis.database.context import RequestContext
from klimis.devices.errors import PinStaffInactiveError
from klimis.devices.models import StaffPin
from klimis.devices.schemas import OperatorRead
from klimis.roles import Role
from klimis.staff.models import Staff
from klimis.staff.schemas import serialize_staff

# A counter derives the key in interpreted JavaScript at every unlock. No practical count protects
# 10,000 possible PINs, so the protection is who receives a hash, and how little a PIN permits.
ITERATION_COUNT = 500
SALT_BYTE_COUNT = 16


def hash_pin(pin: str, *, salt: bytes, iteration_count: int = ITERATION_COUNT) -> str:
    key = pbkdf2_hmac("sha256", pin.encode(), salt, iteration_count)
    return f"pbkdf2-sha256${iteration_count}${salt.hex()}${key.hex()}"


def set_pin(context: RequestContext, *, staff_id: UUID, pin: str) -> StaffPin:
    staff = context.get_record(Staff, staff_id)
    if not staff.active:
        raise PinStaffInactiveError
    pin_hash = hash_pin(pin, salt=secrets.token_bytes(SALT_BYTE_COUNT))
    return context.session.merge(
        StaffPin(business_id=staff.business_id, id=staff.id, pin_hash=pin_hash)
    )


def delete_pin(session: Session, staff: Staff) -> None:
    session.execute(delete(StaffPin).filter_by(business_id=staff.business_id, id=staff.id))


def serialize_operator(staff: Staff, pin_hash: str) -> OperatorRead:
    role = Role.CASHIER if staff.role is Role.ADMIN else staff.role
    fields = serialize_staff(staff, Role.CASHIER).model_dump()
    return OperatorRead.model_validate(fields | {"role": role, "pin_hash": pin_hash})


def list_operators(context: RequestContext) -> list[OperatorRead]:
    """A policy limits a counter to the PINs of its branch's active staff."""
    query = select(Staff, StaffPin.pin_hash).join(StaffPin).order_by(Staff.name, Staff.id)
    return [serialize_operator(*row) for row in context.session.execute(query)]
