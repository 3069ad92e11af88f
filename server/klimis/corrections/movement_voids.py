from uuid import UUID

from klimis.cash_movements.models import CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.payroll.models import PayBalance, PayCorrection, PayCorrectionCause
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shifts.models import Shift

PAYOUT_BALANCES = {
    CashCategory.TIP_PAYOUT: PayBalance.TIP,
    CashCategory.SALARY_ADVANCE: PayBalance.ADVANCE,
    CashCategory.WAGE_PAYOUT: PayBalance.WAGE,
}


def void_cash_movement(context: RequestContext, *, movement_id: UUID, reason: str) -> CashMovement:
    """Undo a movement as if its cash had never moved. A repeated void changes nothing."""
    movement = context.get_record(CashMovement, movement_id)
    if movement.is_voided:
        return movement

    movement.mark_voided(context, reason=reason)
    if movement.payslip_id and movement.category in PAYOUT_BALANCES:
        context.session.add(build_repayment(movement))
    update_adjusted_summary(context, context.get_record(Shift, movement.shift_id))
    context.session.flush()
    return movement


def build_repayment(payout: CashMovement) -> PayCorrection:
    """Return to the recipient what a paid payslip deducted for `payout`."""
    return PayCorrection(
        business_id=payout.business_id,
        staff_id=payout.staff_id,
        balance=PAYOUT_BALANCES[payout.category],
        cause=PayCorrectionCause.PAYOUT_VOIDED,
        amount=payout.amount,
        branch_id=payout.branch_id,
        business_date=payout.business_date,
    )
