"""Sends an open shared shift to a phone as its user's own.

Release 1.0 of the app sells only in a shift whose `cashierId` is its user. In this form, it takes
part in the shared drawer like any later release.
"""

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftRead


def has_personal_shift(context: RequestContext, shared_shift: Shift) -> bool:
    query = select(Shift.id).filter_by(
        cashier_id=context.caller.staff_id,
        branch_id=shared_shift.branch_id,
        status=ShiftStatus.OPEN,
        is_shared=False,
    )
    return context.session.scalar(query) is not None


def serialize_pulled_shift(context: RequestContext, shift: Shift) -> ShiftRead:
    record = ShiftRead.model_validate(shift)
    is_shared_and_open = shift.is_shared and shift.status is ShiftStatus.OPEN
    if (
        is_shared_and_open
        and not context.caller.is_counter
        and not has_personal_shift(context, shift)
    ):
        record.cashier_id = context.caller.staff_id
    return record
