"""Advances that were paid from outside a drawer, such as by bank transfer."""

from uuid import UUID

from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.payroll.employment import get_or_create_settings
from klimis.payroll.errors import AdvanceInFutureError
from klimis.payroll.models import Advance, PayBalance, PayCorrection, PayCorrectionCause
from klimis.payroll.rates import get_staff_today
from klimis.payroll.schemas import AdvanceCreate
from klimis.staff.models import Staff


def create_advance(
    context: RequestContext, *, staff_id: UUID, values: AdvanceCreate
) -> tuple[Advance, bool]:
    """Return the advance with `values.id`, and whether this call created it."""
    staff = context.get_record(Staff, staff_id)
    if stored_advance := context.find_record(Advance, values.id):
        return stored_advance, False

    today = get_staff_today(context.session, staff)
    advance = Advance(
        business_id=context.business_id,
        staff_id=staff.id,
        created_by_name=context.caller.name,
        **values.model_dump() | {"business_date": values.business_date or today},
    )
    if advance.business_date > today:
        raise AdvanceInFutureError
    if "instalment" in values.model_fields_set:
        get_or_create_settings(context.session, staff).advance_instalment = advance.instalment
    context.session.add(advance)
    context.session.flush()
    return advance, True


def void_advance(context: RequestContext, *, advance_id: UUID, reason: str) -> Advance:
    """Undo an advance as if it had never been paid. A repeated void changes nothing."""
    advance = context.get_record(Advance, advance_id)
    if advance.voided_at:
        return advance

    advance.voided_at = get_current_time()
    advance.voided_by_name = context.caller.name
    advance.void_reason = reason
    if advance.payslip_id:
        context.session.add(
            PayCorrection(
                business_id=advance.business_id,
                staff_id=advance.staff_id,
                balance=PayBalance.ADVANCE,
                cause=PayCorrectionCause.PAYOUT_VOIDED,
                amount=advance.amount,
                business_date=advance.business_date,
            )
        )
    context.session.flush()
    return advance
